// Connects the standard streams to the echo host over one TCP connection, and ends with it.
import { connect } from 'node:net';

import { ECHO_IP, ECHO_PORT } from '../testbed/addresses';

const socket = connect(ECHO_PORT, ECHO_IP).on('close', () => process.exit());
process.stdin.pipe(socket).pipe(process.stdout);

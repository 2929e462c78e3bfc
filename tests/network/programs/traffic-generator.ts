// Sends TCP, UDP, DNS and IPv6 packets to testbed hosts until it is killed, for five minutes at most.
// The arguments are the Linux user that sends, and the interval of the UDP packets in milliseconds.
import { createSocket } from 'node:dgram';
import { Resolver } from 'node:dns';
import { connect } from 'node:net';

import { ECHO_HOST_NAME, ECHO_IP, ECHO_IPV6 } from '../testbed/addresses';

const DISCARD_PORT = 9;

const uid = Number(process.argv[2]);
const intervalMs = Number(process.argv[3]);
process.setuid!(uid);

// Sends fail while the client is offline or blocked. Only the packets matter, not their outcome.
const ignoreOutcome = () => undefined;

const ipv4Socket = createSocket('udp4');
const ipv6Socket = createSocket('udp6');

setInterval(() => {
  ipv4Socket.send('udp', DISCARD_PORT, ECHO_IP, ignoreOutcome);
  ipv6Socket.send('ipv6', DISCARD_PORT, ECHO_IPV6, ignoreOutcome);
}, intervalMs);

setInterval(() => {
  const socket = connect({ host: ECHO_IP, port: 80, timeout: 500 }).on('error', ignoreOutcome);
  socket.on('timeout', () => socket.destroy());
  // A new resolver reads the current resolv.conf.
  new Resolver({ timeout: 500, tries: 1 }).resolve4(ECHO_HOST_NAME, ignoreOutcome);
}, 20 * intervalMs);

setTimeout(() => console.log('sending'), 100);
setTimeout(() => process.exit(), 300_000);

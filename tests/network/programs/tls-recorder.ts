// Accepts one TLS connection on port 443, and prints what the client sends first after the
// handshake. It prints nothing when the client closes the connection instead.
import { createServer } from 'node:tls';

createServer({ cert: process.env.CERTIFICATE, key: process.env.PRIVATE_KEY })
  .on('tlsClientError', () => process.exit())
  .on('secureConnection', (socket) => {
    socket.once('data', (data) => process.stdout.write(data, () => socket.destroy()));
    socket.on('error', () => socket.destroy()).on('close', () => process.exit());
  })
  .listen(443);

import { type AddressInfo, createServer } from 'node:net';

import type { Logger } from '../process/logger';

export interface ProbeListener {
  /** Starts listening, or moves to `port`. A failure is only logged: tunnels work without probes. */
  listen(port: number): void;
  close(): void;
}

/** Accepts TCP connections and closes them unread. The app times the handshake to rank gateways. */
export function createProbeListener(logger: Logger): ProbeListener {
  const server = createServer({ pauseOnConnect: true }, (socket) => socket.destroy());
  let lastErrorMessage: string | undefined;
  server.on('error', ({ message }) => {
    if (message !== lastErrorMessage) {
      logger.warn(`Latency probes are not answered: ${message}`);
    }
    lastErrorMessage = message;
  });

  return {
    listen: (port) => {
      if ((server.address() as AddressInfo | null)?.port !== port) {
        server.close().listen(port, '0.0.0.0');
      }
    },
    close: () => server.close(),
  };
}

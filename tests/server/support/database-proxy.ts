import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { Client } from 'pg';

export interface DatabaseProxy {
  url: string;
  /** Closes every connection, current and future, as a stopped server does. */
  refuseConnections(): void;
  /** Discards every byte without closing, as a network partition does. */
  discardTraffic(): void;
  /** Forwards new connections again. Interrupted connections are not resumed. */
  restoreTraffic(): void;
  close(): Promise<void>;
}

function getSocketPath(directory: string, port: number) {
  return `${directory}/.s.PGSQL.${port}`;
}

/** Listens on a loopback port, or on a Unix socket in `socketDirectory`. */
export async function startDatabaseProxy(
  databaseUrl: string,
  socketDirectory?: string,
): Promise<DatabaseProxy> {
  const { host, port } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'refuse' | 'discard' = 'forward';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    return socket.setNoDelay();
  }

  function forwardConnection(client: Socket) {
    const upstream = trackSocket(
      host.startsWith('/') ? connect(getSocketPath(host, port)) : connect(port, host),
    );
    client.on('close', () => upstream.destroy()).pipe(upstream);
    upstream.on('close', () => client.destroy()).pipe(client);
  }

  function refuseConnections() {
    mode = 'refuse';
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === 'forward') {
      forwardConnection(client);
    } else if (mode === 'discard') {
      client.resume();
    } else {
      client.destroy();
    }
  });
  server.listen(
    socketDirectory
      ? { path: getSocketPath(socketDirectory, port) }
      : { host: '127.0.0.1', port: 0 },
  );
  await once(server, 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', socketDirectory ?? '127.0.0.1');
  url.searchParams.set(
    'port',
    String(socketDirectory ? port : (server.address() as AddressInfo).port),
  );

  return {
    url: url.href,
    refuseConnections,
    discardTraffic: () => {
      mode = 'discard';
      sockets.forEach((socket) => socket.unpipe().resume());
    },
    restoreTraffic: () => {
      mode = 'forward';
    },
    close: async () => {
      refuseConnections();
      await once(server.close(), 'close');
    },
  };
}

import { randomUUID } from 'node:crypto';

import { ApiError } from './api-error';
import type { ConnectionOptions } from '../database/connection';
import { sendNotifications, startNotificationListener } from '../database/notifications';
import type { Database } from '../database/tables';

// A notification is lost while either side reconnects, so an unanswered request is repeated.
const RESEND_INTERVAL_MS = 500;

export interface GatewayClient {
  /** Resolves once the gateway `serverId` has `publicKey` on its WireGuard interface. */
  waitForPeer(serverId: string, publicKey: string): Promise<void>;
  close(): Promise<void>;
}

export function createGatewayClient(
  database: Database,
  connectionOptions: ConnectionOptions,
  timeoutMs: number,
): GatewayClient {
  const resolversByRequestId = new Map<string, () => void>();
  const listener = startNotificationListener({
    ...connectionOptions,
    handlers: { tern_peer_confirmed: (requestId) => resolversByRequestId.get(requestId)?.() },
  });

  function waitForPeer(serverId: string, publicKey: string): Promise<void> {
    const requestId = randomUUID();
    const payload = `${serverId} ${publicKey} ${requestId}`;
    let resendTimer: ReturnType<typeof setInterval>;
    let timeoutTimer: ReturnType<typeof setTimeout>;

    return new Promise<void>((resolve, reject) => {
      const sendRequest = (): void => {
        sendNotifications(database, 'tern_peer_requested', [payload]).catch(reject);
      };
      resolversByRequestId.set(requestId, resolve);
      sendRequest();
      resendTimer = setInterval(sendRequest, RESEND_INTERVAL_MS);
      timeoutTimer = setTimeout(() => {
        const message = `Server ${serverId} did not confirm the peer within ${timeoutMs} ms`;
        reject(new ApiError('gatewayUnavailable', message));
      }, timeoutMs);
    }).finally(() => {
      clearInterval(resendTimer);
      clearTimeout(timeoutTimer);
      resolversByRequestId.delete(requestId);
    });
  }

  return { waitForPeer, close: listener.close };
}

import { DatabaseError } from 'pg';

import { PeerSynchronizer } from './peer-synchronizer';
import { createProbeListener } from './probe-listener';
import { createSerialRunner } from './serial-runner';
import type { WireGuardInterface } from './wireguard-interface';
import { createDatabase, DatabaseUnavailableError } from '../database/connection';
import { sendNotifications, startNotificationListener } from '../database/notifications';
import { getErrorMessage, type Logger } from '../process/logger';
import { markServerOffline, recordHeartbeat } from '../repositories/servers';

export interface GatewayAgentOptions {
  databaseUrl: string;
  serverId: string;
  wireGuard: WireGuardInterface;
  logger: Logger;
  heartbeatIntervalMs?: number;
  reconcileIntervalMs?: number;
}

export interface GatewayAgent {
  /** Withdraws the server from the list. Its peers stay, so a restart drops no tunnel. */
  stop(): Promise<void>;
}

const DATABASE_TIMEOUT_MS = 10_000;

export function startGatewayAgent({
  databaseUrl,
  serverId,
  wireGuard,
  logger,
  heartbeatIntervalMs = 5_000,
  reconcileIntervalMs = 20_000,
}: GatewayAgentOptions): GatewayAgent {
  const connectionOptions = { databaseUrl, timeoutMs: DATABASE_TIMEOUT_MS, logger };
  const database = createDatabase(connectionOptions);
  const synchronizer = new PeerSynchronizer(database, wireGuard);
  const probeListener = createProbeListener(logger);
  const runner = createSerialRunner(() => runCycle().catch(handleFailure).catch(logFailure));

  const changedPublicKeys: string[] = [];
  const pendingRequests: { publicKey: string; requestId: string }[] = [];
  let nextReconcileAt = 0;
  let reconciledInterface: { index: number; publicKey: string } | undefined;
  let isOnline = false;

  async function runCycle(): Promise<void> {
    const requests = pendingRequests.splice(0);
    const publicKeys = [
      ...changedPublicKeys.splice(0),
      ...requests.map(({ publicKey }) => publicKey),
    ];

    const index = await wireGuard.readIndex();
    if (reconciledInterface?.index !== index || performance.now() >= nextReconcileAt) {
      nextReconcileAt = performance.now() + reconcileIntervalMs;
      const { publicKey, listenPort, peers } = await wireGuard.readConfig();
      probeListener.listen(listenPort);
      await synchronizer.synchronizeAllPeers(peers);
      reconciledInterface = { index, publicKey };
    }
    await synchronizer.synchronizePeers(publicKeys);
    await recordHeartbeat(database, serverId, reconciledInterface.publicKey);

    const confirmedRequestIds = requests
      .filter(({ publicKey }) => synchronizer.isEntitled(publicKey))
      .map(({ requestId }) => requestId);
    await sendNotifications(database, 'tern_peer_confirmed', confirmedRequestIds);

    if (!isOnline) {
      isOnline = true;
      logger.info(`Server ${serverId} is online`);
    }
  }

  async function handleFailure(error: unknown): Promise<void> {
    logFailure(error);
    isOnline = false;
    // The failed cycle has consumed notifications that it did not apply.
    nextReconcileAt = 0;
    if (error instanceof DatabaseUnavailableError || error instanceof DatabaseError) {
      const { peers } = await wireGuard.readConfig();
      await synchronizer.applyCachedPeers(peers);
    } else {
      await markServerOffline(database, serverId);
    }
  }

  function logFailure(error: unknown): void {
    logger.warn(`Server ${serverId} is offline: ${getErrorMessage(error)}`);
  }

  const listener = startNotificationListener({
    ...connectionOptions,
    handlers: {
      tern_peer_changed: (publicKey) => {
        changedPublicKeys.push(publicKey);
        runner.requestRun();
      },
      tern_peer_requested: (payload) => {
        const [requestedServerId, publicKey, requestId] = payload.split(' ');
        if (requestedServerId === serverId && publicKey && requestId) {
          pendingRequests.push({ publicKey, requestId });
          runner.requestRun();
        }
      },
    },
    onListening: () => {
      nextReconcileAt = 0;
      runner.requestRun();
    },
  });
  const heartbeatTimer = setInterval(runner.requestRun, heartbeatIntervalMs);

  return {
    stop: async () => {
      clearInterval(heartbeatTimer);
      await listener.close();
      await runner.waitUntilIdle();
      probeListener.close();
      await markServerOffline(database, serverId).catch(logFailure);
      await database.destroy();
    },
  };
}

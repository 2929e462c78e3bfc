import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { Client } from 'pg';

import { type ConnectionOptions, getClientConfig } from './connection';
import type { Database } from './tables';
import { getErrorMessage } from '../process/logger';

/**
 * - `tern_peer_changed`, from triggers to every gateway: "PUBLIC_KEY".
 * - `tern_peer_requested`, from the API to one gateway: "SERVER_ID PUBLIC_KEY REQUEST_ID".
 * - `tern_peer_confirmed`, from that gateway to the API: "REQUEST_ID".
 *
 * A payload grants nothing. A gateway reads a peer's entitlement from the tables.
 */
export type Channel = 'tern_peer_changed' | 'tern_peer_requested' | 'tern_peer_confirmed';

export interface NotificationListener {
  close(): Promise<void>;
}

interface ListenerOptions extends ConnectionOptions {
  handlers: Partial<Record<Channel, (payload: string) => void>>;
  /** Called after each connection, because notifications sent before it are lost. */
  onListening?(): void;
}

const PING_INTERVAL_MS = 1_000;
const RECONNECT_DELAY_MS = 500;

export async function sendNotifications(
  database: Database,
  channel: Channel,
  payloads: string[],
): Promise<void> {
  await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    database,
  );
}

/** Listens on a dedicated connection, and reconnects until it is closed. */
export function startNotificationListener(options: ListenerOptions): NotificationListener {
  const { handlers, onListening, logger } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  let isOutageLogged = false;

  function logOutageOnce(error: unknown): void {
    if (!isOutageLogged && !signal.aborted) {
      logger.warn(`Database notifications are interrupted: ${getErrorMessage(error)}`);
    }
    isOutageLogged = true;
  }

  async function listenUntilFailure(client: Client): Promise<void> {
    client.on('error', logOutageOnce);
    client.on('notification', ({ channel, payload = '' }) =>
      handlers[channel as Channel]?.(payload),
    );
    await client.connect();
    for (const channel of Object.keys(handlers)) {
      await client.query(`listen ${channel}`);
    }
    isOutageLogged = false;
    onListening?.();
    // A half-open connection raises no error until a query times out.
    while (!signal.aborted) {
      await sleep(PING_INTERVAL_MS, undefined, { signal });
      await client.query('select 1');
    }
  }

  async function listenUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      const client = new Client(getClientConfig(options));
      await listenUntilFailure(client).catch(logOutageOnce);
      await client.end();
      if (!signal.aborted) {
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  const completion = listenUntilClosed();
  return {
    close: () => {
      abortController.abort();
      return completion;
    },
  };
}

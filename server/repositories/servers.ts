import { sql } from 'kysely';

import type { PremiumServer } from '@/api/operator-schemas';

import type { Database } from '../database/tables';

export interface ServerDefinition extends Pick<PremiumServer, 'id' | 'countryCode' | 'city'> {
  endpoint: string;
  publicKey: string;
}

export interface RegisteredServer extends ServerDefinition {
  isOnline: boolean;
}

const HEARTBEAT_LIFETIME_SECONDS = 15;

/** The agent answers latency probes on the TCP port that has the number of WireGuard's UDP port. */
export function toPremiumServer(server: ServerDefinition): PremiumServer {
  const { id, countryCode, city, endpoint } = server;
  const [address = '', port] = endpoint.split(':');
  return { id, countryCode, city, address, probePort: Number(port) };
}

export async function addServer(database: Database, server: ServerDefinition): Promise<void> {
  const { id, countryCode, city, endpoint, publicKey } = server;
  await database
    .insertInto('servers')
    .values({ id, country_code: countryCode, city, endpoint, public_key: publicKey })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`A server with id ${id} already exists`));
}

export async function removeServer(database: Database, id: string): Promise<void> {
  await database
    .deleteFrom('servers')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No server has id ${id}`));
}

export function listServers(database: Database): Promise<RegisteredServer[]> {
  return database
    .selectFrom('servers')
    .select(['id', 'country_code as countryCode', 'city', 'endpoint', 'public_key as publicKey'])
    .select(sql<boolean>`coalesce(online_until > now(), false)`.as('isOnline'))
    .orderBy('id')
    .execute();
}

/** Fails unless `publicKey` is the registered key, with which clients attempt their handshakes. */
export async function recordHeartbeat(
  database: Database,
  id: string,
  publicKey: string,
): Promise<void> {
  await database
    .updateTable('servers')
    .set({ online_until: sql`now() + make_interval(secs => ${HEARTBEAT_LIFETIME_SECONDS})` })
    .where('id', '=', id)
    .where('public_key', '=', publicKey)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error(`No server is registered with id ${id} and public key ${publicKey}`),
    );
}

export async function markServerOffline(database: Database, id: string): Promise<void> {
  await database.updateTable('servers').set({ online_until: null }).where('id', '=', id).execute();
}

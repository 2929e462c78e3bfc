import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import { InMemoryWireGuardInterface } from './in-memory-wireguard-interface';
import { addTestSubscriptions } from './test-subscriptions';
import { parseApiConfig } from '../../server/api/config';
import { createApi } from '../../server/api/create-api';
import { withDatabase } from '../../server/database/connection';
import { getCurrentSchemaName, migrateDatabase } from '../../server/database/migrate';
import { startGatewayAgent } from '../../server/gateway/gateway-agent';
import { addServer, recordHeartbeat } from '../../server/repositories/servers';
import { SAMPLE_GATEWAYS } from '../premium/sample-gateways';

export interface DevOperator {
  port: number;
  close(): Promise<void>;
}

const SCHEMA_NAME = 'tern_dev_operator';

/**
 * Returns a URL that shares subscriptions with `databaseUrl` and has a `servers` table of its own,
 * so that a production API on the same database never offers the sample gateways.
 */
async function isolateServerTable(databaseUrl: string): Promise<string> {
  const sharedSchemaName = await withDatabase(databaseUrl, async (database) => {
    await database.schema.dropSchema(SCHEMA_NAME).ifExists().cascade().execute();
    await database.schema.createSchema(SCHEMA_NAME).execute();
    await sql`create table ${sql.id(SCHEMA_NAME, 'servers')} (like servers including all)`.execute(
      database,
    );
    return getCurrentSchemaName(database);
  });
  const schemaUrl = new URL(databaseUrl);
  schemaUrl.searchParams.set('options', `--search_path=${SCHEMA_NAME},${sharedSchemaName}`);
  return schemaUrl.href;
}

/** The browser preview is served from another port. A phone needs no CORS. */
function allowCrossOriginRequests(api: FastifyInstance): void {
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*');
    reply.header('access-control-allow-headers', 'authorization, *');
  });
  api.options('*', (_request, reply) => reply.code(204).send());
}

/** Starts the real API and gateway agents on fresh sample data, on every network interface. */
export async function startDevOperator(databaseUrl: string): Promise<DevOperator> {
  await migrateDatabase(databaseUrl);
  const schemaUrl = await isolateServerTable(databaseUrl);
  const gateways = SAMPLE_GATEWAYS.map((server) => ({
    server,
    wireGuard: new InMemoryWireGuardInterface(),
  }));
  await withDatabase(schemaUrl, async (database) => {
    for (const { server, wireGuard } of gateways) {
      await addServer(database, { ...server, publicKey: wireGuard.publicKey });
      await recordHeartbeat(database, server.id, wireGuard.publicKey);
    }
  });

  const config = parseApiConfig({
    DATABASE_URL: schemaUrl,
    TERN_ENTITLEMENT_SECRET: randomBytes(32).toString('hex'),
  });
  const api = await createApi(config, process.stderr);
  api.log.level = 'warn';
  allowCrossOriginRequests(api);
  await withDatabase(databaseUrl, (database) => addTestSubscriptions(api, database));
  await api.listen({ host: '0.0.0.0', port: 0 });

  const agents = gateways.map(({ server, wireGuard }) =>
    startGatewayAgent({ databaseUrl: schemaUrl, serverId: server.id, wireGuard, logger: api.log }),
  );
  return {
    port: (api.server.address() as AddressInfo).port,
    close: async () => {
      await api.close();
      await Promise.all(agents.map((agent) => agent.stop()));
    },
  };
}

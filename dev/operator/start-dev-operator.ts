import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { InMemoryWireGuardInterface } from './in-memory-wireguard-interface';
import { TEST_PURCHASE_TOKENS } from './test-purchase-tokens';
import { parseApiConfig } from '../../server/api/config';
import { createApi } from '../../server/api/create-api';
import { withDatabase } from '../../server/database/connection';
import { migrateDatabase } from '../../server/database/migrate';
import type { Database } from '../../server/database/tables';
import { startGatewayAgent } from '../../server/gateway/gateway-agent';
import { addServer, recordHeartbeat } from '../../server/repositories/servers';
import { issueSubscription } from '../../server/repositories/subscriptions';
import { SAMPLE_GATEWAYS } from '../premium/sample-gateways';

export interface DevOperator {
  port: number;
  close(): Promise<void>;
}

const SCHEMA_NAME = 'tern_dev_operator';
const DAY_MS = 24 * 60 * 60 * 1_000;

/** Returns a URL that sees only the new schema, which keeps the test tokens from production. */
async function recreateSchema(databaseUrl: string): Promise<string> {
  await withDatabase(databaseUrl, async ({ schema }) => {
    await schema.dropSchema(SCHEMA_NAME).ifExists().cascade().execute();
    await schema.createSchema(SCHEMA_NAME).execute();
  });
  const schemaUrl = new URL(databaseUrl);
  schemaUrl.searchParams.set('options', `--search_path=${SCHEMA_NAME}`);
  await migrateDatabase(schemaUrl.href);
  return schemaUrl.href;
}

async function seedSubscriptions(database: Database): Promise<void> {
  const yesterday = new Date(Date.now() - DAY_MS);
  await issueSubscription(database, { days: 30 }, TEST_PURCHASE_TOKENS.active);
  await issueSubscription(database, { until: yesterday }, TEST_PURCHASE_TOKENS.expired);
  await issueSubscription(database, null, TEST_PURCHASE_TOKENS.pending);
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
  const schemaUrl = await recreateSchema(databaseUrl);
  const gateways = SAMPLE_GATEWAYS.map((server) => ({
    server,
    wireGuard: new InMemoryWireGuardInterface(),
  }));
  await withDatabase(schemaUrl, async (database) => {
    await seedSubscriptions(database);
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

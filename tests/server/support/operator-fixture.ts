import { sql } from 'kysely';

import { createApiClient, type TestDevice } from './api-client';
import { startDatabaseProxy } from './database-proxy';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database';
import { InMemoryWireGuardInterface } from '../../../dev/operator/in-memory-wireguard-interface';
import { type ApiConfig, parseApiConfig } from '../../../server/api/config';
import { createApi } from '../../../server/api/create-api';
import { createDatabase } from '../../../server/database/connection';
import type { Database } from '../../../server/database/tables';
import { type GatewayAgentOptions, startGatewayAgent } from '../../../server/gateway/gateway-agent';
import { addServer, listServers } from '../../../server/repositories/servers';
import { issueSubscription } from '../../../server/repositories/subscriptions';
import { WAIT_TIMEOUT_MS, waitUntil } from '../../network/testbed/wait-until';

export const ENTITLEMENT_SECRET = 'entitlement-secret-of-the-server-tests';
export const SERVER_ID = 'de-fra-1';

/** Starts parts of the operator on one database, and stops them after each test. */
class OperatorFixture {
  databaseUrl = '';
  database!: Database;
  logLines: string[] = [];
  cleanups: (() => Promise<unknown>)[] = [];

  private recordLogLine = (line: string) => {
    this.logLines.push(line);
  };

  async startApi(overrides: Partial<ApiConfig> = {}) {
    const config = parseApiConfig({
      DATABASE_URL: this.databaseUrl,
      TERN_ENTITLEMENT_SECRET: ENTITLEMENT_SECRET,
    });
    const api = await createApi(
      {
        ...config,
        databaseTimeoutMs: 20_000,
        gatewayTimeoutMs: 20_000,
        // The test shares the API's event loop, and saturates it.
        maxSaturatedRequestsPerSecond: 100_000,
        ...overrides,
      },
      { write: this.recordLogLine },
    );
    this.cleanups.push(() => api.close());
    const client = createApiClient(api);
    return {
      ...client,
      /** Returns the API's URL, for requests that need a real socket. */
      listenOnLoopback: () => api.listen({ host: '127.0.0.1', port: 0 }),
      /** Issues an active subscription and verifies it from a new device. */
      createSubscriber: async (device: Partial<TestDevice> = {}) => {
        const { purchaseToken } = await issueSubscription(this.database, { days: 30 });
        return client.registerDevice({ purchaseToken, ...device });
      },
    };
  }

  async registerServer(id = SERVER_ID) {
    const wireGuard = new InMemoryWireGuardInterface();
    const { publicKey } = wireGuard;
    await addServer(this.database, {
      id,
      countryCode: 'DE',
      city: 'Frankfurt',
      endpoint: '203.0.113.7:51820',
      publicKey,
    });
    return wireGuard;
  }

  startAgent(options: Partial<GatewayAgentOptions> & Pick<GatewayAgentOptions, 'wireGuard'>) {
    const agent = startGatewayAgent({
      databaseUrl: this.databaseUrl,
      serverId: SERVER_ID,
      logger: { info: this.recordLogLine, warn: this.recordLogLine },
      heartbeatIntervalMs: 100,
      // Periodic reconciliation would hide a lost notification.
      reconcileIntervalMs: Infinity,
      ...options,
    });
    this.cleanups.push(agent.stop);
    return agent;
  }

  async startGateway(options: Partial<GatewayAgentOptions> = {}) {
    const wireGuard = await this.registerServer(options.serverId);
    const agent = this.startAgent({ wireGuard, ...options });
    await waitUntil('the server is online', () => this.isServerOnline(options.serverId));
    return { wireGuard, agent };
  }

  async isServerOnline(serverId = SERVER_ID) {
    const servers = await listServers(this.database);
    return servers.some(({ id, isOnline }) => id === serverId && isOnline);
  }

  async startProxy(socketDirectory?: string) {
    const proxy = await startDatabaseProxy(this.databaseUrl, socketDirectory);
    this.cleanups.push(proxy.close);
    return proxy;
  }

  async expireSubscriptions(expiresAt = new Date('2020-01-01T00:00:00Z')) {
    await sql`update subscriptions set expires_at = ${expiresAt}`.execute(this.database);
  }

  async dumpTables() {
    const { rows } = await sql`select schema_to_xml(current_schema(), true, false, '')`.execute(
      this.database,
    );
    return JSON.stringify(rows);
  }

  waitForLogLine(text: string) {
    return waitUntil(`the log contains "${text}"`, () =>
      this.logLines.some((line) => line.includes(text)),
    );
  }
}

export type TestApi = Awaited<ReturnType<OperatorFixture['startApi']>>;

/** Gives the test file a database of its own, which is empty at the start of each test. */
export function setUpOperator() {
  // A wait that outlived its test would keep polling during the next one, and hide its message.
  jest.setTimeout(2 * WAIT_TIMEOUT_MS);

  const fixture = new OperatorFixture();
  let temporaryDatabase: TemporaryDatabase;

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    fixture.databaseUrl = temporaryDatabase.url;
    fixture.database = createDatabase({
      databaseUrl: temporaryDatabase.url,
      timeoutMs: 20_000,
      logger: console,
    });
  });

  afterEach(async () => {
    await Promise.all(fixture.cleanups.splice(0).map((cleanUp) => cleanUp()));
    fixture.logLines = [];
    await sql`truncate subscriptions, payments, devices, released_addresses, servers`.execute(
      fixture.database,
    );
    await sql`alter sequence tunnel_address_offsets restart`.execute(fixture.database);
  });

  afterAll(async () => {
    await fixture.database.destroy();
    await temporaryDatabase.drop();
  });

  return fixture;
}

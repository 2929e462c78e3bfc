// The rows, schemas and status codes here are those of release 1.0.0, and must not follow the source.
import { Migrator, sql } from 'kysely';
import { z } from 'zod/v3';

import { getRemainingDays, runAdminCommand } from './support/admin-client';
import { generatePublicKey } from './support/api-client';
import { SERVER_ID, setUpOperator } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';
import { createEmptyDatabase, type TemporaryDatabase } from './support/temporary-database';
import { InMemoryWireGuardInterface } from '../../dev/operator/in-memory-wireguard-interface';
import { withDatabase } from '../../server/database/connection';
import { migrateDatabase } from '../../server/database/migrate';
import * as createSchema from '../../server/database/migrations/001-create-schema';
import { issueSubscription, revokeSubscription } from '../../server/repositories/subscriptions';

const operator = setUpOperator();

describe('a database of release 1.0.0', () => {
  const wireGuard = new InMemoryWireGuardInterface();
  const device = {
    deviceId: crypto.randomUUID(),
    publicKey: generatePublicKey(),
    purchaseToken: '7K2M-9QXD-4HTB-W8RC-5NFG',
  };
  let releasedDatabase: TemporaryDatabase;

  beforeAll(async () => {
    releasedDatabase = await createEmptyDatabase();
    await withDatabase(releasedDatabase.url, async (database) => {
      const provider = { getMigrations: async () => ({ '001-create-schema': createSchema }) };
      await new Migrator({ db: database, provider }).migrateToLatest();
      await sql`
        insert into subscriptions (purchase_token_hash, expires_at)
        values (sha256('7K2M9QXD4HTBW8RC5NFG'), now() + interval '720 hours')
      `.execute(database);
      await sql`
        insert into devices (subscription_ref, device_id, public_key, tunnel_address)
        select id, ${device.deviceId}, ${device.publicKey}, '100.80.0.9' from subscriptions
      `.execute(database);
      await sql`
        insert into servers (id, country_code, city, endpoint, public_key)
        values (${SERVER_ID}, 'DE', 'Frankfurt', '203.0.113.7:51820', ${wireGuard.publicKey})
      `.execute(database);
    });
    await migrateDatabase(releasedDatabase.url);
  });

  afterAll(() => releasedDatabase.drop());

  test("keeps a device's purchase token, tunnel address and gateway", async () => {
    const api = await operator.startApi({ databaseUrl: releasedDatabase.url });
    operator.startAgent({ wireGuard, databaseUrl: releasedDatabase.url });
    await operator.waitForLogLine('is online');

    const { body } = await api.requestPeer(await api.registerDevice(device), SERVER_ID);

    expect(body).toMatchObject({ address: '100.80.0.9/32', endpoint: '203.0.113.7:51820' });
  });

  test('takes a payment reference for an existing subscription', async () => {
    const args = ['subscription', 'extend', device.purchaseToken, '--days=7', '--reference=pi_1'];

    const subscription = await withDatabase(releasedDatabase.url, (database) =>
      runAdminCommand(database, args),
    );

    expect(getRemainingDays(subscription)).toBeCloseTo(37);
  });
});

describe('an app of release 1.0.0', () => {
  const verifyResponseSchema = z.object({
    status: z.enum(['active', 'expired', 'pending']),
    expiresAt: z.string().datetime().nullable(),
    entitlementToken: z.string().nullable(),
  });

  test.each([
    ['active', { days: 30 }],
    ['expired', { until: new Date('2020-01-01T00:00:00Z') }],
    ['pending', null],
  ])('parses the %s status', async (status, period) => {
    const api = await operator.startApi();

    const { body } = await api.verifyPurchase(await issueSubscription(operator.database, period));

    expect(verifyResponseSchema.parse(body).status).toBe(status);
  });

  test('gets an entitlement token without claimSlot after it was replaced', async () => {
    const api = await operator.startApi();
    const { deviceId, purchaseToken } = await api.createSubscriber();
    await runConcurrently(5, () => api.registerDevice({ purchaseToken }));

    const { body } = await api.verifyPurchase({ deviceId, purchaseToken });

    expect(body.entitlementToken).toEqual(expect.any(String));
  });

  test.each(['verifyPurchase', 'listServers', 'requestPeer'] as const)(
    'gets the 403 that it reads as a refusal from %s after a revocation',
    async (requestName) => {
      const api = await operator.startApi();
      const device = await api.createSubscriber();
      await revokeSubscription(operator.database, device);

      expect((await api[requestName](device)).statusCode).toBe(403);
    },
  );
});

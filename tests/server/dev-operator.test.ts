import { runAdminCommand } from './support/admin-client';
import { generatePublicKey, matchError } from './support/api-client';
import { type ApiProcess, startApiProcess } from './support/api-process';
import { createEmptyDatabase, type TemporaryDatabase } from './support/temporary-database';
import { type DevOperator, startDevOperator } from '../../dev/operator/start-dev-operator';
import { TEST_PURCHASE_TOKENS } from '../../dev/operator/test-purchase-tokens';
import { SAMPLE_GATEWAYS } from '../../dev/premium/sample-gateways';
import { withDatabase } from '../../server/database/connection';

const deviceId = crypto.randomUUID();

let database: TemporaryDatabase;
let devOperator: DevOperator;
let devUrl: string;
let productionApi: ApiProcess;

async function startOperator() {
  devOperator = await startDevOperator(database.url);
  devUrl = `http://127.0.0.1:${devOperator.port}`;
}

beforeAll(async () => {
  database = await createEmptyDatabase();
  await startOperator();
  productionApi = await startApiProcess(database.url);
}, 90_000);

afterAll(async () => {
  await Promise.all([devOperator.close(), productionApi.stop()]);
  await database.drop();
});

async function postJson(url: string, body: object, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { statusCode: response.status, body: await response.json() };
}

function verifyPurchase(apiUrl: string, purchaseToken: string) {
  return postJson(`${apiUrl}/v1/subscription/verify`, { deviceId, purchaseToken });
}

function runAdmin(...args: string[]) {
  return withDatabase(database.url, (connection) => runAdminCommand(connection, args));
}

test.each(['active', 'expired', 'pending'] as const)('seeds the %s test token', async (status) => {
  const { body } = await verifyPurchase(devUrl, TEST_PURCHASE_TOKENS[status]);

  expect(body.status).toBe(status);
});

test('accepts a token that the admin CLI issues with the same DATABASE_URL', async () => {
  const { purchaseToken } = await runAdmin('subscription', 'issue', '--days', '30');

  expect((await verifyPurchase(devUrl, purchaseToken)).body.status).toBe('active');
});

describe('after a restart', () => {
  async function restartOperator() {
    await devOperator.close();
    await startOperator();
  }

  test('still accepts a token of the admin CLI', async () => {
    const { purchaseToken } = await runAdmin('subscription', 'issue', '--days', '30');

    await restartOperator();

    expect((await verifyPurchase(devUrl, purchaseToken)).body.status).toBe('active');
  });

  test('resets a test subscription that was revoked', async () => {
    const { body } = await verifyPurchase(devUrl, TEST_PURCHASE_TOKENS.active);
    await runAdmin('subscription', 'revoke', body.renewalReference);

    await restartOperator();

    expect((await verifyPurchase(devUrl, TEST_PURCHASE_TOKENS.active)).body.status).toBe('active');
  });
});

test('refuses the refused test token', async () => {
  expect((await verifyPurchase(devUrl, TEST_PURCHASE_TOKENS.refused)).statusCode).toBe(403);
});

test.each(SAMPLE_GATEWAYS)('provisions a peer on $id', async ({ id, endpoint }) => {
  const { body } = await verifyPurchase(devUrl, TEST_PURCHASE_TOKENS.active);

  const response = await postJson(
    `${devUrl}/v1/wireguard/peer`,
    { deviceId, publicKey: generatePublicKey(), serverId: id },
    { authorization: `Bearer ${body.entitlementToken}` },
  );

  expect(response.body).toMatchObject({ endpoint });
});

test.each([
  ['OPTIONS', 204],
  ['GET', 401],
])('lets the browser preview read the response to %s', async (method, expectedStatus) => {
  const { status, headers } = await fetch(`${devUrl}/v1/servers`, { method });

  expect([status, headers.get('access-control-allow-origin')]).toEqual([expectedStatus, '*']);
});

describe('the production server on the same database', () => {
  test.each(Object.values(TEST_PURCHASE_TOKENS))('refuses %s', async (purchaseToken) => {
    const response = await verifyPurchase(productionApi.url, purchaseToken);

    expect(response).toEqual(matchError(403, 'purchaseTokenRefused'));
  });

  test('has no sample gateway', async () => {
    expect(await runAdmin('server', 'list')).toEqual([]);
  });

  test('sends no CORS header', async () => {
    const { headers } = await fetch(`${productionApi.url}/health`);

    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});

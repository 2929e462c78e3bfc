import { inspect } from 'node:util';

import { PRIVATE_KEY_STORAGE_KEY } from '@/premium/wireguard-keys';

import { startSubscribedRuntime } from './premium-runtime';
import { startPhone } from './test-phone';
import { TEST_PURCHASE_TOKENS } from '../../../dev/operator/test-purchase-tokens';
import { HOUR_MS, MINUTE_MS, startRuntime } from '../support/test-runtime';

afterEach(() => jest.restoreAllMocks());

function serializeValue(value: unknown) {
  return inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
}

/** Connects, fails over and ends in a logged engine failure. Returns all that the app emitted. */
async function recordPaidSession() {
  const consoleSpies = (['debug', 'log', 'info', 'warn', 'error'] as const).map((method) =>
    jest.spyOn(console, method).mockImplementation(),
  );
  const app = await startSubscribedRuntime();
  const setItem = jest.spyOn(app.fakes.storage, 'setItem');

  await app.connect();
  app.engine.dropTunnel();
  await app.advanceUntilStable();
  app.engine.behavior.canOpenInterface = false;
  await app.settings.update({ blockAds: true });
  await app.clock.advanceBy(MINUTE_MS);

  return {
    privateKey: app.fakes.secureStorage.values.get(PRIVATE_KEY_STORAGE_KEY),
    requests: serializeValue(app.operator.requests),
    logLines: serializeValue(consoleSpies.map((spy) => spy.mock.calls)),
    storedValues: serializeValue(setItem.mock.calls),
  };
}

// `expectedContent` shows that the output was captured.
test.each([
  { output: 'requests', expectedContent: 'publicKey' },
  { output: 'logLines', expectedContent: 'Cannot open the interface' },
  { output: 'storedValues', expectedContent: 'de-ber-1' },
] as const)('the private key is absent from $output', async ({ output, expectedContent }) => {
  const session = await recordPaidSession();

  expect(session.privateKey).toHaveLength(44);
  expect(session[output]).toContain(expectedContent);
  expect(session[output]).not.toContain(session.privateKey);
});

test.each(['purchaseToken', 'entitlementToken'] as const)(
  '%s is written to secure storage only',
  async (field) => {
    const phone = await startPhone();

    await phone.completePurchase(TEST_PURCHASE_TOKENS.active);

    expect(serializeValue(phone.secureStorage)).toContain(phone.subscription[field]);
    expect(serializeValue(phone.storage)).not.toContain(phone.subscription[field]);
  },
);

test('a free session makes no operator request', async () => {
  const app = await startRuntime();

  await app.connect();
  app.engine.dropTunnel();
  await app.advanceUntilStable();
  await app.connection.selectLocation({ selectedCountry: 'KR', selectedSource: 'free' });
  await app.clock.advanceBy(24 * HOUR_MS);

  expect(app.getState()).toMatchObject({ status: 'connected', countryCode: 'KR' });
  expect(app.fakes.operator.requests).toEqual([]);
});

test('a speed test makes no operator request', async () => {
  const app = await startRuntime();

  await Promise.all([app.speedTest.runTest(), app.clock.advanceBy(MINUTE_MS)]);

  expect(app.speedTest.store.getState().status).toBe('finished');
  expect(app.fakes.operator.requests).toEqual([]);
});

test('connecting to a saved paid location with no purchase token makes no operator request', async () => {
  const app = await startRuntime({ selectedCountry: 'DE', selectedSource: 'premium' });

  await app.connect();

  expect(app.getState().errorCode).toBe('subscriptionExpired');
  expect(app.fakes.operator.requests).toEqual([]);
});

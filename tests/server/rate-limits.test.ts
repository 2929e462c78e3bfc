import type { InjectOptions } from 'fastify';

import { matchError } from './support/api-client';
import { setUpOperator, type TestApi } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';
import { MAX_REQUESTS_PER_MINUTE } from '../../server/api/rate-limits';

const operator = setUpOperator();

function sendUnknownToken(api: TestApi, options: InjectOptions = {}) {
  return api.verifyPurchase({ purchaseToken: crypto.randomUUID() }, options);
}

function sendForwardedUnknownToken(api: TestApi, forwardedFor: string) {
  return sendUnknownToken(api, { headers: { 'x-forwarded-for': forwardedFor } });
}

describe.each(['verifyPurchase', 'listServers'] as const)('%s', (requestName) => {
  async function exhaustLimit() {
    const api = await operator.startApi();
    const device = await api.createSubscriber();
    await runConcurrently(MAX_REQUESTS_PER_MINUTE, () => api[requestName](device));
    return { api, device };
  }

  test('returns 429 with Retry-After for a subscriber over the limit', async () => {
    const { api, device } = await exhaustLimit();

    const response = await api[requestName](device);

    expect(response).toEqual(matchError(429, 'tooManyRequests'));
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('serves another subscriber with the same address and device ID', async () => {
    const { api, device } = await exhaustLimit();
    const otherSubscriber = await api.createSubscriber({ deviceId: device.deviceId });

    expect((await api[requestName](otherSubscriber)).statusCode).toBe(200);
  });
});

test('returns 429 for an address with too many rejected requests', async () => {
  const api = await operator.startApi();
  await runConcurrently(MAX_REQUESTS_PER_MINUTE, () => sendUnknownToken(api));

  expect(await sendUnknownToken(api)).toEqual(matchError(429, 'tooManyRequests'));
});

test('serves a subscriber who shares an address that is over its limit', async () => {
  const api = await operator.startApi();
  const device = await api.createSubscriber();
  await runConcurrently(MAX_REQUESTS_PER_MINUTE + 1, () => sendUnknownToken(api));

  expect((await api.verifyPurchase(device)).statusCode).toBe(200);
});

test('returns 401 for any number of stale entitlement tokens from one address', async () => {
  const api = await operator.startApi();
  const sendStaleToken = () => api.listServers({ entitlementToken: 'stale' });
  await runConcurrently(MAX_REQUESTS_PER_MINUTE, sendStaleToken);

  expect((await sendStaleToken()).statusCode).toBe(401);
});

test('limits each client behind a trusted proxy separately', async () => {
  const api = await operator.startApi({ trustedProxies: ['127.0.0.1'] });
  await runConcurrently(MAX_REQUESTS_PER_MINUTE, () =>
    sendForwardedUnknownToken(api, '198.51.100.1'),
  );

  expect((await sendForwardedUnknownToken(api, '198.51.100.2')).statusCode).toBe(403);
});

test('reads only the X-Forwarded-For entry that the trusted proxy appended', async () => {
  const api = await operator.startApi({ trustedProxies: ['127.0.0.1'] });
  await runConcurrently(MAX_REQUESTS_PER_MINUTE, (index) =>
    sendForwardedUnknownToken(api, `192.0.2.${index}, 198.51.100.1`),
  );

  expect((await sendForwardedUnknownToken(api, '198.51.100.1')).statusCode).toBe(429);
});

test('ignores X-Forwarded-For by default', async () => {
  const api = await operator.startApi();
  await runConcurrently(MAX_REQUESTS_PER_MINUTE, () => sendUnknownToken(api));

  expect((await sendForwardedUnknownToken(api, '198.51.100.1')).statusCode).toBe(429);
});

import type { InternalAxiosRequestConfig } from 'axios';

import { createHttpClient } from '@/api/http-client';

import { FakeVpnEngine, NETWORKS } from '../../../dev/fakes/fake-vpn-engine';
import { ManualClock } from '../support/manual-clock';

const REQUEST_URL = 'https://api.tern.example/v1/echo';
const BLOCKED = { isInterfaceOpen: true, tunnelId: null };

function createClient(snapshot: { isInterfaceOpen: boolean; tunnelId: string | null }) {
  const engine = new FakeVpnEngine(new ManualClock());
  jest.spyOn(engine, 'getSnapshot').mockResolvedValue({ ...snapshot, network: NETWORKS.wifi });
  const sendProtectedRequest = jest
    .spyOn(engine, 'sendProtectedRequest')
    .mockResolvedValue({ status: 200, body: '{"path":"protected"}' });
  const client = createHttpClient(engine, async (config: InternalAxiosRequestConfig) => ({
    status: 200,
    statusText: 'OK',
    data: '{"path":"unprotected"}',
    headers: {},
    config,
  }));
  return { client, sendProtectedRequest };
}

test.each([
  { state: 'idle', isInterfaceOpen: false, tunnelId: null, expectedPath: 'unprotected' },
  { state: 'connected', isInterfaceOpen: true, tunnelId: '1', expectedPath: 'unprotected' },
  { state: 'blocked', ...BLOCKED, expectedPath: 'protected' },
])('uses the $expectedPath path while $state', async ({ expectedPath, ...snapshot }) => {
  const { client } = createClient(snapshot);

  const response = await client.get(REQUEST_URL);

  expect(response.data).toEqual({ path: expectedPath });
});

test('a protected request keeps its method, URL, headers, body and timeout', async () => {
  const { client, sendProtectedRequest } = createClient(BLOCKED);

  await client.post(
    '/v1/echo',
    { value: 1 },
    { baseURL: 'https://api.tern.example', headers: { Authorization: 'Bearer a' }, timeout: 1234 },
  );

  expect(sendProtectedRequest.mock.calls[0]?.[0]).toMatchObject({
    method: 'POST',
    url: REQUEST_URL,
    headers: { Authorization: 'Bearer a', 'Content-Type': 'application/json' },
    body: '{"value":1}',
    timeoutMs: 1234,
  });
});

test('a protected error status rejects with the parsed response', async () => {
  const { client, sendProtectedRequest } = createClient(BLOCKED);
  sendProtectedRequest.mockResolvedValue({ status: 403, body: '{"code":"refused"}' });

  await expect(client.get(REQUEST_URL)).rejects.toMatchObject({
    response: { status: 403, data: { code: 'refused' } },
  });
});

test('a protected network error rejects as an axios network error', async () => {
  const { client, sendProtectedRequest } = createClient(BLOCKED);
  sendProtectedRequest.mockRejectedValue(new Error('Connection refused'));

  await expect(client.get(REQUEST_URL)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

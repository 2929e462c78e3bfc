import type { InternalAxiosRequestConfig } from 'axios';

import { createHttpClient } from '@/api/http-client';

const REQUEST_URL = 'https://api.tern.example/v1/echo';
const BLOCKED = { interfaceConfig: {}, tunnelId: null };

function createClient(snapshot: { interfaceConfig: object | null; tunnelId: string | null }) {
  const sendProtectedRequest = jest
    .fn()
    .mockResolvedValue({ status: 200, body: '{"path":"protected"}' });
  const engine = { getSnapshot: async () => snapshot, sendProtectedRequest };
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
  { state: 'idle', interfaceConfig: null, tunnelId: null, expectedPath: 'unprotected' },
  { state: 'connected', interfaceConfig: {}, tunnelId: '1', expectedPath: 'unprotected' },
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

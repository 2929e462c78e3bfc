import { AxiosError, create, type InternalAxiosRequestConfig } from 'axios';

import { createOperatorApi } from '@/api/operator-api';

const ENTITLEMENT = { entitlementToken: 'entitlement' };

function createApi(status: number, body: unknown) {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => {
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, statusText: '', data, headers: {}, config };
  });
  const httpClient = create({ adapter });
  const transport = { openDownload: jest.fn(), closeDownload: jest.fn() };
  const api = createOperatorApi(httpClient, 'https://tern.example/api/', transport);
  return { api, adapter, transport, httpClient, getRequest: () => adapter.mock.calls[0]![0] };
}

test('appends the route to the path of the base URL', async () => {
  const { api, httpClient, getRequest } = createApi(200, { servers: [] });

  await api.listServers(ENTITLEMENT);

  expect(httpClient.getUri(getRequest())).toBe('https://tern.example/api/v1/servers');
});

test('sends the entitlement token as a bearer token', async () => {
  const { api, getRequest } = createApi(200, { servers: [] });

  await api.listServers(ENTITLEMENT);

  expect(getRequest().headers.Authorization).toBe('Bearer entitlement');
});

test('sets a timeout of 10 s', async () => {
  const { api, getRequest } = createApi(200, { servers: [] });

  await api.listServers(ENTITLEMENT);

  expect(getRequest().timeout).toBe(10_000);
});

test('sends no request once its signal is aborted', async () => {
  const { api, adapter } = createApi(200, { servers: [] });
  const abortController = new AbortController();
  abortController.abort();

  await api.listServers({ ...ENTITLEMENT, signal: abortController.signal });

  expect(adapter).not.toHaveBeenCalled();
});

test("reports the API's error code", async () => {
  const { api } = createApi(403, { code: 'subscriptionRevoked', message: 'Details' });

  expect(await api.listServers(ENTITLEMENT)).toEqual({ ok: false, reason: 'subscriptionRevoked' });
});

test.each([
  ['a Wi-Fi sign-in page', 200, '<html>Sign in</html>'],
  ["a proxy's HTML 403", 403, '<html>Blocked</html>'],
  ["a proxy's JSON 403", 403, { message: 'Forbidden' }],
  ["a proxy's 403 with a code", 403, { code: 'AccessDenied', message: 'x' }],
  ['an empty 401', 401, ''],
  ['a body of the wrong shape', 200, { servers: [{ id: 1 }] }],
])('reports %s as an unexpected response', async (_description, status, body) => {
  const { api } = createApi(status, body);

  expect(await api.listServers(ENTITLEMENT)).toEqual({ ok: false, reason: 'unexpectedResponse' });
});

test('reports a timeout', async () => {
  const { api, adapter } = createApi(200, { servers: [] });
  adapter.mockRejectedValue(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED));

  expect(await api.listServers(ENTITLEMENT)).toEqual({ ok: false, reason: 'timeout' });
});

test.each([
  ['certificateInvalid', 'certificateInvalid'],
  ['unreachable', 'networkError'],
])('reports a network error that the engine calls %s as %s', async (engineReason, reason) => {
  const { api, adapter, transport } = createApi(200, { servers: [] });
  adapter.mockRejectedValue(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  transport.openDownload.mockResolvedValue({ ok: false, reason: engineReason });

  expect(await api.listServers(ENTITLEMENT)).toEqual({ ok: false, reason });
});

import {
  AxiosError,
  create,
  getAdapter,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { HttpTransport } from './http-transport';

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_MAX_RESPONSE_BYTES = 1024 * 1024;

type RequestTransport = Pick<HttpTransport, 'getSnapshot' | 'sendProtectedRequest'>;

/**
 * The client for the operator API. While traffic is blocked, it sends requests on the engine's
 * protected sockets, because a reconnect depends on their responses.
 */
export function createHttpClient(
  engine: RequestTransport,
  sendUnprotected: AxiosAdapter = (config) => getAdapter(['xhr', 'http'])(config),
): AxiosInstance {
  const client: AxiosInstance = create({
    timeout: DEFAULT_TIMEOUT_MS,
    maxContentLength: DEFAULT_MAX_RESPONSE_BYTES,
    async adapter(config) {
      const { interfaceConfig, tunnelId } = await engine.getSnapshot();
      const isTrafficBlocked = interfaceConfig !== null && tunnelId === null;
      return isTrafficBlocked
        ? sendProtected(engine, client.getUri(config), config)
        : sendUnprotected(config);
    },
  });
  return client;
}

async function sendProtected(
  engine: RequestTransport,
  url: string,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const { status, body } = await engine
    .sendProtectedRequest({
      url,
      method: (config.method ?? 'get').toUpperCase(),
      headers: config.headers.toJSON(true),
      body: config.data ?? null,
      timeoutMs: config.timeout ?? DEFAULT_TIMEOUT_MS,
      maxResponseBytes: config.maxContentLength ?? DEFAULT_MAX_RESPONSE_BYTES,
    })
    .catch((error: unknown) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });

  const response: AxiosResponse = { status, statusText: '', data: body, headers: {}, config };
  if (config.validateStatus && !config.validateStatus(status)) {
    const message = `Protected request failed with status ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  }
  return response;
}

import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod/v3';

import {
  errorResponseSchema,
  peerResponseSchema,
  serverListResponseSchema,
  verifyResponseSchema,
  type PeerRequest,
  type PeerResponse,
  type ServerListResponse,
  type VerifyRequest,
  type VerifyResponse,
} from './operator-schemas';

const TIMEOUT_MS = 10_000;

/** `unreachable` covers every failure that is not specific to the subscription or gateway. */
export type OperatorFailureReason =
  'unauthorized' | 'forbidden' | 'publicKeyInUse' | 'serverUnavailable' | 'unreachable';

/** A failure carries no axios error, because that holds the request's tokens and could be logged. */
export type OperatorResult<T> =
  { ok: true; body: T } | { ok: false; reason: OperatorFailureReason };

export interface EntitledRequestOptions {
  entitlementToken: string;
  signal?: AbortSignal;
}

/** No method rejects. */
export interface OperatorApi {
  verifySubscription(request: VerifyRequest): Promise<OperatorResult<VerifyResponse>>;
  listServers(options: EntitledRequestOptions): Promise<OperatorResult<ServerListResponse>>;
  provisionPeer(
    request: PeerRequest,
    options: EntitledRequestOptions,
  ): Promise<OperatorResult<PeerResponse>>;
}

export function createOperatorApi(httpClient: AxiosInstance, baseUrl: string): OperatorApi {
  async function sendRequest<T>(
    config: AxiosRequestConfig,
    responseSchema: z.ZodType<T>,
  ): Promise<OperatorResult<T>> {
    const response = await httpClient
      .request({ ...config, baseURL: baseUrl, timeout: TIMEOUT_MS, validateStatus: () => true })
      .catch(() => null);
    if (!response) {
      return { ok: false, reason: 'unreachable' };
    }
    const body = responseSchema.safeParse(response.data);
    return response.status === 200 && body.success
      ? { ok: true, body: body.data }
      : { ok: false, reason: getFailureReason(response) };
  }

  return {
    verifySubscription: (data) =>
      sendRequest({ method: 'POST', url: '/v1/subscription/verify', data }, verifyResponseSchema),

    listServers: (options) =>
      sendRequest(
        { method: 'GET', url: '/v1/servers', ...buildEntitledConfig(options) },
        serverListResponseSchema,
      ),

    provisionPeer: (data, options) =>
      sendRequest(
        { method: 'POST', url: '/v1/wireguard/peer', data, ...buildEntitledConfig(options) },
        peerResponseSchema,
      ),
  };
}

function buildEntitledConfig({
  entitlementToken,
  signal,
}: EntitledRequestOptions): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${entitlementToken}` }, signal };
}

function getFailureReason({ status, data }: AxiosResponse): OperatorFailureReason {
  const errorBody = errorResponseSchema.safeParse(data);
  // A Wi-Fi sign-in page or a proxy can return 401 or 403 too, and must not lock out a subscriber.
  if (!errorBody.success) {
    return 'unreachable';
  }
  if (status === 401) {
    return 'unauthorized';
  }
  if (status === 403) {
    return 'forbidden';
  }
  switch (errorBody.data.code) {
    case 'publicKeyInUse':
      return 'publicKeyInUse';
    case 'serverNotFound':
    case 'gatewayUnavailable':
      return 'serverUnavailable';
    default:
      return 'unreachable';
  }
}

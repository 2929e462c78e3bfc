import { AxiosError, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod/v3';

import type { HttpTransport } from './http-transport';
import {
  errorResponseSchema,
  peerResponseSchema,
  releaseResponseSchema,
  serverListResponseSchema,
  verifyResponseSchema,
  type ErrorCode,
  type PeerRequest,
  type PeerResponse,
  type ReleaseRequest,
  type ReleaseResponse,
  type ServerListResponse,
  type VerifyRequest,
  type VerifyResponse,
} from './operator-schemas';

const TIMEOUT_MS = 10_000;
const DIAGNOSIS_TIMEOUT_MS = 3_000;

/** `unexpectedResponse` is not the API's: a proxy or a sign-in page can send a 401 or 403 too. */
export type OperatorFailureReason =
  | ErrorCode
  | 'networkError'
  | 'certificateInvalid'
  | 'timeout'
  | 'cancelled'
  | 'unexpectedResponse';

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
  releaseDevice(request: ReleaseRequest): Promise<OperatorResult<ReleaseResponse>>;
  listServers(options: EntitledRequestOptions): Promise<OperatorResult<ServerListResponse>>;
  provisionPeer(
    request: PeerRequest,
    options: EntitledRequestOptions,
  ): Promise<OperatorResult<PeerResponse>>;
}

export function createOperatorApi(
  httpClient: AxiosInstance,
  baseUrl: string,
  transport: Pick<HttpTransport, 'openDownload' | 'closeDownload'>,
): OperatorApi {
  let diagnosisCount = 0;

  /** React Native reports a refused certificate as any other network error. The engine does not. */
  async function isCertificateInvalid(): Promise<boolean> {
    const downloadId = `operator-health-${++diagnosisCount}`;
    const url = httpClient.getUri({ baseURL: baseUrl, url: '/health' });
    const result = await transport.openDownload({
      downloadId,
      url,
      inactivityTimeoutMs: DIAGNOSIS_TIMEOUT_MS,
    });
    await transport.closeDownload(downloadId);
    return !result.ok && result.reason === 'certificateInvalid';
  }

  async function diagnoseFailure(
    error: unknown,
    durationMs: number,
  ): Promise<OperatorFailureReason> {
    const code = isAxiosError(error) ? error.code : null;
    if (code === AxiosError.ERR_CANCELED) {
      return 'cancelled';
    }
    // The timeout of a protected request has no code of its own.
    if (code === AxiosError.ECONNABORTED || durationMs >= TIMEOUT_MS) {
      return 'timeout';
    }
    return (await isCertificateInvalid().catch(() => false))
      ? 'certificateInvalid'
      : 'networkError';
  }

  async function sendRequest<T>(
    config: AxiosRequestConfig,
    responseSchema: z.ZodType<T>,
  ): Promise<OperatorResult<T>> {
    const startedAtMs = performance.now();
    try {
      const { status, data } = await httpClient.request({
        ...config,
        baseURL: baseUrl,
        timeout: TIMEOUT_MS,
        validateStatus: () => true,
      });
      const body = responseSchema.safeParse(data);
      if (status === 200 && body.success) {
        return { ok: true, body: body.data };
      }
      const errorBody = errorResponseSchema.safeParse(data);
      return { ok: false, reason: errorBody.data?.code ?? 'unexpectedResponse' };
    } catch (error) {
      return { ok: false, reason: await diagnoseFailure(error, performance.now() - startedAtMs) };
    }
  }

  return {
    verifySubscription: (data) =>
      sendRequest({ method: 'POST', url: '/v1/subscription/verify', data }, verifyResponseSchema),

    releaseDevice: (data) =>
      sendRequest({ method: 'POST', url: '/v1/subscription/release', data }, releaseResponseSchema),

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

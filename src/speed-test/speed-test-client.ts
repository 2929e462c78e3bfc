import type { SpeedTestConfig } from '@/config/app-config';

/** Each method sends one request, and rejects when it fails or `signal` aborts. */
export interface SpeedTestClient {
  /** Streams the response, and keeps none of it. */
  download(onChunk: (byteCount: number) => void, signal: AbortSignal): Promise<void>;
  /** Resolves when the server has responded, and so has received all of `body`. */
  upload(body: Uint8Array<ArrayBuffer>, signal: AbortSignal): Promise<void>;
}

interface RequestOptions {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

type StreamingResponse = Pick<Response, 'ok' | 'status' | 'body'>;

/** A `fetch` whose response body is a stream, such as `expo/fetch` or Node's. */
export type StreamingFetch = (
  url: string,
  options: RequestOptions & { credentials: 'omit' },
) => Promise<StreamingResponse>;

/** `expo/fetch` has no backpressure, so the response size is what bounds its queue of chunks. */
const DOWNLOAD_RESPONSE_MEBIBYTES = 16;

export function createSpeedTestClient(
  fetch: StreamingFetch,
  config: SpeedTestConfig,
): SpeedTestClient {
  async function sendRequest(url: URL, options: RequestOptions): Promise<StreamingResponse> {
    // A unique URL defeats any cache on the path, and `no-store` keeps the body off the disk.
    url.searchParams.set('r', Math.random().toString(36).slice(2));
    const response = await fetch(url.toString(), {
      ...options,
      headers: { ...options.headers, 'Cache-Control': 'no-store' },
      credentials: 'omit',
    });
    if (!response.ok) {
      throw new Error(`${options.method} ${url.pathname} returned status ${response.status}`);
    }
    return response;
  }

  return {
    async download(onChunk, signal) {
      const url = new URL(config.downloadUrl);
      // LibreSpeed's size parameter. Other servers ignore it.
      url.searchParams.set('ckSize', String(DOWNLOAD_RESPONSE_MEBIBYTES));
      const headers = { 'Accept-Encoding': 'identity' };
      const response = await sendRequest(url, { method: 'GET', headers, signal });
      if ((await drainBody(response, onChunk)) === 0) {
        throw new Error(`GET ${url.pathname} returned an empty body`);
      }
    },

    async upload(body, signal) {
      const url = new URL(config.uploadUrl);
      const headers = { 'Content-Type': 'application/octet-stream' };
      await drainBody(await sendRequest(url, { method: 'POST', headers, body, signal }));
    },
  };
}

/** Reads the body to its end, which frees the connection for reuse. Returns its size in bytes. */
async function drainBody(
  { body }: StreamingResponse,
  onChunk?: (byteCount: number) => void,
): Promise<number> {
  if (!body) {
    return 0;
  }
  const reader = body.getReader();
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    onChunk?.(chunk.value.byteLength);
  }
  return byteCount;
}

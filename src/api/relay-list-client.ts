import type { AxiosInstance } from 'axios';

export const MAX_RELAY_LIST_BYTES = 16 * 1024 * 1024;
/** Enough for the list's 1.3 MB at 350 kbit/s. */
const TIMEOUT_MS = 30_000;

export interface RelayListClient {
  fetchCsv(): Promise<string>;
}

export function createRelayListClient(httpClient: AxiosInstance, url: string): RelayListClient {
  return {
    async fetchCsv() {
      const abortController = new AbortController();
      const response = await httpClient.get<string>(url, {
        responseType: 'text',
        headers: { 'Cache-Control': 'no-cache' },
        timeout: TIMEOUT_MS,
        maxContentLength: MAX_RELAY_LIST_BYTES,
        signal: abortController.signal,
        // XMLHttpRequest, which axios uses on the phone, ignores maxContentLength.
        onDownloadProgress({ loaded, total = 0 }) {
          if (Math.max(loaded, total) > MAX_RELAY_LIST_BYTES) {
            abortController.abort();
          }
        },
      });
      return response.data;
    },
  };
}

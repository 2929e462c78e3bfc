import { create, type AxiosInstance } from 'axios';
import { z } from 'zod/v3';

const TIMEOUT_MS = 8_000;

// A Wi-Fi sign-in page can replace the reply.
const replySchema = z.string().trim().ip();

export interface IpLookup {
  /** Rejects on any failure. */
  getPublicIp(): Promise<string>;
}

/** `httpClient` must not use protected sockets: the result must be the address that websites see. */
export function createIpLookup(url: string, httpClient: AxiosInstance = create()): IpLookup {
  return {
    async getPublicIp() {
      const response = await httpClient.get<string>(url, {
        responseType: 'text',
        timeout: TIMEOUT_MS,
        // A pooled connection would keep the path that it had before the tunnel changed.
        headers: { Connection: 'close', 'Cache-Control': 'no-cache' },
      });
      return replySchema.parse(response.data);
    },
  };
}

/** The requests that the VPN engine sends itself, so that they work while traffic is blocked. */
export interface HttpTransport {
  getSnapshot(): Promise<{ isInterfaceOpen: boolean; tunnelId: string | null }>;
  /** Sends a request outside the tunnel, host name lookup included. Rejects on a network error. */
  sendProtectedRequest(request: ProtectedRequest): Promise<ProtectedResponse>;
}

export interface ProtectedRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string | null;
  timeoutMs: number;
  /** A longer response body rejects the request. */
  maxResponseBytes: number;
}

export interface ProtectedResponse {
  status: number;
  body: string;
}

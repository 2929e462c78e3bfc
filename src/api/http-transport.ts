/** The requests that the VPN engine sends itself, so that they work while traffic is blocked. */
export interface HttpTransport {
  getSnapshot(): Promise<{ interfaceConfig: object | null; tunnelId: string | null }>;
  /** Sends a request outside the tunnel, host name lookup included. Rejects on a network error. */
  sendProtectedRequest(request: ProtectedRequest): Promise<ProtectedResponse>;

  /**
   * Sends a GET through the established tunnel or, without one, outside the interface. Resolves
   * when the response headers have arrived. The caller must call `closeDownload` in every case.
   */
  openDownload(request: DownloadRequest): Promise<{ ok: true; status: number } | DownloadFailure>;
  /** Resolves with the UTF-8 text that has arrived since the last call, or with null at the end. */
  readDownload(downloadId: string): Promise<{ ok: true; text: string | null } | DownloadFailure>;
  /** Ends a pending `openDownload` or `readDownload` with `cancelled`. */
  closeDownload(downloadId: string): Promise<void>;
}

export interface ProtectedRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string | null;
  /** For the whole call, as React Native applies axios's `timeout`. */
  timeoutMs: number;
  /** A longer response body rejects the request. */
  maxResponseBytes: number;
}

export interface ProtectedResponse {
  status: number;
  body: string;
}

export interface DownloadRequest {
  downloadId: string;
  url: string;
  /** For the connect and for each read. The whole download has no time limit. */
  inactivityTimeoutMs: number;
}

export interface DownloadFailure {
  ok: false;
  reason: ConnectionFailureReason;
}

export type ConnectionFailureReason =
  | 'unreachable'
  | 'timeout'
  /** The chain is not trusted, or is not valid at the phone's date. */
  | 'certificateInvalid'
  /** The chain is trusted, and was issued for another host name. */
  | 'certificateMismatch'
  | 'protocolError'
  | 'connectionClosed'
  | 'cancelled';

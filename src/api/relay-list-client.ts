import type { ConnectionFailureReason, DownloadFailure, HttpTransport } from './http-transport';

/** The list's 1.3 MB can take minutes on a lossy link, so only silence ends a download. */
export const LIST_INACTIVITY_TIMEOUT_MS = 12_000;

const HTTP_OK = 200;

export type RelayListFailureReason = ConnectionFailureReason | 'httpError' | 'invalidList';

export class RelayListError extends Error {
  constructor(
    readonly code: RelayListFailureReason,
    message = `The relay list download failed with reason ${code}`,
  ) {
    super(message);
  }
}

export interface RelayListRequest {
  url: string;
  signal: AbortSignal;
  /** Receives each chunk of the body. The next is not read until the result has resolved. */
  onText(text: string): Promise<void>;
}

export interface RelayListClient {
  /** Resolves at the end of the body. A network or HTTP failure rejects with `RelayListError`. */
  downloadList(request: RelayListRequest): Promise<void>;
}

export function createRelayListClient(transport: HttpTransport): RelayListClient {
  let downloadCount = 0;

  async function readResponse(
    downloadId: string,
    { url, onText }: RelayListRequest,
  ): Promise<void> {
    const request = { downloadId, url, inactivityTimeoutMs: LIST_INACTIVITY_TIMEOUT_MS };
    const { status } = requireSuccess(await transport.openDownload(request));
    if (status !== HTTP_OK) {
      throw new RelayListError('httpError', `The relay list host responded with status ${status}`);
    }
    let chunk = requireSuccess(await transport.readDownload(downloadId));
    while (chunk.text !== null) {
      await onText(chunk.text);
      chunk = requireSuccess(await transport.readDownload(downloadId));
    }
  }

  return {
    async downloadList(request) {
      downloadCount += 1;
      const downloadId = `relay-list-${downloadCount}`;
      const closeDownload = (): Promise<void> => transport.closeDownload(downloadId);
      request.signal.addEventListener('abort', closeDownload);
      try {
        await readResponse(downloadId, request);
      } finally {
        request.signal.removeEventListener('abort', closeDownload);
        await closeDownload();
      }
    },
  };
}

function requireSuccess<Success extends { ok: true }>(result: Success | DownloadFailure): Success {
  if (!result.ok) {
    throw new RelayListError(result.reason);
  }
  return result;
}

import type {
  DownloadFailure,
  DownloadRequest,
  ProtectedRequest,
  ProtectedResponse,
} from '@/api/http-transport';

/** The engine's HTTP requests, on the host's `fetch`. */
export class FakeHttpTransport {
  private readonly downloads = new Map<string, ReadableStreamDefaultReader<string>>();

  async sendProtectedRequest(request: ProtectedRequest): Promise<ProtectedResponse> {
    const { url, method, headers, body } = request;
    const response = await fetch(url, { method, headers, body });
    return { status: response.status, body: await response.text() };
  }

  async openDownload({
    downloadId,
    url,
  }: DownloadRequest): Promise<{ ok: true; status: number } | DownloadFailure> {
    const response = await fetch(url).catch(() => null);
    if (!response?.body) {
      return { ok: false, reason: 'unreachable' };
    }
    this.downloads.set(downloadId, response.body.pipeThrough(new TextDecoderStream()).getReader());
    return { ok: true, status: response.status };
  }

  async readDownload(
    downloadId: string,
  ): Promise<{ ok: true; text: string | null } | DownloadFailure> {
    const chunk = await this.downloads
      .get(downloadId)
      ?.read()
      .catch(() => null);
    if (!this.downloads.has(downloadId)) {
      return { ok: false, reason: 'cancelled' };
    }
    return chunk
      ? { ok: true, text: chunk.value ?? null }
      : { ok: false, reason: 'connectionClosed' };
  }

  async closeDownload(downloadId: string): Promise<void> {
    const reader = this.downloads.get(downloadId);
    this.downloads.delete(downloadId);
    await reader?.cancel();
  }
}

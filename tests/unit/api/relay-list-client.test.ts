import type { HttpTransport } from '@/api/http-transport';
import { createRelayListClient } from '@/api/relay-list-client';

function createTransport(chunks: string[]) {
  return {
    getSnapshot: jest.fn(),
    sendProtectedRequest: jest.fn(),
    openDownload: jest.fn().mockResolvedValue({ ok: true, status: 200 }),
    readDownload: jest
      .fn()
      .mockImplementation(async () => ({ ok: true, text: chunks.shift() ?? null })),
    closeDownload: jest.fn(),
  };
}

function downloadList(
  transport: HttpTransport,
  onText: (text: string) => Promise<void> = jest.fn(),
  signal = new AbortController().signal,
) {
  const url = 'https://relays.tern.example';
  return createRelayListClient(transport).downloadList({ url, signal, onText });
}

test('hands on each chunk in order', async () => {
  const onText = jest.fn();

  await downloadList(createTransport(['first', 'second']), onText);

  expect(onText.mock.calls).toEqual([['first'], ['second']]);
});

test('rejects with the reason of a failed connection', async () => {
  const transport = createTransport([]);
  transport.openDownload.mockResolvedValue({ ok: false, reason: 'certificateInvalid' });

  await expect(downloadList(transport)).rejects.toMatchObject({ code: 'certificateInvalid' });
});

test('rejects with the reason of a failed read', async () => {
  const transport = createTransport([]);
  transport.readDownload.mockResolvedValue({ ok: false, reason: 'timeout' });

  await expect(downloadList(transport)).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects an error status', async () => {
  const transport = createTransport(['Service Unavailable']);
  transport.openDownload.mockResolvedValue({ ok: true, status: 503 });

  await expect(downloadList(transport)).rejects.toMatchObject({ code: 'httpError' });
});

test('closes a download whose body it does not read', async () => {
  const transport = createTransport(['Service Unavailable']);
  transport.openDownload.mockResolvedValue({ ok: true, status: 503 });

  await Promise.allSettled([downloadList(transport)]);

  expect(transport.closeDownload).toHaveBeenCalledTimes(1);
});

test('an abort closes the download immediately', async () => {
  const transport = createTransport([]);
  const abortController = new AbortController();
  const download = downloadList(transport, jest.fn(), abortController.signal);

  abortController.abort();

  expect(transport.closeDownload).toHaveBeenCalledTimes(1);
  await download;
});

import { ReadableStream } from 'node:stream/web';

import { createSpeedTestClient } from '@/speed-test/speed-test-client';

const CONFIG = {
  downloadUrl: 'https://speed.example/garbage.php?ckSize=1024&key=abc',
  uploadUrl: 'https://speed.example/empty.php',
};
const { signal } = new AbortController();

function createClient({ status = 200, chunkSizes = [1] } = {}) {
  const fetch = jest.fn().mockImplementation(async () => ({
    ok: status === 200,
    status,
    body: ReadableStream.from(chunkSizes.map((size) => new Uint8Array(size))),
  }));
  return { fetch, client: createSpeedTestClient(fetch, CONFIG) };
}

test('reports the size of each downloaded chunk', async () => {
  const { client } = createClient({ chunkSizes: [100, 250] });
  const onChunk = jest.fn();

  await client.download(onChunk, signal);

  expect(onChunk.mock.calls).toEqual([[100], [250]]);
});

test('bounds the download size', async () => {
  const { client, fetch } = createClient();

  await client.download(jest.fn(), signal);

  expect(fetch.mock.calls[0][0]).toContain('/garbage.php?ckSize=16&');
});

test('keeps the other parameters of the download URL', async () => {
  const { client, fetch } = createClient();

  await client.download(jest.fn(), signal);

  expect(fetch.mock.calls[0][0]).toContain('&key=abc&');
});

test('never requests the same URL twice', async () => {
  const { client, fetch } = createClient();

  await client.download(jest.fn(), signal);
  await client.download(jest.fn(), signal);

  expect(fetch.mock.calls[0][0]).not.toBe(fetch.mock.calls[1][0]);
});

test('downloads without caching, compression or cookies', async () => {
  const { client, fetch } = createClient();

  await client.download(jest.fn(), signal);

  expect(fetch.mock.calls[0][1]).toMatchObject({
    headers: { 'Cache-Control': 'no-store', 'Accept-Encoding': 'identity' },
    credentials: 'omit',
  });
});

test('posts the body to the upload URL', async () => {
  const { client, fetch } = createClient({ chunkSizes: [] });
  const body = new Uint8Array([1, 2, 3]);

  await client.upload(body, signal);

  expect(fetch).toHaveBeenCalledWith(
    expect.stringContaining(CONFIG.uploadUrl),
    expect.objectContaining({ method: 'POST', body, signal }),
  );
});

test('rejects an upload that the server refuses', async () => {
  const { client } = createClient({ status: 413 });

  await expect(client.upload(new Uint8Array(1), signal)).rejects.toThrow('status 413');
});

test('rejects an empty download', async () => {
  const { client } = createClient({ chunkSizes: [] });

  await expect(client.download(jest.fn(), signal)).rejects.toThrow('empty body');
});

import type { Clock } from '@/time/clock';

import type { SpeedTestClient } from './speed-test-client';

const MIN_UPLOAD_BYTES = 4 * 1024;
export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;
const MAX_UPLOAD_GROWTH_FACTOR = 4;

/** One of the concurrent sequences of requests. It runs until `signal` aborts. */
export interface Stream {
  index: number;
  signal: AbortSignal;
  recordBytes(byteCount: number): void;
}

export async function runDownloadStream(client: SpeedTestClient, stream: Stream): Promise<void> {
  while (!stream.signal.aborted) {
    await client.download(stream.recordBytes, stream.signal);
  }
}

/** Durations differ by stream, so that they do not all wait for a reply simultaneously. */
export function getUploadDurationMs(streamIndex: number, latencyMs: number): number {
  return 400 + 150 * streamIndex + latencyMs + Math.min(2 * latencyMs, 2_000);
}

/** `fetch` reports no upload progress, so each request is sized to complete in about a second. */
export async function runUploadStream(
  { client, clock }: { client: SpeedTestClient; clock: Clock },
  stream: Stream,
  payload: Uint8Array<ArrayBuffer>,
  latencyMs: number,
): Promise<void> {
  const targetDurationMs = getUploadDurationMs(stream.index, latencyMs);
  // A distant link has few round trips in which to grow, so it starts larger.
  let byteCount = MIN_UPLOAD_BYTES * (stream.index + 1) * (1 + Math.floor(latencyMs / 500));
  while (!stream.signal.aborted) {
    const startMs = clock.getElapsedMs();
    await client.upload(payload.subarray(0, byteCount), stream.signal);
    stream.recordBytes(byteCount);

    const factor = Math.min(
      targetDurationMs / (clock.getElapsedMs() - startMs),
      MAX_UPLOAD_GROWTH_FACTOR,
    );
    const scaledByteCount = Math.round(byteCount * factor);
    byteCount = Math.min(Math.max(scaledByteCount, MIN_UPLOAD_BYTES), MAX_UPLOAD_BYTES);
  }
}

export function createIncompressiblePayload(): Uint8Array<ArrayBuffer> {
  const words = new Uint32Array(MAX_UPLOAD_BYTES / Uint32Array.BYTES_PER_ELEMENT);
  for (let index = 0; index < words.length; index += 1) {
    words[index] = Math.random() * 2 ** 32;
  }
  return new Uint8Array(words.buffer);
}

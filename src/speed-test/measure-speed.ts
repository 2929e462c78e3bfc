import type { Clock } from '@/time/clock';

import type { SpeedTestClient } from './speed-test-client';
import { ThroughputMeter } from './throughput-meter';

export const PHASE_DURATION_MS = 10_000;
export const READING_INTERVAL_MS = 250;
export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;

const LATENCY_SAMPLE_COUNT = 5;
/** Keeps the link busy while one stream waits for a reply. OkHttp allows five requests per host. */
const STREAM_COUNT = 4;
const MIN_UPLOAD_BYTES = 4 * 1024;
const MAX_UPLOAD_GROWTH_FACTOR = 4;

export type SpeedTestPhase = 'latency' | 'download' | 'upload';

export interface SpeedMeasurement {
  latencyMs: number;
  downMbps: number;
  upMbps: number;
}

interface MeasurementOptions {
  client: SpeedTestClient;
  clock: Clock;
  signal: AbortSignal;
  /** `readings` holds the values so far. The one that `phase` measures is still changing. */
  onProgress(phase: SpeedTestPhase, readings: Partial<SpeedMeasurement>): void;
}

interface Stream {
  index: number;
  signal: AbortSignal;
  recordBytes(byteCount: number): void;
}

/** Measures latency, download and upload in turn. Rejects when a request fails or `signal` aborts. */
export async function measureSpeed(options: MeasurementOptions): Promise<SpeedMeasurement> {
  const { client, clock, onProgress } = options;

  onProgress('latency', {});
  const latencyMs = await runPhase(options, (signal) => measureLatency(client, clock, signal));

  const downMbps = await measureThroughput(
    options,
    (stream) => runDownloadStream(client, stream),
    (mbps) => onProgress('download', { latencyMs, downMbps: mbps }),
  );

  const payload = createIncompressiblePayload();
  const upMbps = await measureThroughput(
    options,
    (stream) => runUploadStream(options, stream, payload, latencyMs),
    (mbps) => onProgress('upload', { latencyMs, downMbps, upMbps: mbps }),
  );

  return { latencyMs, downMbps, upMbps };
}

/** Runs `task` with a signal that aborts at the phase's deadline, or when the run is cancelled. */
async function runPhase<T>(
  { clock, signal }: MeasurementOptions,
  task: (phaseSignal: AbortSignal) => Promise<T>,
): Promise<T> {
  assertNotAborted(signal);
  const controller = new AbortController();
  const abortPhase = (): void => controller.abort();
  const cancelDeadline = clock.setTimer(abortPhase, PHASE_DURATION_MS);
  signal.addEventListener('abort', abortPhase);
  try {
    const result = await task(controller.signal);
    assertNotAborted(signal);
    return result;
  } finally {
    cancelDeadline();
    signal.removeEventListener('abort', abortPhase);
    abortPhase();
  }
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The speed measurement was aborted');
  }
}

/** Returns the median round trip of an empty upload. */
async function measureLatency(
  client: SpeedTestClient,
  clock: Clock,
  signal: AbortSignal,
): Promise<number> {
  const emptyBody = new Uint8Array(0);
  // The first request includes the DNS lookup and the TCP and TLS handshakes.
  await client.upload(emptyBody, signal);

  const samplesMs: number[] = [];
  while (samplesMs.length < LATENCY_SAMPLE_COUNT) {
    const startMs = clock.now();
    await client.upload(emptyBody, signal);
    samplesMs.push(clock.now() - startMs);
  }
  samplesMs.sort((first, second) => first - second);
  return samplesMs[Math.floor(LATENCY_SAMPLE_COUNT / 2)]!;
}

async function measureThroughput(
  options: MeasurementOptions,
  runStream: (stream: Stream) => Promise<void>,
  onReading: (mbps: number) => void,
): Promise<number> {
  const { clock } = options;
  const startMs = clock.now();
  const meters = Array.from({ length: STREAM_COUNT }, () => new ThroughputMeter());
  const getElapsedMs = (): number => clock.now() - startMs;
  const getTotalMbps = (): number =>
    meters.reduce((sum, meter) => sum + meter.getMbps(getElapsedMs()), 0);

  async function runStreams(signal: AbortSignal): Promise<void> {
    const streamRuns = meters.map((meter, index) =>
      runStream({
        index,
        signal,
        recordBytes: (byteCount) => meter.recordBytes(byteCount, getElapsedMs()),
      }),
    );
    try {
      await Promise.all(streamRuns);
    } catch (error) {
      // The deadline ends the phase by aborting its requests.
      if (!signal.aborted) {
        throw error;
      }
    }
  }

  const stopReadings = startInterval(clock, () => onReading(getTotalMbps()));
  await runPhase(options, runStreams).finally(stopReadings);

  const mbps = getTotalMbps();
  if (mbps === 0) {
    throw new Error(`The transfer stalled until its deadline of ${PHASE_DURATION_MS} ms`);
  }
  return mbps;
}

/** Calls `callback` now and every `READING_INTERVAL_MS`. Returns a function that stops it. */
function startInterval(clock: Clock, callback: () => void): () => void {
  let cancelTimer: () => void;
  function handleTick(): void {
    cancelTimer = clock.setTimer(handleTick, READING_INTERVAL_MS);
    callback();
  }
  handleTick();
  return () => cancelTimer();
}

async function runDownloadStream(client: SpeedTestClient, stream: Stream): Promise<void> {
  while (!stream.signal.aborted) {
    await client.download(stream.recordBytes, stream.signal);
  }
}

/** `fetch` reports no upload progress, so each request is sized to complete in about a second. */
async function runUploadStream(
  { client, clock }: MeasurementOptions,
  stream: Stream,
  payload: Uint8Array<ArrayBuffer>,
  latencyMs: number,
): Promise<void> {
  // Sizes differ by stream, so that the streams do not all wait for a reply at once.
  const targetDurationMs = 400 + 150 * stream.index + 3 * latencyMs;
  let byteCount = MIN_UPLOAD_BYTES * (stream.index + 1);
  while (!stream.signal.aborted) {
    const startMs = clock.now();
    await client.upload(payload.subarray(0, byteCount), stream.signal);
    stream.recordBytes(byteCount);

    const factor = Math.min(targetDurationMs / (clock.now() - startMs), MAX_UPLOAD_GROWTH_FACTOR);
    const scaledByteCount = Math.round(byteCount * factor);
    byteCount = Math.min(Math.max(scaledByteCount, MIN_UPLOAD_BYTES), MAX_UPLOAD_BYTES);
  }
}

function createIncompressiblePayload(): Uint8Array<ArrayBuffer> {
  const words = new Uint32Array(MAX_UPLOAD_BYTES / Uint32Array.BYTES_PER_ELEMENT);
  for (let index = 0; index < words.length; index += 1) {
    words[index] = Math.random() * 2 ** 32;
  }
  return new Uint8Array(words.buffer);
}

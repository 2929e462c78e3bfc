import type { Clock } from '@/time/clock';

import type { SpeedTestClient } from './speed-test-client';
import { ThroughputMeter } from './throughput-meter';
import {
  createIncompressiblePayload,
  getUploadDurationMs,
  runDownloadStream,
  runUploadStream,
  type Stream,
} from './transfer-streams';

export const PHASE_DURATION_MS = 10_000;
export const READING_INTERVAL_MS = 250;

const LATENCY_SAMPLE_COUNT = 5;
/** A request on a new connection takes up to five round trips, with its DNS lookup. */
const REQUEST_TIMEOUT_MS = 15_000;
/** A transfer has stalled when all of its streams are this much later than expected. */
const STALL_TIMEOUT_MS = 3_000;
/** Keeps the link busy while one stream waits for a reply. OkHttp allows five requests per host. */
const STREAM_COUNT = 4;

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

interface Transfer {
  /** The longest time between two `recordBytes` calls on a working link. */
  expectedGapMs: number;
  runStream(stream: Stream): Promise<void>;
  onReading(mbps: number): void;
}

/**
 * Measures latency, download and upload in order. Rejects when a request fails, a transfer stalls or
 * `signal` aborts.
 */
export async function measureSpeed(options: MeasurementOptions): Promise<SpeedMeasurement> {
  const { client, onProgress } = options;

  onProgress('latency', {});
  await openConnections(options);
  const latencyMs = await measureLatency(options);

  const downMbps = await measureThroughput(options, {
    expectedGapMs: latencyMs,
    runStream: (stream) => runDownloadStream(client, stream),
    onReading: (mbps) => onProgress('download', { latencyMs, downMbps: mbps }),
  });

  // Aborting the downloads has closed their connections.
  await openConnections(options);
  const payload = createIncompressiblePayload();
  const upMbps = await measureThroughput(options, {
    expectedGapMs: getUploadDurationMs(STREAM_COUNT - 1, latencyMs),
    runStream: (stream) => runUploadStream(options, stream, payload, latencyMs),
    onReading: (mbps) => onProgress('upload', { latencyMs, downMbps, upMbps: mbps }),
  });

  return { latencyMs, downMbps, upMbps };
}

/** Runs `task` with a controller that aborts after `timeoutMs`, or when the run is cancelled. */
async function runWithTimeout<T>(
  { clock, signal }: MeasurementOptions,
  timeoutMs: number,
  task: (controller: AbortController) => Promise<T>,
): Promise<T> {
  assertNotAborted(signal);
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const cancelTimeout = clock.setTimer(abortTask, timeoutMs);
  signal.addEventListener('abort', abortTask);
  try {
    const result = await task(controller);
    assertNotAborted(signal);
    return result;
  } finally {
    cancelTimeout();
    signal.removeEventListener('abort', abortTask);
    abortTask();
  }
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The speed measurement was aborted');
  }
}

function sendEmptyRequest(options: MeasurementOptions): Promise<void> {
  return runWithTimeout(options, REQUEST_TIMEOUT_MS, ({ signal }) =>
    options.client.upload(new Uint8Array(0), signal),
  );
}

/** Keeps the handshakes out of the measurement: on a distant link they would take most of it. */
async function openConnections(options: MeasurementOptions): Promise<void> {
  await Promise.all(Array.from({ length: STREAM_COUNT }, () => sendEmptyRequest(options)));
}

/** Returns the median round trip of an empty upload. */
async function measureLatency(options: MeasurementOptions): Promise<number> {
  const { clock } = options;
  const samplesMs: number[] = [];
  while (samplesMs.length < LATENCY_SAMPLE_COUNT) {
    const startMs = clock.getElapsedMs();
    await sendEmptyRequest(options);
    samplesMs.push(clock.getElapsedMs() - startMs);
  }
  samplesMs.sort((first, second) => first - second);
  return Math.round(samplesMs[Math.floor(LATENCY_SAMPLE_COUNT / 2)]!);
}

async function measureThroughput(
  options: MeasurementOptions,
  { expectedGapMs, runStream, onReading }: Transfer,
): Promise<number> {
  const { clock } = options;
  const startMs = clock.getElapsedMs();
  const meters = Array.from({ length: STREAM_COUNT }, () => new ThroughputMeter());
  let lastProgressMs = 0;
  let hasStalled = false;
  const getElapsedMs = (): number => clock.getElapsedMs() - startMs;
  const getTotalMbps = (): number =>
    meters.reduce((sum, meter) => sum + meter.getMbps(getElapsedMs()), 0);

  async function runStreams(controller: AbortController): Promise<void> {
    const { signal } = controller;
    const stopReadings = startInterval(clock, () => {
      onReading(getTotalMbps());
      if (getElapsedMs() - lastProgressMs > expectedGapMs + STALL_TIMEOUT_MS) {
        hasStalled = true;
        controller.abort();
      }
    });
    const streamRuns = meters.map((meter, index) =>
      runStream({
        index,
        signal,
        recordBytes(byteCount) {
          lastProgressMs = getElapsedMs();
          meter.recordBytes(byteCount, lastProgressMs);
        },
      }),
    );
    try {
      await Promise.all(streamRuns);
    } catch (error) {
      // The timeout ends the phase by aborting its requests.
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      stopReadings();
    }
  }

  await runWithTimeout(options, PHASE_DURATION_MS, runStreams);

  const mbps = getTotalMbps();
  if (hasStalled || mbps === 0) {
    throw new Error(`The transfer stalled after ${Math.round(lastProgressMs)} ms`);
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

import { gzipSync } from 'node:zlib';

import { measureSpeed } from '@/speed-test/measure-speed';
import { MAX_UPLOAD_BYTES } from '@/speed-test/transfer-streams';

import { FakeSpeedTestClient } from '../../../dev/speed-test/fake-speed-test-services';
import { ManualClock } from '../support/manual-clock';

function createHarness(link: Partial<FakeSpeedTestClient['link']> = {}) {
  const clock = new ManualClock();
  const client = new FakeSpeedTestClient({ clock, engine: { isTrafficBlocked: false } });
  Object.assign(client.link, { variation: 0 }, link);
  const onProgress = jest.fn();

  async function runMeasurement() {
    const { signal } = new AbortController();
    const [measurement] = await Promise.all([
      measureSpeed({ client, clock, signal, onProgress }),
      clock.advanceBy(60_000),
    ]);
    return measurement;
  }

  return { clock, client, onProgress, runMeasurement };
}

function stallUntilAborted(_argument: unknown, signal: AbortSignal) {
  return new Promise<void>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

test.each([
  { mbps: 0.2, latencyMs: 400 },
  { mbps: 2, latencyMs: 80 },
  { mbps: 50, latencyMs: 80 },
])('reads a simulated link of $mbps Mbit/s within 10%', async ({ mbps, latencyMs }) => {
  const { runMeasurement } = createHarness({ downMbps: mbps, upMbps: mbps, latencyMs });

  const { downMbps, upMbps } = await runMeasurement();

  expect(Math.abs(downMbps / mbps - 1)).toBeLessThan(0.1);
  expect(Math.abs(upMbps / mbps - 1)).toBeLessThan(0.1);
});

test('reports the median latency, without the requests that open the connections', async () => {
  const { client, clock, runMeasurement } = createHarness();
  const upload = jest.spyOn(client, 'upload');
  for (const delayMs of [900, 900, 900, 900, 40, 700, 42, 41, 43]) {
    upload.mockImplementationOnce(() => new Promise((resolve) => clock.setTimer(resolve, delayMs)));
  }

  expect(await runMeasurement()).toMatchObject({ latencyMs: 42 });
});

test.each(['download', 'upload'])('reports four %s readings a second for 10 s', async (phase) => {
  const { onProgress, runMeasurement } = createHarness();

  await runMeasurement();

  expect(onProgress.mock.calls.filter(([name]) => name === phase)).toHaveLength(41);
});

test('bounds the upload size on a fast link', async () => {
  const { client, runMeasurement } = createHarness({ upMbps: 1_000 });
  const upload = jest.spyOn(client, 'upload');

  await runMeasurement();

  expect(Math.max(...upload.mock.calls.map(([body]) => body.byteLength))).toBe(MAX_UPLOAD_BYTES);
});

test('uploads incompressible data', async () => {
  const { client, runMeasurement } = createHarness();
  const upload = jest.spyOn(client, 'upload');

  await runMeasurement();

  const [body] = upload.mock.lastCall!;
  expect(gzipSync(body).byteLength).toBeGreaterThanOrEqual(body.byteLength);
});

test('leaves no request or timer running', async () => {
  const { client, clock, runMeasurement } = createHarness();

  await runMeasurement();

  expect([client.activeTransferCount, clock.pendingTimerCount]).toEqual([0, 0]);
});

test('rejects when the latency request gets no reply', async () => {
  const { client, runMeasurement } = createHarness();
  jest.spyOn(client, 'upload').mockImplementation(stallUntilAborted);

  await expect(runMeasurement()).rejects.toThrow('Request aborted');
});

test('rejects when the download delivers no data', async () => {
  const { client, runMeasurement } = createHarness();
  jest.spyOn(client, 'download').mockImplementation(stallUntilAborted);

  await expect(runMeasurement()).rejects.toThrow('stalled');
});

test('aborts the other streams when one fails', async () => {
  const { client, runMeasurement } = createHarness();
  const download = jest.spyOn(client, 'download').mockRejectedValueOnce(new Error('Reset'));

  await expect(runMeasurement()).rejects.toThrow('Reset');

  expect(download.mock.lastCall![1].aborted).toBe(true);
});

test('measures a link with 1.8 s of latency', async () => {
  const { runMeasurement } = createHarness({ downMbps: 4, upMbps: 1, latencyMs: 1_800 });

  const { latencyMs, downMbps, upMbps } = await runMeasurement();

  expect(latencyMs).toBe(1_800);
  expect(Math.abs(downMbps / 4 - 1)).toBeLessThan(0.1);
  expect(upMbps).toBeGreaterThan(0.5);
});

test.each([
  ['downMbps', 2_500],
  ['upMbps', 13_000],
] as const)('rejects when %s falls to zero after %d ms', async (rateName, delayMs) => {
  const { client, clock, runMeasurement } = createHarness();
  clock.setTimer(() => (client.link[rateName] = 0), delayMs);

  await expect(runMeasurement()).rejects.toThrow('stalled');
});

test('a pause of two seconds lowers the result and does not fail it', async () => {
  const { client, clock, runMeasurement } = createHarness({ downMbps: 8 });
  clock.setTimer(() => (client.link.downMbps = 0), 4_000);
  clock.setTimer(() => (client.link.downMbps = 8), 6_000);

  expect((await runMeasurement()).downMbps).toBeCloseTo(6, 0);
});

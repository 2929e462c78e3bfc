import { addSample, EMPTY_TRAFFIC_HISTORY } from '@/connection-status/traffic-history';

/** Each sample is `[elapsedMs, receivedBytes, sentBytes]`. */
function getRates(samples: [number, number, number][]) {
  return samples
    .map(([elapsedMs, receivedBytes, sentBytes]) => ({ elapsedMs, receivedBytes, sentBytes }))
    .reduce(addSample, EMPTY_TRAFFIC_HISTORY).rates;
}

test('divides the new bytes by the time between two samples', () => {
  const rates = getRates([
    [1_000, 9_000_000, 0],
    [3_000, 11_000_000, 250_000],
  ]);

  expect(rates).toEqual([{ downloadMbps: 8, uploadMbps: 1 }]);
});

test('keeps one minute of rates', () => {
  const rates = getRates(Array.from({ length: 90 }, (_, index) => [1_000 * index, index, index]));

  expect(rates).toHaveLength(60);
});

test('starts again after a gap in polling', () => {
  expect(
    getRates([
      [0, 0, 0],
      [1_000, 10, 10],
      [600_000, 5e9, 5e9],
    ]),
  ).toEqual([]);
});

test('reports no negative rate when the counters are reset', () => {
  expect(
    getRates([
      [0, 500, 500],
      [1_000, 0, 0],
    ]),
  ).toEqual([]);
});

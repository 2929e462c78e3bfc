import { getAxisMaximum, getGaugeFraction } from '@/speed-test/speed-scales';

test.each([
  [0, 0],
  [2, 0.18],
  [50, 0.63],
  [2_000, 1],
])('%d Mbit/s fills %d of the gauge', (mbps, expectedFraction) => {
  expect(getGaugeFraction(mbps)).toBeCloseTo(expectedFraction);
});

test.each([
  [[0, 0.3], 1],
  [[19.4, 57.6], 60],
  [[60], 60],
  [[81], 100],
  [[101], 200],
])('the axis for %j ends at %d', (values, expectedMaximum) => {
  expect(getAxisMaximum(values)).toBe(expectedMaximum);
});

import { getSpeedRating } from '@/speed-test/speed-rating';

test.each([
  [0.4, 0.2, 80, 'messages'],
  [4.9, 4, 80, 'browsing'],
  [12, 4, 80, 'videoCalls'],
  [48, 19, 38, 'ultraHdVideo'],
  [48, 0.5, 38, 'hdVideo'],
  [48, 19, 700, 'hdVideo'],
])('rates %d down, %d up and %d ms as %s', (downMbps, upMbps, latencyMs, expectedRating) => {
  expect(getSpeedRating({ downMbps, upMbps, latencyMs })).toBe(expectedRating);
});

const GAUGE_MAX_MBPS = 500;
export const GAUGE_TICKS_MBPS = [0, 2, 5, 10, 20, 50, 100, 200, GAUGE_MAX_MBPS];
/** Each has a round half, for the chart's middle grid line. */
const AXIS_MULTIPLIERS = [1, 2, 3, 4, 6, 8];

/** Returns the filled share of the gauge. It is logarithmic, so that a slow relay still moves it. */
export function getGaugeFraction(mbps: number): number {
  return Math.min(Math.log1p(mbps) / Math.log1p(GAUGE_MAX_MBPS), 1);
}

/** Returns the smallest round number, from 1 up, that no value exceeds. */
export function getAxisMaximum(values: number[]): number {
  const largestValue = Math.max(1, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(largestValue));
  const multiplier = AXIS_MULTIPLIERS.find((candidate) => candidate * magnitude >= largestValue);
  return (multiplier ?? 10) * magnitude;
}

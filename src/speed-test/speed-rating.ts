import type { SpeedMeasurement } from './measure-speed';

const BROWSING_MBPS = 1;
const HD_VIDEO_MBPS = 5;
const ULTRA_HD_VIDEO_MBPS = 25;
const VIDEO_CALL_LIMITS = { minUpMbps: 2, maxLatencyMs: 300 };

type SpeedRating = 'messages' | 'browsing' | 'hdVideo' | 'videoCalls' | 'ultraHdVideo';

export function isSlow(downMbps: number): boolean {
  return downMbps < HD_VIDEO_MBPS;
}

/** Returns the most demanding use that the measured connection supports. */
export function getSpeedRating({ downMbps, upMbps, latencyMs }: SpeedMeasurement): SpeedRating {
  if (isSlow(downMbps)) {
    return downMbps < BROWSING_MBPS ? 'messages' : 'browsing';
  }
  if (upMbps < VIDEO_CALL_LIMITS.minUpMbps || latencyMs > VIDEO_CALL_LIMITS.maxLatencyMs) {
    return 'hdVideo';
  }
  return downMbps < ULTRA_HD_VIDEO_MBPS ? 'videoCalls' : 'ultraHdVideo';
}

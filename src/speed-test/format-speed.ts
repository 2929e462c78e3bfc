import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { formatDate, formatNumber, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

import type { SpeedMeasurement } from './measure-speed';

/** The limits are the values that round up to 100 and to 1. */
function getFractionDigitCount(mbps: number): number {
  if (mbps >= 99.95) {
    return 0;
  }
  return mbps > 0 && mbps < 0.995 ? 2 : 1;
}

/** Returns the number alone, because each translation places the unit. */
export function formatMbps(mbps: number, locale: Locale): string {
  const digitCount = getFractionDigitCount(mbps);
  return formatNumber(mbps, locale, {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** Returns the measurement as a sentence for TalkBack. */
export function formatMeasurement(
  { downMbps, upMbps, latencyMs }: SpeedMeasurement,
  locale: Locale,
  t: TFunction,
): string {
  return t('speedTest.summary', {
    download: formatMbps(downMbps, locale),
    upload: formatMbps(upMbps, locale),
    latency: latencyMs,
  });
}

export function formatResultTime(
  isoTime: string,
  nowMs: number,
  locale: Locale,
  t: TFunction,
): string {
  const now = dayjs(nowMs);
  const time = formatTime(isoTime, locale);
  if (now.isSame(isoTime, 'day')) {
    return t('speedTest.history.today', { time });
  }
  if (now.subtract(1, 'day').isSame(isoTime, 'day')) {
    return t('speedTest.history.yesterday', { time });
  }
  if (now.isSame(isoTime, 'year')) {
    const date = formatDate(isoTime, locale, { month: 'short', day: 'numeric' });
    return t('speedTest.history.earlier', { date, time });
  }
  return formatDate(isoTime, locale, { year: 'numeric', month: 'short', day: 'numeric' });
}

import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { formatDate, formatNumber, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

import type { SpeedMeasurement } from './measure-speed';

function getFractionDigitCount(mbps: number): number {
  if (mbps >= 100) {
    return 0;
  }
  return mbps > 0 && mbps < 1 ? 2 : 1;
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
  if (now.isSame(isoTime, 'day')) {
    return t('speedTest.history.today', { time: formatTime(isoTime, locale) });
  }
  if (now.subtract(1, 'day').isSame(isoTime, 'day')) {
    return t('speedTest.history.yesterday', { time: formatTime(isoTime, locale) });
  }
  const details: Intl.DateTimeFormatOptions = now.isSame(isoTime, 'year')
    ? { hour: 'numeric', minute: '2-digit' }
    : { year: 'numeric' };
  return formatDate(isoTime, locale, { month: 'short', day: 'numeric', ...details });
}

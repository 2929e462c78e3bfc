import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/pt';
import 'dayjs/locale/ru';
import 'dayjs/locale/zh';

import dayjs, { extend } from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';
import relativeTimePlugin from 'dayjs/plugin/relativeTime';

import type { Language } from './languages';
import type { Locale } from './locale';

extend(durationPlugin);
extend(relativeTimePlugin);

export function formatNumber(
  value: number,
  locale: Locale,
  options?: Intl.NumberFormatOptions,
): string {
  return new Intl.NumberFormat(locale.tag, options).format(value);
}

/** `currency` is an ISO 4217 code. */
export function formatPrice(amount: number, currency: string, locale: Locale): string {
  return formatNumber(amount, locale, { style: 'currency', currency });
}

type DateFields = Pick<Intl.DateTimeFormatOptions, 'year' | 'month' | 'day'>;

export function formatDate(
  isoTime: string,
  locale: Locale,
  fields: DateFields = { year: 'numeric', month: 'long', day: 'numeric' },
): string {
  return new Intl.DateTimeFormat(locale.tag, fields).format(new Date(isoTime));
}

export function formatTime(isoTime: string, { tag, uses24HourClock }: Locale): string {
  // Hermes on Android asks ICU for hours 1 to 24, which can give 24:05 after midnight.
  if (uses24HourClock) {
    return dayjs(isoTime).format('HH:mm');
  }
  return new Intl.DateTimeFormat(tag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock === null ? undefined : 'h12',
  }).format(new Date(isoTime));
}

/** Formats a past time, such as "4 minutes ago". An `isoTime` after `nowMs` counts as `nowMs`. */
export function formatRelativeTime(isoTime: string, nowMs: number, language: Language): string {
  const pastTimeMs = Math.min(Date.parse(isoTime), nowMs);
  return dayjs(pastTimeMs).locale(language).from(nowMs);
}

/** Formats as HH:mm:ss. Hours continue past 24, and a negative `durationMs` counts as zero. */
export function formatDuration(durationMs: number): string {
  const duration = dayjs.duration(Math.max(0, durationMs));
  const hours = String(Math.floor(duration.asHours())).padStart(2, '0');
  return `${hours}:${duration.format('mm:ss')}`;
}

/** Joins the details that are present into one line. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

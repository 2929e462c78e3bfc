import { formatNumber } from '@/i18n/format';

import type { TextContext } from './status-context';

/** Decimal units, as Android's data usage screen has them. */
const BYTE_COUNTS_BY_UNIT = { kilobytes: 1e3, megabytes: 1e6, gigabytes: 1e9 };

export function formatByteCount(byteCount: number, { t, locale }: TextContext): string {
  const unit =
    (['kilobytes', 'megabytes'] as const).find(
      (name) => Math.round(byteCount / BYTE_COUNTS_BY_UNIT[name]) < 1_000,
    ) ?? 'gigabytes';
  const amount = byteCount / BYTE_COUNTS_BY_UNIT[unit];
  const value = formatNumber(amount, locale, { maximumFractionDigits: amount < 10 ? 1 : 0 });
  return t(`connectionDetails.units.${unit}`, { value });
}

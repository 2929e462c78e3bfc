import type { ColorName } from '@/ui/theme';

/** The gauge and the chart draw each direction in the same color. */
export const SERIES_COLORS = {
  download: 'accent',
  upload: 'warning',
} satisfies Record<string, ColorName>;

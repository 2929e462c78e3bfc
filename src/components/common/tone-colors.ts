import type { ConnectionTone } from '@/connection-status/connection-presentation';
import type { ColorName } from '@/ui/theme';

export const TONE_COLORS: Record<ConnectionTone, ColorName> = {
  idle: 'accent',
  busy: 'accent',
  connected: 'success',
  recovering: 'warning',
  error: 'error',
};

/** For large areas, where the light theme's `warning` is brown rather than amber. */
export const TONE_FILL_COLORS: Record<ConnectionTone, ColorName> = {
  ...TONE_COLORS,
  recovering: 'warningFill',
};

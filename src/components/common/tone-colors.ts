import type { ConnectionTone } from '@/connection-status/connection-presentation';
import type { ColorName } from '@/ui/theme';

export const TONE_COLORS: Record<ConnectionTone, ColorName> = {
  idle: 'accent',
  busy: 'accent',
  connected: 'success',
  recovering: 'warning',
  error: 'error',
};

import { isSessionActive, type ConnectionState } from '@/vpn/connection-state';

export const SNOOZE_MINUTE_OPTIONS = [5, 15, 60] as const;
export const DEFAULT_SNOOZE_MINUTES = SNOOZE_MINUTE_OPTIONS[0];
/** For a Wi-Fi sign-in page that does not load while other apps are blocked. */
export const SIGN_IN_SNOOZE_MINUTES = 2;

export interface SnoozePeriod {
  /** Epoch milliseconds. */
  resumeAtMs: number;
  durationMs: number;
}

export function getSnoozePeriod({ snoozedAt, resumeAt }: ConnectionState): SnoozePeriod | null {
  if (snoozedAt === null || resumeAt === null) {
    return null;
  }
  const resumeAtMs = Date.parse(resumeAt);
  return { resumeAtMs, durationMs: resumeAtMs - Date.parse(snoozedAt) };
}

/** Under Android's lockdown a snooze would cut the internet instead of releasing it. */
export function canSnooze(state: ConnectionState, isLockdownEnabled: boolean): boolean {
  const { status } = state;
  const hasStarted = status === 'connected' || status === 'reconnecting' || status === 'error';
  return hasStarted && isSessionActive(state) && !isLockdownEnabled;
}

/** Formats as m:ss, rounded up. Minutes continue past 59, and a negative value counts as zero. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / 1_000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

import { getRecheckDelayMs } from '../retry-policy';
import { canAutoConnectRetry } from './states/failed';
import type { Context } from './transition';
import type { TimerName } from './tunnel-event';
import type { AttemptState, TunnelState } from './tunnel-state';

const MAX_SILENCE_MS = 15_000;
/** Leaves 3 s to return to the previous server within 10 s of blocking. */
const SWITCH_TIMEOUT_MS = 7_000;
/** On a satellite link, one probe and one login alone take longer than `SWITCH_TIMEOUT_MS`. */
const SWITCH_ROUND_TRIP_COUNT = 12;

type Deadlines = [TimerName, number | null][];

/** Returns the earliest deadline that `state` holds. The effect runner keeps one timer for it. */
export function getNextTimer(
  state: TunnelState,
  context: Context,
): { timer: TimerName; delayMs: number } | null {
  const deadlines: Deadlines = [
    ...listStateDeadlines(state, context),
    ...('attempt' in state ? listAttemptDeadlines(state) : []),
    ['autoStop', 'session' in state ? state.session.autoStopAtMs : null],
  ];
  const timers = deadlines.flatMap(([timer, dueAtMs]) =>
    dueAtMs === null ? [] : { timer, delayMs: Math.max(0, dueAtMs - context.elapsedMs) },
  );
  return timers.sort((first, second) => first.delayMs - second.delayMs)[0] ?? null;
}

function listStateDeadlines(state: TunnelState, context: Context): Deadlines {
  switch (state.name) {
    case 'snoozed': {
      // A date that was set back must not prolong the snooze.
      const remainingMs = context.nowMs < state.snoozedAtMs ? 0 : state.resumeAtMs - context.nowMs;
      return [['retry', context.elapsedMs + remainingMs]];
    }
    case 'backingOff':
      return [['retry', state.retryAtMs]];
    case 'connected':
      return [
        ['silence', state.stalledAtMs === null ? null : state.stalledAtMs + MAX_SILENCE_MS],
        ['debounce', state.pendingChange?.applyAtMs ?? null],
      ];
    case 'blocked':
      return [['retry', state.recheckAtMs]];
    case 'failed':
      return canAutoConnectRetry(state, context)
        ? [['retry', state.failedAtMs + getRecheckDelayMs(state.failureCount - 1)]]
        : [];
    default:
      return [];
  }
}

function listAttemptDeadlines(state: AttemptState): Deadlines {
  const { hold } = state.attempt;
  return [
    ['switch', getSwitchDeadlineMs(state)],
    ['hold', hold.status === 'active' ? hold.expiresAtMs : null],
  ];
}

function getSwitchDeadlineMs(state: AttemptState): number | null {
  const { purpose } = state.attempt;
  if (purpose.type !== 'switch' || state.name === 'waitingForNetwork') {
    return null;
  }
  const latencyMs = state.session.lastTarget?.latencyMs ?? 0;
  return purpose.startedAtMs + Math.max(SWITCH_TIMEOUT_MS, SWITCH_ROUND_TRIP_COUNT * latencyMs);
}

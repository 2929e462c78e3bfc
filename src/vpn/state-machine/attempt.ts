// Constructors and queries for the data of a session and an attempt.
import {
  getLocationSelection,
  matchesCountry,
  type LocationSelection,
} from '@/settings/location-selection';

import type { AwaitAnswerTask, Context } from './transition';
import type { Attempt, AttemptData, Purpose, Session, TrafficHold } from './tunnel-state';
import type { ServerSummary, TunnelTarget } from '../search/server-search';

const HOLD_DURATION_MS = 10_000;

export const FIRST_CONNECT: Purpose = { type: 'firstConnect', failureCount: 0 };
export const IMMEDIATE_RECONNECT: Purpose = { type: 'reconnect', retryCount: 0 };

export function createSession(isAutoConnected: boolean, { settings }: Context): Session {
  return {
    isAutoConnected,
    autoStopAtMs: null,
    location: getLocationSelection(settings),
    since: null,
    lastTarget: null,
    serverClose: null,
    failedSwitch: null,
  };
}

export function createAttempt(
  purpose: Purpose,
  hold: TrafficHold = { status: 'available' },
): Attempt {
  return { purpose, hasConsent: true, hasServerAnswered: false, failedLogins: [], hold };
}

/** Discards what `attempt` has found. It keeps the hold, so that retries cannot extend a block. */
export function resetAttempt(attempt: Attempt, purpose: Purpose): Attempt {
  return { ...attempt, purpose, hasServerAnswered: false, failedLogins: [] };
}

export function startHold({ elapsedMs }: Context): TrafficHold {
  return { status: 'active', expiresAtMs: elapsedMs + HOLD_DURATION_MS };
}

export function isInLocation(server: ServerSummary, location: LocationSelection): boolean {
  return (
    server.source === location.selectedSource && matchesCountry(location.selectedCountry, server)
  );
}

/** Returns the session's last server, unless the session has moved to another location. */
export function getLastTarget({ lastTarget, location }: Session): TunnelTarget | null {
  return lastTarget && isInLocation(lastTarget, location) ? lastTarget : null;
}

export function createAwaitAnswerTask(session: Session, startAtMs: number): AwaitAnswerTask {
  const { location } = session;
  return { type: 'awaitAnswer', location, lastTarget: getLastTarget(session), startAtMs };
}

/** True for an attempt that exists only because auto-reconnect was on. */
export function isAutomaticRetry({ attempt: { purpose } }: AttemptData): boolean {
  return purpose.type === 'recheck' || (purpose.type === 'reconnect' && purpose.retryCount > 0);
}

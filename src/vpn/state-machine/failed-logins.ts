// A login that falls silent is evidence against its server only if the link worked meanwhile.
import type { FailedLogin, LoggingInState } from './tunnel-state';
import type { FailureReason } from '../engine/vpn-engine';

const SILENCE_REASONS: FailureReason[] = [
  'timeout',
  'tlsTimeout',
  'unreachable',
  'noTraffic',
  'dnsUnanswered',
];

export function createFailedLogin(
  { login, attempt }: LoggingInState,
  reason: FailureReason,
  hasProbePassed: boolean,
): FailedLogin {
  const { serverId, latencyMs } = login.target;
  // After an outage, the probe's socket that the login has reused can still be in TCP's backoff.
  const followsOutage =
    reason === 'timeout' && attempt.failedLogins.some(({ cause }) => cause === 'link');
  if (!SILENCE_REASONS.includes(reason) || (hasProbePassed && !followsOutage)) {
    return { serverId, reason, cause: 'server' };
  }
  return { serverId, reason, cause: latencyMs === null ? 'unknown' : 'link' };
}

/** A server gets one more login in the same attempt after a failure of the link. */
export function listExhaustedServerIds(failedLogins: FailedLogin[]): string[] {
  const serverIds = failedLogins.map((login) => login.serverId);
  return failedLogins
    .filter(({ serverId, cause }, index) => cause !== 'link' || serverIds.indexOf(serverId) < index)
    .map((login) => login.serverId);
}

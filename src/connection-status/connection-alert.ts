import type { SystemAlert } from '@/native/system-integration';
import type { ConnectionState } from '@/vpn/connection-state';

import { getConnectionNotice } from './connection-notice';
import { describeTraffic } from './connection-presentation';
import type { StatusContext } from './status-context';
import { listSystemActions } from './system-actions';

/** `stopped`: no session runs. `unprotected`: one runs, and traffic bypasses it. */
export type AlertReason = 'stopped' | 'unprotected' | 'blocked';

/** How long each reason has to last before the user is alerted. */
export const ALERT_DELAYS_MS: Record<AlertReason, number> = {
  stopped: 0,
  // A resumed session is unprotected for the moment in which it checks consent.
  unprotected: 1_000,
  blocked: 15_000,
};

export function getAlertReason({
  status,
  errorCode,
  isTrafficBlocked,
}: ConnectionState): AlertReason | null {
  // With no network nothing leaks and no action helps. A refusal is the user's own act.
  if (errorCode === 'offline' || errorCode === 'permissionDenied' || status === 'connected') {
    return null;
  }
  if (isTrafficBlocked) {
    return 'blocked';
  }
  if (status === 'reconnecting') {
    return 'unprotected';
  }
  return errorCode === null ? null : 'stopped';
}

/** Call only for a `state` that has an `AlertReason`. */
export function getAlert(state: ConnectionState, context: StatusContext): SystemAlert {
  const { title, message } = getConnectionNotice(state, context) ?? getPlainText(state, context);
  return { title, message, actions: listSystemActions(state, context) };
}

/** For the states that Home explains without a notice. */
function getPlainText(state: ConnectionState, { t }: StatusContext): Omit<SystemAlert, 'actions'> {
  if (state.errorCode === 'otherVpnAlwaysOn') {
    const title = t('permission.otherVpnAlwaysOn.title');
    return { title, message: t('permission.otherVpnAlwaysOn.message') };
  }
  return {
    title: describeTraffic(state, t),
    message: t(state.isTrafficBlocked ? 'notices.paused.slowStart' : 'notices.unprotected.message'),
  };
}

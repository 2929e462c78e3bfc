import type { TFunction } from 'i18next';

import type { ConnectionState } from '@/vpn/connection-state';

import { isSwitchRunning } from './connection-presentation';
import { getFailedSwitchNotice, getFailureNotice } from './failure-notice';
import type { ConnectionNotice, NoticeAction } from './notice';
import type { StatusContext } from './status-context';

/** Beyond this, Disconnect is left to the power button. */
const MAX_ACTION_COUNT = 2;

/** Returns what Home has to explain about `state`, or null when the power button says it all. */
export function getConnectionNotice(
  state: ConnectionState,
  context: StatusContext,
): ConnectionNotice | null {
  const notice = selectNotice(state, context);
  return notice && state.isTrafficBlocked && notice.actions.length < MAX_ACTION_COUNT
    ? { ...notice, actions: ['disconnect', ...notice.actions] }
    : notice;
}

function selectNotice(state: ConnectionState, context: StatusContext): ConnectionNotice | null {
  const { errorCode, status } = state;
  const { t } = context;
  switch (errorCode) {
    case null:
    case 'offline':
      return status === 'reconnecting' ? getRecoveryNotice(state, t) : getAdvisoryNotice(state, t);
    case 'permissionDenied':
    case 'otherVpnAlwaysOn':
      // These have a screen of their own.
      return null;
    case 'revoked':
    case 'otherVpnActive':
    case 'consentMissing':
      return {
        kind: 'warning',
        title: t(`notices.${errorCode}.title`),
        message: t(`notices.${errorCode}.message`),
        actions: errorCode === 'consentMissing' ? ['allowVpn'] : [],
        isDismissible: status === 'idle',
      };
    case 'captivePortal':
      return getSessionSignInNotice(state, context);
    default:
      return status === 'connected'
        ? getFailedSwitchNotice(errorCode, state, context)
        : getFailureNotice(errorCode, state, context);
  }
}

function getRecoveryNotice(state: ConnectionState, t: TFunction): ConnectionNotice | null {
  if (isSwitchRunning(state)) {
    return null;
  }
  if (state.errorCode === 'offline') {
    const trafficKey = state.isTrafficBlocked ? 'paused' : 'unprotected';
    const message = t(`notices.traffic.${trafficKey}`, { message: t('notices.offline') });
    return { kind: 'offline', title: t('connection.waitingForNetwork'), message, actions: [] };
  }
  if (state.isTrafficBlocked) {
    const message = t('notices.paused.reconnecting');
    return { kind: 'paused', title: t('connection.internetPaused'), message, actions: [] };
  }
  const title = t('notices.unprotected.title');
  return { kind: 'unprotected', title, message: t('notices.unprotected.message'), actions: [] };
}

/** For a state with no fault: a snooze, or a sign-in page that no session waits for. */
function getAdvisoryNotice(
  { status, resumeAt, network }: ConnectionState,
  t: TFunction,
): ConnectionNotice | null {
  const needsSignIn = network.status === 'captivePortal' || network.wifi?.signIn === 'required';
  if (resumeAt !== null) {
    return {
      kind: 'unprotected',
      title: t('notices.snoozed.title'),
      message: t('notices.snoozed.message'),
      actions: needsSignIn ? ['extendSnooze', 'signInToWifi'] : ['stayOff', 'extendSnooze'],
    };
  }
  if (needsSignIn && status === 'idle') {
    return createSignInNotice(t('notices.captivePortal.idleMessage'), [], t);
  }
  if (needsSignIn && network.status === 'online') {
    return createSignInNotice(t('notices.captivePortal.mobileDataMessage'), [], t);
  }
  return null;
}

function getSessionSignInNotice(
  { isTrafficBlocked }: ConnectionState,
  { t, isLockdownEnabled }: StatusContext,
): ConnectionNotice {
  if (isLockdownEnabled) {
    return createSignInNotice(t('notices.captivePortal.lockdownMessage'), ['openVpnSettings'], t);
  }
  return isTrafficBlocked
    ? createSignInNotice(t('notices.captivePortal.blockedMessage'), ['snoozeForSignIn'], t)
    : createSignInNotice(t('notices.captivePortal.message'), [], t);
}

function createSignInNotice(
  message: string,
  fallbackActions: NoticeAction[],
  t: TFunction,
): ConnectionNotice {
  const title = t('notices.captivePortal.title');
  return { kind: 'wifiSignIn', title, message, actions: [...fallbackActions, 'signInToWifi'] };
}

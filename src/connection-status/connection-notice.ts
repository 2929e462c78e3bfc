import type { TFunction } from 'i18next';

import type { Language } from '@/i18n/languages';
import type { Settings } from '@/settings/settings-store';
import type { ConnectionErrorCode, ConnectionState } from '@/vpn/connection-state';

import { getLocationName } from './connection-presentation';

export type NoticeAction =
  'retry' | 'disconnect' | 'useFastest' | 'useFree' | 'renew' | 'signInToWifi';

export interface ConnectionNotice {
  /** Selects the icon and the color. */
  kind: 'paused' | 'offline' | 'wifiSignIn' | 'subscription' | 'warning' | 'error';
  title: string;
  message: string;
  /** The last action is the main one. */
  actions: NoticeAction[];
  isDismissible?: boolean;
}

export interface NoticeContext {
  t: TFunction;
  language: Language;
  selectedSource: Settings['selectedSource'];
  isSubscribed: boolean;
}

type FailureCode = Exclude<
  ConnectionErrorCode,
  'permissionDenied' | 'otherVpnAlwaysOn' | 'revoked' | 'offline' | 'captivePortal'
>;

/** Returns what Home has to explain about `state`, or null when the power button says it all. */
export function getConnectionNotice(
  state: ConnectionState,
  context: NoticeContext,
): ConnectionNotice | null {
  const notice = getCauseNotice(state, context);
  return notice && state.isTrafficBlocked
    ? { ...notice, actions: ['disconnect', ...notice.actions] }
    : notice;
}

function getCauseNotice(state: ConnectionState, context: NoticeContext): ConnectionNotice | null {
  const { errorCode, isTrafficBlocked, requestedCountry } = state;
  const { t, language } = context;
  switch (errorCode) {
    case null:
    case 'offline':
      return state.status === 'reconnecting' ? getRecoveryNotice(state, t) : null;
    case 'permissionDenied':
    case 'otherVpnAlwaysOn':
      // These have a screen of their own.
      return null;
    case 'revoked':
      return {
        kind: 'warning',
        title: t('notices.revoked.title'),
        message: t('notices.revoked.message'),
        actions: [],
        isDismissible: true,
      };
    case 'captivePortal':
      return {
        kind: 'wifiSignIn',
        title: t('notices.captivePortal.title'),
        message: t(`notices.captivePortal.${isTrafficBlocked ? 'blockedMessage' : 'message'}`),
        actions: ['signInToWifi'],
      };
    default:
      if (state.status !== 'connected' || requestedCountry === null) {
        return getFailureNotice(errorCode, isTrafficBlocked, context);
      }
      return {
        kind: 'warning',
        title: t(`notices.${errorCode}.title`),
        message: t('notices.locationChangeFailed', {
          location: getLocationName(requestedCountry, language, t),
        }),
        actions: [],
        isDismissible: true,
      };
  }
}

function getRecoveryNotice(state: ConnectionState, t: TFunction): ConnectionNotice | null {
  const isOffline = state.errorCode === 'offline';
  if (state.isTrafficBlocked) {
    const message = t(isOffline ? 'notices.paused.offline' : 'notices.paused.reconnecting');
    return { kind: 'paused', title: t('connection.internetPaused'), message, actions: [] };
  }
  if (isOffline) {
    const title = t('connection.waitingForNetwork');
    return { kind: 'offline', title, message: t('notices.offline'), actions: [] };
  }
  // A restart keeps the interface, so traffic leaves the tunnel only once the retries begin.
  if (state.retryCount > 0) {
    const title = t('notices.unprotected.title');
    return { kind: 'warning', title, message: t('notices.unprotected.message'), actions: [] };
  }
  return null;
}

function getFailureNotice(
  errorCode: FailureCode,
  isTrafficBlocked: boolean,
  { t, selectedSource, isSubscribed }: NoticeContext,
): ConnectionNotice {
  if (errorCode === 'subscriptionExpired' && !isSubscribed) {
    return {
      kind: 'subscription',
      title: t('notices.subscriptionExpired.title'),
      message: t(`notices.subscriptionExpired.${isTrafficBlocked ? 'blockedMessage' : 'message'}`),
      actions: ['renew', 'useFree'],
    };
  }

  const cause = errorCode === 'subscriptionExpired' ? 'subscriptionRenewed' : errorCode;
  // Fastest is a volunteer relay, and a subscriber has to know that before choosing it.
  const fallbackAction = selectedSource === 'premium' ? 'useFree' : 'useFastest';
  return {
    kind: cause === 'subscriptionRenewed' ? 'subscription' : 'error',
    title: t(`notices.${cause}.title`),
    message: t(isTrafficBlocked ? 'notices.paused.error' : `notices.${cause}.message`),
    actions: cause === 'noServersInCountry' ? ['retry', fallbackAction] : ['retry'],
  };
}

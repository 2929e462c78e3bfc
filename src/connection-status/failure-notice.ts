import { describeLostAccess } from '@/premium/lost-access';
import type { Settings } from '@/settings/settings-store';
import type { ConnectionState, FailureCode } from '@/vpn/connection-state';

import { getLocationName } from './connection-presentation';
import type { ConnectionNotice, NoticeAction } from './notice';
import type { StatusContext } from './status-context';

type FaultCode = FailureCode | 'storageUnavailable';

/** A `FaultCode`, narrowed by the settings. */
type Cause = FaultCode | 'udpBlocked' | 'filteringDnsUnreachable';

const ACTIONS_BY_CAUSE: Record<Exclude<Cause, 'subscriptionExpired'>, NoticeAction[]> = {
  noInternet: ['retry'],
  serverListUnavailable: ['retry'],
  noServersReachable: ['retry'],
  reconnectFailed: ['retry'],
  udpBlocked: ['retry', 'useFree'],
  noServersInCountry: ['retry', 'useFastest'],
  noOtherServer: [],
  certificateInvalid: ['retry', 'openDateSettings'],
  dnsUnreachable: ['retry'],
  filteringDnsUnreachable: ['retry', 'turnOffAdBlocking'],
  operatorUnreachable: ['retry'],
  connectionLost: ['retry'],
  engineFailure: ['retry'],
  storageUnavailable: ['openSettings'],
};

/** Auto-reconnect does not retry these. */
const CAUSES_AWAITING_USER: Cause[] = ['subscriptionExpired', 'storageUnavailable'];

/** Names the cause, says what happens to traffic meanwhile, and offers what helps. */
export function getFailureNotice(
  errorCode: FaultCode,
  { isTrafficBlocked }: ConnectionState,
  context: StatusContext,
): ConnectionNotice {
  const { t, settings } = context;
  const cause = getCause(errorCode, settings);
  const notice = getCauseNotice(cause, context);
  const isRetrying = settings.autoReconnect && !CAUSES_AWAITING_USER.includes(cause);
  const blockedKey = isRetrying ? 'pausedAndRetrying' : 'paused';
  const trafficKey = isTrafficBlocked ? blockedKey : 'unprotected';
  return { ...notice, message: t(`notices.traffic.${trafficKey}`, { message: notice.message }) };
}

function getCauseNotice(cause: Cause, context: StatusContext): ConnectionNotice {
  const { title, message } = describeCause(cause, context);
  if (cause !== 'subscriptionExpired') {
    return { kind: 'error', title, message, actions: ACTIONS_BY_CAUSE[cause] };
  }
  return {
    kind: 'subscription',
    title,
    message: context.t('notices.freeFallback', { message }),
    actions: ['restoreAccess', 'useFree'],
  };
}

/** For a session that stayed in, or returned to, its previous location. */
export function getFailedSwitchNotice(
  errorCode: FaultCode,
  { requestedCountry }: ConnectionState,
  context: StatusContext,
): ConnectionNotice {
  const { t, language } = context;
  // The settings describe the previous location again, so they cannot narrow `errorCode`.
  const { title, message } = describeCause(errorCode, context);
  const notice: ConnectionNotice = {
    kind: 'warning',
    title,
    message,
    actions: [],
    isDismissible: true,
  };
  if (errorCode === 'noOtherServer' || requestedCountry === null) {
    return notice;
  }
  const location = getLocationName(requestedCountry, language, t);
  return { ...notice, message: t('notices.locationChangeFailed', { location }) };
}

function getCause(errorCode: FaultCode, { selectedSource, blockAds }: Settings): Cause {
  const isUnanswered = errorCode === 'noServersReachable' || errorCode === 'reconnectFailed';
  if (isUnanswered && selectedSource === 'premium') {
    return 'udpBlocked';
  }
  return errorCode === 'dnsUnreachable' && blockAds ? 'filteringDnsUnreachable' : errorCode;
}

function describeCause(
  cause: Cause,
  { t, subscription }: StatusContext,
): Pick<ConnectionNotice, 'title' | 'message'> {
  return cause === 'subscriptionExpired'
    ? describeLostAccess(subscription, t)
    : { title: t(`notices.${cause}.title`), message: t(`notices.${cause}.message`) };
}

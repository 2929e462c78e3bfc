import type { TFunction } from 'i18next';

import { getCountryName } from '@/i18n/countries';
import { formatTime } from '@/i18n/format';
import type { Language } from '@/i18n/languages';
import type { SystemStatus } from '@/native/system-integration';
import { FASTEST } from '@/settings/settings-store';
import type { ConnectionState } from '@/vpn/connection-state';

import type { TextContext } from './status-context';

export type ConnectionTone = SystemStatus['tone'];

export interface ConnectionPresentation {
  tone: ConnectionTone;
  /** The power button's two lines. */
  title: string;
  detail: string;
  /** The state in one line, for TalkBack, the tile, the widget and the notification. */
  summary: string;
}

export function getConnectionPresentation(
  state: ConnectionState,
  context: TextContext,
): ConnectionPresentation {
  const { t } = context;
  switch (state.status) {
    case 'idle':
      return getIdlePresentation(state, context);
    case 'loadingList':
    case 'probing':
    case 'awaitingPermission':
    case 'connecting':
      return createBusyPresentation(t('connection.connecting'), t('connection.tapToCancel'));
    case 'connected':
      return {
        tone: state.isWeak ? 'recovering' : 'connected',
        title: t('connection.connected'),
        detail: t('connection.tapToDisconnect'),
        summary: t(state.isWeak ? 'connection.weak' : 'connection.connected'),
      };
    case 'reconnecting':
      return isSwitchRunning(state)
        ? createBusyPresentation(t('connection.switching'), t('connection.tapToDisconnect'))
        : getRecoveryPresentation(state, t);
    case 'disconnecting':
      return createBusyPresentation(t('connection.disconnecting'), t('connection.oneMoment'));
    case 'error':
      return {
        tone: 'error',
        title: t(state.isTrafficBlocked ? 'connection.disconnect' : 'connection.connect'),
        detail: describeTraffic(state, t),
        summary: describeTraffic(state, t),
      };
  }
}

function createBusyPresentation(title: string, detail: string): ConnectionPresentation {
  return { tone: 'busy', title, detail, summary: title };
}

function getIdlePresentation(
  { resumeAt }: ConnectionState,
  { t, locale }: TextContext,
): ConnectionPresentation {
  if (resumeAt !== null) {
    const title = t('snooze.until', { time: formatTime(resumeAt, locale) });
    return { tone: 'recovering', title, detail: t('snooze.tapToResume'), summary: title };
  }
  const detail = t('connection.notProtected');
  return { tone: 'idle', title: t('connection.connect'), detail, summary: detail };
}

function getRecoveryPresentation(state: ConnectionState, t: TFunction): ConnectionPresentation {
  return {
    tone: 'recovering',
    title: t(state.errorCode === null ? 'connection.reconnecting' : 'connection.waiting'),
    detail: t('connection.tapToCancel'),
    summary: getRecoverySummary(state, t),
  };
}

function getRecoverySummary(state: ConnectionState, t: TFunction): string {
  if (state.errorCode === 'captivePortal') {
    return t('connection.signInNeeded');
  }
  return state.errorCode === 'offline' && !state.isTrafficBlocked
    ? t('connection.waitingForNetwork')
    : describeTraffic(state, t);
}

/** True between the two tunnels of a change that the user made, unless it has to wait. */
export function isSwitchRunning({ status, isSwitching, errorCode }: ConnectionState): boolean {
  return status === 'reconnecting' && isSwitching && errorCode === null;
}

/** Says what happens to the apps' traffic while there is no tunnel. */
export function describeTraffic({ isTrafficBlocked }: ConnectionState, t: TFunction): string {
  return t(isTrafficBlocked ? 'connection.internetPaused' : 'connection.notProtected');
}

/** Returns the current step of a first connect or of a switch, and null in any other state. */
export function getProgressStep(state: ConnectionState, t: TFunction): string | null {
  if (isSwitchRunning(state)) {
    return t(state.requestedCountry ? 'connection.switchingServer' : 'connection.restarting');
  }
  switch (state.status) {
    case 'loadingList':
      return t('connection.loadingServers');
    case 'probing':
      return t('connection.testingServers', { count: state.candidateCount });
    case 'awaitingPermission':
      return t('connection.awaitingPermission');
    case 'connecting':
      return t('connection.securing');
    default:
      return null;
  }
}

/** Returns the country in use or about to be used, or `FASTEST` while no server is chosen. */
export function getDisplayedCountry(state: ConnectionState, selectedCountry: string): string {
  const isServerCountryShown = state.status === 'connected' || selectedCountry === FASTEST;
  return (isServerCountryShown ? state.countryCode : null) ?? selectedCountry;
}

/** `country` is a code from the relay list, or `FASTEST`. */
export function getLocationName(country: string, language: Language, t: TFunction): string {
  if (country === FASTEST) {
    return t('locations.fastest');
  }
  return getCountryName(country, language) ?? t('home.unknownCountry');
}

export function describeIp(ip: string | null, isPending: boolean, t: TFunction): string {
  return ip ?? t(isPending ? 'home.ipPending' : 'home.ipUnavailable');
}

import type { TFunction } from 'i18next';

import { getCountryName } from '@/i18n/countries';
import type { Language } from '@/i18n/languages';
import type { SystemStatus } from '@/native/system-integration';
import { FASTEST } from '@/settings/settings-store';
import type { ConnectionState } from '@/vpn/connection-state';
import { MAX_RETRY_COUNT } from '@/vpn/retry-policy';

export type ConnectionTone = SystemStatus['tone'];

export interface ConnectionPresentation {
  tone: ConnectionTone;
  /** The power button's two lines. */
  title: string;
  detail: string;
  /** The state in one line, for TalkBack, the tile, the widget and the notification. */
  summary: string;
}

type StatusPresentation = Omit<ConnectionPresentation, 'summary'> & { summary?: string };

export function getConnectionPresentation(
  state: ConnectionState,
  t: TFunction,
): ConnectionPresentation {
  const { tone, title, detail, summary = title } = getStatusPresentation(state, t);
  return {
    tone,
    title,
    detail,
    summary: state.isTrafficBlocked ? t('connection.internetPaused') : summary,
  };
}

function getStatusPresentation(state: ConnectionState, t: TFunction): StatusPresentation {
  const connecting = { tone: 'busy', title: t('connection.connecting') } as const;
  switch (state.status) {
    case 'idle': {
      const detail = t('connection.notProtected');
      return { tone: 'idle', title: t('connection.connect'), detail, summary: detail };
    }
    case 'loadingList':
      return { ...connecting, detail: t('connection.loadingServers') };
    case 'probing':
      return {
        ...connecting,
        detail: t('connection.testingServers', { count: state.candidateCount }),
      };
    case 'awaitingPermission':
      return { ...connecting, detail: t('connection.awaitingPermission') };
    case 'connecting':
      return { ...connecting, detail: t('connection.securing') };
    case 'connected':
      return {
        tone: 'connected',
        title: t('connection.connected'),
        detail: t('connection.tapToDisconnect'),
      };
    case 'reconnecting':
      return { tone: 'recovering', ...getReconnectingText(state, t) };
    case 'disconnecting':
      return {
        tone: 'busy',
        title: t('connection.disconnecting'),
        detail: t('connection.oneMoment'),
      };
    case 'error':
      return {
        tone: 'error',
        title: t(state.isTrafficBlocked ? 'connection.disconnect' : 'connection.connect'),
        detail: t(state.isTrafficBlocked ? 'connection.internetPaused' : 'connection.notProtected'),
        summary: t('connection.failed'),
      };
  }
}

function getReconnectingText(
  { errorCode, retryCount }: ConnectionState,
  t: TFunction,
): Omit<StatusPresentation, 'tone'> {
  if (errorCode === 'offline') {
    const summary = t('connection.waitingForNetwork');
    return { title: t('connection.waiting'), detail: t('connection.noNetwork'), summary };
  }
  if (errorCode === 'captivePortal') {
    const detail = t('connection.signInNeeded');
    return { title: t('connection.waiting'), detail, summary: detail };
  }
  return {
    title: t('connection.reconnecting'),
    detail:
      retryCount > 0
        ? t('connection.attempt', { attempt: retryCount, total: MAX_RETRY_COUNT })
        : t('connection.tapToCancel'),
  };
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

import { getFlagEmoji, isCountryCode } from '@/i18n/countries';
import type { SystemLabels, SystemStatus } from '@/native/system-integration';
import { getTapCommand, IDLE_STATE, type ConnectionState } from '@/vpn/connection-state';
import type { NetworkState } from '@/vpn/engine/vpn-engine';

import {
  getConnectionPresentation,
  getDisplayedCountry,
  getLocationName,
} from './connection-presentation';
import { getSnoozePeriod } from './snooze';
import type { StatusContext } from './status-context';
import { listSystemActions } from './system-actions';

/** The labels are stored for a later process, so they must not describe the current network. */
const UNKNOWN_NETWORK: NetworkState = {
  status: 'online',
  networkId: null,
  isMetered: false,
  isValidated: false,
  wifi: null,
  localAddresses: [],
};

export function getSystemStatus(state: ConnectionState, context: StatusContext): SystemStatus {
  const { t, language, settings } = context;
  const { tone, summary } = getConnectionPresentation(state, context);
  const country = getDisplayedCountry(state, settings.selectedCountry);
  const locationName = getLocationName(country, language, t);
  const command = getTapCommand(state);
  const snoozePeriod = getSnoozePeriod(state);
  return {
    tone,
    title: summary,
    location: isCountryCode(country) ? `${getFlagEmoji(country)} ${locationName}` : locationName,
    command,
    commandLabel: t(snoozePeriod ? 'snooze.resume' : `connection.${command}`),
    notificationActions: listSystemActions(state, context),
    connectedSinceMs: state.status === 'connected' && state.since ? Date.parse(state.since) : null,
    resumeAtMs: snoozePeriod?.resumeAtMs ?? null,
  };
}

export function getSystemLabels(context: StatusContext): SystemLabels {
  const { t } = context;
  const createStatus = (fields: Partial<ConnectionState>): SystemStatus =>
    getSystemStatus({ ...IDLE_STATE, network: UNKNOWN_NETWORK, ...fields }, context);
  return {
    notificationChannelName: t('connection.notificationChannel'),
    alertChannelName: t('connection.alertChannel'),
    watchingChannelName: t('autoConnect.title'),
    watchingTitle: t('autoConnect.watching'),
    idleStatus: createStatus({ status: 'idle' }),
    blockedStatus: createStatus({ status: 'reconnecting', isTrafficBlocked: true }),
    startingStatus: createStatus({ status: 'connecting' }),
    restoreFailedAlert: {
      title: t('notices.restoreFailed.title'),
      message: t('notices.restoreFailed.message'),
      actions: [{ command: 'openApp', label: t('notices.actions.openApp') }],
    },
  };
}

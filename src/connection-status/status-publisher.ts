import type { i18n as I18n } from 'i18next';

import { getFlagEmoji, isCountryCode } from '@/i18n/countries';
import { resolveLanguage } from '@/i18n/languages';
import type { SystemIntegration, SystemLabels, SystemStatus } from '@/native/system-integration';
import type { SettingsStore } from '@/settings/settings-store';
import type { ReadonlyStore } from '@/storage/persistent-store';
import { getTapCommand, IDLE_STATE, type ConnectionState } from '@/vpn/connection-state';

import {
  getConnectionPresentation,
  getDisplayedCountry,
  getLocationName,
} from './connection-presentation';

interface Dependencies {
  system: SystemIntegration;
  connectionStore: ReadonlyStore<ConnectionState>;
  settings: SettingsStore;
  i18n: I18n;
}

/** Keeps the tile, the widget and the notification current for the life of the runtime. */
export function startStatusPublisher({
  system,
  connectionStore,
  settings,
  i18n,
}: Dependencies): void {
  let publishedJson: string | null = null;

  function createStatus(state: ConnectionState): SystemStatus {
    const { tone, summary } = getConnectionPresentation(state, i18n.t);
    const country = getDisplayedCountry(state, settings.getState().selectedCountry);
    const locationName = getLocationName(country, resolveLanguage([i18n.language]), i18n.t);
    const command = getTapCommand(state);
    return {
      tone,
      title: summary,
      location: isCountryCode(country) ? `${getFlagEmoji(country)} ${locationName}` : locationName,
      command,
      commandLabel: i18n.t(`connection.${command}`),
      connectedSinceMs: tone === 'connected' && state.since ? Date.parse(state.since) : null,
    };
  }

  function createLabels(state: ConnectionState): SystemLabels {
    const idleState = { ...state, ...IDLE_STATE };
    return {
      notificationChannelName: i18n.t('connection.notificationChannel'),
      idleStatus: createStatus(idleState),
      blockedStatus: createStatus({ ...idleState, status: 'reconnecting', isTrafficBlocked: true }),
      startingStatus: createStatus({ ...idleState, status: 'connecting' }),
    };
  }

  function publishChanges(): void {
    const status = createStatus(connectionStore.getState());
    const labels = createLabels(connectionStore.getState());
    const json = JSON.stringify([status, labels]);
    if (json === publishedJson) {
      return;
    }
    publishedJson = json;
    system.publishStatus(status, labels).catch((error: unknown) => {
      publishedJson = null;
      console.warn(`Failed to publish the status with tone ${status.tone}`, error);
    });
  }

  connectionStore.subscribe(publishChanges);
  settings.subscribe(publishChanges);
  i18n.on('languageChanged', publishChanges);
  publishChanges();
}

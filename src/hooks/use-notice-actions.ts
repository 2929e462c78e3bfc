import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { NoticeAction } from '@/connection-status/notice';
import { DEFAULT_SNOOZE_MINUTES, SIGN_IN_SNOOZE_MINUTES } from '@/connection-status/snooze';
import { FASTEST, type Settings } from '@/settings/settings-store';
import type { Action } from '@/ui/button';
import { useSaveFailureToast } from '@/ui/toast';

import { useRuntime } from './use-runtime';
import { useOpenFailureToast } from './use-system-settings';

/** `useLostAccess` has the action `restoreAccess`. */
export function useNoticeActions(): Record<Exclude<NoticeAction, 'restoreAccess'>, Action> {
  const { t } = useTranslation();
  const { connection, settings, services } = useRuntime();
  const { system } = services;
  const reportSaveFailure = useSaveFailureToast();
  const reportOpenFailure = useOpenFailureToast();

  function connectToFastest(selectedSource: Settings['selectedSource']): void {
    connection
      .selectLocation({ selectedCountry: FASTEST, selectedSource })
      .catch(reportSaveFailure);
    connection.connect();
  }

  function connectWithoutAdBlocking(): void {
    settings.update({ blockAds: false }).catch(reportSaveFailure);
    connection.connect();
  }

  return {
    retry: { label: t('common.retry'), onPress: () => connection.connect() },
    disconnect: { label: t('connection.disconnect'), onPress: () => connection.disconnect() },
    allowVpn: { label: t('notices.actions.allowVpn'), onPress: () => connection.connect() },
    useFastest: {
      label: t('notices.actions.useFastest'),
      onPress: () => connectToFastest(settings.getState().selectedSource),
    },
    useFree: { label: t('notices.actions.useFree'), onPress: () => connectToFastest('free') },
    signInToWifi: {
      label: t('notices.actions.signInToWifi'),
      onPress: () => system.openWifiSignIn().catch(reportOpenFailure),
    },
    snoozeForSignIn: {
      label: t('snooze.actionWithMinutes', { minutes: SIGN_IN_SNOOZE_MINUTES }),
      onPress: () => connection.snooze(SIGN_IN_SNOOZE_MINUTES),
    },
    extendSnooze: {
      label: t('snooze.addMinutes', { count: DEFAULT_SNOOZE_MINUTES }),
      onPress: () => connection.snooze(DEFAULT_SNOOZE_MINUTES),
    },
    stayOff: { label: t('snooze.stayOff'), onPress: () => connection.disconnect() },
    turnOffAdBlocking: {
      label: t('notices.actions.turnOffAdBlocking'),
      onPress: connectWithoutAdBlocking,
    },
    openSettings: {
      label: t('notices.actions.openSettings'),
      onPress: () => router.navigate('/settings'),
    },
    openDateSettings: {
      label: t('notices.actions.openDateSettings'),
      onPress: () => system.openDateSettings().catch(reportOpenFailure),
    },
    openVpnSettings: {
      label: t('notices.actions.openVpnSettings'),
      onPress: () => system.openVpnSettings().catch(reportOpenFailure),
    },
  };
}

import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConnectionNotice, NoticeAction } from '@/connection-status/connection-notice';
import { useRuntime } from '@/hooks/use-runtime';
import { FASTEST_FREE } from '@/settings/location-selection';
import type { Action } from '@/ui/button';
import type { IconProps } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { useSaveFailureToast, useToast } from '@/ui/toast';
import { useNarrowWindow } from '@/ui/window-size';

/** The first of three actions is Disconnect, which the power button offers too. */
const MAX_NARROW_ACTION_COUNT = 2;

const APPEARANCES = {
  paused: { icon: ShieldBan, color: 'warning' },
  offline: { icon: WifiOff, color: 'warning' },
  wifiSignIn: { icon: Wifi, color: 'warning' },
  subscription: { icon: Crown, color: 'premium' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'error' },
} satisfies Record<ConnectionNotice['kind'], IconProps>;

export function ConnectionBanner({ notice }: { notice: ConnectionNotice }): ReactElement {
  const { connection } = useRuntime();
  const actions = useNoticeActions();
  const actionNames = useNarrowWindow()
    ? notice.actions.slice(-MAX_NARROW_ACTION_COUNT)
    : notice.actions;
  return (
    <Notice
      {...APPEARANCES[notice.kind]}
      title={notice.title}
      message={notice.message}
      actions={actionNames.map((name) => actions[name])}
      onDismiss={notice.isDismissible ? () => connection.dismissError() : undefined}
    />
  );
}

function useNoticeActions(): Record<NoticeAction, Action> {
  const { t } = useTranslation();
  const { connection, services } = useRuntime();
  const showToast = useToast();
  const reportSaveFailure = useSaveFailureToast();

  function connectToFastestFree(): void {
    connection.selectLocation(FASTEST_FREE).catch(reportSaveFailure);
    connection.connect();
  }

  function signInToWifi(): void {
    services.system
      .openWifiSignIn()
      .catch(() => showToast(t('common.openSettingsFailed'), 'error'));
  }

  return {
    retry: { label: t('common.retry'), onPress: () => connection.connect() },
    disconnect: { label: t('connection.disconnect'), onPress: () => connection.disconnect() },
    useFastest: { label: t('notices.actions.useFastest'), onPress: connectToFastestFree },
    useFree: { label: t('notices.actions.useFree'), onPress: connectToFastestFree },
    renew: { label: t('notices.actions.renew'), onPress: () => router.navigate('/premium') },
    signInToWifi: { label: t('notices.actions.signInToWifi'), onPress: signInToWifi },
  };
}

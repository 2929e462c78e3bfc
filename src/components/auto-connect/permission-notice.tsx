import BellOff from 'lucide-react-native/icons/bell-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import { useOpenFailureToast, useSystemOverrides } from '@/hooks/use-system-settings';
import { Notice } from '@/ui/notice';

/** Names the first permission that auto-connect lacks, if any. */
export function PermissionNotice({ onAllowVpn }: { onAllowVpn: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { settings, services } = useRuntime();
  const hasConsent = useStore(settings, (current) => current.vpnPermissionGranted);
  const { areNotificationsEnabled } = useSystemOverrides();
  const reportOpenFailure = useOpenFailureToast();

  function openNotificationSettings(): void {
    services.system.openNotificationSettings().catch(reportOpenFailure);
  }

  if (!hasConsent) {
    return (
      <Notice
        icon={KeyRound}
        color="warning"
        title={t('autoConnect.consentMissing.title')}
        message={t('autoConnect.consentMissing.message')}
        actions={[{ label: t('notices.actions.allowVpn'), onPress: onAllowVpn }]}
      />
    );
  }
  if (!areNotificationsEnabled) {
    return (
      <Notice
        icon={BellOff}
        color="warning"
        title={t('autoConnect.notificationsOff.title')}
        message={t('autoConnect.notificationsOff.message')}
        actions={[
          { label: t('autoConnect.notificationsOff.action'), onPress: openNotificationSettings },
        ]}
      />
    );
  }
  return null;
}

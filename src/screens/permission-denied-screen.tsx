import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/use-runtime';
import { useOpenVpnSettingsAction } from '@/hooks/use-system-settings';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/go-back';
import { Screen } from '@/ui/screen';

export function PermissionDeniedScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useRuntime();
  const openVpnSettingsAction = useOpenVpnSettingsAction();
  const isOtherVpnAlwaysOn = useLocalSearchParams().reason === 'otherVpnAlwaysOn';
  const reason = isOtherVpnAlwaysOn ? 'otherVpnAlwaysOn' : 'permissionDenied';

  function retryConnection(): void {
    router.dismissTo('/');
    connection.connect();
  }

  const footer = isOtherVpnAlwaysOn ? (
    <>
      <Button {...openVpnSettingsAction} />
      <Button variant="text" label={t('permission.tryAgain')} onPress={retryConnection} />
    </>
  ) : (
    <>
      <Button label={t('permission.tryAgain')} onPress={retryConnection} />
      <Button variant="text" label={t('permission.notNow')} onPress={goBack} />
    </>
  );

  return (
    <Screen variant="stack" footer={footer}>
      <EmptyState
        isLarge
        icon={isOtherVpnAlwaysOn ? ShieldAlert : KeyRound}
        color={isOtherVpnAlwaysOn ? 'warning' : 'accent'}
        title={t(`permission.${reason}.title`)}
        message={t(`permission.${reason}.message`)}
      />
    </Screen>
  );
}

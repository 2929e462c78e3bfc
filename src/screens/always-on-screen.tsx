import ExternalLink from 'lucide-react-native/icons/external-link';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExplanationRow } from '@/components/settings/explanation-row';
import { useOpenVpnSettingsAction, useSystemOverrides } from '@/hooks/use-system-settings';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export function AlwaysOnScreen(): ReactElement {
  const { t } = useTranslation();
  const openVpnSettingsAction = useOpenVpnSettingsAction();
  const { isAlwaysOnEnabled, isLockdownEnabled } = useSystemOverrides();
  return (
    <Screen
      variant="stack"
      title={t('alwaysOn.title')}
      footer={<Button icon={ExternalLink} {...openVpnSettingsAction} />}
    >
      <View>
        <EmptyState
          icon={InfinityIcon}
          color={isAlwaysOnEnabled ? 'success' : 'accent'}
          title={t(isAlwaysOnEnabled ? 'alwaysOn.enabled.headline' : 'alwaysOn.headline')}
          message={t(isAlwaysOnEnabled ? 'alwaysOn.enabled.introduction' : 'alwaysOn.introduction')}
        />
      </View>
      <RowGroup>
        <ExplanationRow
          icon={Power}
          title={t('alwaysOn.alwaysOnSwitch.title')}
          text={t('alwaysOn.alwaysOnSwitch.description')}
          status={isAlwaysOnEnabled ? t('alwaysOn.enabled.status') : undefined}
        />
        <ExplanationRow
          icon={Lock}
          title={t('alwaysOn.lockdownSwitch.title')}
          text={t('alwaysOn.lockdownSwitch.description')}
          status={isLockdownEnabled ? t('alwaysOn.enabled.status') : undefined}
          warning={t('alwaysOn.lockdownSwitch.note')}
        />
      </RowGroup>
      {!isAlwaysOnEnabled && (
        <Text variant="caption" color="textTertiary" isCentered>
          {t('alwaysOn.notListedHint')}
        </Text>
      )}
    </Screen>
  );
}

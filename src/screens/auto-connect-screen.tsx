import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PermissionNotice } from '@/components/auto-connect/permission-notice';
import { useAutoConnectSetup, type AutoConnectMode } from '@/hooks/use-auto-connect';
import { useRuntime } from '@/hooks/use-runtime';
import { useSystemOverrides } from '@/hooks/use-system-settings';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { RadioRow } from '@/ui/radio-row';
import { RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';
import { useCompactWindow } from '@/ui/window-size';

const MODES: AutoConnectMode[] = ['off', 'publicWifi', 'anyWifi'];

export function AutoConnectScreen(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useCompactWindow();
  const isLargeText = useLargeText();
  const selectedMode = useStore(useRuntime().settings, (settings) => settings.autoConnect);
  const { canDetectOpenWifi } = useSystemOverrides();
  const { selectMode, requestPermissions, isRequestingPermissions } = useAutoConnectSetup();

  function getNote(mode: AutoConnectMode): string | undefined {
    return mode === 'publicWifi' && !canDetectOpenWifi
      ? t('autoConnect.signInPagesOnly')
      : undefined;
  }

  return (
    <Screen variant="stack" title={t('autoConnect.title')}>
      {isCompact || isLargeText ? (
        <Text color="textSecondary" isCentered>
          {t('autoConnect.description')}
        </Text>
      ) : (
        <View>
          <EmptyState
            icon={Wifi}
            title={t('autoConnect.headline')}
            message={t('autoConnect.description')}
          />
        </View>
      )}
      <View role="radiogroup">
        <RowGroup>
          {MODES.map((mode) => (
            <RadioRow
              key={mode}
              title={t(`autoConnect.modes.${mode}.title`)}
              description={t(`autoConnect.modes.${mode}.description`)}
              note={getNote(mode)}
              isSelected={mode === selectedMode}
              onSelect={() => selectMode(mode)}
            />
          ))}
        </RowGroup>
      </View>
      {selectedMode !== 'off' && !isRequestingPermissions && (
        <PermissionNotice onAllowVpn={requestPermissions} />
      )}
      <View style={styles.footnote}>
        <Icon icon={MapPinOff} size={20} />
        <Text variant="caption" color="textTertiary" style={styles.footnoteText}>
          {t('autoConnect.privacy')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  footnoteText: { flex: 1 },
});

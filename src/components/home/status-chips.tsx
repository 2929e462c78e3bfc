import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listStatusChips, type StatusChip } from '@/connection-status/status-chips';
import { useProtectionSettings } from '@/hooks/use-protection-settings';
import { Chip } from '@/ui/chip';
import { Pressable } from '@/ui/pressable';
import { opacity, sizes, spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';
import { useCompactWindow } from '@/ui/window-size';
import type { ConnectionState } from '@/vpn/connection-state';

import { EXCEPTION_ICONS } from '../common/exception-icons';

const ICONS: Record<StatusChip['kind'], LucideIcon> = {
  ...EXCEPTION_ICONS,
  exceptionCount: ShieldAlert,
  publicWifi: Wifi,
  offline: WifiOff,
  weak: Activity,
};

/** The other chips restate the user's own choices, or what the status bar shows too. */
const WARNING_KINDS: StatusChip['kind'][] = ['publicWifi', 'weak'];

export function StatusChips({ state }: { state: ConnectionState }): ReactElement | null {
  const { t } = useTranslation();
  const isCompact = useCompactWindow();
  const isLargeText = useLargeText();
  const maxExceptionCount = isCompact || isLargeText ? 1 : Infinity;
  const chips = listStatusChips(state, useProtectionSettings(), maxExceptionCount, t);
  if (chips.length === 0) {
    return null;
  }

  const content = chips.map(({ kind, label }) => {
    const color = WARNING_KINDS.includes(kind) ? 'warning' : 'textSecondary';
    return <Chip key={kind} icon={ICONS[kind]} label={label} color={color} />;
  });
  return state.status === 'connected' ? (
    <Pressable
      role="button"
      accessibilityHint={t('home.openDetails')}
      style={({ pressed }) => [styles.chips, styles.touchTarget, pressed && styles.pressed]}
      onPress={() => router.navigate('/connection')}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.chips}>{content}</View>
  );
}

const styles = StyleSheet.create({
  chips: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  touchTarget: { minHeight: sizes.touchTarget },
  pressed: { opacity: opacity.pressed },
});

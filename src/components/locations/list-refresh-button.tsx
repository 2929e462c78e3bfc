import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { formatRelativeTime } from '@/i18n/format';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, sizes, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useLargeText } from '@/ui/use-large-text';

const JUST_NOW_MAX_AGE_MS = 60_000;

interface ListRefreshButtonProps {
  fetchedAt: string;
  onPress: () => void;
}

/** Shows the list's age, and is the button equivalent of pull to refresh. */
export function ListRefreshButton({ fetchedAt, onPress }: ListRefreshButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useLargeText();
  const nowMs = useNow(30_000);
  const { connection, serverList } = useRuntime();
  const { isRefreshing, failureCauses } = useStore(serverList.refreshState);
  const isOnline = useStore(connection.store, (state) => state.network.status === 'online');

  const isCached = failureCauses.length > 0 || !isOnline;
  const ageKey = isCached ? 'locations.cached' : 'locations.updated';
  const ageLabel =
    nowMs - Date.parse(fetchedAt) < JUST_NOW_MAX_AGE_MS
      ? t(`${ageKey}JustNow`)
      : t(ageKey, { time: formatRelativeTime(fetchedAt, nowMs, language) });
  const label = isRefreshing ? t('locations.updating') : ageLabel;
  const color = isCached && !isRefreshing ? 'warning' : 'textTertiary';
  return (
    <Touchable
      aria-label={`${t('locations.refresh')}, ${label}`}
      style={[styles.button, isLargeText && styles.fullWidthButton]}
      onPress={onPress}
    >
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
      <Icon icon={RefreshCw} color={color} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexBasis: 104,
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginVertical: -6,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.field,
  },
  fullWidthButton: { flexBasis: '100%' },
  label: { flexShrink: 1, textAlign: 'right' },
});

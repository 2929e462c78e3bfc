import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from './action-bar';
import type { Action } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { opacity, spacing, useColors, withOpacity, type ColorName } from './theme';
import { useLargeText } from './use-large-text';
import { useNarrowWindow } from './window-size';

interface NoticeProps {
  color: ColorName;
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** The last action is the main one. */
  actions?: Action[];
  onDismiss?: () => void;
}

export function Notice({
  color,
  icon = CircleAlert,
  title,
  message,
  actions = [],
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useLargeText();
  const isNarrow = useNarrowWindow();
  const hasActions = actions.length > 0;
  return (
    <Card style={[styles.card, { borderColor: withOpacity(colors[color], opacity.outline) }]}>
      <View
        accessible
        role={color === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={[styles.body, hasActions && styles.bodyAboveActions]}
      >
        {!isLargeText && !isNarrow && <Icon icon={icon} color={color} />}
        <View style={styles.texts}>
          <Text variant="rowTitle" style={onDismiss && styles.dismissibleTitle}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color="textTertiary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {hasActions && <ActionBar actions={actions} />}
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton icon={X} size={18} label={t('common.dismiss')} onPress={onDismiss} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxs },
  body: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  bodyAboveActions: { paddingBottom: 0 },
  texts: { flex: 1, gap: 2 },
  dismissibleTitle: { paddingRight: spacing.xxl },
  dismissButton: { position: 'absolute', top: 2, right: 2 },
});

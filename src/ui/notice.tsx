import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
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
  /** Its button has the dismiss button's position, so a notice takes only one of the two. */
  onHelp?: () => void;
}

export function Notice({
  color,
  icon = CircleAlert,
  title,
  message,
  actions = [],
  onDismiss,
  onHelp,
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
          <Text variant="rowTitle" style={(onDismiss ?? onHelp) && styles.titleBesideButton}>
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
        <View style={styles.cornerButton}>
          <IconButton icon={X} size={18} label={t('common.dismiss')} onPress={onDismiss} />
        </View>
      )}
      {onHelp && (
        <View style={styles.cornerButton}>
          <IconButton
            icon={CircleQuestionMark}
            size={20}
            label={t('notices.actions.help')}
            onPress={onHelp}
          />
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
  titleBesideButton: { paddingRight: spacing.xxl },
  cornerButton: { position: 'absolute', top: 2, right: 2 },
});

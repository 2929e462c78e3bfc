import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';
import { useNarrowWindow } from './window-size';

/** A quiet, opaque button that stays legible above the map. */
export function PillButton({ icon, label, onPress }: Action & { icon: LucideIcon }): ReactElement {
  const colors = useColors();
  const isNarrow = useNarrowWindow();
  const isLargeText = useLargeText();
  return (
    <Touchable
      style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}
      onPress={onPress}
    >
      {!isNarrow && !isLargeText && <Icon icon={icon} color="textPrimary" size={18} />}
      <Text variant="action" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
  },
  label: { flexShrink: 1 },
});

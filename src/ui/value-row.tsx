import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Text } from './text';
import { sizes, spacing } from './theme';
import { Touchable } from './touchable';

interface ValueRowProps extends AccessibilityProps {
  leading?: ReactNode;
  label: string;
  value?: string;
  accessory?: ReactNode;
  onPress?: () => void;
}

/** A one-line row. A `value` that does not fit beside `label` moves below it. */
export function ValueRow({
  leading,
  label,
  value,
  accessory,
  onPress,
  ...accessibilityProps
}: ValueRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text style={styles.text}>{label}</Text>
        {value !== undefined && (
          <Text color="textSecondary" isTabular style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      {accessory}
    </>
  );
  if (onPress) {
    return (
      <Touchable {...accessibilityProps} style={styles.row} onPress={onPress}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  text: { maxWidth: '100%' },
});

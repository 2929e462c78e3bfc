import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './button';
import { Text } from './text';
import { radius, sizes, spacing } from './theme';
import { Touchable } from './touchable';

/** Compact text buttons at the trailing edge. They wrap when the labels are long. */
export function ActionBar({ actions }: { actions: Action[] }): ReactElement {
  return (
    <View style={styles.actionBar}>
      {actions.map(({ label, color, onPress }, index) => {
        const defaultColor = index === actions.length - 1 ? 'accent' : 'textSecondary';
        return (
          <Touchable key={label} style={styles.action} onPress={onPress}>
            <Text variant="action" color={color ?? defaultColor} style={styles.actionLabel}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  actionBar: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
  },
  actionLabel: { textAlign: 'right' },
});

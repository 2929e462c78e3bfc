import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { opacity, radius, spacing, useColors, withOpacity } from './theme';

/** A warning inside a row or a card. */
export function InlineWarning({ text }: { text: string }): ReactElement {
  const backgroundColor = withOpacity(useColors().warning, opacity.selected);
  return (
    <View style={[styles.warning, { backgroundColor }]}>
      <Text variant="caption" color="warning">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { opacity, radius, useColors, withOpacity } from './theme';

interface CardProps extends ViewProps {
  isSelected?: boolean;
}

export function Card({ isSelected, style, children, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  const borderColor = isSelected ? colors.accent : colors.divider;
  const tintColor = withOpacity(colors.accent, opacity.selected);
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
    >
      {isSelected && <View style={[StyleSheet.absoluteFill, { backgroundColor: tintColor }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});

import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Text } from './text';
import { spacing, useColors } from './theme';
import { useLargeText } from './use-large-text';

/** Shows `Stat` children side by side, or stacked when the text is large. */
export function StatStrip({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const flexDirection = useLargeText() ? 'column' : 'row';
  return (
    <Card style={[styles.strip, { flexDirection }]}>
      {Children.map(Children.toArray(children), (stat, index) => (
        <>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          {stat}
        </>
      ))}
    </Card>
  );
}

interface StatProps {
  label: string;
  value: string;
  /** A fixed share of the strip's width, for a value that changes length. */
  weight?: number;
}

export function Stat({ label, value, weight }: StatProps): ReactElement {
  const isLargeText = useLargeText();
  const weightStyle = weight !== undefined && !isLargeText && { flexGrow: weight, flexBasis: 0 };
  return (
    <View accessible style={[styles.stat, weightStyle]}>
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      <Text variant="rowTitle" isTabular maxFontSizeMultiplier={1.75}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  divider: { flexBasis: 1 },
  stat: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
});

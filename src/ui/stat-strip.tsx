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
}

export function Stat({ label, value }: StatProps): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      <Text variant="rowTitle" isTabular maxFontSizeMultiplier={1.75}>
        {value}
      </Text>
    </View>
  );
}

/** A `Stat` for a live number. With the unit on its own line, a new value moves nothing. */
export function MeasuredStat({ label, value, unit }: StatProps & { unit: string }): ReactElement {
  if (useLargeText()) {
    return <Stat label={label} value={`${value} ${unit}`} />;
  }
  return (
    <View accessible style={[styles.stat, styles.measuredStat]}>
      <Text variant="caption" color="textSecondary" isCentered>
        {label}
      </Text>
      <Text variant="cardTitle" isTabular isCentered>
        {value}
      </Text>
      <Text variant="caption" color="textTertiary" isCentered>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  divider: { flexBasis: 1 },
  stat: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
  // The negative margin lets a long label extend into the strip's gaps.
  measuredStat: { minWidth: 64, marginHorizontal: -spacing.xs },
});

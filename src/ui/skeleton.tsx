import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';

import { Card } from './card';
import { RowGroup } from './row';
import { opacity, radius, sizes, spacing, useColors } from './theme';
import { useLoopProgress } from './use-loop-progress';

const PULSE_PERIOD_MS = 1_600;

interface SkeletonProps {
  /** Tells TalkBack what is loading. */
  label: string;
}

export function Skeleton({ label, children }: PropsWithChildren<SkeletonProps>): ReactElement {
  const pulseOpacity = useLoopProgress(PULSE_PERIOD_MS).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, opacity.disabled, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.stack, { opacity: pulseOpacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(size: { width: DimensionValue; height: number }): ReactElement {
  const colors = useColors();
  return <View style={[styles.block, { ...size, backgroundColor: colors.divider }]} />;
}

interface SkeletonRowsProps extends SkeletonProps {
  rowCount: number;
  /** Draws one `RowGroup` instead of a card per row. */
  isGrouped?: boolean;
}

export function SkeletonRows({
  label,
  rowCount,
  isGrouped = false,
}: SkeletonRowsProps): ReactElement {
  const RowContainer = isGrouped ? View : Card;
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <RowContainer key={index} style={styles.row}>
      <SkeletonBlock width={sizes.badge} height={sizes.badge} />
      <View style={[styles.stack, styles.lines]}>
        <SkeletonBlock width={index % 2 === 0 ? '40%' : '55%'} height={14} />
        <SkeletonBlock width="30%" height={10} />
      </View>
    </RowContainer>
  ));
  return <Skeleton label={label}>{isGrouped ? <RowGroup>{rows}</RowGroup> : rows}</Skeleton>;
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  block: { borderRadius: radius.round },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  lines: { flex: 1 },
});

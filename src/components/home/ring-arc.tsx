import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useColors, type ColorName } from '@/ui/theme';
import { useLoopProgress } from '@/ui/use-loop-progress';

/** The band around the power button, in which the arcs run. */
export const HALO_WIDTH = 8;
const ARC_WIDTH = 4;
const ROTATION_PERIOD_MS = 1_200;

interface ArcProps {
  /** The halo's outer diameter. */
  size: number;
  color: ColorName;
}

/** Covers `fraction` of the halo, clockwise from the top. */
export function RingArc({ size, color, fraction }: ArcProps & { fraction: number }): ReactElement {
  const colors = useColors();
  const arcRadius = (size - HALO_WIDTH) / 2;
  const circumference = 2 * Math.PI * arcRadius;
  return (
    <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
      <Svg width={size} height={size}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={arcRadius}
          fill="none"
          stroke={colors[color]}
          strokeWidth={ARC_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[fraction * circumference, circumference]}
        />
      </Svg>
    </View>
  );
}

export function ProgressArc(arcProps: ArcProps): ReactElement {
  const rotate = useLoopProgress(ROTATION_PERIOD_MS).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '360deg'],
  });
  return (
    <Animated.View
      testID="progress-arc"
      style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
    >
      <RingArc {...arcProps} fraction={0.25} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});

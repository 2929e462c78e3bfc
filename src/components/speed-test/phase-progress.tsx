import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { PHASE_DURATION_MS } from '@/speed-test/measure-speed';
import { radius, useColors, type ColorName } from '@/ui/theme';

const WIDTH = 56;

/** A bar that fills over one phase, from the moment it mounts. */
export function PhaseProgress({ color }: { color: ColorName }): ReactElement {
  const colors = useColors();
  const [translateX] = useState(() => new Animated.Value(-WIDTH));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: 0,
      duration: PHASE_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX]);

  return (
    <View style={[styles.track, { backgroundColor: colors.divider }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors[color], transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: WIDTH,
    height: 3,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});

import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { radius, useColors } from './theme';
import { useReducedMotion } from './use-reduced-motion';

const TRANSITION_DURATION_MS = 140;

/** Draws a Material 3 switch. The row around it is the control. */
export function Switch({ value }: { value: boolean }): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(Number(value)));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: Number(value),
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress, value]);

  const trackColors = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surfacePressed, borderColor: colors.textTertiary };
  const thumbStyle = {
    backgroundColor: value ? colors.onAccent : colors.textTertiary,
    transform: [
      { translateX: progress.interpolate({ inputRange: [0, 1], outputRange: [2.5, 22.5] }) },
      { scale: progress.interpolate({ inputRange: [0, 1], outputRange: [0.72, 1] }) },
    ],
  };
  return (
    <View aria-hidden style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});

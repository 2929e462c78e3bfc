import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/ui/icon';
import { spacing, useColors } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';

/** A drag becomes a swipe or a scroll, by the axis on which it first covers this distance. */
const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
const SETTLE_DURATION_MS = 160;

interface SwipeToDeleteProps extends PropsWithChildren {
  gestureTestId: string;
  onDelete: () => void;
}

/** Built on the pan gesture, because the library's current swipeable needs Reanimated. */
export function SwipeToDelete({
  gestureTestId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const colors = useColors();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  // Hidden at rest, so that it cannot show along the card's antialiased corners.
  const backgroundOpacity = translateX.interpolate({
    inputRange: [-DELETE_DISTANCE, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  function animateTo(toValue: number, onEnd?: () => void): void {
    const duration = isMotionReduced ? 0 : SETTLE_DURATION_MS;
    Animated.timing(translateX, { toValue, duration, useNativeDriver: true }).start(onEnd);
  }

  const panGesture = Gesture.Pan()
    .withTestId(gestureTestId)
    .runOnJS(true)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -DELETE_DISTANCE) {
        animateTo(-windowWidth, onDelete);
      } else {
        animateTo(0);
      }
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View>
        <Animated.View
          style={[styles.background, { backgroundColor: colors.error, opacity: backgroundOpacity }]}
        >
          <Icon icon={Trash} color="onAccent" />
        </Animated.View>
        <Animated.View style={{ backgroundColor: colors.surface, transform: [{ translateX }] }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
  },
});

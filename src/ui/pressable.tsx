import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { useSingleTap } from './use-single-tap';

export interface PressableProps extends NativePressableProps {
  onPress: () => void;
}

/** The base of every control: React Native's `Pressable`, on which a double tap counts once. */
export function Pressable({ onPress, ...pressableProps }: PressableProps): ReactElement {
  const { recordTouch, handlePress } = useSingleTap(onPress);
  return (
    <NativePressable
      {...pressableProps}
      onStartShouldSetResponderCapture={recordTouch}
      onPress={handlePress}
    />
  );
}

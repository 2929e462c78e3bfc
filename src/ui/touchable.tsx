import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Pressable, type PressableProps } from './pressable';
import { useColors } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed background. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.surfacePressed }]}
    />
  );
}

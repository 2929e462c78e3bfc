import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes, useColors, type ColorName } from './theme';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  fillColor?: ColorName;
}

/** Decorative: the text or the control around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'textTertiary',
  size = sizes.icon,
  fillColor,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={fillColor ? colors[fillColor] : 'none'}
        size={size}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
}

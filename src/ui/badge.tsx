import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFlagEmoji, isCountryCode } from '@/i18n/countries';

import { Icon } from './icon';
import { Text } from './text';
import { opacity, radius, sizes, useColors, withOpacity, type ColorName } from './theme';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function IconBadge({
  icon,
  color = 'accent',
  size = sizes.badge,
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  const backgroundColor = withOpacity(colors[color], opacity.tint);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

/** Shows a globe when `countryCode` is not a country. */
export function FlagBadge({ countryCode }: { countryCode: string | null }): ReactElement {
  const colors = useColors();
  if (countryCode === null || !isCountryCode(countryCode)) {
    return <IconBadge icon={Globe} color="textTertiary" />;
  }
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.surfacePressed }]}>
      <Text variant="cardTitle" allowFontScaling={false}>
        {getFlagEmoji(countryCode)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

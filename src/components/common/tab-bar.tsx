import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { opacity, radius, sizes, spacing, useColors, withOpacity } from '@/ui/theme';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: Shield },
  { routeName: 'locations', labelKey: 'tabs.locations', icon: Globe },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.background,
    borderTopColor: colors.divider,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => (
          <Tab
            key={routeName}
            label={t(labelKey)}
            icon={icon}
            isSelected={state.routes[state.index]?.name === routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, isSelected, onPress }: TabProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'accent' : 'textTertiary';
  const getIndicatorColor = (isPressed: boolean): string =>
    withOpacity(colors[color], isSelected || isPressed ? opacity.tint : 0);
  return (
    <Pressable role="tab" aria-selected={isSelected} style={styles.tab} onPress={onPress}>
      {({ pressed }) => (
        <>
          <View style={[styles.indicator, { backgroundColor: getIndicatorColor(pressed) }]}>
            <Icon icon={icon} color={color} />
          </View>
          <Text variant="smallLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: sizes.maxContentWidth, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});

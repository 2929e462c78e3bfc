import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { playToggleHaptic } from '@/native/haptics';

import { Card } from './card';
import { Icon } from './icon';
import { InlineWarning } from './inline-warning';
import { Switch } from './switch';
import { Text } from './text';
import { sizes, spacing, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';
import { useNarrowWindow } from './window-size';

interface RowProps extends AccessibilityProps {
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Replaces `icon`, for a badge or an image. */
  leading?: ReactNode;
  title: string;
  titleVariant?: 'rowTitle' | 'cardTitle';
  titleColor?: ColorName;
  /** Follows the title, and moves below it when the two do not fit on one line. */
  titleAccessory?: ReactNode;
  /** For the rows of a long list. */
  isDense?: boolean;
  description?: string;
  maxDescriptionLines?: number;
  /** A warning that spans the row, below its content. */
  note?: string;
  accessory?: ReactNode;
  onPress?: () => void;
}

export function Row({
  icon,
  iconColor = 'accent',
  leading,
  title,
  titleVariant = 'rowTitle',
  titleColor,
  titleAccessory,
  isDense = false,
  description,
  maxDescriptionLines,
  note,
  accessory,
  onPress,
  ...accessibilityProps
}: RowProps): ReactElement {
  const isLargeText = useLargeText();
  const isNarrow = useNarrowWindow();
  const content = (
    <>
      <View
        style={[
          styles.row,
          icon && !isNarrow && styles.rowWithIcon,
          isDense && styles.denseRow,
          description === undefined && styles.titleOnlyRow,
        ]}
      >
        {leading}
        {icon && !isLargeText && <Icon icon={icon} color={iconColor} />}
        <View style={styles.texts}>
          <View style={Boolean(titleAccessory) && styles.titleLine}>
            <Text variant={isLargeText ? 'rowTitle' : titleVariant} color={titleColor}>
              {title}
            </Text>
            {titleAccessory}
          </View>
          {description !== undefined && (
            <Text variant="caption" color="textTertiary" numberOfLines={maxDescriptionLines}>
              {description}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {note !== undefined && (
        <View style={styles.note}>
          <InlineWarning text={note} />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...accessibilityProps}>
      {content}
    </View>
  );
}

interface LinkRowProps extends Omit<RowProps, 'accessory'> {
  /** The row leaves the app. */
  isExternal?: boolean;
}

export function LinkRow({ isExternal = false, ...rowProps }: LinkRowProps): ReactElement {
  const icon = isExternal ? ExternalLink : ChevronRight;
  return <Row {...rowProps} accessory={<Icon icon={icon} size={20} />} />;
}

interface SwitchRowProps extends Omit<RowProps, 'accessory' | 'onPress'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  function toggleValue(): void {
    playToggleHaptic();
    onValueChange(!value);
  }

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      accessory={<Switch value={value} />}
      onPress={toggleValue}
    />
  );
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

/** One surface with a divider between its rows. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  titleOnlyRow: { minHeight: sizes.compactRow },
  denseRow: { minHeight: sizes.denseRow, paddingVertical: spacing.xs },
  rowWithIcon: { gap: spacing.md },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  divider: { height: 1 },
});

import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader, TabHeader } from './screen-header';
import { sizes, spacing, useColors } from './theme';

export const CONTENT_PADDING_TOP = spacing.xs;

interface ScreenProps extends PropsWithChildren {
  /** `tab` sits above the tab bar, `stack` has a back button, and `plain` has no header. */
  variant: 'tab' | 'stack' | 'plain';
  title?: string;
  /** Beside the title of a `tab` screen. */
  headerAccessory?: ReactNode;
  /** Stays below the header while the content scrolls. */
  pinnedContent?: ReactNode;
  /** Drawn behind everything, the system bars included. */
  backdrop?: ReactNode;
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollViewRef?: Ref<ScrollView>;
  /** False when the child is a list, which then takes `scrollContainerProps`. */
  isScrollable?: boolean;
}

export function Screen({
  variant,
  title,
  headerAccessory,
  pinnedContent,
  backdrop,
  footer,
  refreshControl,
  scrollViewRef,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: variant === 'tab' ? 0 : insets.bottom,
  };

  return (
    // Android does not resize an edge-to-edge window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {backdrop}
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={styles.column}>
          {variant === 'stack' && <StackHeader title={title} />}
          {variant === 'tab' && title !== undefined && (
            <TabHeader title={title} accessory={headerAccessory} />
          )}
          {pinnedContent && <View style={styles.pinnedContent}>{pinnedContent}</View>}
        </View>
        {isScrollable ? (
          <ScrollView ref={scrollViewRef} {...scrollContainerProps} refreshControl={refreshControl}>
            <View style={styles.sections}>{children}</View>
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  pinnedContent: { gap: spacing.sm, paddingVertical: spacing.xxs },
  scrollContent: { flexGrow: 1, paddingTop: CONTENT_PADDING_TOP, paddingBottom: spacing.md },
  sections: { flexGrow: 1, gap: spacing.lg },
  footer: { gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

export const scrollContainerProps = {
  contentContainerStyle: [styles.column, styles.scrollContent],
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

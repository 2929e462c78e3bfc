import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { goBack } from './go-back';
import { Pressable } from './pressable';
import { Text } from './text';
import { radius, sizes, spacing, useColors } from './theme';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** The content of a route that is presented as `transparentModal`. */
export function BottomSheet({ title, message, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetColors = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <View style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top }]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={goBack} />
      <View style={[styles.sheet, sheetColors, { paddingBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </View>
          {children}
          <Button variant="text" label={t('common.cancel')} onPress={goBack} />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  texts: { gap: spacing.xxs, padding: spacing.xxs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { radius, spacing, useColors } from '@/ui/theme';

export function ConnectedLabel(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.label}>
      <View style={[styles.dot, { backgroundColor: colors.success }]} />
      <Text variant="label" color="success">
        {t('connection.connected')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  dot: { width: spacing.xs, height: spacing.xs, borderRadius: radius.round },
});

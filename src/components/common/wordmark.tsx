import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsSubscribed } from '@/hooks/use-is-subscribed';
import { Text } from '@/ui/text';
import { opacity, radius, spacing, useColors, withOpacity } from '@/ui/theme';

const BRAND_NAME = 'TERN';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isSubscribed = useIsSubscribed();
  const tierColors = {
    backgroundColor: colors.surface,
    borderColor: withOpacity(colors.premium, opacity.outline),
  };
  return (
    <View accessible role="heading" style={styles.wordmark}>
      <Text variant="wordmark" allowFontScaling={false}>
        {BRAND_NAME}
      </Text>
      {isSubscribed && (
        <View style={[styles.tier, tierColors]}>
          <Text variant="smallLabel" color="premium" maxFontSizeMultiplier={1.3}>
            {t('home.premiumTier')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  tier: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});

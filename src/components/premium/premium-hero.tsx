import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSubscriptionSummary } from '@/hooks/use-subscription';
import type { Subscription } from '@/premium/subscription';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { opacity, radius, spacing, useColors, withOpacity } from '@/ui/theme';
import { useNarrowWindow } from '@/ui/window-size';

const EMBLEM_SIZE = 72;

/** The emblem is filled for a subscriber, as the power ring is when connected. */
export function PremiumHero({ subscription }: { subscription: Subscription }): ReactElement {
  const { title, message } = useSubscriptionSummary(subscription);
  const { status } = subscription;
  const colors = useColors();
  const titleVariant = useNarrowWindow() ? 'headline' : 'screenTitle';
  const isActive = status === 'active';
  const emblemColors = {
    borderColor: colors.premiumFill,
    backgroundColor: isActive ? colors.premiumFill : colors.surface,
  };

  return (
    <View style={styles.hero}>
      <View
        style={[styles.halo, { backgroundColor: withOpacity(colors.premiumFill, opacity.tint) }]}
      >
        <View style={[styles.emblem, emblemColors]}>
          <Icon
            icon={status === 'pending' ? Hourglass : Crown}
            color={isActive ? 'onPremiumFill' : 'premium'}
            size={34}
          />
        </View>
      </View>
      <View accessible role="heading" aria-live="polite">
        <Text variant={titleVariant} maxFontSizeMultiplier={1.3} isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
  halo: { alignSelf: 'center', padding: 6, borderRadius: radius.round },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
});

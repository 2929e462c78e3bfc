import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscription, useSubscriptionSummary } from '@/hooks/use-subscription';
import { joinDetails } from '@/i18n/format';
import type { Subscription } from '@/premium/subscription';
import { IconBadge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { LinkRow } from '@/ui/row';
import { useLargeText } from '@/ui/use-large-text';

/** The link to the Premium screen. A build without Premium has none. */
export function PremiumRow(): ReactElement | null {
  const subscription = useSubscription();
  return subscription && <SubscriptionRow subscription={subscription} />;
}

function SubscriptionRow({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const { title, message } = useSubscriptionSummary(subscription);
  const { status, devices } = subscription;
  const devicesText =
    status === 'active' &&
    devices &&
    t('premium.devices.title', { used: devices.count, limit: devices.limit });

  return (
    <Card>
      <LinkRow
        leading={!isLargeText && <IconBadge icon={Crown} color="premium" />}
        title={t('premium.title')}
        description={status === 'none' ? message : joinDetails([title, devicesText])}
        onPress={() => router.navigate('/premium')}
      />
    </Card>
  );
}

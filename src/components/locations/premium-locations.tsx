import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PremiumListStatus } from '@/hooks/use-premium-countries';
import { joinDetails } from '@/i18n/format';
import type { GatewayCountry } from '@/premium/gateway-countries';
import type { LocationSelection } from '@/settings/location-selection';
import { IconBadge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { SkeletonRows } from '@/ui/skeleton';
import { useLargeText } from '@/ui/use-large-text';

import { CountryCard } from './country-card';

interface PremiumLocationsProps {
  status: PremiumListStatus;
  countries: GatewayCountry[];
  onRetry: () => void;
  onSelect: (location: LocationSelection) => void;
}

export function PremiumLocations({
  status,
  countries,
  onRetry,
  onSelect,
}: PremiumLocationsProps): ReactElement | null {
  const { t } = useTranslation();
  switch (status) {
    case 'unavailable':
      return null;
    case 'locked':
      return <LockedCard />;
    case 'loading':
      return <SkeletonRows label={t('connection.loadingServers')} rowCount={2} />;
    case 'unreachable':
    case 'empty': {
      const textKey = status === 'empty' ? 'locations.premiumEmpty' : 'notices.operatorUnreachable';
      return (
        <Notice
          color="warning"
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          actions={[{ label: t('common.retry'), onPress: onRetry }]}
        />
      );
    }
    case 'loaded':
      return (
        <>
          {countries.map(({ countryCode, cities, bestPingMs, isMeasuring }) => (
            <CountryCard
              key={countryCode}
              location={{ selectedCountry: countryCode, selectedSource: 'premium' }}
              description={joinDetails([
                cities.length > 0 ? cities.join(', ') : t('locations.noServers'),
                isMeasuring && t('locations.measuring'),
                bestPingMs !== null && t('common.milliseconds', { value: bestPingMs }),
              ])}
              pingMs={bestPingMs}
              hasServers={cities.length > 0}
              onSelect={onSelect}
            />
          ))}
        </>
      );
  }
}

function LockedCard(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <Card>
      <Row
        leading={!isLargeText && <IconBadge icon={Crown} color="premium" />}
        title={t('locations.premiumLocked.title')}
        description={t('locations.premiumLocked.description')}
        isDense
        accessibilityHint={t('locations.premiumLocked.hint')}
        accessory={<Icon icon={Lock} size={20} />}
        onPress={() => router.navigate('/premium')}
      />
    </Card>
  );
}

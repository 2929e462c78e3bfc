import FileX from 'lucide-react-native/icons/file-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/ui/row';

const BENEFITS = [
  { name: 'noLogs', icon: FileX },
  { name: 'wireGuard', icon: Zap },
  { name: 'locations', icon: MapPin },
  { name: 'phones', icon: Smartphone },
] as const;

export function PremiumBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`premium.benefits.${name}.title`)}
          description={t(`premium.benefits.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
}

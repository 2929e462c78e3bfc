import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listProtectionItems, type ProtectionItem } from '@/connection-status/protection';
import { useProtectionSettings } from '@/hooks/use-protection-settings';
import { Icon } from '@/ui/icon';
import { RowGroup } from '@/ui/row';
import { Section } from '@/ui/section';
import { ValueRow } from '@/ui/value-row';

import { EXCEPTION_ICONS } from '../common/exception-icons';

export function ProtectionSection(): ReactElement {
  const { t } = useTranslation();
  const items = listProtectionItems(useProtectionSettings(), t);
  return (
    <Section title={t('protection.title')}>
      <RowGroup>
        {items.map((item) => (
          <ProtectionRow key={item.topic} {...item} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** An exception leads to the setting that causes it. */
function ProtectionRow({ topic, isException, text }: ProtectionItem): ReactElement {
  function openSetting(): void {
    if (topic === 'excludedApps') {
      router.navigate('/split-tunnel');
    } else {
      router.dismissTo('/settings');
    }
  }

  if (!isException) {
    return <ValueRow leading={<Icon icon={CircleCheck} color="success" />} label={text} />;
  }
  return (
    <ValueRow
      leading={<Icon icon={EXCEPTION_ICONS[topic]} color="warning" />}
      label={text}
      accessory={<Icon icon={ChevronRight} size={20} />}
      onPress={openSetting}
    />
  );
}

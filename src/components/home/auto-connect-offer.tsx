import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutoConnectSetup } from '@/hooks/use-auto-connect';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';

export function AutoConnectOffer(): ReactElement {
  const { t } = useTranslation();
  const { selectMode } = useAutoConnectSetup();
  const showToast = useToast();

  function acceptOffer(): void {
    showToast(t('autoConnect.watching'), 'success');
    selectMode('publicWifi');
  }

  return (
    <Notice
      icon={Wifi}
      color="accent"
      title={t('autoConnect.offer.title')}
      message={t('autoConnect.offer.message')}
      actions={[
        { label: t('autoConnect.offer.decline'), onPress: () => selectMode('off') },
        { label: t('autoConnect.offer.accept'), onPress: acceptOffer },
      ]}
    />
  );
}

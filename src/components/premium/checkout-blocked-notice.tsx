import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';

import { ConnectionBanner } from '../common/connection-banner';

export function CheckoutBlockedNotice(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useRuntime();
  const isReconnecting = useStore(connection.store, (state) => state.status === 'reconnecting');
  return (
    <ConnectionBanner
      notice={{
        kind: 'paused',
        title: t('connection.internetPaused'),
        message: t('premium.checkoutBlocked'),
        actions: isReconnecting ? ['disconnect'] : ['disconnect', 'useFree'],
      }}
    />
  );
}

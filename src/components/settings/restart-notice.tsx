import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import { Notice } from '@/ui/notice';

/** A reconnect with no retry and no error follows a changed setting or network, not a drop. */
export function useIsTunnelRestarting(): boolean {
  return useStore(
    useRuntime().connection.store,
    (state) => state.status === 'reconnecting' && state.retryCount === 0 && !state.errorCode,
  );
}

/** Belongs in a screen's footer, where its appearance moves no row. */
export function RestartNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice color="warning" icon={RefreshCw} title={t('settings.restarting')} />;
}

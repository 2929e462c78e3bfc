import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useNoticeActions } from '@/hooks/use-notice-actions';
import { useRuntime } from '@/hooks/use-runtime';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { useCompactWindow } from '@/ui/window-size';

/** The loading or error state, while there is no usable relay list. */
export function MissingFreeLocations({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { connection, serverList } = useRuntime();
  const { isRefreshing, failureCauses } = useStore(serverList.refreshState);
  const network = useStore(connection.store, (state) => state.network);
  const { signInToWifi } = useNoticeActions();
  const isCompact = useCompactWindow();

  function describeCause(): string {
    if (network.status !== 'online') {
      return t(`locations.listUnavailable.${network.status}`);
    }
    if (failureCauses.includes('certificateInvalid')) {
      return t('notices.certificateInvalid.message');
    }
    return t(`notices.${network.isValidated ? 'serverListUnavailable' : 'noInternet'}.message`);
  }

  if (isRefreshing) {
    return (
      <Section title={t('locations.freeSection')}>
        <SkeletonRows label={t('connection.loadingServers')} rowCount={5} />
      </Section>
    );
  }

  const error = {
    icon: CloudOff,
    color: 'error',
    title: t('notices.serverListUnavailable.title'),
    message: describeCause(),
  } as const;
  const retry = { label: t('common.retry'), onPress: onRetry };
  const action = network.status === 'captivePortal' ? signInToWifi : retry;
  // The notice is the shorter of the two, which keeps Retry on a small screen without scrolling.
  return isCompact ? (
    <Notice {...error} actions={[action]} />
  ) : (
    <EmptyState {...error} action={action} />
  );
}

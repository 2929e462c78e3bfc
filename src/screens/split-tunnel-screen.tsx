import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { StatusBanner } from '@/components/common/status-banner';
import { StorageNotice } from '@/components/settings/storage-notice';
import { AppSectionList } from '@/components/split-tunnel/app-section-list';
import { Introduction } from '@/components/split-tunnel/introduction';
import { useRuntime } from '@/hooks/use-runtime';
import { useSessionStatus } from '@/hooks/use-session-status';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SkeletonRows } from '@/ui/skeleton';

export function SplitTunnelScreen(): ReactElement {
  const { t } = useTranslation();
  const { services, excludedApps } = useRuntime();
  const readStatus = useStore(excludedApps.readStatus);
  const sessionStatus = useSessionStatus();
  const [query, setQuery] = useState('');
  const {
    data: installedApps,
    isLoadingError,
    refetch,
  } = useQuery({
    queryKey: ['installedApps'],
    queryFn: () => services.system.listInstalledApps(),
    // A cached list would show first and then move its rows when the current one arrives.
    gcTime: 0,
  });
  // Without the stored exclusions, every app would be shown as protected.
  const isListShown = installedApps !== undefined && readStatus === 'loaded';
  const hasFailed = isLoadingError || readStatus === 'failed';

  return (
    <Screen
      variant="stack"
      title={t('splitTunnel.title')}
      isScrollable={!isListShown}
      pinnedContent={
        !hasFailed && (
          <SearchField label={t('splitTunnel.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={sessionStatus && <StatusBanner status={sessionStatus} />}
    >
      <StorageNotice recordNames={['excludedApps']} />
      {isListShown && <AppSectionList installedApps={installedApps} query={query} />}
      {!isListShown && !hasFailed && (
        <>
          <Introduction />
          <SkeletonRows label={t('splitTunnel.loading')} rowCount={8} isGrouped />
        </>
      )}
      {isLoadingError && (
        <EmptyState
          icon={CircleAlert}
          color="error"
          title={t('splitTunnel.loadFailed.title')}
          message={t('splitTunnel.loadFailed.message')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
    </Screen>
  );
}

import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestartNotice, useIsTunnelRestarting } from '@/components/settings/restart-notice';
import { AppSectionList } from '@/components/split-tunnel/app-section-list';
import { useRuntime } from '@/hooks/use-runtime';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SkeletonRows } from '@/ui/skeleton';

export function SplitTunnelScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const isRestarting = useIsTunnelRestarting();
  const [query, setQuery] = useState('');
  const {
    data: installedApps,
    isPending,
    isLoadingError,
    refetch,
  } = useQuery({
    queryKey: ['installedApps'],
    queryFn: () => system.listInstalledApps(),
    // A cached list would show first and then move its rows when the current one arrives.
    gcTime: 0,
  });

  return (
    <Screen
      variant="stack"
      title={t('splitTunnel.title')}
      isScrollable={!installedApps}
      pinnedContent={
        !isLoadingError && (
          <SearchField label={t('splitTunnel.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={isRestarting && <RestartNotice />}
    >
      {installedApps && <AppSectionList installedApps={installedApps} query={query} />}
      {isPending && <SkeletonRows label={t('splitTunnel.loading')} rowCount={8} isGrouped />}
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

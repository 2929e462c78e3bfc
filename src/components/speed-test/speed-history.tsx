import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { StorageNotice } from '@/components/settings/storage-notice';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { EmptyState } from '@/ui/empty-state';
import { RowGroup } from '@/ui/row';
import { Section } from '@/ui/section';
import { useSaveFailureToast } from '@/ui/toast';

import { ResultRow } from './result-row';
import { SpeedChart } from './speed-chart';

const DATE_REFRESH_INTERVAL_MS = 15 * 60_000;

export function SpeedHistory(): ReactElement {
  const { t } = useTranslation();
  const { history } = useRuntime().speedTest;
  const results = useStore(history, (state) => state.results);
  const readStatus = useStore(history.readStatus);
  const nowMs = useNow(DATE_REFRESH_INTERVAL_MS);
  const reportSaveFailure = useSaveFailureToast();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearResults(): void {
    setIsConfirmingClear(false);
    history.clearResults().catch(reportSaveFailure);
  }

  if (readStatus === 'failed') {
    return <StorageNotice recordNames={['speedHistory']} />;
  }

  if (results.length === 0) {
    return (
      <EmptyState
        icon={ChartLine}
        title={t('speedTest.history.emptyTitle')}
        message={t('speedTest.history.emptyMessage')}
      />
    );
  }

  return (
    <Section
      title={t('speedTest.history.title')}
      action={{ label: t('speedTest.history.clear'), onPress: () => setIsConfirmingClear(true) }}
    >
      <RowGroup>
        {results.length > 1 && <SpeedChart results={results} />}
        {results.map((result, index) => (
          <ResultRow key={result.id} result={result} index={index} nowMs={nowMs} />
        ))}
      </RowGroup>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingClear}
        title={t('speedTest.history.confirmTitle')}
        message={t('speedTest.history.confirmMessage')}
        confirmLabel={t('speedTest.history.confirm')}
        onConfirm={clearResults}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Section>
  );
}

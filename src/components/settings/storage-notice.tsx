import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/use-runtime';
import { combineReadStatuses, type StoredRecord } from '@/storage/persistent-store';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';

/** The records that block a connection come first. */
const RECORD_NAMES = ['settings', 'excludedApps', 'subscription', 'speedHistory'] as const;

type RecordName = (typeof RECORD_NAMES)[number];

interface StorageNoticeProps {
  recordNames?: readonly RecordName[];
}

/** Offers another read or a reset for the first of `recordNames` that could not be read. */
export function StorageNotice({
  recordNames = RECORD_NAMES,
}: StorageNoticeProps): ReactElement | null {
  const { settings, excludedApps, premium, speedTest } = useRuntime();
  const records: Record<RecordName, StoredRecord[]> = {
    settings: [settings],
    excludedApps: [excludedApps],
    subscription: premium?.records ?? [],
    speedHistory: [speedTest.history],
  };
  const allRecords = Object.values(records).flat();

  function subscribe(onChange: () => void): () => void {
    const unsubscribers = allRecords.map((record) => record.readStatus.subscribe(onChange));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  const failedName = useSyncExternalStore(subscribe, () =>
    recordNames.find((name) => combineReadStatuses(records[name]) === 'failed'),
  );
  if (!failedName) {
    return null;
  }
  return (
    // The key closes an open dialog, so that its confirmation cannot reset the next record.
    <RecordNotice
      key={failedName}
      name={failedName}
      records={records[failedName]}
      reloadRecords={() => Promise.all(allRecords.map((record) => record.load()))}
    />
  );
}

interface RecordNoticeProps {
  name: RecordName;
  records: StoredRecord[];
  reloadRecords: () => Promise<unknown>;
}

function RecordNotice({ name, records, reloadRecords }: RecordNoticeProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const reportFailure = (): void => showToast(t('storage.stillFailing'), 'error');

  async function retryRead(): Promise<void> {
    await reloadRecords();
    if (combineReadStatuses(records) !== 'loaded') {
      reportFailure();
    }
  }

  function resetRecords(): void {
    setIsConfirmingReset(false);
    Promise.all(records.map((record) => record.reset())).catch(reportFailure);
  }

  return (
    <>
      <Notice
        color="error"
        title={t(`storage.${name}.title`)}
        message={t('storage.message')}
        actions={[
          { label: t('storage.reset'), onPress: () => setIsConfirmingReset(true) },
          { label: t('storage.tryAgain'), onPress: () => void retryRead() },
        ]}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingReset}
        title={t('storage.confirmTitle')}
        message={t(`storage.${name}.resetMessage`)}
        confirmLabel={t('storage.confirm')}
        onConfirm={resetRecords}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </>
  );
}

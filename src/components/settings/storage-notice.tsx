import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import type { StoredRecord } from '@/storage/persistent-store';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';

/** The records that hold up a connection come first. */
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
  const records = {
    settings,
    excludedApps,
    subscription: premium,
    speedHistory: speedTest.history,
  };
  const readStatuses = {
    settings: useStore(records.settings.readStatus),
    excludedApps: useStore(records.excludedApps.readStatus),
    subscription: useStore(records.subscription.readStatus),
    speedHistory: useStore(records.speedHistory.readStatus),
  };
  const failedNames = RECORD_NAMES.filter((name) => readStatuses[name] === 'failed');
  const shownName = failedNames.find((name) => recordNames.includes(name));
  if (!shownName) {
    return null;
  }
  return (
    // The key closes an open dialog, so that its confirmation cannot reset the next record.
    <RecordNotice
      key={shownName}
      name={shownName}
      record={records[shownName]}
      reloadRecords={() => Promise.all(failedNames.map((name) => records[name].load()))}
    />
  );
}

interface RecordNoticeProps {
  name: RecordName;
  record: StoredRecord;
  reloadRecords: () => Promise<unknown>;
}

function RecordNotice({ name, record, reloadRecords }: RecordNoticeProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const reportFailure = (): void => showToast(t('storage.stillFailing'), 'error');

  async function retryRead(): Promise<void> {
    await reloadRecords();
    if (record.readStatus.getState() !== 'loaded') {
      reportFailure();
    }
  }

  function resetRecord(): void {
    setIsConfirmingReset(false);
    record.reset().catch(reportFailure);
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
        onConfirm={resetRecord}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </>
  );
}

import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, ReadStatus, StoredRecord } from '@/storage/persistent-store';
import { waitForState } from '@/storage/wait-for-state';

import type { ScenarioGroup } from './scenario';

let restoreStorage: (() => Promise<void>) | null = null;

/** Puts `record` in the state of an app that started while `key` could not be read. */
async function failReads(
  storage: KeyValueStorage,
  key: string,
  record: StoredRecord,
): Promise<void> {
  const getItem = storage.getItem.bind(storage);
  storage.getItem = (requestedKey) =>
    requestedKey === key
      ? Promise.reject(new Error(`Cannot read key ${key}: the database is locked`))
      : getItem(requestedKey);
  restoreStorage = () => {
    storage.getItem = getItem;
    return record.load();
  };

  (record.readStatus as StoreApi<ReadStatus>).setState('reading');
  await record.load();
  await waitForState(record.readStatus, (status) => status === 'failed');
}

function failWrites(storage: KeyValueStorage): void {
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (key) => Promise.reject(new Error(`Cannot write key ${key}: the disk is full`));
  restoreStorage = async () => {
    storage.setItem = setItem;
  };
}

export const storageScenarios: ScenarioGroup = {
  title: 'Storage',

  async reset() {
    await restoreStorage?.();
    restoreStorage = null;
  },

  scenarios: {
    'storage-full': ({ fakes }) => failWrites(fakes.storage),

    'unreadable-settings': ({ fakes, runtime }) =>
      failReads(fakes.storage, 'tern.settings', runtime.settings),

    'unreadable-settings-at-start': async ({ fakes, runtime }) => {
      await failReads(fakes.storage, 'tern.settings', runtime.settings);
      fakes.engine.permission = 'granted';
      runtime.connection.restoreSession();
    },

    'unreadable-apps': ({ fakes, runtime }) =>
      failReads(fakes.storage, 'tern.excludedApps', runtime.excludedApps),

    'unreadable-subscription': ({ fakes, runtime }) =>
      failReads(fakes.storage, 'tern.subscription', runtime.premium!.records[0]!),

    'unreadable-speed-history': ({ fakes, runtime }) =>
      failReads(fakes.storage, 'tern.speedTestHistory', runtime.speedTest.history),
  },
};

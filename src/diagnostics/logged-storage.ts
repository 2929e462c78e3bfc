import type { KeyValueStorage } from '@/storage/persistent-store';

import type { EventLog } from './event-log';

/** Records each failed call of `storage`. The log's own record must not use it, or it would loop. */
export function createLoggedStorage(storage: KeyValueStorage, eventLog: EventLog): KeyValueStorage {
  function logFailure<T>(
    operation: 'storageRead' | 'storageWrite',
    key: string,
    result: Promise<T>,
  ): Promise<T> {
    return result.catch((error: unknown) => {
      eventLog.recordEvent({ type: 'failure', operation, cause: key });
      throw error;
    });
  }

  return {
    getItem: (key) => logFailure('storageRead', key, storage.getItem(key)),
    setItem: (key, value) => logFailure('storageWrite', key, storage.setItem(key, value)),
    removeItem: (key) => logFailure('storageWrite', key, storage.removeItem(key)),
  };
}

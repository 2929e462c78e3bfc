import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/time/clock';

import { parseRecord, serializeRecord, type RecordFormat } from './record-format';

/** The delays before the second and the third read. */
const READ_RETRY_DELAYS_MS = [250, 1_000];

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageServices {
  storage: KeyValueStorage;
  clock: Clock;
}

/** The read side of a zustand store, which is all that `useStore` needs. */
export type ReadonlyStore<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A function must be pure: it runs again after a late read, and after another change's revert. */
export type Change<T> = Partial<T> | ((current: T) => Partial<T>);

export type ReadStatus = 'reading' | 'loaded' | 'failed';

export interface StoredRecord {
  /** `failed` after three failed reads. Nothing is written until it is `loaded`. */
  readStatus: ReadonlyStore<ReadStatus>;
  /** Resolves after one read, and never rejects. A failed read is retried in the background. */
  load(): Promise<void>;
  /** Deletes a record that cannot be read, which leaves the default value. */
  reset(): Promise<void>;
}

/** A store backed by one storage record of the form `{ version, data }`. */
export interface PersistentStore<T> extends ReadonlyStore<T>, StoredRecord {
  /** For the user's choices. Applies `change` immediately; a failed save reverts it and rejects. */
  update(change: Change<T>): Promise<void>;
  /** For what the app has observed. A failed save keeps `change` in memory for the next write. */
  updateInBackground(change: Change<T>): void;
}

interface RecordDefinition<T> extends RecordFormat<T> {
  /** Background changes within this time share one write. */
  writeDelayMs?: number;
  /** The defaults that depend on another record. It is called at each read and reset. */
  getDefaultOverrides?: () => Partial<T>;
}

export function createPersistentStore<T extends object>(
  { storage, clock }: StorageServices,
  definition: RecordDefinition<T>,
): PersistentStore<T> {
  const { key, defaultValue, writeDelayMs, getDefaultOverrides } = definition;
  const { getState, getInitialState, setState, subscribe } = createStore<T>(() => defaultValue);
  const readStatus = createStore<ReadStatus>(() => 'reading');

  // The store's value is always `savedValue` with `unsavedChanges` applied.
  let savedValue: T = defaultValue;
  let unsavedChanges: Change<T>[] = [];
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isWriteScheduled = false;

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  function replayUnsavedChanges(): void {
    setState(unsavedChanges.reduce<T>(applyChange, savedValue), true);
  }

  function loadRecord(json: string | null): void {
    const currentDefault = { ...defaultValue, ...getDefaultOverrides?.() };
    savedValue = parseRecord({ ...definition, defaultValue: currentDefault }, json);
    replayUnsavedChanges();
    readStatus.setState('loaded');
  }

  async function readUnlessLoaded(): Promise<void> {
    if (readStatus.getState() !== 'loaded') {
      loadRecord(await storage.getItem(key));
    }
  }

  async function readWithRetries([delayMs, ...laterDelaysMs]: number[]): Promise<void> {
    try {
      await enqueueOperation(readUnlessLoaded);
    } catch (error) {
      console.warn(`Failed to read record ${key}`, error);
      if (delayMs === undefined) {
        readStatus.setState((status) => (status === 'loaded' ? status : 'failed'));
      } else {
        clock.setTimer(() => void readWithRetries(laterDelaysMs), delayMs);
      }
    }
  }

  async function writeUnsavedChanges(): Promise<void> {
    await readUnlessLoaded();
    const value = getState();
    const changeCount = unsavedChanges.length;
    if (changeCount > 0) {
      await storage.setItem(key, serializeRecord(definition, value));
      savedValue = value;
      unsavedChanges = unsavedChanges.slice(changeCount);
    }
  }

  function writeInBackground(): void {
    isWriteScheduled = false;
    enqueueOperation(writeUnsavedChanges).catch((error: unknown) => {
      console.warn(`Failed to save record ${key}`, error);
    });
  }

  function addChange(change: Change<T>): void {
    unsavedChanges.push(change);
    setState(applyChange(getState(), change), true);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    readStatus,
    load: () => readWithRetries(READ_RETRY_DELAYS_MS),

    reset: () =>
      enqueueOperation(async () => {
        if (readStatus.getState() !== 'loaded') {
          await storage.removeItem(key);
          loadRecord(null);
        }
      }),

    update(change) {
      addChange(change);
      return enqueueOperation(async () => {
        try {
          await writeUnsavedChanges();
        } catch (error) {
          // An earlier write may already have saved `change`.
          if (unsavedChanges.includes(change)) {
            unsavedChanges.splice(unsavedChanges.indexOf(change), 1);
            replayUnsavedChanges();
            throw error;
          }
        }
      });
    },

    updateInBackground(change) {
      addChange(change);
      if (writeDelayMs === undefined) {
        writeInBackground();
      } else if (!isWriteScheduled) {
        isWriteScheduled = true;
        clock.setTimer(writeInBackground, writeDelayMs);
      }
    },
  };
}

export function combineReadStatuses(records: StoredRecord[]): ReadStatus {
  const statuses = records.map((record) => record.readStatus.getState());
  if (statuses.includes('failed')) {
    return 'failed';
  }
  return statuses.includes('reading') ? 'reading' : 'loaded';
}

function applyChange<T extends object>(value: T, change: Change<T>): T {
  return { ...value, ...(typeof change === 'function' ? change(value) : change) };
}

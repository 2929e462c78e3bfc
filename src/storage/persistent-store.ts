import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The read side of a zustand store, which is all that `useStore` needs. */
export type ReadonlyStore<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface RecordDefinition<T> {
  key: string;
  version: number;
  schema: z.ZodType<T, z.ZodTypeDef, unknown>;
  defaultValue: T;
}

/** A store backed by one storage record of the form `{ version, data }`. */
export interface PersistentStore<T> extends ReadonlyStore<T> {
  /** Never rejects: a missing or corrupt record gives the default value. */
  load(): Promise<void>;
  /** Applies `changes` at once. Rejects if the write fails; the next write then includes them. */
  update(changes: Partial<T>): Promise<void>;
}

export function createPersistentStore<T extends object>(
  storage: KeyValueStorage,
  { key, version, schema, defaultValue }: RecordDefinition<T>,
): PersistentStore<T> {
  const { getState, getInitialState, setState, subscribe } = createStore<T>(() => defaultValue);
  const envelopeSchema = z.object({ version: z.literal(version), data: z.unknown() });

  /** Not null after a failed read, when the record may be intact and must not be overwritten. */
  let changesSinceFailedRead: Partial<T> | null = null;

  async function readRecord(): Promise<T> {
    try {
      const json = await storage.getItem(key).catch((error: unknown) => {
        changesSinceFailedRead ??= {};
        throw error;
      });
      return json === null
        ? defaultValue
        : schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
    } catch (error) {
      console.warn(`Stored record ${key} is unreadable; using its default value`, error);
      return defaultValue;
    }
  }

  return {
    getState,
    getInitialState,
    subscribe,

    async load() {
      setState(await readRecord(), true);
    },

    async update(changes) {
      setState(changes);
      if (changesSinceFailedRead) {
        const pendingChanges = Object.assign(changesSinceFailedRead, changes);
        setState({ ...(await readRecord()), ...pendingChanges });
        // A record that cannot be read twice counts as corrupt.
        changesSinceFailedRead = null;
      }
      await storage.setItem(key, JSON.stringify({ version, data: getState() }));
    },
  };
}

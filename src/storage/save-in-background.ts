import type { PersistentStore } from './persistent-store';

/** For data that the app can derive again, where a failed write must not stop a connection. */
export function saveInBackground<T>(store: PersistentStore<T>, changes: Partial<T>): void {
  store.update(changes).catch((error: unknown) => {
    console.warn(`Failed to save fields ${Object.keys(changes).join(', ')}`, error);
  });
}

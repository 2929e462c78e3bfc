import type { ReadonlyStore } from './persistent-store';

/** Resolves with the first state, the current one included, for which `predicate` holds. */
export function waitForState<T>(
  store: ReadonlyStore<T>,
  predicate: (state: T) => boolean,
): Promise<T> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state: T): void {
      if (predicate(state)) {
        unsubscribe();
        resolve(state);
      }
    }
    checkState(store.getState());
  });
}

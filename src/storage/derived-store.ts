import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ReadonlyStore } from './persistent-store';

/** A store that follows `source`, and notifies only when the result of `select` changes. */
export function createDerivedStore<Source, T>(
  source: ReadonlyStore<Source>,
  select: (state: Source) => T,
): ReadonlyStore<T> {
  const store = createStore(() => select(source.getState()));
  source.subscribe((state) => {
    const value = select(state);
    if (!shallow(value, store.getState())) {
      store.setState(value, true);
    }
  });
  return store;
}

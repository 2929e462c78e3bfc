import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/storage/persistent-store';

/** True while an activity is in front. A system dialog over it counts as the background. */
export function createForegroundStore(): ReadonlyStore<boolean> {
  const store = createStore(() => AppState.currentState === 'active');
  AppState.addEventListener('change', (appState) => store.setState(appState === 'active'));
  return store;
}

import { useStore } from 'zustand';

import { useRuntime } from './use-runtime';

export function useIsSubscribed(): boolean {
  const { premium } = useRuntime();
  return useStore(premium.store, (subscription) => subscription.status === 'active');
}

import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';

export function useIsSubscribed(): boolean {
  const { premium } = useRuntime();
  return useStore(premium.store, (subscription) => subscription.status === 'active');
}

import { useSubscription } from './use-subscription';

export function useIsSubscribed(): boolean {
  return useSubscription()?.status === 'active';
}

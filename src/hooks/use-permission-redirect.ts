import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './use-runtime';

/** Opens the explanation screen once for each refusal of the VPN permission. */
export function usePermissionRedirect(): void {
  const { connection } = useRuntime();
  const errorCode = useStore(connection.store, (state) => state.errorCode);

  useEffect(() => {
    if (errorCode === 'permissionDenied' || errorCode === 'otherVpnAlwaysOn') {
      connection.dismissError();
      router.navigate({ pathname: '/permission-denied', params: { reason: errorCode } });
    }
  }, [connection, errorCode]);
}

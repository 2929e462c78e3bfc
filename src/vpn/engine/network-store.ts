import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkState } from './vpn-engine';

/** The connection controller writes it, before it handles the change. Other features only read. */
export function createNetworkStore(): StoreApi<NetworkState> {
  return createStore<NetworkState>(() => ({
    status: 'offline',
    networkId: null,
    isMetered: false,
    isValidated: false,
    wifi: null,
    localAddresses: [],
  }));
}

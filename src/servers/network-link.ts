/** The fields of `NetworkState` that decide whether a request or a measurement still holds. */
export interface NetworkLink {
  status: 'online' | 'offline' | 'captivePortal';
  networkId: string | null;
}

export function isSameLink(first: NetworkLink, second: NetworkLink): boolean {
  return first.networkId === second.networkId && first.status === second.status;
}

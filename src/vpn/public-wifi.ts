import type { NetworkState } from './engine/vpn-engine';

/** True on a Wi-Fi with no password or with a sign-in page, even if it is not the default network. */
export function isOnPublicWifi({ wifi }: NetworkState): boolean {
  return wifi !== null && (wifi.isOpen || wifi.signIn !== 'none');
}

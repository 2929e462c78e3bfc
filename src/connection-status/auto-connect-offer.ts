import type { Settings } from '@/settings/settings-store';
import type { ConnectionState } from '@/vpn/connection-state';
import { isOnPublicWifi } from '@/vpn/public-wifi';

/** True once the user has connected on public Wi-Fi, until they answer or choose a mode. */
export function shouldOfferAutoConnect(
  { status, network }: ConnectionState,
  { autoConnect, autoConnectOfferDismissed }: Settings,
): boolean {
  const isUndecided = autoConnect === 'off' && !autoConnectOfferDismissed;
  return isUndecided && status === 'connected' && isOnPublicWifi(network);
}

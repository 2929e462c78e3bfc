import type { NetworkState, WifiState } from '@/vpn/engine/vpn-engine';

const HOME_WIFI: WifiState = { networkId: 'wifi', isOpen: false, signIn: 'none' };
const AIRPORT_WIFI: WifiState = { networkId: 'airport-wifi', isOpen: true, signIn: 'none' };
const CAFE_WIFI: WifiState = { networkId: 'cafe-wifi', isOpen: false, signIn: 'required' };

const MOBILE: NetworkState = {
  status: 'online',
  networkId: 'mobile',
  isMetered: true,
  isValidated: true,
  wifi: null,
  localAddresses: ['10.41.7.10', '10.41.7.9', '10.74.210.210'],
};

function createWifiNetwork(wifi: WifiState): NetworkState {
  const isValidated = wifi.signIn !== 'required';
  const status = isValidated ? 'online' : 'captivePortal';
  const localAddresses = ['192.168.1.1', '192.168.1.23'];
  return { status, networkId: wifi.networkId, isMetered: false, isValidated, wifi, localAddresses };
}

export const NETWORKS = {
  wifi: createWifiNetwork(HOME_WIFI),
  wifiWithoutInternet: { ...createWifiNetwork(HOME_WIFI), isValidated: false },
  openWifi: createWifiNetwork(AIRPORT_WIFI),
  captiveWifi: createWifiNetwork(CAFE_WIFI),
  /** `captiveWifi` before Android has found its sign-in page. */
  uncheckedWifi: { ...createWifiNetwork({ ...CAFE_WIFI, signIn: 'none' }), isValidated: false },
  signedInWifi: createWifiNetwork({ ...CAFE_WIFI, signIn: 'completed' }),
  mobile: MOBILE,
  mobileWithCaptiveWifi: { ...MOBILE, wifi: CAFE_WIFI },
  mobileWithoutSignal: { ...MOBILE, status: 'offline' },
  none: {
    status: 'offline',
    networkId: null,
    isMetered: false,
    isValidated: false,
    wifi: null,
    localAddresses: [],
  },
} satisfies Record<string, NetworkState>;

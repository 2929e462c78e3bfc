import type { AppConfig } from '@/config/app-config';
import { APPLICATION_ID } from '@/config/application-id';
import type { ExcludedApp } from '@/settings/excluded-apps-store';
import type { Settings } from '@/settings/settings-store';

import { selectInterfaceAddress } from './interface-address';
import { getIpv4Routes, getIpv6Routes } from './routes';
import type { InterfaceConfig } from './vpn-engine';

/** On Android, IPv6 routes leak unless the interface has an IPv6 address. */
const BLOCKING_IPV6_ADDRESS = 'fd74:6572:6e00::2';
const SSTP_MTU = 1400;
/** Leaves room for WireGuard's headers on mobile networks, and is the minimum for IPv6. */
const WIREGUARD_MTU = 1280;

/** Android's Wi-Fi sign-in app. It must reach the sign-in page while other apps are blocked. */
const SIGN_IN_PACKAGES = [
  'com.android.captiveportallogin',
  'com.google.android.captiveportallogin',
];

export type DnsConfig = Pick<AppConfig, 'standardDnsServers' | 'filteringDnsServers'>;

interface InterfaceInputs {
  settings: Pick<Settings, 'blockAds' | 'blockIPv6' | 'allowLocalNetwork'>;
  excludedApps: Pick<ExcludedApp, 'packageName'>[];
  config: DnsConfig;
  /** The device's address from the operator, with or without its prefix. Null for SSTP. */
  wireGuardAddress: string | null;
  avoidedAddresses: string[];
}

/** The one definition of routes, DNS and exclusions. Engines apply the result as it is. */
export function buildInterfaceConfig({
  settings,
  excludedApps,
  config,
  wireGuardAddress,
  avoidedAddresses,
}: InterfaceInputs): InterfaceConfig {
  const dnsServers = settings.blockAds ? config.filteringDnsServers : config.standardDnsServers;
  const ipv6Routes = settings.blockIPv6 ? getIpv6Routes(settings.allowLocalNetwork) : [];

  return {
    ipv4Address: selectInterfaceAddress(wireGuardAddress, avoidedAddresses),
    ipv6Address: settings.blockIPv6 ? BLOCKING_IPV6_ADDRESS : null,
    routes: [...getIpv4Routes(settings.allowLocalNetwork, dnsServers), ...ipv6Routes],
    dnsServers,
    scope: 'allApps',
    excludedPackages: excludedApps
      .map((app) => app.packageName)
      .filter((packageName) => packageName !== APPLICATION_ID)
      .sort(),
    excludedSystemPackages: SIGN_IN_PACKAGES,
    mtu: wireGuardAddress === null ? SSTP_MTU : WIREGUARD_MTU,
  };
}

/** Ignores the order of fields, which differs in a config that native code has returned. */
export function isSameInterface(first: InterfaceConfig, second: InterfaceConfig | null): boolean {
  const fieldNames = Object.keys(first);
  return JSON.stringify(first, fieldNames) === JSON.stringify(second, fieldNames);
}

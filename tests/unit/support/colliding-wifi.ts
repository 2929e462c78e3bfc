import type { TestRuntime } from './test-runtime';
import { NETWORKS } from '../../../dev/fakes/sample-networks';

/** On this Wi-Fi the phone has the address after its router's. */
export function createWifiWithRouter(routerIp: string) {
  const phoneIp = routerIp.replace(/\d+$/, (lastOctet) => String(Number(lastOctet) + 1));
  return { ...NETWORKS.wifi, networkId: `wifi-${routerIp}`, localAddresses: [routerIp, phoneIp] };
}

/** Returns a Wi-Fi whose router has the address of the open interface. */
export function createCollidingWifi({ engine }: TestRuntime) {
  return createWifiWithRouter(engine.interfaceConfig!.ipv4Address);
}

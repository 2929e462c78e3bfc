import { DEFAULT_SETTINGS } from '@/settings/settings-store';
import { buildInterfaceConfig } from '@/vpn/engine/interface-config';
import type {
  EngineEvent,
  RelayEndpoint,
  SstpTunnelRequest,
  VpnEngine,
  WireGuardTunnelRequest,
} from '@/vpn/engine/vpn-engine';

import type { EngineFixture, Gateway } from './engine-fixture';
import { FILTERING_DNS_IP, STANDARD_DNS_IP } from '../network/testbed/addresses';

/** For a call that must not time out, however busy the machine is. */
export const LONG_TIMEOUT_MS = 60_000;
/** For a call that nothing answers. */
export const SHORT_TIMEOUT_MS = 1_000;

export const INTERFACE_CONFIG = buildInterfaceConfig({
  settings: DEFAULT_SETTINGS,
  excludedApps: [],
  config: { standardDnsServers: [STANDARD_DNS_IP], filteringDnsServers: [FILTERING_DNS_IP] },
  wireGuardAddress: null,
  avoidedAddresses: [],
});

export function createSstpRequest(relay: RelayEndpoint, tunnelId = 'first'): SstpTunnelRequest {
  return {
    tunnelId,
    relay,
    username: 'vpn',
    password: 'vpn',
    connectTimeoutMs: LONG_TIMEOUT_MS,
    replyTimeoutMs: LONG_TIMEOUT_MS,
    loginTimeoutMs: LONG_TIMEOUT_MS,
    dnsTimeoutMs: LONG_TIMEOUT_MS,
  };
}

export function createWireGuardRequest({ ip, port, peer }: Gateway): WireGuardTunnelRequest {
  return {
    tunnelId: 'first',
    ...peer,
    endpoint: `${ip}:${port}`,
    allowedIps: '0.0.0.0/0',
    timeoutMs: LONG_TIMEOUT_MS,
  };
}

/** Establishes the tunnel `first` to a new relay, and returns the relay. */
export async function connectToRelay({ engine, addRelay }: EngineFixture): Promise<RelayEndpoint> {
  const relay = await addRelay();
  await engine.openInterface(INTERFACE_CONFIG);
  expect(await engine.startSstpTunnel(createSstpRequest(relay))).toEqual({ ok: true });
  return relay;
}

/** Establishes the tunnel `first` to a new gateway, and returns the gateway. */
export async function connectToGateway({ engine, addGateway }: EngineFixture): Promise<Gateway> {
  const gateway = await addGateway();
  await engine.openInterface(INTERFACE_CONFIG);
  expect(await engine.startWireGuardTunnel(createWireGuardRequest(gateway))).toEqual({ ok: true });
  return gateway;
}

/** Resolves to the next event of `type`. Call it before the action that causes the event. */
export function waitForEvent(engine: VpnEngine, type: EngineEvent['type']): Promise<EngineEvent> {
  return new Promise((resolve) =>
    engine.subscribe((event) => event.type === type && resolve(event)),
  );
}

/** Returns a list that receives each later event. */
export function recordEvents(engine: VpnEngine): EngineEvent[] {
  const events: EngineEvent[] = [];
  engine.subscribe((event) => events.push(event));
  return events;
}

import { DEFAULT_SETTINGS } from '@/settings/settings-store';
import { buildInterfaceConfig } from '@/vpn/engine/interface-config';
import type { TunnelResult } from '@/vpn/engine/vpn-engine';

import { FILTERING_DNS_IP, STANDARD_DNS_IP } from './addresses';
import type { AppProcess } from './app-process';

/** Starts a tunnel on the engine with no probe, to observe the result that the controller consumes. */
export async function startTunnelDirectly(app: AppProcess, relayIp: string): Promise<TunnelResult> {
  const interfaceConfig = buildInterfaceConfig({
    settings: DEFAULT_SETTINGS,
    excludedApps: [],
    config: { standardDnsServers: [STANDARD_DNS_IP], filteringDnsServers: [FILTERING_DNS_IP] },
    wireGuardAddress: null,
  });
  await app.sendCommand('openInterface', interfaceConfig);
  return app.sendCommand('startSstpTunnel', {
    tunnelId: 'direct',
    relay: { ip: relayIp, port: 443, tlsServerName: 'relay.opengw.net' },
    username: 'vpn',
    password: 'vpn',
    timeoutMs: 15_000,
  });
}

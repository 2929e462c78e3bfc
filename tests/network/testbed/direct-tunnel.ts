import type { TunnelResult } from '@/vpn/engine/vpn-engine';

import type { AppProcess } from './app-process';
import { createSstpRequest, INTERFACE_CONFIG } from '../../contract/engine-calls';

/** Starts a tunnel on the engine with no probe, to observe the result that the controller consumes. */
export async function startTunnelDirectly(app: AppProcess, relayIp: string): Promise<TunnelResult> {
  await app.sendCommand('openInterface', INTERFACE_CONFIG);
  const relay = { ip: relayIp, port: 443, tlsServerName: 'relay.opengw.net' };
  return app.sendCommand('startSstpTunnel', createSstpRequest(relay));
}

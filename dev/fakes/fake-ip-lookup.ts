import type { IpLookup } from '@/api/ip-lookup';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import type { FakeVpnEngine } from './fake-vpn-engine';

export const DEVICE_PUBLIC_IP = '198.51.100.23';

const DELAY_MS = 200;

export class FakeIpLookup implements IpLookup {
  isAvailable = true;

  constructor(
    private readonly clock: Clock,
    private readonly engine: FakeVpnEngine,
  ) {}

  async getPublicIp(): Promise<string> {
    const { tunnel, network, isTrafficBlocked } = this.engine;
    await sleep(this.clock, DELAY_MS);
    if (!this.isAvailable || isTrafficBlocked || network.status !== 'online') {
      throw new Error('The IP lookup service is unreachable');
    }
    return tunnel?.ip ?? DEVICE_PUBLIC_IP;
  }
}

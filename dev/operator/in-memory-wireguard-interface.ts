import { randomBytes } from 'node:crypto';

import type {
  InterfaceConfig,
  PeerChanges,
  WireGuardInterface,
} from '../../server/gateway/wireguard-interface';

/** Holds peers like a WireGuard interface, and carries no traffic. */
export class InMemoryWireGuardInterface implements WireGuardInterface {
  readonly peers = new Map<string, string>();
  publicKey = randomBytes(32).toString('base64');
  isUp = true;
  private index = 1;

  recreateInterface(): void {
    this.index += 1;
    this.peers.clear();
  }

  async readIndex(): Promise<number> {
    if (!this.isUp) {
      throw new Error('The in-memory interface is down');
    }
    return this.index;
  }

  async readConfig(): Promise<InterfaceConfig> {
    return { publicKey: this.publicKey, peers: new Map(this.peers) };
  }

  async applyChanges(changes: PeerChanges): Promise<void> {
    for (const [publicKey, allowedIps] of changes) {
      if (allowedIps === null) {
        this.peers.delete(publicKey);
      } else {
        this.peers.set(publicKey, allowedIps);
      }
    }
  }
}

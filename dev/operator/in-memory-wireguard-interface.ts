import { randomBytes } from 'node:crypto';

import {
  type InterfaceConfig,
  type PeerChanges,
  WIREGUARD_GO_MAX_PEER_COUNT,
  type WireGuardInterface,
} from '../../server/gateway/wireguard-interface';

/** Holds peers like a wireguard-go interface, and carries no traffic. */
export class InMemoryWireGuardInterface implements WireGuardInterface {
  readonly peers = new Map<string, string>();
  publicKey = randomBytes(32).toString('base64');
  /** With 0, the agent answers latency probes on any free port. */
  listenPort = 0;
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
    return { publicKey: this.publicKey, listenPort: this.listenPort, peers: new Map(this.peers) };
  }

  async applyChanges(changes: PeerChanges): Promise<void> {
    for (const [publicKey, allowedIps] of changes) {
      if (allowedIps === null) {
        this.peers.delete(publicKey);
      } else if (this.peers.has(publicKey) || this.peers.size < WIREGUARD_GO_MAX_PEER_COUNT) {
        this.peers.set(publicKey, allowedIps);
      } else {
        throw new Error('wg failed: Unable to modify interface: Invalid argument');
      }
    }
  }
}

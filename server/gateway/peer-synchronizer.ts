import {
  type InterfacePeers,
  type PeerChanges,
  WIREGUARD_GO_MAX_PEER_COUNT,
  type WireGuardInterface,
} from './wireguard-interface';
import type { Database } from '../database/tables';
import { getErrorMessage } from '../process/logger';
import { type EntitledPeer, listEntitledPeers } from '../repositories/peers';

/** Copies entitled peers from the database to the interface, through a cache that outlasts outages. */
export class PeerSynchronizer {
  private cachedPeers = new Map<string, EntitledPeer>();
  private isCacheLoaded = false;

  constructor(
    private readonly database: Database,
    private readonly wireGuard: WireGuardInterface,
  ) {}

  isEntitled(publicKey: string): boolean {
    return this.getAllowedIps(publicKey) !== null;
  }

  async synchronizeAllPeers(actualPeers: InterfacePeers): Promise<void> {
    const peers = await listEntitledPeers(this.database);
    this.cachedPeers = new Map(peers.map((peer) => [peer.publicKey, peer]));
    this.isCacheLoaded = true;
    await this.applyCachedPeers(actualPeers);
  }

  /** Takes the same time however many other peers the interface has. */
  async synchronizePeers(publicKeys: string[]): Promise<void> {
    const peers = await listEntitledPeers(this.database, publicKeys);
    for (const publicKey of publicKeys) {
      this.cachedPeers.delete(publicKey);
    }
    for (const peer of peers) {
      this.cachedPeers.set(peer.publicKey, peer);
    }
    await this.applyChanges(
      new Map(publicKeys.map((publicKey) => [publicKey, this.getAllowedIps(publicKey)])),
    );
  }

  /** Makes the interface equal to the unexpired cached peers, without the database. */
  async applyCachedPeers(actualPeers: InterfacePeers): Promise<void> {
    // An agent that starts during a database outage must not disconnect every subscriber.
    if (!this.isCacheLoaded) {
      return;
    }
    const changes: PeerChanges = new Map();
    for (const publicKey of new Set([...actualPeers.keys(), ...this.cachedPeers.keys()])) {
      const expectedAllowedIps = this.getAllowedIps(publicKey);
      if (expectedAllowedIps !== (actualPeers.get(publicKey) ?? null)) {
        changes.set(publicKey, expectedAllowedIps);
      }
    }
    await this.applyChanges(changes);
  }

  private async applyChanges(changes: PeerChanges): Promise<void> {
    try {
      await this.wireGuard.applyChanges(changes);
    } catch (error) {
      const peerCount = this.cachedPeers.size;
      if (peerCount <= WIREGUARD_GO_MAX_PEER_COUNT) {
        throw error;
      }
      // wg(8) reports the limit only as "Invalid argument".
      throw new Error(
        `${peerCount} entitled peers exceed wireguard-go's limit of ${WIREGUARD_GO_MAX_PEER_COUNT}; ` +
          `use the WireGuard kernel module (${getErrorMessage(error)})`,
      );
    }
  }

  private getAllowedIps(publicKey: string): string | null {
    const peer = this.cachedPeers.get(publicKey);
    return peer && peer.expiresAt.getTime() > Date.now() ? `${peer.tunnelAddress}/32` : null;
  }
}

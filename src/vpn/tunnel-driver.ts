import type { ExcludedAppsStore } from '@/settings/excluded-apps-store';
import type { SettingsStore } from '@/settings/settings-store';
import type { Clock } from '@/time/clock';

import { buildInterfaceConfig, type DnsConfig } from './engine/interface-config';
import type { InterfaceConfig, TunnelResult, VpnEngine } from './engine/vpn-engine';
import type { Operation } from './operation';
import { getWireGuardAddress, type TunnelTarget } from './search/server-search';

/** Covers a relay's 5 s DHCP timeout, and two lost WireGuard handshakes, each retried after 5 s. */
const START_TIMEOUTS_MS = { free: 8_000, premium: 12_000 };
/** VPN Gate's public login, the same on every relay. */
const RELAY_LOGIN = { username: 'vpn', password: 'vpn' };

export interface TunnelDriverDependencies {
  engine: VpnEngine;
  settings: SettingsStore;
  excludedApps: ExcludedAppsStore;
  config: DnsConfig;
  clock: Clock;
}

/** Applies the current settings to the engine, and tracks which tunnel is the current one. */
export class TunnelDriver {
  private tunnelCount = 0;
  private tunnelId: string | null = null;
  private wireGuardAddress: string | null = null;
  private openedConfig: InterfaceConfig | null = null;

  constructor(private readonly dependencies: TunnelDriverDependencies) {}

  /** The tunnel that is established or starting. */
  get currentTunnelId(): string | null {
    return this.tunnelId;
  }

  buildConfig(wireGuardAddress: string | null = this.wireGuardAddress): InterfaceConfig {
    const { settings, excludedApps, config } = this.dependencies;
    return buildInterfaceConfig({
      settings: settings.getState(),
      excludedApps: excludedApps.getState().apps,
      config,
      wireGuardAddress,
    });
  }

  isInterfaceOutdated(): boolean {
    return JSON.stringify(this.openedConfig) !== JSON.stringify(this.buildConfig());
  }

  /** With the last tunnel's address, a blocking interface needs no replacement to carry the next. */
  restoreAddress(wireGuardAddress: string | null): void {
    this.wireGuardAddress = wireGuardAddress;
    this.saveStartupInterface();
  }

  saveStartupInterface(): void {
    const { engine, settings } = this.dependencies;
    const config = settings.getState().killSwitch ? this.buildConfig() : null;
    engine.saveStartupInterface(config).catch((error: unknown) => {
      console.warn('Failed to save the startup interface', error);
    });
  }

  /** Takes over a tunnel that an earlier JavaScript runtime started with the saved settings. */
  adoptTunnel(tunnelId: string): void {
    this.tunnelId = tunnelId;
    this.openedConfig = this.buildConfig();
  }

  /** Returns false for a late event about an earlier tunnel. */
  recordDrop(tunnelId: string): boolean {
    const isCurrent = tunnelId === this.tunnelId;
    if (isCurrent) {
      this.tunnelId = null;
    }
    return isCurrent;
  }

  async openInterface(operation: Operation): Promise<void> {
    const config = this.buildConfig();
    await operation.runStep(() => this.dependencies.engine.openInterface(config));
    this.openedConfig = config;
  }

  async startTunnel(operation: Operation, target: TunnelTarget): Promise<TunnelResult> {
    this.tunnelCount += 1;
    const tunnelId = `${this.dependencies.clock.now()}-${this.tunnelCount}`;
    this.tunnelId = tunnelId;
    this.wireGuardAddress = getWireGuardAddress(target);

    await this.openInterface(operation);
    const result = await operation.runStep(() => this.sendStartRequest(tunnelId, target));

    // The drop event can overtake the start's result.
    const hasDropped = this.tunnelId !== tunnelId;
    return hasDropped ? { ok: false, reason: 'connectionClosed' } : result;
  }

  stopTunnel(operation: Operation): Promise<void> {
    return operation.runStep(() => {
      this.tunnelId = null;
      return this.dependencies.engine.stopTunnel();
    });
  }

  private sendStartRequest(tunnelId: string, target: TunnelTarget): Promise<TunnelResult> {
    const { engine } = this.dependencies;
    const request = { tunnelId, timeoutMs: START_TIMEOUTS_MS[target.source] };
    if (target.source === 'free') {
      return engine.startSstpTunnel({ ...request, ...RELAY_LOGIN, relay: target.relay });
    }
    const { privateKey, peerPublicKey, endpoint, allowedIps } = target.wireGuard;
    return engine.startWireGuardTunnel({
      ...request,
      privateKey,
      peerPublicKey,
      endpoint,
      allowedIps,
    });
  }
}

import type { ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';
import { isSameInterface } from '@/vpn/engine/interface-config';
import {
  EMPTY_STARTUP_PLAN,
  type EngineEvent,
  type EngineSnapshot,
  type FailureReason,
  type InterfaceConfig,
  type NetworkState,
  type PermissionStatus,
  type ProbeResult,
  type RelayEndpoint,
  type SocketAddress,
  type SstpTunnelRequest,
  type StartupPlan,
  type TrafficCounters,
  type TunnelResult,
  type VpnEngine,
  type WireGuardTunnelRequest,
} from '@/vpn/engine/vpn-engine';

import { FakeHttpTransport } from './fake-http-transport';
import { FakeTraffic } from './fake-traffic';
import { NETWORKS } from './sample-networks';
import {
  planProbe,
  planSstpLogin,
  planWireGuardLogin,
  type Outcome,
  type ServerBehavior,
} from './server-behaviors';

interface EngineBehavior {
  /** The user's answer to the system dialog. */
  permissionAnswer: PermissionStatus;
  permissionDelayMs: number;
  tunnelStartDelayMs: number;
  endSessionDelayMs: number;
  canOpenInterface: boolean;
  getServerBehavior(ip: string): ServerBehavior;
}

const DEFAULT_BEHAVIOR: EngineBehavior = {
  permissionAnswer: 'granted',
  permissionDelayMs: 400,
  tunnelStartDelayMs: 600,
  endSessionDelayMs: 150,
  canOpenInterface: true,
  getServerBehavior: () => ({}),
};

/** The silence after which the core reports a stall on a near link. */
const STALL_SILENCE_MS = 2_000;

/** Keeps the `VpnEngine` contract in memory. It carries no traffic. */
export class FakeVpnEngine extends FakeHttpTransport implements VpnEngine {
  behavior: EngineBehavior = { ...DEFAULT_BEHAVIOR };
  permission: PermissionStatus = 'notGranted';
  hasOtherVpn = false;
  network: NetworkState = NETWORKS.wifi;
  isSessionRunning = false;
  interfaceConfig: InterfaceConfig | null = null;
  startupPlan: StartupPlan = EMPTY_STARTUP_PLAN;
  tunnel: { tunnelId: string; ip: string; isStalled: boolean } | null = null;

  interfaceCreationCount = 0;
  overlappingStartCount = 0;
  readonly probedIps: string[] = [];
  readonly startedIps: string[] = [];
  readonly traffic: FakeTraffic;

  private pendingTunnelId: string | null = null;
  private wakeLockExpiryMs = -Infinity;
  private readonly listeners = new Set<(event: EngineEvent) => void>();

  constructor(
    private readonly clock: Clock,
    private readonly isInForeground: ReadonlyStore<boolean>,
  ) {
    super();
    this.traffic = new FakeTraffic(clock);
  }

  get isServiceRunning(): boolean {
    const { resumeAtMs, isWatchingNetworks } = this.startupPlan;
    const isOnStandby =
      this.permission === 'granted' && (resumeAtMs !== null || isWatchingNetworks);
    return this.isSessionRunning || isOnStandby;
  }

  get isTrafficBlocked(): boolean {
    return this.interfaceConfig?.scope === 'allApps' && this.tunnel === null;
  }

  get isLinkWorking(): boolean {
    const { status, localAddresses } = this.network;
    return status === 'online' && !localAddresses.includes(this.interfaceConfig?.ipv4Address ?? '');
  }

  get isWakeLockHeld(): boolean {
    return this.clock.getElapsedMs() < this.wakeLockExpiryMs;
  }

  resetBehavior(): void {
    this.behavior = { ...DEFAULT_BEHAVIOR };
    this.permission = 'notGranted';
    this.hasOtherVpn = false;
    this.traffic.isIdle = false;
    this.setNetwork(NETWORKS.wifi);
  }

  /** A network that stops carrying packets also stalls the tunnel, and its return resumes it. */
  setNetwork(network: NetworkState): void {
    const wasLinkWorking = this.isLinkWorking;
    this.network = network;
    this.emitEvent({ type: 'networkChanged', network });
    if (this.isLinkWorking !== wasLinkWorking) {
      this.setTunnelStalled(!this.isLinkWorking);
    }
  }

  setTunnelStalled(isStalled: boolean): void {
    if (this.tunnel && this.tunnel.isStalled !== isStalled) {
      const { tunnelId } = this.tunnel;
      this.setTunnel({ ...this.tunnel, isStalled });
      this.emitEvent(
        isStalled
          ? { type: 'tunnelStalled', tunnelId, silenceMs: STALL_SILENCE_MS }
          : { type: 'tunnelResumed', tunnelId },
      );
    }
  }

  dropTunnel(reason: FailureReason = 'timeout'): void {
    if (this.tunnel) {
      const { tunnelId } = this.tunnel;
      this.setTunnel(null);
      this.emitEvent({ type: 'tunnelDropped', tunnelId, reason });
    }
  }

  /** Android reports it only while an interface is open. */
  revokePermission(): void {
    this.permission = 'notGranted';
    if (this.interfaceConfig) {
      this.reportRevocation();
    }
  }

  emitEvent(event: EngineEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }

  /** Simulates the end of the JavaScript runtime that was listening. */
  removeListeners(): void {
    this.listeners.clear();
  }

  async getSnapshot(): Promise<EngineSnapshot> {
    const { interfaceConfig, tunnel, network, startupPlan } = this;
    const tunnelId = tunnel?.tunnelId ?? null;
    return {
      interfaceConfig,
      tunnelId,
      isTunnelStalled: tunnel?.isStalled ?? false,
      network,
      startupPlan,
    };
  }

  subscribe(listener: (event: EngineEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async isOtherVpnActive(): Promise<boolean> {
    return this.hasOtherVpn;
  }

  async checkPermission(): Promise<PermissionStatus> {
    this.hasOtherVpn &&= this.permission !== 'granted';
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus | 'notShown'> {
    if (this.permission === 'notGranted') {
      if (!this.isInForeground.getState()) {
        return 'notShown';
      }
      await sleep(this.clock, this.behavior.permissionDelayMs);
      this.permission = this.behavior.permissionAnswer;
    }
    return this.checkPermission();
  }

  probeRelay({ ip }: RelayEndpoint, timeoutMs: number): Promise<ProbeResult> {
    this.probedIps.push(ip);
    return this.awaitOutcome(planProbe(ip, this.getBehavior(ip), 'tls', timeoutMs));
  }

  probeGateway({ ip }: SocketAddress, timeoutMs: number): Promise<ProbeResult> {
    return this.awaitOutcome(planProbe(ip, this.getBehavior(ip), 'tcp', timeoutMs));
  }

  async startSession(): Promise<void> {
    this.isSessionRunning ||= this.permission === 'granted';
    await this.checkPermission();
  }

  async openInterface(config: InterfaceConfig): Promise<void> {
    if (isSameInterface(config, this.interfaceConfig)) {
      return;
    }
    void this.stopTunnel();
    if (this.permission !== 'granted') {
      this.reportRevocation();
    }
    if (this.permission !== 'granted' || !this.behavior.canOpenInterface) {
      throw new Error(`Cannot open the interface with permission ${this.permission}`);
    }
    this.isSessionRunning = true;
    this.interfaceConfig = config;
    this.interfaceCreationCount += 1;
  }

  async closeInterface(): Promise<void> {
    this.interfaceConfig = null;
    await this.stopTunnel();
  }

  async endSession(): Promise<void> {
    const wasRunning = this.isSessionRunning;
    this.isSessionRunning = false;
    void this.closeInterface();
    this.traffic.resetCounters();
    if (wasRunning) {
      await sleep(this.clock, this.behavior.endSessionDelayMs);
    }
  }

  async saveStartupPlan(plan: StartupPlan): Promise<void> {
    this.startupPlan = plan;
  }

  async acquireWakeLock(timeoutMs: number): Promise<void> {
    this.wakeLockExpiryMs = this.clock.getElapsedMs() + timeoutMs;
  }

  async releaseWakeLock(): Promise<void> {
    this.wakeLockExpiryMs = -Infinity;
  }

  startSstpTunnel(request: SstpTunnelRequest): Promise<TunnelResult> {
    const { ip } = request.relay;
    const outcome = planSstpLogin(request, this.getBehavior(ip), this.behavior.tunnelStartDelayMs);
    return this.startTunnel(request.tunnelId, ip, outcome);
  }

  startWireGuardTunnel(request: WireGuardTunnelRequest): Promise<TunnelResult> {
    const ip = request.endpoint.replace(/:\d+$/, '');
    const outcome = planWireGuardLogin(
      request,
      this.getBehavior(ip),
      this.behavior.tunnelStartDelayMs,
    );
    return this.startTunnel(request.tunnelId, ip, outcome);
  }

  async stopTunnel(): Promise<void> {
    this.setTunnel(null);
  }

  async getTrafficCounters(): Promise<TrafficCounters> {
    return this.traffic.readCounters();
  }

  private async startTunnel(
    tunnelId: string,
    ip: string,
    outcome: Outcome<TunnelResult>,
  ): Promise<TunnelResult> {
    if (!this.interfaceConfig) {
      return { ok: false, reason: 'cancelled' };
    }
    this.startedIps.push(ip);
    this.overlappingStartCount += this.tunnel || this.pendingTunnelId ? 1 : 0;
    this.setTunnel(null);
    this.pendingTunnelId = tunnelId;
    const result = await this.awaitOutcome(outcome);
    if (this.pendingTunnelId !== tunnelId) {
      return { ok: false, reason: 'cancelled' };
    }
    this.setTunnel(result.ok ? { tunnelId, ip, isStalled: false } : null);
    return result;
  }

  private reportRevocation(): void {
    this.startupPlan = { ...this.startupPlan, isSessionRequested: false, resumeAtMs: null };
    void this.endSession();
    this.emitEvent({ type: 'revoked' });
  }

  private setTunnel(tunnel: FakeVpnEngine['tunnel']): void {
    this.tunnel = tunnel;
    this.pendingTunnelId = null;
    this.traffic.setFlowing(tunnel !== null && !tunnel.isStalled);
  }

  private async awaitOutcome<Result>({ result, durationMs }: Outcome<Result>): Promise<Result> {
    await sleep(this.clock, durationMs);
    return result;
  }

  private getBehavior(ip: string): ServerBehavior {
    return this.isLinkWorking
      ? this.behavior.getServerBehavior(ip)
      : { probeFailure: 'unreachable' };
  }
}

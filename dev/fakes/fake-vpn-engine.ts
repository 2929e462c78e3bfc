import type { ProtectedRequest, ProtectedResponse } from '@/api/http-transport';
import type { Clock } from '@/time/clock';
import type {
  EngineEvent,
  EngineSnapshot,
  FailureReason,
  InterfaceConfig,
  NetworkState,
  PermissionStatus,
  ProbeResult,
  RelayEndpoint,
  SstpTunnelRequest,
  TunnelResult,
  VpnEngine,
  WireGuardTunnelRequest,
} from '@/vpn/engine/vpn-engine';

import { SAMPLE_RELAYS } from './sample-relays';
import { sleep } from './sleep';

export const NETWORKS = {
  wifi: { status: 'online', networkId: 'wifi', isMetered: false },
  mobile: { status: 'online', networkId: 'mobile', isMetered: true },
  captiveWifi: { status: 'captivePortal', networkId: 'cafe-wifi', isMetered: false },
  signedInWifi: { status: 'online', networkId: 'cafe-wifi', isMetered: false },
  none: { status: 'offline', networkId: null, isMetered: false },
} satisfies Record<string, NetworkState>;

export interface ServerBehavior {
  latencyMs?: number;
  /** Fails the probe, and a tunnel start too. */
  probeFailure?: FailureReason;
  tunnelFailure?: FailureReason;
}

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

/** TCP takes one round trip and TLS two. */
const PROBE_ROUND_TRIP_COUNT = 3;
const UNLISTED_LATENCY_MS = 250;

/** Keeps the `VpnEngine` contract in memory. It carries no traffic. */
export class FakeVpnEngine implements VpnEngine {
  behavior: EngineBehavior = { ...DEFAULT_BEHAVIOR };
  permission: PermissionStatus = 'notGranted';
  network: NetworkState = NETWORKS.wifi;
  isServiceRunning = false;
  interfaceConfig: InterfaceConfig | null = null;
  startupInterface: InterfaceConfig | null = null;
  tunnel: { tunnelId: string; ip: string } | null = null;

  interfaceCreationCount = 0;
  readonly probedIps: string[] = [];
  readonly startedIps: string[] = [];

  private pendingTunnelId: string | null = null;
  private readonly listeners = new Set<(event: EngineEvent) => void>();

  constructor(private readonly clock: Clock) {}

  get isTrafficBlocked(): boolean {
    return this.interfaceConfig !== null && this.tunnel === null;
  }

  get isTunnelStarting(): boolean {
    return this.pendingTunnelId !== null;
  }

  resetBehavior(): void {
    this.behavior = { ...DEFAULT_BEHAVIOR };
    this.permission = 'notGranted';
    this.setNetwork(NETWORKS.wifi);
  }

  setNetwork(network: NetworkState): void {
    this.network = network;
    this.emitEvent({ type: 'networkChanged', network });
  }

  dropTunnel(): void {
    if (this.tunnel) {
      const { tunnelId } = this.tunnel;
      this.tunnel = null;
      this.emitEvent({ type: 'tunnelDropped', tunnelId, reason: 'timeout' });
    }
  }

  revokePermission(): void {
    this.permission = 'notGranted';
    void this.endSession();
    this.emitEvent({ type: 'revoked' });
  }

  emitEvent(event: EngineEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }

  /** Simulates the end of the JavaScript runtime that was listening. */
  removeListeners(): void {
    this.listeners.clear();
  }

  async getSnapshot(): Promise<EngineSnapshot> {
    return {
      isInterfaceOpen: this.interfaceConfig !== null,
      tunnelId: this.tunnel?.tunnelId ?? null,
      network: this.network,
    };
  }

  subscribe(listener: (event: EngineEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async checkPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    await sleep(this.clock, this.behavior.permissionDelayMs);
    this.permission = this.behavior.permissionAnswer;
    return this.permission;
  }

  async probeRelay({ ip }: RelayEndpoint, timeoutMs: number): Promise<ProbeResult> {
    this.probedIps.push(ip);
    const listedPingMs = SAMPLE_RELAYS.find((relay) => relay.ip === ip)?.pingMs;
    const { probeFailure, latencyMs = listedPingMs ?? UNLISTED_LATENCY_MS } = this.getBehavior(ip);
    const durationMs = probeFailure === 'timeout' ? timeoutMs : PROBE_ROUND_TRIP_COUNT * latencyMs;
    await sleep(this.clock, durationMs);
    return probeFailure ? { ok: false, reason: probeFailure } : { ok: true, latencyMs };
  }

  async startSession(): Promise<void> {
    this.isServiceRunning ||= this.permission === 'granted';
  }

  async openInterface(config: InterfaceConfig): Promise<void> {
    if (this.permission !== 'granted' || !this.behavior.canOpenInterface) {
      throw new Error(`Cannot open the interface with permission ${this.permission}`);
    }
    this.isServiceRunning = true;
    if (JSON.stringify(config) !== JSON.stringify(this.interfaceConfig)) {
      this.interfaceConfig = config;
      this.interfaceCreationCount += 1;
      await this.stopTunnel();
    }
  }

  async closeInterface(): Promise<void> {
    this.interfaceConfig = null;
    await this.stopTunnel();
  }

  async endSession(): Promise<void> {
    const delayMs = this.isServiceRunning ? this.behavior.endSessionDelayMs : 0;
    this.isServiceRunning = false;
    await this.closeInterface();
    await sleep(this.clock, delayMs);
  }

  async saveStartupInterface(config: InterfaceConfig | null): Promise<void> {
    this.startupInterface = config;
  }

  startSstpTunnel({ tunnelId, relay }: SstpTunnelRequest): Promise<TunnelResult> {
    return this.startTunnel(tunnelId, relay.ip);
  }

  startWireGuardTunnel({ tunnelId, endpoint }: WireGuardTunnelRequest): Promise<TunnelResult> {
    return this.startTunnel(tunnelId, endpoint.replace(/:\d+$/, ''));
  }

  async stopTunnel(): Promise<void> {
    this.tunnel = null;
    this.pendingTunnelId = null;
  }

  async sendProtectedRequest(request: ProtectedRequest): Promise<ProtectedResponse> {
    const { url, method, headers, body } = request;
    const response = await fetch(url, { method, headers, body });
    return { status: response.status, body: await response.text() };
  }

  private async startTunnel(tunnelId: string, ip: string): Promise<TunnelResult> {
    if (!this.interfaceConfig) {
      throw new Error(`Cannot start tunnel ${tunnelId} without an open interface`);
    }
    this.startedIps.push(ip);
    this.tunnel = null;
    this.pendingTunnelId = tunnelId;
    await sleep(this.clock, this.behavior.tunnelStartDelayMs);
    if (this.pendingTunnelId !== tunnelId) {
      return { ok: false, reason: 'cancelled' };
    }

    this.pendingTunnelId = null;
    const { probeFailure, tunnelFailure } = this.getBehavior(ip);
    const reason = probeFailure ?? tunnelFailure;
    if (reason) {
      return { ok: false, reason };
    }
    this.tunnel = { tunnelId, ip };
    return { ok: true };
  }

  private getBehavior(ip: string): ServerBehavior {
    return this.network.status === 'online'
      ? this.behavior.getServerBehavior(ip)
      : { probeFailure: 'unreachable' };
  }
}

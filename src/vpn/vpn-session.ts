import type { StoreApi } from 'zustand/vanilla';

import type { IpLookup } from '@/api/ip-lookup';
import { getLocationSelection, type LocationSelection } from '@/settings/location-selection';
import type { KeyValueStorage } from '@/storage/persistent-store';
import { saveInBackground } from '@/storage/save-in-background';
import { getIsoTime } from '@/time/clock';

import { IDLE_STATE, type ConnectionErrorCode, type ConnectionState } from './connection-state';
import type { TunnelResult } from './engine/vpn-engine';
import type { Operation } from './operation';
import { getWireGuardAddress, type TunnelTarget } from './search/server-search';
import type { TunnelDriver, TunnelDriverDependencies } from './tunnel-driver';
import { createTunnelRecordStore, type TunnelRecordStore } from './tunnel-record';

export interface VpnSessionDependencies extends TunnelDriverDependencies {
  ipLookup: IpLookup;
  storage: KeyValueStorage;
}

interface EstablishedConnection {
  location: LocationSelection;
  /** Null for an adopted tunnel, because a target can hold a private key and is never stored. */
  target: TunnelTarget | null;
}

/** The single state moves of a session. Each keeps the engine and `ConnectionState` consistent. */
export class VpnSession {
  private readonly tunnelRecord: TunnelRecordStore;
  private establishedConnection: EstablishedConnection | null = null;
  private isProtectionExpected = false;

  constructor(
    private readonly dependencies: VpnSessionDependencies,
    private readonly store: StoreApi<ConnectionState>,
    private readonly driver: TunnelDriver,
  ) {
    this.tunnelRecord = createTunnelRecordStore(dependencies.storage);
  }

  /** The current connection or, after a drop, the one that dropped. */
  get lastConnection(): EstablishedConnection | null {
    return this.establishedConnection;
  }

  /** The kill switch does not apply yet: a failed first connect must leave the internet working. */
  get isFirstConnect(): boolean {
    return !this.isProtectionExpected;
  }

  async load(): Promise<void> {
    await this.tunnelRecord.load();
    this.driver.restoreAddress(this.tunnelRecord.getState().wireGuardAddress);
  }

  /** Reports a running tunnel as connected. Returns false when it is not the recorded one. */
  adoptTunnel(runningTunnelId: string): boolean {
    const { tunnelId, serverId, serverSource, countryCode, latencyMs, since } =
      this.tunnelRecord.getState();
    if (tunnelId !== runningTunnelId) {
      return false;
    }
    this.driver.adoptTunnel(runningTunnelId);
    this.store.setState({ serverId, serverSource, countryCode, latencyMs, since });
    const location = getLocationSelection(this.dependencies.settings.getState());
    this.enterConnected({ location, target: null });
    return true;
  }

  async startTunnel(
    operation: Operation,
    target: TunnelTarget,
    location: LocationSelection,
  ): Promise<TunnelResult> {
    const { serverId, source: serverSource, countryCode, latencyMs } = target;
    const details = { serverId, serverSource, countryCode, latencyMs };
    operation.setState(details);

    const result = await operation.runStep(() => this.driver.startTunnel(operation, target));
    if (result.ok) {
      const since = operation.state.since ?? getIsoTime(this.dependencies.clock);
      operation.setState({ since });
      const tunnelId = this.driver.currentTunnelId;
      const wireGuardAddress = getWireGuardAddress(target);
      saveInBackground(this.tunnelRecord, { ...details, tunnelId, wireGuardAddress, since });
      this.driver.saveStartupInterface();
      saveInBackground(this.dependencies.settings, { volunteerNoticeDismissed: true });
      this.enterConnected({ location, target });
    }
    return result;
  }

  /** Starts the service at once, because the user may leave the app right after the tap. */
  async enterLoadingList(operation: Operation): Promise<void> {
    operation.setState({ ...IDLE_STATE, status: 'loadingList' });
    await operation.runStep(() => this.dependencies.engine.startSession());
  }

  /** Stops the tunnel and keeps the interface, so nothing leaks whatever the kill switch says. */
  async enterReconnecting(operation: Operation): Promise<void> {
    const { status, isTrafficBlocked } = operation.state;
    const { killSwitch } = this.dependencies.settings.getState();
    operation.setState({
      status: 'reconnecting',
      errorCode: null,
      publicIp: null,
      isPublicIpPending: false,
      retryCount: 0,
      requestedCountry: null,
      isTrafficBlocked: status === 'connected' ? killSwitch : isTrafficBlocked,
    });
    this.isProtectionExpected = true;
    await this.driver.stopTunnel(operation);
  }

  /** With no tunnel running, blocks or releases traffic as the kill switch setting says. */
  async applyKillSwitch(operation: Operation): Promise<void> {
    if (this.shouldBlockTraffic()) {
      await this.driver.openInterface(operation);
      operation.setState({ isTrafficBlocked: true });
    } else {
      await this.releaseTraffic(operation);
    }
  }

  async releaseTraffic(operation: Operation): Promise<void> {
    operation.setState({ isTrafficBlocked: false });
    await operation.runStep(() => this.dependencies.engine.closeInterface());
  }

  /** Starts no timer: the controller resumes when the engine reports a usable network. */
  async enterWaitingForNetwork(operation: Operation): Promise<void> {
    operation.setState({ status: 'reconnecting' });
    await this.applyKillSwitch(operation);
    const isCaptive = operation.state.network.status === 'captivePortal';
    operation.setState({ errorCode: isCaptive ? 'captivePortal' : 'offline' });
  }

  async enterError(operation: Operation, errorCode: ConnectionErrorCode): Promise<void> {
    const { engine } = this.dependencies;
    if (operation.state.status === 'connected') {
      await this.enterReconnecting(operation);
    }
    await this.driver.stopTunnel(operation);

    const { isInterfaceOpen } = await operation.runStep(() => engine.getSnapshot());
    const isTrafficBlocked = isInterfaceOpen && this.shouldBlockTraffic();
    if (!isTrafficBlocked) {
      await this.endSession(operation);
    }
    operation.setState({ ...IDLE_STATE, status: 'error', errorCode, isTrafficBlocked });
  }

  async enterIdle(operation: Operation, errorCode: ConnectionErrorCode | null): Promise<void> {
    await this.endSession(operation);
    operation.setState({ ...IDLE_STATE, errorCode });
  }

  private enterConnected(connection: EstablishedConnection): void {
    this.establishedConnection = connection;
    this.isProtectionExpected = true;
    this.store.setState({
      status: 'connected',
      errorCode: null,
      retryCount: 0,
      isTrafficBlocked: false,
      isPublicIpPending: true,
    });
    void this.lookUpPublicIp();
  }

  /** Tied to the tunnel rather than to an operation, which a failed location change replaces. */
  private async lookUpPublicIp(): Promise<void> {
    const tunnelId = this.driver.currentTunnelId;
    const publicIp = await this.dependencies.ipLookup.getPublicIp().catch(() => null);
    if (this.driver.currentTunnelId === tunnelId && this.store.getState().status === 'connected') {
      this.store.setState({ publicIp, isPublicIpPending: false });
    }
  }

  private endSession(operation: Operation): Promise<void> {
    return operation.runStep(() => {
      this.establishedConnection = null;
      this.isProtectionExpected = false;
      operation.setState({ isTrafficBlocked: false });
      return this.dependencies.engine.endSession();
    });
  }

  private shouldBlockTraffic(): boolean {
    return this.isProtectionExpected && this.dependencies.settings.getState().killSwitch;
  }
}

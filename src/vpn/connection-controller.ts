import { createStore, type StoreApi } from 'zustand/vanilla';

import { isSameLocation, type LocationSelection } from '@/settings/location-selection';
import type { ReadonlyStore } from '@/storage/persistent-store';
import { saveInBackground } from '@/storage/save-in-background';

import { ConnectionFlows, type ConnectionFlowDependencies } from './connection-flows';
import {
  getTapCommand,
  IDLE_STATE,
  isSessionActive,
  type ConnectionState,
  type TapCommand,
} from './connection-state';
import type { EngineEvent, EngineSnapshot, NetworkState } from './engine/vpn-engine';
import { Operation } from './operation';
import { TunnelDriver } from './tunnel-driver';
import { watchTunnelSettings } from './tunnel-settings-watcher';
import { VpnSession, type VpnSessionDependencies } from './vpn-session';

const DOUBLE_TAP_INTERVAL_MS = 400;
const SETTINGS_DEBOUNCE_MS = 600;
/** Android takes seconds to report a lost network or a sign-in page, and relays fail meanwhile. */
const NETWORK_DETECTION_DELAY_MS = 15_000;

type Dependencies = ConnectionFlowDependencies & VpnSessionDependencies;
type Flow = (operation: Operation) => Promise<void>;

/**
 * Turns commands, engine events and setting changes into flows. One flow runs at a time, and
 * starting one cancels the previous. It runs without React, so the tile and the widget use it too.
 */
export class ConnectionController {
  private readonly writableStore: StoreApi<ConnectionState> = createStore(() => ({
    ...IDLE_STATE,
    network: { status: 'offline', networkId: null, isMetered: false },
  }));
  readonly store: ReadonlyStore<ConnectionState> = this.writableStore;

  private readonly driver: TunnelDriver;
  private readonly session: VpnSession;
  private readonly flows: ConnectionFlows;
  private operation: Operation | null = null;
  private cancelSettingsTimer: (() => void) | null = null;
  private lastTapTimeMs = -Infinity;

  constructor(private readonly dependencies: Dependencies) {
    this.driver = new TunnelDriver(dependencies);
    this.session = new VpnSession(dependencies, this.writableStore, this.driver);
    this.flows = new ConnectionFlows(dependencies, this.session, this.driver);
  }

  private get state(): ConnectionState {
    return this.store.getState();
  }

  /** Call once, after the settings have loaded. Continues a session that the engine already has. */
  async initialize(): Promise<void> {
    const { engine, premium } = this.dependencies;
    await this.session.load();
    premium.subscribeToExpiry(() => this.handleSubscriptionExpiry());
    watchTunnelSettings(this.dependencies, this.driver, () => this.scheduleSettingsChange());

    // An event can overtake the snapshot that it outdates.
    const earlyEvents: EngineEvent[] = [];
    const stopBuffering = engine.subscribe((event) => earlyEvents.push(event));
    this.applySnapshot(await engine.getSnapshot());
    engine.subscribe((event) => this.handleEngineEvent(event));
    stopBuffering();
    earlyEvents.forEach((event) => this.handleEngineEvent(event));
  }

  /** A tap on the power button, the tile or the widget. A double tap counts once. */
  handleTap(
    command: TapCommand = getTapCommand(this.state),
    tapTimeMs: number = this.dependencies.clock.now(),
  ): void {
    if (Math.abs(tapTimeMs - this.lastTapTimeMs) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    this.lastTapTimeMs = tapTimeMs;
    if (command === 'connect') {
      this.connect();
    } else {
      this.disconnect();
    }
  }

  /** Also serves as Retry, which keeps blocked traffic blocked. */
  connect(): void {
    if (['idle', 'error', 'disconnecting'].includes(this.state.status)) {
      this.restartAttempt();
    }
  }

  disconnect(): void {
    this.startFlow(async (operation) => {
      operation.setState({ status: 'disconnecting', errorCode: null, requestedCountry: null });
      await this.session.enterIdle(operation, null);
    });
  }

  /** An always-on start or a restart after process death: blocks first, then connects. */
  restoreSession(): void {
    if (this.session.isFirstConnect || this.state.status === 'error') {
      this.startFlow((operation) => this.flows.reconnectAtOnce(operation));
    }
  }

  /** Moves an active session to `location`. Rejects when the choice could not be saved. */
  selectLocation(location: LocationSelection): Promise<void> {
    const { settings } = this.dependencies;
    const isUnchanged = isSameLocation(settings.getState(), location);
    const save = settings.update(location);
    if (isUnchanged) {
      return save;
    }

    this.dismissError();
    if (this.state.status === 'connected') {
      this.operation?.cancel();
      this.writableStore.setState({ requestedCountry: location.selectedCountry });
      this.scheduleSettingsChange();
    } else if (isSessionActive(this.state) && this.state.status !== 'disconnecting') {
      this.restartAttempt();
    }
    return save;
  }

  /** Lifts the block so that a Wi-Fi sign-in page can load. The next network change restores it. */
  allowWifiSignIn(): void {
    if (this.state.errorCode === 'captivePortal') {
      this.startFlow((operation) => this.session.releaseTraffic(operation));
    }
  }

  /** Clears a message that needs no action. An error that blocks traffic stays. */
  dismissError(): void {
    if (this.state.status === 'connected' && this.state.errorCode !== null) {
      this.writableStore.setState({ errorCode: null, requestedCountry: null });
    } else if (!isSessionActive(this.state)) {
      this.writableStore.setState(IDLE_STATE);
    }
  }

  private applySnapshot({ network, tunnelId, isInterfaceOpen }: EngineSnapshot): void {
    this.writableStore.setState({ network });
    const isAdopted = tunnelId !== null && this.session.adoptTunnel(tunnelId);
    if (isInterfaceOpen && !isAdopted) {
      this.restoreSession();
    }
  }

  private handleEngineEvent(event: EngineEvent): void {
    switch (event.type) {
      case 'tunnelDropped':
        if (this.driver.recordDrop(event.tunnelId) && this.state.status === 'connected') {
          this.startFlow((operation) => this.flows.recoverFromDrop(operation));
        }
        return;
      case 'networkChanged':
        return this.handleNetworkChange(event.network);
      case 'revoked':
        saveInBackground(this.dependencies.settings, { vpnPermissionGranted: false });
        return this.startFlow(async (operation) => {
          operation.setState({ status: 'disconnecting', isTrafficBlocked: false });
          await this.session.enterIdle(operation, 'revoked');
        });
    }
  }

  private handleNetworkChange(network: NetworkState): void {
    const { status, errorCode, isTrafficBlocked, network: previousNetwork } = this.state;
    const isSameNetwork = network.networkId === previousNetwork.networkId;
    this.writableStore.setState({ network });
    if (isSameNetwork && network.status === previousNetwork.status) {
      return;
    }
    this.dependencies.serverList.clearRecentFailures(NETWORK_DETECTION_DELAY_MS);

    const { autoReconnect } = this.dependencies.settings.getState();
    switch (status) {
      case 'idle':
      case 'disconnecting':
        return;
      case 'connected':
        // On the same network the tunnel may still work. If it does not, it drops by itself.
        if (!isSameNetwork) {
          this.restartAttempt();
        }
        return;
      case 'error':
        if (isTrafficBlocked && autoReconnect && errorCode !== 'subscriptionExpired') {
          this.restartAttempt();
        }
        return;
      default:
        return this.restartAttempt();
    }
  }

  private handleSubscriptionExpiry(): void {
    if (this.state.status === 'connected' && this.state.serverSource === 'premium') {
      this.startFlow((operation) => this.session.enterError(operation, 'subscriptionExpired'));
    }
  }

  private scheduleSettingsChange(): void {
    this.cancelSettingsTimer?.();
    this.cancelSettingsTimer = this.dependencies.clock.setTimer(
      () => this.applySettingsChange(),
      SETTINGS_DEBOUNCE_MS,
    );
  }

  private applySettingsChange(): void {
    const { status, errorCode } = this.state;
    if (!isSessionActive(this.state) || status === 'disconnecting') {
      return;
    }
    if (status === 'connected') {
      this.startFlow((operation) => this.flows.applySettingsWhileConnected(operation));
    } else if (status === 'error' && errorCode) {
      this.startFlow(async (operation) => {
        await this.session.applyKillSwitch(operation);
        await this.session.enterError(operation, errorCode);
      });
    } else {
      this.restartAttempt();
    }
  }

  private restartAttempt(): void {
    this.startFlow((operation) =>
      this.session.isFirstConnect
        ? this.flows.connect(operation)
        : this.flows.reconnectAtOnce(operation),
    );
  }

  private startFlow(flow: Flow): void {
    // Every flow reads the current settings, so a pending change needs no restart of its own.
    this.cancelSettingsTimer?.();
    this.operation?.cancel();
    const operation = new Operation(this.writableStore, this.dependencies.clock);
    this.operation = operation;
    flow(operation).catch((error: unknown) => this.handleFlowError(operation, error));
  }

  private async handleFlowError(operation: Operation, error: unknown): Promise<void> {
    if (operation.signal.aborted) {
      return;
    }
    console.warn(`The engine failed in status ${this.state.status}`, error);
    await this.session.enterError(operation, 'engineFailure').catch(() => {
      if (!operation.signal.aborted) {
        operation.setState({ status: 'error', errorCode: 'engineFailure' });
      }
    });
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getLocationSelection,
  isSameLocation,
  type LocationSelection,
} from '@/settings/location-selection';
import { createDerivedStore } from '@/storage/derived-store';
import {
  combineReadStatuses,
  type KeyValueStorage,
  type PersistentStore,
  type ReadonlyStore,
} from '@/storage/persistent-store';

import { getTapCommand, type ConnectionState, type TapCommand } from './connection-state';
import { EffectRunner } from './effect-runner';
import type { DnsConfig } from './engine/interface-config';
import {
  EMPTY_STARTUP_PLAN,
  type EngineEvent,
  type EngineSnapshot,
  type NetworkState,
  type StartupPlan,
} from './engine/vpn-engine';
import { convertEngineEvent } from './engine-events';
import { handleEvent } from './state-machine/handle-event';
import { enterInitialState } from './state-machine/initial-state';
import { getConnectionState } from './state-machine/public-state';
import type { Context, Transition } from './state-machine/transition';
import { INITIAL_IDLE_STATE } from './state-machine/transitions/session-lifecycle';
import type { ConsentResult, TunnelEvent } from './state-machine/tunnel-event';
import type { TunnelState } from './state-machine/tunnel-state';
import { requestConsent } from './tasks/consent';
import type { TaskServices } from './tasks/task-context';
import { describeEvent, describeTransition, getEventName } from './transition-log';
import { createTunnelRecordStore, getTunnelRecord, type TunnelRecord } from './tunnel-record';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface Dependencies extends TaskServices {
  config: DnsConfig;
  storage: KeyValueStorage;
  network: StoreApi<NetworkState>;
  isInForeground: ReadonlyStore<boolean>;
}

/** The state machine's state, with the context of its last transition. */
interface Machine {
  state: TunnelState;
  context: Context;
}

/**
 * Turns commands and outside changes into events for the state machine, and is the only writer of
 * its state. It runs without React, so the tile and the widget use it too.
 */
export class ConnectionController {
  readonly machine: ReadonlyStore<Machine>;
  readonly store: ReadonlyStore<ConnectionState>;

  private readonly setMachine: (machine: Machine) => void;
  private readonly tunnelRecord: PersistentStore<TunnelRecord>;
  private readonly queuedEvents: TunnelEvent[] = [];
  private effectRunner: EffectRunner | null = null;
  private initialPlan: StartupPlan = EMPTY_STARTUP_PLAN;
  private contextCount = 0;
  private lastTapTimeMs = -Infinity;

  constructor(private readonly dependencies: Dependencies) {
    this.tunnelRecord = createTunnelRecordStore(dependencies);
    const machine = createStore<Machine>(() => ({
      state: INITIAL_IDLE_STATE,
      context: this.createContext(),
    }));
    this.machine = machine;
    this.setMachine = machine.setState;
    this.store = createDerivedStore(machine, ({ state, context }) =>
      getConnectionState(state, context),
    );
  }

  /** Call once, before any command. Continues what an earlier runtime or process was doing. */
  async initialize(): Promise<void> {
    const { engine } = this.dependencies;
    await this.tunnelRecord.load();

    // An event can overtake the snapshot that it outdates.
    const earlyEvents: EngineEvent[] = [];
    const stopBuffering = engine.subscribe((event) => earlyEvents.push(event));
    try {
      this.applySnapshot(await engine.getSnapshot());
      this.subscribeToChanges();
    } finally {
      // Native code handles Disconnect itself only while nothing listens.
      stopBuffering();
    }
    earlyEvents.forEach((event) => this.handleEngineEvent(event));
  }

  /** A tap on the power button, the tile or the widget. A double tap counts once. */
  handleTap(
    command: TapCommand = getTapCommand(this.store.getState()),
    tapTimeMs: number = this.dependencies.clock.now(),
  ): void {
    if (Math.abs(tapTimeMs - this.lastTapTimeMs) >= DOUBLE_TAP_INTERVAL_MS) {
      this.lastTapTimeMs = tapTimeMs;
      this.dispatchEvent({ type: command });
    }
  }

  /** Also serves as Retry, which keeps blocked traffic blocked, and ends a snooze early. */
  connect(): void {
    if (this.store.getState().status === 'error') {
      // Only the user can allow the interface a second change of address.
      this.tunnelRecord.updateInBackground({ avoidedAddresses: null });
    }
    this.dispatchEvent({ type: 'connect' });
  }

  /** During a snooze, stays off. */
  disconnect(): void {
    this.dispatchEvent({ type: 'disconnect' });
  }

  /** An always-on start: blocks first, then connects. */
  restoreSession(): void {
    this.dispatchEvent({ type: 'restore' });
  }

  /** Releases traffic for `minuteCount` minutes. During a snooze, adds them to it. */
  snooze(minuteCount: number): void {
    this.dispatchEvent({ type: 'snooze', durationMs: minuteCount * 60_000 });
  }

  /** Moves a connected session to another server of the same location. */
  changeServer(): void {
    this.dispatchEvent({ type: 'changeServer' });
  }

  /** Moves an active session to `location`. A choice that cannot be saved is undone, and rejects. */
  async selectLocation(location: LocationSelection): Promise<void> {
    const { settings } = this.dependencies;
    const isUnchanged = isSameLocation(settings.getState(), location);
    const save = settings.update(location);
    if (isUnchanged) {
      return save;
    }
    this.dispatchEvent({ type: 'locationSelected', location });
    try {
      await save;
    } catch (error) {
      this.dispatchEvent({
        type: 'locationSelected',
        location: getLocationSelection(settings.getState()),
      });
      throw error;
    }
  }

  /** Clears a message that needs no action. An error that blocks traffic stays. */
  dismissError(): void {
    this.dispatchEvent({ type: 'dismissError' });
  }

  /** Asks for VPN consent without connecting. Auto-connect needs it to watch networks. */
  requestConsent(): Promise<ConsentResult> {
    return requestConsent(this.dependencies);
  }

  private applySnapshot(snapshot: EngineSnapshot): void {
    const { network, startupPlan, tunnelId, isTunnelStalled } = snapshot;
    this.dependencies.network.setState(network, true);
    this.initialPlan = startupPlan;
    this.effectRunner = new EffectRunner(this.dependencies, snapshot, (event) =>
      this.dispatchEvent(event),
    );

    const context = this.createContext();
    const transition = enterInitialState(snapshot, this.tunnelRecord.getState(), context);
    this.commitTransition(transition, context, 'runtimeStarted');
    if (tunnelId !== null && isTunnelStalled) {
      this.handleEngineEvent({ type: 'tunnelStalled', tunnelId, silenceMs: 0 });
    }
  }

  private subscribeToChanges(): void {
    const { engine, settings, excludedApps, premium, isInForeground } = this.dependencies;
    engine.subscribe((event) => this.handleEngineEvent(event));
    for (const store of [settings, excludedApps, settings.readStatus, excludedApps.readStatus]) {
      store.subscribe(() => this.dispatchEvent({ type: 'contextChanged' }));
    }
    premium.subscribeToAccess((isActive) =>
      this.dispatchEvent({ type: isActive ? 'subscriptionRenewed' : 'subscriptionEnded' }),
    );
    isInForeground.subscribe((hasOpened) => hasOpened && this.dispatchEvent({ type: 'wokeUp' }));
  }

  private handleEngineEvent(event: EngineEvent): void {
    const { network } = this.dependencies;
    const tunnelEvent = convertEngineEvent(event, network.getState());
    if (event.type === 'networkChanged') {
      network.setState(event.network, true);
    }
    this.dispatchEvent(tunnelEvent);
  }

  /** An event that an effect or a subscriber causes waits until the current one has been handled. */
  private dispatchEvent(event: TunnelEvent): void {
    if (this.queuedEvents.push(event) > 1) {
      return;
    }
    try {
      for (const queuedEvent of this.queuedEvents) {
        this.processEvent(queuedEvent);
      }
    } finally {
      this.queuedEvents.length = 0;
    }
  }

  private processEvent(event: TunnelEvent): void {
    const context = this.createContext();
    const logEvent = describeEvent(event, context.network);
    if (logEvent) {
      this.dependencies.eventLog.recordEvent(logEvent);
    }
    const transition = handleEvent(this.machine.getState().state, event, context);
    this.commitTransition(transition, context, getEventName(event));
  }

  private commitTransition(transition: Transition, context: Context, cause: string): void {
    const { state } = transition;
    const previousName = this.machine.getState().state.name;
    const previousErrorCode = this.store.getState().errorCode;
    this.effectRunner?.runTransition(transition, context);
    this.setMachine({ state, context });

    const connection = this.store.getState();
    const hasNewError = connection.errorCode !== null && connection.errorCode !== previousErrorCode;
    if (state.name !== previousName || hasNewError) {
      this.dependencies.eventLog.recordEvent(describeTransition(state, cause, connection));
    }
    const record = getTunnelRecord(state, this.tunnelRecord.getState(), context);
    if (JSON.stringify(record) !== JSON.stringify(this.tunnelRecord.getState())) {
      this.tunnelRecord.updateInBackground(record);
    }
  }

  private createContext(): Context {
    const { settings, excludedApps, config, network, clock } = this.dependencies;
    const { wireGuardAddress, avoidedAddresses } = this.tunnelRecord.getState();
    this.contextCount += 1;
    return {
      settings: settings.getState(),
      excludedApps: excludedApps.getState().apps,
      settingsStatus: combineReadStatuses([settings, excludedApps]),
      initialPlan: this.initialPlan,
      config,
      network: network.getState(),
      wireGuardAddress,
      avoidedAddresses: avoidedAddresses ?? network.getState().localAddresses,
      newTunnelId: `${clock.now()}-${this.contextCount}`,
      nowMs: clock.now(),
      elapsedMs: clock.getElapsedMs(),
    };
  }
}

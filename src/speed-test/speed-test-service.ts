import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage, ReadonlyStore } from '@/storage/persistent-store';
import { getIsoTime, type Clock } from '@/time/clock';

import { measureSpeed, type SpeedMeasurement, type SpeedTestPhase } from './measure-speed';
import type { SpeedTestClient } from './speed-test-client';
import { createSpeedTestHistory, type SpeedTestHistory } from './speed-test-history';

export interface SpeedTestServices {
  /** Null in a build without a speed test. */
  speedTestClient: SpeedTestClient | null;
}

/** `interrupted`: the tunnel or the network changed, so the readings describe no single path. */
type StopReason = 'cancelled' | 'interrupted' | 'failed';

export type SpeedTestStatus = 'idle' | SpeedTestPhase | 'finished' | StopReason;

export interface SpeedTestState {
  status: SpeedTestStatus;
  readings: Partial<SpeedMeasurement>;
}

export type UnavailableReason = 'offline' | 'captivePortal' | 'trafficBlocked' | 'tunnelChanging';

/** The path that traffic takes. */
export interface TrafficPath {
  /** Null, as is `countryCode`, without the VPN. */
  serverId: string | null;
  countryCode: string | null;
  networkId: string | null;
  unavailableReason: UnavailableReason | null;
}

export interface SpeedTestService {
  store: ReadonlyStore<SpeedTestState>;
  history: SpeedTestHistory;
  load(): Promise<void>;
  /**
   * Does nothing during a run, or while there is an `UnavailableReason`. Resolves to null unless
   * the run finished, and rejects only when the result could not be saved.
   */
  runTest(): Promise<SpeedMeasurement | null>;
  cancelTest(): void;
  /** Cancels any run and returns to `idle`. */
  resetTest(): void;
}

interface Dependencies extends SpeedTestServices {
  clock: Clock;
  storage: KeyValueStorage;
  trafficPath: ReadonlyStore<TrafficPath>;
}

export function isRunning(status: SpeedTestStatus): status is SpeedTestPhase {
  return status === 'latency' || status === 'download' || status === 'upload';
}

export function createSpeedTestService({
  speedTestClient,
  clock,
  storage,
  trafficPath,
}: Dependencies): SpeedTestService {
  const store = createStore<SpeedTestState>(() => ({ status: 'idle', readings: {} }));
  const history = createSpeedTestHistory({ storage, clock });
  let abortController: AbortController | null = null;
  /** The last run's entry in the history, once it is saved. */
  let savedResultId: string | null = null;

  function stopRun(reason: StopReason): void {
    if (isRunning(store.getState().status)) {
      abortController?.abort();
      store.setState({ status: reason, readings: {} });
    }
  }

  /** Resolves to null when the run was stopped. A stopped run no longer changes the store. */
  async function runMeasurement(
    client: SpeedTestClient,
    signal: AbortSignal,
  ): Promise<SpeedMeasurement | null> {
    try {
      return await measureSpeed({
        client,
        clock,
        signal,
        onProgress(status, readings) {
          if (!signal.aborted) {
            store.setState({ status, readings });
          }
        },
      });
    } catch (error) {
      if (!signal.aborted) {
        console.warn(`The speed test failed in phase ${store.getState().status}`, error);
        stopRun('failed');
      }
      return null;
    }
  }

  function resetTest(): void {
    stopRun('cancelled');
    savedResultId = null;
    store.setState(store.getInitialState());
  }

  trafficPath.subscribe(() => {
    const { status } = store.getState();
    // Advice that follows from an outcome does not apply to another path.
    if (status === 'finished' || status === 'failed') {
      resetTest();
    } else {
      stopRun('interrupted');
    }
  });

  history.subscribe(({ results }) => {
    if (savedResultId !== null && !results.some(({ id }) => id === savedResultId)) {
      resetTest();
    }
  });

  return {
    store,
    history,
    load: history.load,

    async runTest() {
      const { serverId, countryCode, unavailableReason } = trafficPath.getState();
      if (!speedTestClient || isRunning(store.getState().status) || unavailableReason) {
        return null;
      }

      savedResultId = null;
      abortController = new AbortController();
      const measurement = await runMeasurement(speedTestClient, abortController.signal);
      if (measurement) {
        store.setState({ status: 'finished', readings: measurement });
        const at = getIsoTime(clock);
        await history.addResult({ id: at, at, ...measurement, serverId, countryCode });
        savedResultId = at;
      }
      return measurement;
    },

    cancelTest: () => stopRun('cancelled'),
    resetTest,
  };
}

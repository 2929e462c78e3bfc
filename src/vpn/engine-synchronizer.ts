import { isSameInterface } from './engine/interface-config';
import type { EngineSnapshot, VpnEngine } from './engine/vpn-engine';
import type { EngineRequirements } from './state-machine/engine-requirements';

/** Longer than any one step of an attempt. Each transition renews it. */
const WAKE_LOCK_TIMEOUT_MS = 3 * 60_000;

/** Sends the engine the commands that take it from one state's requirements to the next. */
export class EngineSynchronizer {
  private previous: EngineRequirements;

  constructor(
    private readonly engine: VpnEngine,
    { interfaceConfig, tunnelId }: EngineSnapshot,
  ) {
    this.previous = {
      isSessionRunning: interfaceConfig !== null,
      interfaceConfig,
      // An earlier runtime may have left a login pending, or a wake lock held.
      tunnelId: tunnelId ?? 'unknown',
      needsWakeLock: true,
      startupPlan: null,
    };
  }

  /**
   * Sends every command before it returns, because they take effect in call order. An entry opens
   * the interface even if it is unchanged, so that Retry repeats a call that failed.
   */
  async applyRequirements(required: EngineRequirements, isEntry: boolean): Promise<void> {
    const { engine, previous } = this;
    const { isSessionRunning, interfaceConfig, startupPlan } = required;
    this.previous = required;
    const calls: Promise<void>[] = [];

    if (required.needsWakeLock) {
      calls.push(engine.acquireWakeLock(WAKE_LOCK_TIMEOUT_MS));
    }
    if (previous.tunnelId !== null && previous.tunnelId !== required.tunnelId) {
      calls.push(engine.stopTunnel());
    }
    if (isSessionRunning && !previous.isSessionRunning) {
      calls.push(engine.startSession());
    }
    if (
      interfaceConfig &&
      (isEntry || !isSameInterface(interfaceConfig, previous.interfaceConfig))
    ) {
      calls.push(engine.openInterface(interfaceConfig));
    }
    if (!interfaceConfig && previous.interfaceConfig) {
      calls.push(engine.closeInterface());
    }
    // The plan precedes `endSession`, because it decides whether the service keeps running.
    if (startupPlan && JSON.stringify(startupPlan) !== JSON.stringify(previous.startupPlan)) {
      calls.push(engine.saveStartupPlan(startupPlan));
    }
    if (!isSessionRunning && previous.isSessionRunning) {
      calls.push(engine.endSession());
    }
    if (!required.needsWakeLock && previous.needsWakeLock) {
      calls.push(engine.releaseWakeLock());
    }
    await Promise.all(calls);
  }
}

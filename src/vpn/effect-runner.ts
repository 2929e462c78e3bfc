import { getErrorCause } from '@/diagnostics/event-log';

import type { EngineSnapshot } from './engine/vpn-engine';
import { EngineSynchronizer } from './engine-synchronizer';
import { getEngineRequirements } from './state-machine/engine-requirements';
import { getNextTimer } from './state-machine/timers';
import type { Context, Effect, Task, Transition } from './state-machine/transition';
import type { TunnelEvent } from './state-machine/tunnel-event';
import { runTask } from './tasks/run-task';
import type { TaskServices } from './tasks/task-context';

/** Carries out transitions, and reports what comes of them as events. */
export class EffectRunner {
  private readonly synchronizer: EngineSynchronizer;
  private readonly runningTasks = new Map<Task['type'], AbortController>();
  /** Resolves when the engine has finished every command that it was sent. */
  private pendingEngineCalls: Promise<unknown> = Promise.resolve();
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly services: TaskServices,
    snapshot: EngineSnapshot,
    private readonly dispatchEvent: (event: TunnelEvent) => void,
  ) {
    this.synchronizer = new EngineSynchronizer(services.engine, snapshot);
  }

  runTransition({ state, effects, isEntry }: Transition, context: Context): void {
    if (isEntry) {
      this.runningTasks.forEach((abortController) => abortController.abort());
    }

    const engineCalls = this.synchronizer
      .applyRequirements(getEngineRequirements(state, context), isEntry)
      .catch((error: unknown) => this.reportEngineFailure(error));
    this.pendingEngineCalls = this.pendingEngineCalls.then(() => engineCalls);

    // Timers pause in deep sleep, so every event sets this one again.
    const next = getNextTimer(state, context);
    this.cancelTimer?.();
    this.cancelTimer =
      next &&
      this.services.clock.setTimer(
        () => this.dispatchEvent({ type: 'timerElapsed', timer: next.timer }),
        next.delayMs,
      );

    effects.forEach((effect) => this.runEffect(effect));
  }

  private runEffect(effect: Effect): void {
    const { settings, searches, avoidedServers, handshakeBackoff } = this.services;
    switch (effect.type) {
      case 'cancelTask':
        return this.runningTasks.get(effect.taskType)?.abort();
      case 'saveSettings':
        return settings.updateInBackground(effect.changes);
      case 'markServerFailed':
        return searches[effect.source].markFailed(effect.serverId);
      case 'avoidServer':
        return avoidedServers.addServer(effect.serverId, effect.durationMs);
      case 'skipHandshakeBackoff':
        return handshakeBackoff.skipIntervals();
      default:
        return void this.startTask(effect);
    }
  }

  private async startTask(task: Task): Promise<void> {
    const abortController = new AbortController();
    const { signal } = abortController;
    this.runningTasks.get(task.type)?.abort();
    this.runningTasks.set(task.type, abortController);

    // A socket that is opened before the interface is not protected from it.
    await this.pendingEngineCalls;
    if (signal.aborted) {
      return;
    }
    try {
      await runTask(task, {
        ...this.services,
        signal,
        sendReport: (report) => {
          if (!signal.aborted) {
            this.dispatchEvent({ type: 'reported', report });
          }
        },
      });
    } catch (error) {
      if (!signal.aborted) {
        await this.reportEngineFailure(error);
      }
    }
  }

  private async reportEngineFailure(error: unknown): Promise<void> {
    const { engine, eventLog } = this.services;
    console.warn('An engine call failed', error);
    eventLog.recordEvent({ type: 'failure', operation: 'engineCall', cause: getErrorCause(error) });
    // Without a snapshot the interface counts as open, so that the kill switch fails closed.
    const snapshot = await engine.getSnapshot().catch(() => null);
    this.dispatchEvent({
      type: 'engineFailed',
      isInterfaceOpen: snapshot?.interfaceConfig !== null,
    });
  }
}

import type { ChildProcess } from 'node:child_process';
import { globalAgent } from 'node:https';

import type { EngineEvent, EngineSnapshot, VpnEngine } from '@/vpn/engine/vpn-engine';

import { readUplink, watchUplink } from './uplink-monitor';
import { JsonLineClient } from '../testbed/json-line-client';

/** Drives the production Kotlin core in `hostProcess`, which `spawnLinuxHost` has started. */
export function createLinuxVpnEngine(hostProcess: ChildProcess): VpnEngine {
  const listeners = new Set<(event: EngineEvent) => void>();
  const emitEvent = (event: EngineEvent) => listeners.forEach((listener) => listener(event));
  const core = new JsonLineClient(hostProcess, emitEvent);
  watchUplink((network) => emitEvent({ type: 'networkChanged', network }));

  /** A pooled HTTP connection keeps its old path, so the pool is emptied, as on Android. */
  async function changeRouting<Result>(method: string, ...args: unknown[]): Promise<Result> {
    const result = await core.callMethod<Result>(method, ...args);
    for (const socket of Object.values(globalAgent.freeSockets).flat()) {
      socket?.destroy();
    }
    return result;
  }

  return {
    async getSnapshot() {
      const snapshot = await core.callMethod<Omit<EngineSnapshot, 'network'>>('getSnapshot');
      return { ...snapshot, network: readUplink() };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    probeRelay: (relay, timeoutMs) => core.callMethod('probeRelay', relay, timeoutMs),
    openInterface: (config) => changeRouting('openInterface', config),
    closeInterface: () => changeRouting('closeInterface'),
    startSstpTunnel: (request) => changeRouting('startSstpTunnel', request),
    startWireGuardTunnel: (request) => changeRouting('startWireGuardTunnel', request),
    stopTunnel: () => core.callMethod('stopTunnel'),
    sendProtectedRequest: (request) => core.callMethod('sendProtectedRequest', request),

    // Linux has no consent dialog, no foreground service and no always-on start.
    checkPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    startSession: () => Promise.resolve(),
    endSession: () => changeRouting('closeInterface'),
    saveStartupInterface: () => Promise.resolve(),
  };
}

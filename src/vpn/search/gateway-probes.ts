import { createStore } from 'zustand/vanilla';

import type { PremiumServer } from '@/api/operator-schemas';
import type { GatewayLatencies } from '@/premium/gateway-countries';
import type { ReadonlyStore } from '@/storage/persistent-store';

import type { NetworkState, VpnEngine } from '../engine/vpn-engine';

/** Long enough for a satellite link with a full queue. Searches do not wait for it. */
const PROBE_TIMEOUT_MS = 8_000;

export interface GatewayProbes {
  /** The last answer of each gateway on the current network. */
  latenciesMs: ReadonlyStore<GatewayLatencies>;
  /** Sends a new probe outside the tunnel. Resolves to null without an answer. */
  measureLatencyMs(gateway: PremiumServer): Promise<number | null>;
}

interface Dependencies {
  engine: VpnEngine;
  network: ReadonlyStore<NetworkState>;
}

export function createGatewayProbes({ engine, network }: Dependencies): GatewayProbes {
  const latenciesMs = createStore<GatewayLatencies>(() => ({}));
  network.subscribe((current, previous) => {
    if (current.networkId !== previous.networkId) {
      latenciesMs.setState({}, true);
    }
  });

  return {
    latenciesMs,
    async measureLatencyMs({ id, address, probePort }) {
      const { networkId } = network.getState();
      const result = await engine.probeGateway({ ip: address, port: probePort }, PROBE_TIMEOUT_MS);
      const latencyMs = result.ok ? result.latencyMs : null;
      if (networkId === network.getState().networkId) {
        latenciesMs.setState((previous) => ({ [id]: latencyMs ?? previous[id] ?? null }));
      }
      return latencyMs;
    },
  };
}

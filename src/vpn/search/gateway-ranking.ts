import type { PremiumServer } from '@/api/operator-schemas';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import type { GatewayProbes } from './gateway-probes';

const MIN_TOLERANCE_MS = 10;
const TOLERANCE_RATIO = 0.1;

export interface RankedGateway extends PremiumServer {
  /** Null when the gateway has not answered by the time of the ranking. */
  latencyMs: number | null;
}

interface RankingRequest {
  gateways: PremiumServer[];
  demotedServerIds: string[];
  /** How long to wait for a first answer. */
  timeoutMs: number;
  signal: AbortSignal;
}

interface Dependencies {
  gatewayProbes: GatewayProbes;
  clock: Clock;
}

/** Gateways whose latencies differ by no more than this are equally near. */
function getToleranceMs(latencyMs: number): number {
  return Math.max(MIN_TOLERANCE_MS, latencyMs * TOLERANCE_RATIO);
}

/** Probes every gateway, and resolves with all of them, best first, once the nearest have answered. */
export async function rankGateways(
  { gateways, demotedServerIds, timeoutMs, signal }: RankingRequest,
  { gatewayProbes, clock }: Dependencies,
): Promise<RankedGateway[]> {
  const earlierLatenciesMs = gatewayProbes.latenciesMs.getState();
  const latenciesMs = new Map<string, number | null>();

  await new Promise((resolve, reject) => {
    async function probeGateway(gateway: PremiumServer): Promise<void> {
      const latencyMs = await gatewayProbes.measureLatencyMs(gateway);
      latenciesMs.set(gateway.id, latencyMs);
      if (latencyMs !== null && !demotedServerIds.includes(gateway.id)) {
        void sleep(clock, getToleranceMs(latencyMs), signal).then(resolve);
      }
    }

    const probes = gateways.map((gateway) => ({
      result: probeGateway(gateway).catch(reject),
      isKnownSilent: earlierLatenciesMs[gateway.id] === null,
    }));
    const awaitedProbes = probes.filter((probe) => !probe.isKnownSilent);
    void Promise.all(awaitedProbes.map((probe) => probe.result)).then(resolve);
    void sleep(clock, timeoutMs, signal).then(resolve);
  });

  const measuredGateways = gateways.map((gateway) => ({
    ...gateway,
    latencyMs: latenciesMs.get(gateway.id) ?? null,
  }));
  return sortGateways(measuredGateways, demotedServerIds);
}

/** A silent gateway may only lack the probe port, so it goes last rather than being dropped. */
function sortGateways(gateways: RankedGateway[], demotedServerIds: string[]): RankedGateway[] {
  return gateways
    .map((gateway) => {
      const latencyMs = gateway.latencyMs ?? 0;
      return {
        gateway,
        isSilent: gateway.latencyMs === null,
        isDemoted: demotedServerIds.includes(gateway.id),
        // The jitter spreads phones over equally near gateways.
        score: latencyMs + Math.random() * getToleranceMs(latencyMs),
      };
    })
    .sort(
      (first, second) =>
        Number(first.isSilent) - Number(second.isSilent) ||
        Number(first.isDemoted) - Number(second.isDemoted) ||
        first.score - second.score,
    )
    .map(({ gateway }) => gateway);
}

// Silence is evidence against a server only when another server answers. Both tasks therefore probe
// the session's server and a reference server at the same time.
import type { LocationSelection } from '@/settings/location-selection';
import { FASTEST } from '@/settings/settings-store';
import { sleep } from '@/time/sleep';

import { getProbeIntervalMs } from '../retry-policy';
import type { TaskContext } from './task-context';
import type { TunnelTarget } from '../search/server-search';
import type { AwaitAnswerTask } from '../state-machine/transition';

/** TCP sends a lost SYN again after 1 s. */
const PACKET_LOSS_ALLOWANCE_MS = 1_200;
const PROBE_ROUND_TRIP_COUNT = 4;

type Comparison = 'serverAnswered' | 'onlyReferenceAnswered' | 'noAnswer';

/** Reports `serverFoundDead` once a reference server answers and `target` does not. */
export async function diagnoseStall(target: TunnelTarget, context: TaskContext): Promise<void> {
  // A gateway that has never answered a probe would be found dead in every stall.
  if (target.latencyMs === null) {
    return;
  }
  const location = { selectedSource: target.source, selectedCountry: FASTEST };
  await repeatOnProbeSchedule(context.clock.getElapsedMs(), context, async () => {
    if ((await compareProbes(target, location, context)) === 'onlyReferenceAnswered') {
      context.sendReport({ type: 'serverFoundDead' });
    }
  });
}

export function awaitAnswer(
  { location, lastTarget, startAtMs }: AwaitAnswerTask,
  context: TaskContext,
): Promise<void> {
  return repeatOnProbeSchedule(startAtMs, context, async () => {
    context.searches[location.selectedSource].refreshStaleServers();
    const comparison = await compareProbes(lastTarget, location, context);
    if (comparison !== 'noAnswer') {
      context.sendReport({ type: 'serverAnswered', isLastServer: comparison === 'serverAnswered' });
    }
  });
}

/** Rounds overlap, because a probe on a slow or dead link outlasts the interval. */
async function repeatOnProbeSchedule(
  startAtMs: number,
  { clock, signal }: TaskContext,
  runRound: () => Promise<void>,
): Promise<void> {
  await sleep(clock, Math.max(0, startAtMs - clock.getElapsedMs()), signal);
  while (!signal.aborted) {
    runRound().catch((error: unknown) => console.warn('A round of probes failed', error));
    await sleep(clock, getProbeIntervalMs(clock.getElapsedMs() - startAtMs, Math.random()), signal);
  }
}

async function compareProbes(
  target: TunnelTarget | null,
  { selectedSource, selectedCountry }: LocationSelection,
  { searches, clock, signal }: TaskContext,
): Promise<Comparison> {
  const search = searches[selectedSource];
  if (!target) {
    return (await search.probeReference(selectedCountry, null))
      ? 'onlyReferenceAnswered'
      : 'noAnswer';
  }

  const startedAtMs = clock.getElapsedMs();
  const serverProbe = search.probeTarget(target);
  const referenceProbe = search.probeReference(selectedCountry, target.serverId);

  const minTimeoutMs = PACKET_LOSS_ALLOWANCE_MS + PROBE_ROUND_TRIP_COUNT * (target.latencyMs ?? 0);
  /** The server gets twice the reference's time, which is long when a queue fills the link. */
  async function timeOutAfterReference(): Promise<boolean> {
    if (!(await referenceProbe)) {
      return serverProbe;
    }
    const durationMs = clock.getElapsedMs() - startedAtMs;
    await sleep(clock, Math.max(durationMs, minTimeoutMs - durationMs), signal);
    return false;
  }

  if (await Promise.race([serverProbe, timeOutAfterReference()])) {
    return 'serverAnswered';
  }
  return (await referenceProbe) ? 'onlyReferenceAnswered' : 'noAnswer';
}

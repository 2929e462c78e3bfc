// Silence is evidence against a server only when another server answers. Both tasks therefore probe
// the session's server and a reference server at the same time.
import type { LocationSelection } from '@/settings/location-selection';
import { FASTEST } from '@/settings/settings-store';
import { sleep } from '@/time/sleep';

import { getProbeAllowanceMs, getProbeIntervalMs } from '../retry-policy';
import type { TaskContext } from './task-context';
import type { TunnelTarget } from '../search/server-search';
import type { AwaitAnswerTask, DiagnoseStallTask } from '../state-machine/transition';

/**
 * Below every probe's own timeout. When an outage ends just before that timeout, the reference can
 * pass and a healthy server fail.
 */
const MAX_CONCLUSIVE_ROUND_MS = 7_500;
/** SoftEther 4.x ends a session that has been silent this long. */
const RELAY_SESSION_TIMEOUT_MS = 10_000;
const HANDSHAKE_ROUND_TRIP_COUNT = 2;

type Comparison = 'serverAnswered' | 'onlyReferenceAnswered' | 'noAnswer';

/**
 * Reports `serverFoundDead` once a reference server answers and `target` does not. Reports
 * `sessionExpired` when the link returns too late for a relay's session, which the tunnel would
 * learn only at TCP's next retransmission.
 */
export async function diagnoseStall(
  { target, stalledAtMs }: DiagnoseStallTask,
  context: TaskContext,
): Promise<void> {
  const { clock, sendReport } = context;
  const { source, latencyMs } = target;
  // A gateway that has never answered a probe would be found dead in every stall.
  if (latencyMs === null) {
    return;
  }
  const location = { selectedSource: source, selectedCountry: FASTEST };
  const answerDeadlineMs =
    source === 'free'
      ? stalledAtMs + RELAY_SESSION_TIMEOUT_MS + HANDSHAKE_ROUND_TRIP_COUNT * latencyMs
      : Infinity;
  const answerTimesMs: number[] = [];

  await repeatOnProbeSchedule(clock.getElapsedMs(), context, async () => {
    const startedAtMs = clock.getElapsedMs();
    const comparison = await compareProbes(target, location, context);
    const durationMs = clock.getElapsedMs() - startedAtMs;
    if (comparison === 'serverAnswered') {
      answerTimesMs.push(clock.getElapsedMs());
      // A slow probe indicates a full buffer, through which the relay still receives packets.
      const isLinkRestored = durationMs <= getProbeAllowanceMs(latencyMs);
      if (isLinkRestored && answerTimesMs.every((timeMs) => timeMs > answerDeadlineMs)) {
        sendReport({ type: 'sessionExpired' });
      }
    } else if (
      comparison === 'onlyReferenceAnswered' &&
      durationMs <= MAX_CONCLUSIVE_ROUND_MS &&
      answerTimesMs.every((timeMs) => timeMs <= startedAtMs)
    ) {
      sendReport({ type: 'serverFoundDead' });
    }
  });
}

export function awaitAnswer(
  { location, lastTarget, startAtMs }: AwaitAnswerTask,
  context: TaskContext,
): Promise<void> {
  const search = context.searches[location.selectedSource];
  return repeatOnProbeSchedule(startAtMs, context, async () => {
    search.refreshStaleServers();
    // A relay in backoff is probed early only when another has shown that handshakes work again.
    const needsReferenceFirst =
      lastTarget?.source === 'free' && !context.handshakeBackoff.isProbeDue(lastTarget.relay.ip);
    const hasReferenceAnswered =
      needsReferenceFirst &&
      (await search.probeReference(location.selectedCountry, lastTarget.serverId));
    if (context.signal.aborted || (needsReferenceFirst && !hasReferenceAnswered)) {
      return;
    }

    const comparison = await compareProbes(lastTarget, location, context);
    if (hasReferenceAnswered || comparison !== 'noAnswer') {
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

  const minTimeoutMs = getProbeAllowanceMs(target.latencyMs);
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

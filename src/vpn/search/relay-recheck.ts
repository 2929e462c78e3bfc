// Silence is evidence against a relay only when another relay answers. A passing probe of the same
// batch is not enough, because an outage can begin or end between two of its answers.
import { isSameLink } from '@/servers/network-link';
import type { Server } from '@/servers/server';
import { sleep } from '@/time/sleep';

import {
  getRelayEndpoint,
  PROBE_SOFT_TIMEOUT_MS,
  PROBE_TIMEOUT_MS,
  sortPassedProbes,
  type ProbeOutcome,
  type RelayServices,
} from './relay-prober';
import type { FailureReason } from '../engine/vpn-engine';

/** A suspect gets this multiple of the reference's time, which is long when a queue fills the link. */
const SUSPECT_TIME_FACTOR = 3;
const REFERENCE_TIMEOUT_MS = PROBE_TIMEOUT_MS / SUSPECT_TIME_FACTOR;

/** The prober has already marked the first, and the second says nothing about the relay. */
const UNSUSPECTED_REASONS: FailureReason[] = ['certificateMismatch', 'cancelled'];

/**
 * Probes `suspects` again, and marks those that fail if one of `references` answers both meanwhile
 * and afterwards. Returns whether one did, which shows that the link works.
 */
export async function recheckRelays(
  suspects: Server[],
  references: Server[],
  services: RelayServices,
): Promise<boolean> {
  const { prober, serverList, network, clock } = services;
  const link = network.getState();
  if (references.length === 0 || link.status !== 'online') {
    return false;
  }

  const startedAtMs = clock.getElapsedMs();
  const silentServers = new Set(suspects);
  const probes = Promise.allSettled(
    suspects.map(async (server) => {
      if ((await prober.startProbe(server)).ok) {
        silentServers.delete(server);
      }
    }),
  );
  if (!(await isAnyAnswering(references, services))) {
    return false;
  }
  const referenceDurationMs = clock.getElapsedMs() - startedAtMs;
  const timeoutMs = Math.max(PROBE_SOFT_TIMEOUT_MS, SUSPECT_TIME_FACTOR * referenceDurationMs);
  await Promise.race([probes, sleep(clock, timeoutMs - referenceDurationMs)]);
  if (silentServers.size === 0) {
    return true;
  }

  const isLinkUnchanged = (): boolean => isSameLink(link, network.getState());
  const isLinkWorking =
    isLinkUnchanged() && (await isAnyAnswering(references, services)) && isLinkUnchanged();
  if (isLinkWorking) {
    silentServers.forEach((server) => serverList.markFailed(server.id));
  }
  return isLinkWorking;
}

/** Logs the failures among `outcomes`, and rechecks their relays against the best that passed. */
export async function reviewProbes(
  outcomes: ProbeOutcome[],
  services: RelayServices,
): Promise<void> {
  const failures = outcomes.filter((outcome) => !outcome.ok);
  for (const cause of new Set(failures.map((failure) => failure.reason))) {
    const count = failures.filter((failure) => failure.reason === cause).length;
    services.eventLog.recordEvent({ type: 'failure', operation: 'probe', cause, count });
  }

  const suspects = failures
    .filter((failure) => !UNSUSPECTED_REASONS.includes(failure.reason))
    .map((failure) => failure.server);
  const [reference] = sortPassedProbes(outcomes);
  if (reference && suspects.length > 0) {
    await recheckRelays(suspects, [reference.server], services);
  }
}

/** Avoids `startProbe`, which would clear the mark of a reference whose login has failed since. */
function isAnyAnswering(servers: Server[], { prober }: RelayServices): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const probes = servers.map(async (server) => {
      if ((await prober.probeEndpoint(getRelayEndpoint(server), REFERENCE_TIMEOUT_MS)).ok) {
        resolve(true);
      }
    });
    Promise.all(probes).then(() => resolve(false), reject);
  });
}

import type { Settings } from '@/settings/settings-store';

import { formatRelayList, type RelayRow } from '../../../dev/fakes/relay-list-csv';
import { startRuntime, type TestRuntime } from '../support/test-runtime';

export const QUEUE_DELAY_MS = 100;

/** A runtime with VPN consent, whose stored list of the sample relays is `ageMs` old. */
export async function startRuntimeWithList(ageMs = 0, settings: Partial<Settings> = {}) {
  const app = await startRuntime(settings);
  app.engine.permission = 'granted';
  await refreshList(app);
  await app.clock.advanceBy(ageMs);
  app.fakes.relayListClient.requestCount = 0;
  return app;
}

export function publishList({ fakes }: TestRuntime, relays: RelayRow[]) {
  fakes.relayListClient.behavior.responseText = formatRelayList(relays);
}

export async function refreshList({ serverList, clock }: TestRuntime) {
  void serverList.refresh();
  await clock.advanceUntil(() => !serverList.refreshState.getState().isRefreshing);
}

/** Starts a refresh of about 5 s, and returns after its first second. */
export async function startSlowRefresh({ fakes, serverList, clock }: TestRuntime) {
  fakes.relayListClient.behavior.lineIntervalMs = 50;
  void serverList.refresh();
  await clock.advanceBy(1_000);
}

/** Puts every relay `latencyMs` away, behind a queue that the list's download fills. */
export function setLinkLatency({ engine, fakes }: TestRuntime, latencyMs: number) {
  engine.behavior.getServerBehavior = () => ({
    latencyMs: latencyMs + (fakes.relayListClient.isSending ? QUEUE_DELAY_MS : 0),
  });
}

/** Taps Connect, and returns the time until the first login starts. */
export async function measureSearchMs({ connection, engine, clock }: TestRuntime) {
  const startTimeMs = clock.getElapsedMs();
  const loginCount = engine.startedIps.length;
  connection.connect();
  await clock.advanceUntil(() => engine.startedIps.length > loginCount);
  return clock.getElapsedMs() - startTimeMs;
}

export function listLoggedFailures({ eventLog }: TestRuntime, operation: string) {
  return eventLog.store
    .getState()
    .entries.map((entry) => entry.event)
    .filter((event) => event.type === 'failure' && event.operation === operation);
}

import { getErrorCause } from '@/diagnostics/event-log';
import { sleep } from '@/time/sleep';

import { checkConsent, requestConsent } from './consent';
import { awaitAnswer, diagnoseStall } from './link-probes';
import { logIn } from './log-in';
import type { TaskContext } from './task-context';
import type { SearchTask, Task } from '../state-machine/transition';

const FIRST_READ_DELAY_MS = 5_000;
const MAX_READ_DELAY_MS = 5 * 60_000;
const IP_LOOKUP_DELAYS_MS = [0, 2_000, 8_000, 30_000];

/** Rejects only when an engine call does. */
export async function runTask(task: Task, context: TaskContext): Promise<void> {
  const { searches, premium, signal, sendReport } = context;
  switch (task.type) {
    case 'checkConsent':
      return sendReport({
        type: 'consentResolved',
        result: await checkConsent(task.isUnattended, context),
      });
    case 'requestConsent':
      return sendReport({ type: 'consentResolved', result: await requestConsent(context) });
    case 'readSettings':
      return readSettings(context);
    case 'search':
      return findTarget(task, context);
    case 'awaitAnswer':
      return awaitAnswer(task, context);
    case 'logIn':
      return logIn(task, context);
    case 'diagnoseStall':
      return diagnoseStall(task, context);
    case 'lookUpPublicIp':
      return lookUpPublicIp(context);
    case 'maintainSession':
      return searches[task.source].maintainSession(signal);
    case 'verifySubscription':
      return premium.verifyUntilActive(signal);
    case 'awaitEngine':
      return sendReport({ type: 'engineSettled' });
  }
}

async function readSettings({ settings, excludedApps, clock, signal }: TaskContext): Promise<void> {
  for (let delayMs = FIRST_READ_DELAY_MS; !signal.aborted; delayMs *= 2) {
    await Promise.all([settings.load(), excludedApps.load()]);
    await sleep(clock, Math.min(delayMs, MAX_READ_DELAY_MS), signal);
  }
}

async function findTarget(task: SearchTask, context: TaskContext): Promise<void> {
  const { location, avoidedAddresses, lastTarget, prefersLastTarget, isFirstSearch } = task;
  const { searches, avoidedServers, signal, sendReport } = context;
  const avoidedServerIds = avoidedServers.listServerIds();
  const result = await searches[location.selectedSource].findTarget({
    selectedCountry: location.selectedCountry,
    excludedServerIds: task.excludedServerIds.concat(
      task.excludesAvoidedServers ? avoidedServerIds : [],
    ),
    avoidedServerIds,
    avoidedAddresses,
    failedLoginCount: task.failedLoginCount,
    lastTarget,
    prefersLastTarget,
    isFirstSearch,
    signal,
    onBatchStart: (candidateCount) => sendReport({ type: 'batchStarted', candidateCount }),
  });
  sendReport({ type: 'searchFinished', result });
}

async function lookUpPublicIp({
  ipLookup,
  clock,
  eventLog,
  signal,
  sendReport,
}: TaskContext): Promise<void> {
  for (const delayMs of IP_LOOKUP_DELAYS_MS) {
    await sleep(clock, delayMs, signal);
    if (signal.aborted) {
      return;
    }
    try {
      return sendReport({ type: 'publicIpResolved', publicIp: await ipLookup.getPublicIp() });
    } catch (error) {
      eventLog.recordEvent({ type: 'failure', operation: 'ipLookup', cause: getErrorCause(error) });
      sendReport({ type: 'publicIpResolved', publicIp: null });
    }
  }
}

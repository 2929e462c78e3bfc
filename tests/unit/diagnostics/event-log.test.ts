import { SAMPLE_IPS } from '../support/relay-fixtures';
import {
  restartProcess,
  startConnectedRuntime,
  startRuntime,
  type TestRuntime,
} from '../support/test-runtime';

function listEvents({ eventLog }: TestRuntime) {
  return eventLog.store.getState().entries.map((entry) => entry.event);
}

test('records every transition of a connect with its cause', async () => {
  const app = await startConnectedRuntime();

  const transitions = listEvents(app).filter((event) => event.type === 'transition');

  expect(transitions.map(({ cause, state }) => `${cause} -> ${state}`)).toEqual([
    'connect -> checkingConsent',
    'consentResolved -> searching',
    'searchFinished -> awaitingConsent',
    'consentResolved -> loggingIn',
    'loginFinished -> connected',
  ]);
});

test('records why a login failed', async () => {
  const app = await startRuntime();
  app.engine.behavior.getServerBehavior = (ip) =>
    ip === SAMPLE_IPS[0] ? { tunnelFailure: 'noAddress' } : {};

  await app.connect();

  expect(listEvents(app)).toContainEqual({
    type: 'failure',
    operation: 'login',
    cause: 'noAddress',
  });
});

test('records the key of a failed save', async () => {
  const app = await startRuntime();
  app.storage.isFull = true;

  await expect(app.settings.update({ blockAds: true })).rejects.toThrow();

  expect(listEvents(app)).toContainEqual({
    type: 'failure',
    operation: 'storageWrite',
    cause: 'tern.settings',
  });
});

test("records an earlier runtime's crash", async () => {
  const previousApp = await startRuntime();
  const crash = { errorName: 'TypeError', functionNames: ['renderRow'] };
  previousApp.fakes.system.crashRecords.push({ ...crash, atMs: previousApp.clock.now() });

  const app = await restartProcess(previousApp);

  expect(listEvents(app)).toContainEqual({ type: 'javaScriptCrashed', ...crash });
});

test('replaces a cause that is not an identifier', async () => {
  const app = await startRuntime();

  app.eventLog.recordEvent({ type: 'failure', operation: 'probe', cause: 'from /192.168.1.23' });

  expect(listEvents(app)).toEqual([{ type: 'failure', operation: 'probe', cause: 'unknown' }]);
});

test('keeps the last 200 events across a restart', async () => {
  const previousApp = await startRuntime();
  const events = Array.from(
    { length: 250 },
    (_, count) => ({ type: 'failure', operation: 'probe', cause: 'timeout', count }) as const,
  );
  events.forEach((event) => previousApp.eventLog.recordEvent(event));
  await previousApp.clock.advanceBy(1_000);

  const app = await restartProcess(previousApp);

  expect(listEvents(app)).toEqual(events.slice(50));
});

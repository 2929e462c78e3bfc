import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

const FULL_RUN_MS = 22_000;

async function startTest() {
  const app = await renderApp({ route: '/speed-test' });
  await pressButton('Start test', 0);
  return app;
}

test('starts with an empty history', async () => {
  await renderApp({ route: '/speed-test' });

  expect(screen.getByText('No results yet')).toBeVisible();
});

test.each([
  [100, 'Measuring latency'],
  [5_000, 'Mbps download'],
  [15_000, 'Mbps upload'],
])('after %d ms the gauge shows "%s"', async (elapsedMs, expectedCaption) => {
  await startTest();

  await advanceTime(elapsedMs);

  expect(screen.getByText(expectedCaption)).toBeVisible();
});

test('shows the live download rate in the gauge and below it', async () => {
  const { fakes } = await startTest();
  fakes.speedTestClient.link.variation = 0;

  await advanceTime(7_000);

  expect(screen.getAllByText(/^4[789]\.\d/)).toHaveLength(2);
});

test('adds a finished run to the history', async () => {
  await startTest();

  await advanceTime(FULL_RUN_MS);

  expect(screen.getByLabelText(/Without VPN · Download .* latency 38 ms$/)).toBeVisible();
});

test('announces the result to TalkBack', async () => {
  await startTest();

  await advanceTime(FULL_RUN_MS);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Download [\d.]+ Mbps, upload [\d.]+ Mbps, latency 38 ms$/),
  );
});

test('Cancel stops the run and saves nothing', async () => {
  await startTest();
  await advanceTime(3_000);

  await pressButton('Cancel', FULL_RUN_MS);

  expect(screen.getByText('Test cancelled')).toBeVisible();
  expect(screen.getByText('No results yet')).toBeVisible();
});

test('leaving the screen stops the transfers', async () => {
  const { fakes } = await startTest();
  await advanceTime(3_000);

  await pressButton('Back');

  expect(fakes.speedTestClient.activeTransferCount).toBe(0);
});

test('reports a result that could not be saved', async () => {
  const { fakes } = await startTest();
  await advanceTime(19_000);

  jest.spyOn(fakes.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  expect(await screen.findByText(/Couldn't save/)).toBeVisible();
});

test('offers another run after a failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { startScenario } = await renderApp({ route: '/speed-test' });

  await startScenario('speed-failed');
  warn.mockRestore();

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't finish the test/);
  expect(screen.getByRole('button', { name: 'Test again' })).toBeEnabled();
});

test.each([
  ['speed-interrupted', 'Your connection changed'],
  ['speed-metered', 'This uses your data plan'],
])('the scenario %s shows "%s" and allows a run', async (scenarioName, expectedTitle) => {
  const { startScenario } = await renderApp({ route: '/speed-test' });

  await startScenario(scenarioName);

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByRole('button', { name: /Start test|Test again/ })).toBeEnabled();
});

test.each([
  ['speed-offline', "You're offline"],
  ['wifi-sign-in', 'This Wi-Fi needs a sign-in'],
  ['drop-without-auto-reconnect', 'Internet is paused'],
  ['awaiting-permission', 'Waiting for the VPN'],
])('the scenario %s shows "%s" and refuses a run', async (scenarioName, expectedTitle) => {
  const { startScenario } = await renderApp({ route: '/speed-test' });

  await startScenario(scenarioName);

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
});

test('says what a result is good for', async () => {
  await startTest();

  await advanceTime(FULL_RUN_MS);

  expect(screen.getByText('Great for 4K video and calls')).toBeVisible();
});

test('deleting the result of the last run clears the gauge', async () => {
  await startTest();
  await advanceTime(FULL_RUN_MS);

  await pressButton(/^Delete result/);

  expect(within(screen.getByTestId('speed-gauge')).getByText('0.0')).toBeVisible();
});

test('a slow result offers Change server, which moves the session', async () => {
  const { runtime, startScenario } = await renderApp({ route: '/speed-test' });
  await startScenario('speed-slow-relay', 40_000);
  const { serverId } = runtime.connection.store.getState();

  await pressButton('Change server', 10_000);

  expect(runtime.connection.store.getState().serverId).not.toBe(serverId);
  expect(screen.queryByText(/slow side/)).toBeNull();
});

test('a failure without the VPN blames no server', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { startScenario } = await renderApp({ route: '/speed-test' });

  await startScenario('speed-failed-without-vpn');
  warn.mockRestore();

  expect(screen.getByRole('alert')).toHaveTextContent(/Check your Wi-Fi or mobile data/);
  expect(screen.queryByText(/server|location/)).toBeNull();
});

import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { pressButton } from './support/press-button';
import { advanceTime } from './support/render-app';
import { renderScenario } from './support/render-scenario';

async function openConnectionScreen(...scenarioArguments: Parameters<typeof renderScenario>) {
  const app = await renderScenario(...scenarioArguments);
  await pressButton(/^Public IP/);
  return app;
}

test.each([
  ['connected', 'Run by a volunteer, who keeps logs', 'SSTP over TLS'],
  ['premium-connected', 'Premium server, run by Tern', 'WireGuard'],
])(
  'scenario %s names who runs the server, and the protocol',
  async (scenario, operator, protocol) => {
    await openConnectionScreen(scenario);

    expect(screen.getByText(operator)).toBeVisible();
    expect(screen.getByText(protocol)).toBeVisible();
  },
);

describe('traffic', () => {
  test('shows the rates and totals of the counters', async () => {
    const { fakes } = await renderScenario('connected');
    const startTimeMs = Date.now();
    jest.spyOn(fakes.engine, 'getTrafficCounters').mockImplementation(async () => ({
      receivedBytes: 1_550 * (Date.now() - startTimeMs),
      sentBytes: 21_000_000,
    }));

    await pressButton(/^Public IP/);

    expect(screen.getByText('12.4 Mbps')).toBeVisible();
    expect(screen.getByText('21 MB in total')).toBeVisible();
  });

  test('says so when there is none yet', async () => {
    await openConnectionScreen('no-traffic');

    expect(screen.getByText('No traffic yet')).toBeVisible();
  });

  test.each(['Back', 'Test speed'])('is not polled after %s', async (buttonName) => {
    const { fakes } = await openConnectionScreen('connected');
    await pressButton(buttonName);
    const getTrafficCounters = jest.spyOn(fakes.engine, 'getTrafficCounters');

    await advanceTime(5_000);

    expect(getTrafficCounters).not.toHaveBeenCalled();
  });

  test('is not polled in the background', async () => {
    const { fakes } = await openConnectionScreen('connected');
    act(() => fakes.isInForeground.setState(false));
    const getTrafficCounters = jest.spyOn(fakes.engine, 'getTrafficCounters');

    await advanceTime(5_000);

    expect(getTrafficCounters).not.toHaveBeenCalled();
  });
});

test('copies the public IP', async () => {
  const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
  const { fakes } = await openConnectionScreen('connected');

  await pressButton(/^Public IP/);

  expect(setString).toHaveBeenCalledWith(fakes.engine.tunnel!.ip);
});

test.each([
  ['2 apps bypass the VPN', '/split-tunnel'],
  ['Kill switch is off', '/settings'],
])('the exception "%s" leads to %s', async (rowName, expectedPathname) => {
  const { getPathname } = await openConnectionScreen('all-exceptions');

  await pressButton(rowName);

  expect(getPathname()).toBe(expectedPathname);
});

test('explains a weak connection', async () => {
  await openConnectionScreen('weak-connection');

  expect(screen.getByText(/^The server isn't answering/)).toBeVisible();
});

test('claims no protection during a reconnect without the kill switch', async () => {
  await renderScenario('drop-without-kill-switch', { route: '/connection' });

  // Logins may block traffic for this long, also without the kill switch.
  await advanceTime(10_000);

  expect(screen.getByText('Not protected right now')).toBeVisible();
  expect(screen.queryByText('All your apps use the VPN')).toBeNull();
});

test('says when the session has ended', async () => {
  const { runtime } = await openConnectionScreen('connected');

  act(() => runtime.connection.disconnect());

  expect(await screen.findByText('This session has ended')).toBeVisible();
});

test('does not call a snoozed session ended', async () => {
  await renderScenario('snoozed', { route: '/connection' });

  expect(screen.getByRole('heading', { name: 'The VPN is snoozed' })).toBeVisible();
});

test('has no Test speed button in a build without the speed test', async () => {
  await openConnectionScreen('connected', {
    prepare: (fakes) => (fakes.config = { ...fakes.config, speedTest: null }),
  });

  expect(screen.queryByRole('button', { name: 'Test speed' })).toBeNull();
});

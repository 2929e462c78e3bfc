import { screen } from '@testing-library/react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { renderScenario } from './support/render-scenario';
import { NETWORKS } from '../../dev/fakes/sample-networks';

const ALL_RETRIES_MS = 120_000;

test.each([
  ['list-error-page', "Couldn't load servers"],
  ['no-servers', 'No server answered'],
  ['no-servers-in-country', 'No servers in this country right now'],
  ['invalid-certificates', 'Server identity could not be verified.'],
  ['drop-without-auto-reconnect', 'The connection dropped'],
  ['premium-connect-unreachable', "Couldn't reach Premium servers"],
])('scenario %s shows "%s" with Retry', async (scenario, expectedTitle) => {
  await renderScenario(scenario);

  expect(screen.getByRole('alert', { name: expectedTitle })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('explains an engine failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  await renderScenario('engine-failure');
  warn.mockRestore();

  expect(screen.getByRole('alert', { name: "Android couldn't start the VPN" })).toBeVisible();
});

test('Retry connects once a server answers', async () => {
  const { fakes } = await renderScenario('no-servers');
  fakes.engine.behavior.getServerBehavior = () => ({});

  await pressButton('Retry');

  expect(await screen.findByText('Connected')).toBeVisible();
});

test('Use Fastest connects to another country', async () => {
  await renderScenario('no-servers-in-country');

  await pressButton('Use Fastest');

  expect(await screen.findByText(/^JP · Volunteer server/)).toBeVisible();
});

test.each(['all-relays-drop', 'drop-without-auto-reconnect'])(
  'scenario %s says that internet is paused',
  async (scenario) => {
    await renderScenario(scenario);

    expect(screen.getByText('Internet is paused')).toBeVisible();
  },
);

test('says that internet is still paused after the last retry', async () => {
  await renderScenario('all-relays-drop');

  await advanceTime(ALL_RETRIES_MS);

  expect(screen.getByRole('alert', { name: "Couldn't reconnect" })).toHaveTextContent(
    /Internet is paused/,
  );
});

test('Disconnect unblocks traffic', async () => {
  const { fakes } = await renderScenario('all-relays-drop');

  await pressButton('Disconnect');

  expect(fakes.engine.isTrafficBlocked).toBe(false);
});

test('warns that traffic is unprotected during a reconnect without the kill switch', async () => {
  await renderScenario('drop-without-kill-switch');

  // Logins may block traffic for this long, also without the kill switch.
  await advanceTime(10_000);

  expect(screen.getByText('Not protected right now')).toBeVisible();
  expect(screen.queryByText('Internet is paused')).toBeNull();
});

test('waits for a network after a tap while offline', async () => {
  await renderApp({ prepare: (fakes) => fakes.engine.setNetwork(NETWORKS.none) });

  await pressButton('Connect, Not protected');

  expect(screen.getByText('Waiting for a network')).toBeVisible();
});

test('Sign in to Wi-Fi keeps other apps blocked', async () => {
  const { fakes } = await renderScenario('wifi-sign-in');

  await pressButton('Sign in to Wi-Fi');

  expect(fakes.engine.isTrafficBlocked).toBe(true);
});

test('a sign-in page that does not load can be given a two-minute snooze', async () => {
  await renderScenario('wifi-sign-in');

  await pressButton('Snooze 2 min');

  expect(screen.getByText(/^Back on in 1:5\d$/)).toBeVisible();
});

test.each([
  ['wifi-sign-in', 'Sign in to Wi-Fi', 'wifiSignIn'],
  ['wifi-sign-in-under-lockdown', 'VPN settings', 'vpnSettings'],
  ['invalid-certificates', 'Check the date', 'dateSettings'],
])('in scenario %s, "%s" opens %s', async (scenario, buttonName, expectedScreen) => {
  const { fakes } = await renderScenario(scenario);

  await pressButton(buttonName);

  expect(fakes.system.openedScreens).toEqual([expectedScreen]);
});

test('Turn off ad blocking connects when the filtering DNS is unreachable', async () => {
  await renderScenario('filtering-dns-unreachable');
  await advanceTime(ALL_RETRIES_MS);

  await pressButton('Turn off ad blocking');

  expect(screen.getByText('Connected')).toBeVisible();
});

test('Allow the VPN connects after auto-connect found no consent', async () => {
  await renderScenario('auto-connect-no-consent');

  await pressButton('Allow the VPN');

  expect(screen.getByText('Connected')).toBeVisible();
});

test('says that auto-connect left another VPN running', async () => {
  await renderScenario('auto-connect-other-vpn');

  expect(screen.getByText('Another VPN is running')).toBeVisible();
});

test('unreadable settings lead to Settings', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { getPathname } = await renderScenario('unreadable-settings-at-start');

  await pressButton('Open Settings');
  warn.mockRestore();

  expect(getPathname()).toBe('/settings');
});

test('an error links to Help', async () => {
  const { getPathname } = await renderScenario('no-servers');

  await pressButton('Help');

  expect(getPathname()).toBe('/help');
});

test('says that a failed country change left the connection up', async () => {
  await renderScenario('failed-country-change');

  expect(screen.getByText("Couldn't switch to Thailand. You're still connected.")).toBeVisible();
  expect(screen.getByText('Japan')).toBeVisible();
});

test('says that another VPN took over', async () => {
  await renderScenario('another-vpn');

  expect(screen.getByText('Another VPN took over.')).toBeVisible();
});

test('Dismiss removes the notice about another VPN', async () => {
  await renderScenario('another-vpn');

  await pressButton('Dismiss');

  expect(screen.queryByText('Another VPN took over.')).toBeNull();
});

test('stays blocked after expiry until the fallback is confirmed', async () => {
  const { fakes } = await renderScenario('premium-expired-while-connected');

  await advanceTime(ALL_RETRIES_MS);

  expect(screen.getByText('Premium has ended')).toBeVisible();
  expect(fakes.engine.isTrafficBlocked).toBe(true);
});

test('connects to the fastest free server when the fallback is confirmed', async () => {
  await renderScenario('premium-expired-while-connected');

  await pressButton('Use a free server');

  expect(await screen.findByText(/^JP · Volunteer server/)).toBeVisible();
});

test('Renew opens Premium', async () => {
  const { getPathname } = await renderScenario('premium-expired-while-connected');

  await pressButton('Renew');

  expect(getPathname()).toBe('/premium');
});

test.each([
  ['premium-revoked-while-connected', 'Premium was revoked'],
  ['premium-replaced-while-connected', 'Premium moved to another phone'],
  ['premium-expiring', 'Add time'],
])('scenario %s shows "%s"', async (scenario, expectedText) => {
  await renderScenario(scenario);

  await advanceTime(ALL_RETRIES_MS);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a replaced phone reconnects with Use on this phone', async () => {
  await renderScenario('premium-replaced-while-connected');
  await advanceTime(ALL_RETRIES_MS);

  await pressButton('Use on this phone', 10_000);

  expect(screen.getByText(/^DE · Premium/)).toBeVisible();
  expect(screen.getByText('Connected')).toBeVisible();
});

test('a subscriber on a network that blocks UDP can choose a volunteer relay', async () => {
  await renderScenario('udp-blocked');
  await advanceTime(ALL_RETRIES_MS);

  await pressButton('Use a free server');

  expect(screen.getByText('Connected')).toBeVisible();
});

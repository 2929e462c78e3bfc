import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './support/render-app';

const getSwitch = (title: string) => screen.getByRole('switch', { name: new RegExp(title) });
const getRow = (title: string) => screen.getByRole('button', { name: new RegExp(title) });

describe.each([
  ['Kill switch', 'killSwitch', true],
  ['Auto-reconnect', 'autoReconnect', true],
  ['Block ads and trackers', 'blockAds', false],
  ['Block IPv6', 'blockIPv6', true],
  ['Local network', 'allowLocalNetwork', false],
] as const)('the switch "%s"', (title, settingName, defaultValue) => {
  test(`starts as ${defaultValue}`, async () => {
    await renderApp({ route: '/settings' });

    expect(screen.getByRole('switch', { name: title, checked: defaultValue })).toBeVisible();
  });

  test('is saved across a restart', async () => {
    const { fakes } = await renderApp({ route: '/settings' });

    fireEvent.press(getSwitch(title));
    screen.unmount();
    const { runtime } = await renderApp({ route: '/settings', storage: fakes.storage });

    expect(runtime.settings.getState()[settingName]).toBe(!defaultValue);
  });
});

describe.each(['/settings', '/split-tunnel'])('the status banner on %s', (route) => {
  test('says that internet is paused after a restart has failed', async () => {
    const { startScenario } = await renderApp({ route });

    await startScenario('settings-restart-failed', 180_000);

    expect(screen.getByText('Internet is paused')).toBeVisible();
  });

  test('is removed once the tunnel has restarted', async () => {
    const { runtime, startScenario } = await renderApp({ route });
    await startScenario('connected');

    await act(() => runtime.settings.update({ blockAds: true }));
    await advanceTime(5_000);

    expect(screen.queryByText(/paused|Switching|Applying/)).toBeNull();
  });
});

describe('system overrides', () => {
  test('have no note by default', async () => {
    await renderApp({ route: '/settings' });
    await advanceTime(1_000);

    expect(screen.queryByText(/overrides this/)).toBeNull();
  });

  test('Private DNS is noted on ad blocking', async () => {
    const { startScenario } = await renderApp({ route: '/settings' });

    await startScenario('system-overrides');
    await advanceTime(1_000);

    expect(getSwitch('Block ads')).toHaveTextContent(/Private DNS overrides this/);
  });

  test('lockdown is noted on split tunnel and local network', async () => {
    const { startScenario } = await renderApp({ route: '/settings' });

    await startScenario('system-overrides');
    await advanceTime(1_000);

    expect(getRow('Split tunnel')).toHaveTextContent(/Block connections without VPN/);
    expect(getSwitch('Local network')).toHaveTextContent(/Block connections without VPN/);
  });
});

describe('shortcuts', () => {
  test.each([
    ['added', /Shortcut added/],
    ['alreadyAdded', /already have this shortcut/],
    ['declined', /Shortcut not added/],
    ['failed', /Couldn't add the shortcut/],
    ['unsupported', /drag Tern into your tiles/],
  ] as const)('the tile result %s shows %s', async (tileResult, expectedText) => {
    const { fakes } = await renderApp({ route: '/settings' });
    fakes.system.behavior.tileResult = tileResult;

    fireEvent.press(getRow('Add Quick Settings tile'));

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test("a widget request points to the launcher's dialog", async () => {
    await renderApp({ route: '/settings' });

    fireEvent.press(getRow('Add widget'));

    expect(await screen.findByText('Confirm when your phone asks')).toBeVisible();
  });

  test('a rejected request asks for another try', async () => {
    const { fakes } = await renderApp({ route: '/settings' });
    jest.spyOn(fakes.system, 'requestAddWidget').mockRejectedValue(new Error('No launcher'));

    fireEvent.press(getRow('Add widget'));

    expect(await screen.findByText(/Couldn't add the shortcut/)).toBeVisible();
  });
});

test.each([
  ['apps-excluded', '2 apps bypass the VPN'],
  ['speed-history', 'Last result 48.2 Mbps'],
  ['always-on-enabled', 'On. Android keeps Tern running'],
])('the scenario %s shows "%s"', async (scenarioName, expectedText) => {
  const { startScenario } = await renderApp({ route: '/settings' });

  await startScenario(scenarioName);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  ['Split tunnel', '/split-tunnel'],
  ['Speed test', '/speed-test'],
  ['Always-on VPN', '/always-on'],
  ['Auto-connect', '/auto-connect'],
  ['Help', '/help'],
  ['Language', '/language'],
  ['Premium', '/premium'],
  ['About and privacy', '/about'],
])('the row "%s" opens %s', async (title, expectedPathname) => {
  const { getPathname } = await renderApp({ route: '/settings' });

  fireEvent.press(getRow(title));
  await advanceTime(1_000);

  expect(getPathname()).toBe(expectedPathname);
});

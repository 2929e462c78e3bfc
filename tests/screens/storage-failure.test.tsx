import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { MemoryStorage } from '../../dev/fakes/memory-storage';

const SETTINGS_TITLE = "Couldn't read your settings";

/** Starts the app with ad blocking saved as on, and waits for the three reads of `keys` to fail. */
async function renderWithUnreadableKeys(keys: string[], route = '/settings') {
  const storage = new MemoryStorage();
  const app = await renderApp({
    route,
    storage,
    settings: { blockAds: true },
    prepare: () => keys.forEach((key) => storage.unreadableKeys.add(key)),
  });
  await advanceTime(2_000);
  return { ...app, storage };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.mocked(console.warn).mockRestore());

test.each([
  ['/settings', 'switch', /Local network/],
  ['/split-tunnel', 'checkbox', /Bank/],
  ['/language', 'radio', /Deutsch/],
])('a failed save on %s reverts the %s and says so', async (route, role, name) => {
  const { startScenario } = await renderApp({ route });
  await startScenario('storage-full');

  fireEvent.press(await screen.findByRole(role, { name }));

  expect(await screen.findByText(/Couldn't save/)).toBeVisible();
  expect(screen.getByRole(role, { name })).not.toBeChecked();
});

test.each([
  ['tern.settings', '/settings', SETTINGS_TITLE],
  ['tern.settings', '/help', SETTINGS_TITLE],
  ['tern.subscription', '/settings', "Couldn't read your subscription"],
  ['tern.excludedApps', '/split-tunnel', "Couldn't read which apps skip the VPN"],
  ['tern.speedTestHistory', '/speed-test', "Couldn't read your speed test results"],
])('an unreadable %s is reported on %s', async (key, route, expectedTitle) => {
  await renderWithUnreadableKeys([key], route);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('Split tunnel lists no app while the exclusions are unknown', async () => {
  await renderWithUnreadableKeys(['tern.excludedApps'], '/split-tunnel');

  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
});

test('Try again loads every record that has become readable', async () => {
  const { storage } = await renderWithUnreadableKeys(['tern.settings', 'tern.excludedApps']);
  storage.unreadableKeys.clear();

  await pressButton('Try again');

  expect(screen.getByRole('switch', { name: /Block ads/ })).toBeChecked();
  expect(screen.queryByText(/Couldn't read/)).toBeNull();
});

test('Try again says when the read fails again', async () => {
  await renderWithUnreadableKeys(['tern.settings']);

  await pressButton('Try again', 0);

  expect(screen.getByText(/That didn't work/)).toBeVisible();
});

test('a cancelled reset keeps the record', async () => {
  const { storage } = await renderWithUnreadableKeys(['tern.settings']);

  await pressButton('Reset');
  await pressButton('Cancel');

  expect(storage.values.get('tern.settings')).toContain('"blockAds":true');
});

test('a confirmed reset deletes only the record that it names', async () => {
  await renderWithUnreadableKeys(['tern.settings', 'tern.excludedApps']);

  await pressButton('Reset');
  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/which apps skip the VPN/);
});

describe('while unreadable settings block traffic', () => {
  async function renderBlockedApp() {
    const storage = new MemoryStorage();
    const previousProcess = await renderApp({ storage });
    await previousProcess.startScenario('connected');
    screen.unmount();
    storage.unreadableKeys.add('tern.settings');

    const { permission, startupPlan } = previousProcess.fakes.engine;
    const app = await renderApp({
      route: '/settings',
      storage,
      prepare: ({ engine }) => Object.assign(engine, { permission, startupPlan }),
    });
    await advanceTime(2_000);
    expect(app.fakes.engine.isTrafficBlocked).toBe(true);
    return app;
  }

  test('a reset lets the session connect', async () => {
    const { runtime } = await renderBlockedApp();

    await pressButton('Reset');
    await pressButton('Delete', 10_000);

    expect(runtime.connection.store.getState().status).toBe('connected');
  });

  test('Disconnect releases it', async () => {
    const { fakes } = await renderBlockedApp();

    fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
    await pressButton('Disconnect');

    expect(fakes.engine.isTrafficBlocked).toBe(false);
  });
});

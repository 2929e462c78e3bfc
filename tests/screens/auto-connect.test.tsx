import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { renderScenario } from './support/render-scenario';
import { NETWORKS } from '../../dev/fakes/sample-networks';

const ROUTE = { route: '/auto-connect' };
const CONSENT_NOTICE = 'Auto-connect needs your OK';
const OFFER = /^Tern can turn on whenever/;

async function selectMode(name: RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(3_000);
}

test('is off by default', async () => {
  await renderApp(ROUTE);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Off/);
});

test('a new user who chooses Public Wi-Fi is protected on the next one', async () => {
  const { fakes } = await renderApp(ROUTE);
  await selectMode(/^Public Wi-Fi/);

  act(() => fakes.engine.setNetwork(NETWORKS.openWifi));
  await advanceTime(5_000);

  expect(fakes.engine.tunnel).not.toBeNull();
});

test('choosing a mode asks for the notification permission', async () => {
  const { fakes } = await renderApp(ROUTE);

  await selectMode(/^Public Wi-Fi/);

  expect(fakes.system.wasNotificationPermissionRequested).toBe(true);
});

test('a new user who chooses Any Wi-Fi on a Wi-Fi connects after consenting', async () => {
  const { fakes } = await renderApp(ROUTE);

  await selectMode(/^Any Wi-Fi/);

  expect(fakes.engine.tunnel).not.toBeNull();
});

test('says so when consent is refused', async () => {
  const { fakes } = await renderApp(ROUTE);
  fakes.engine.behavior.permissionAnswer = 'notGranted';

  await selectMode(/^Public Wi-Fi/);

  expect(screen.getByText(CONSENT_NOTICE)).toBeVisible();
});

test('Allow the VPN removes the notice about consent', async () => {
  await renderScenario('auto-connect-no-consent', ROUTE);

  await pressButton('Allow the VPN');

  expect(screen.queryByText(CONSENT_NOTICE)).toBeNull();
});

test("leads to Android's settings when notifications are refused", async () => {
  const { fakes } = await renderScenario('auto-connect-no-notifications', ROUTE);
  await screen.findByText('Notifications are off');

  await pressButton('Turn on notifications');

  expect(fakes.system.openedScreens).toEqual(['notificationSettings']);
});

test('names the limit of Public Wi-Fi before Android 12', async () => {
  await renderScenario('auto-connect-android-11', ROUTE);

  expect(await screen.findByText(/^Before Android 12/)).toBeVisible();
});

describe("Home's offer", () => {
  test('is not made on a private Wi-Fi', async () => {
    await renderScenario('connected');

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('turns on Public Wi-Fi when accepted', async () => {
    const { runtime } = await renderScenario('auto-connect-offer');

    await pressButton('Turn on');

    expect(runtime.settings.getState().autoConnect).toBe('publicWifi');
  });

  test('is not repeated once declined', async () => {
    await renderScenario('auto-connect-offer');
    expect(screen.getByText(OFFER)).toBeVisible();
    await pressButton('No thanks');

    await pressButton('Connected, Tap to disconnect');
    await pressButton('Connect, Not protected');

    expect(screen.getByText('Connected')).toBeVisible();
    expect(screen.queryByText(OFFER)).toBeNull();
  });
});

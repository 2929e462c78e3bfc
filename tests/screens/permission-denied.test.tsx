import { screen } from '@testing-library/react-native';

import { createSettingsStore } from '@/settings/settings-store';

import { pressButton } from './support/press-button';
import { mountScreens, renderApp } from './support/render-app';

const TITLE = 'Tern needs your OK';

async function denyPermission() {
  const app = await renderApp();
  app.fakes.engine.behavior.permissionAnswer = 'notGranted';
  await pressButton('Connect, Not protected');
  await screen.findByText(TITLE);
  return app;
}

test('acceptance 3: a denied permission is explained, stays idle and is not saved', async () => {
  const { fakes, runtime, getPathname } = await denyPermission();

  const savedSettings = createSettingsStore(fakes);
  await savedSettings.load();
  expect(getPathname()).toBe('/permission-denied');
  expect(runtime.connection.store.getState().status).toBe('idle');
  expect(savedSettings.getState().vpnPermissionGranted).toBe(false);
});

test('Try again returns to Home and connects once the permission is granted', async () => {
  const { fakes } = await denyPermission();
  fakes.engine.behavior.permissionAnswer = 'granted';

  await pressButton('Try again');

  expect(await screen.findByText('Connected')).toBeVisible();
});

test('a second denial opens the explanation again', async () => {
  const { getPathname } = await denyPermission();

  await pressButton('Try again', 0);

  expect(getPathname()).toBe('/');
  expect(await screen.findByText(TITLE)).toBeVisible();
});

test('explains a denial that happened while the app was closed', async () => {
  const { runtime, startScenario } = await renderApp();
  screen.unmount();
  await startScenario('permission-denied');

  await mountScreens(runtime);

  expect(await screen.findByText(TITLE)).toBeVisible();
});

test('Not now returns to an idle Home', async () => {
  await denyPermission();

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Connect, Not protected' })).toBeVisible();
});

test("offers Android's VPN settings when another app holds always-on", async () => {
  const { fakes, startScenario } = await renderApp();
  await startScenario('other-vpn-always-on');

  await pressButton(/VPN settings/);

  expect(fakes.system.openedScreens).toEqual(['vpnSettings']);
});

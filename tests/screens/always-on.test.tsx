import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './support/render-app';

test("explains both of Android's switches", async () => {
  await renderApp({ route: '/always-on' });

  expect(screen.getByText(/Connects Tern when your phone starts/)).toBeVisible();
  expect(screen.getByText(/Allows no internet unless Tern is connected/)).toBeVisible();
});

test('opens the system VPN settings', async () => {
  const { fakes } = await renderApp({ route: '/always-on' });

  fireEvent.press(screen.getByRole('button', { name: 'Open VPN settings' }));

  expect(fakes.system.openedScreens).toEqual(['vpnSettings']);
});

test('says when the system VPN settings cannot open', async () => {
  const { fakes } = await renderApp({ route: '/always-on' });
  fakes.system.behavior.canOpenVpnSettings = false;

  fireEvent.press(screen.getByRole('button', { name: 'Open VPN settings' }));

  expect(await screen.findByText(/Couldn't open Android settings/)).toBeVisible();
});

test('says when always-on is set up', async () => {
  const { startScenario } = await renderApp({ route: '/always-on' });

  await startScenario('always-on-enabled');

  expect(await screen.findByText('Always-on is set up')).toBeVisible();
});

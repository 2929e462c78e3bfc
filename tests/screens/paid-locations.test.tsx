import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx'))
  .map((path) => basename(path, '.tsx'))
  .filter((name) => /^[a-z]/.test(name))
  .map((name) => (name === 'index' ? '/' : `/${name}`));

test.each(ROUTES)('a free user on %s causes no operator request', async (route) => {
  const { fakes } = await renderApp({ route });

  await advanceTime(10_000);

  expect(fakes.operator.requests).toEqual([]);
});

test('acceptance 11: an active subscription unlocks Premium locations, and WireGuard connects', async () => {
  const { fakes, startScenario } = await renderApp({ route: '/locations' });
  const startWireGuardTunnel = jest.spyOn(fakes.engine, 'startWireGuardTunnel');
  await startScenario('premium-active');
  await advanceTime(1_000);

  await pressButton(/^Switzerland/);
  await pressButton(/^Connect/);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(startWireGuardTunnel).toHaveBeenCalledTimes(1);
});

test('a revoked subscription locks Premium locations again', async () => {
  const { fakes, startScenario } = await renderApp();
  await startScenario('premium-active');
  fakes.operator.behavior.isRevoked = true;

  act(() => router.navigate('/locations'));

  expect(await screen.findByRole('button', { name: /^Premium servers/ })).toBeOnTheScreen();
});

test('after expiry, Home connects to a free server once the user confirms', async () => {
  const { runtime, startScenario } = await renderApp();
  await startScenario('premium-expired-while-connected');
  expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();

  await pressButton('Use a free server');

  expect(runtime.connection.store.getState()).toMatchObject({
    status: 'connected',
    serverSource: 'free',
  });
});

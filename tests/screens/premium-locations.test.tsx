import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { renderLocations } from './support/render-locations';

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

describe('Premium section', () => {
  test('opens the offer while locked', async () => {
    const { getPathname } = await renderLocations();

    await pressButton('Premium servers');

    expect(getPathname()).toBe('/premium');
  });

  test('has one row per country for a subscriber, with its measured ping', async () => {
    const { startScenario } = await renderLocations();

    await startScenario('premium-active');

    expect(await screen.findByText(/Frankfurt, Berlin · 27 ms/)).toBeVisible();
  });

  test('says that a country is being measured', async () => {
    const { fakes, startScenario } = await renderLocations();
    jest.spyOn(fakes.engine, 'probeGateway').mockReturnValue(new Promise(() => {}));

    await startScenario('premium-active');

    expect(await screen.findByText(/Zürich · measuring…/)).toBeVisible();
  });

  test('keeps the row of a selected country that has no gateway', async () => {
    const { runtime, startScenario } = await renderLocations();
    await startScenario('premium-active');

    await act(() =>
      runtime.connection.selectLocation({ selectedCountry: 'IS', selectedSource: 'premium' }),
    );

    expect(await screen.findByRole('button', { name: 'Iceland' })).toHaveTextContent(/No servers/);
  });

  test('is absent from a build without Premium', async () => {
    await renderLocations({ prepare: (fakes) => Object.assign(fakes, { premiumServices: null }) });

    expect(screen.getByText('Japan')).toBeVisible();
    expect(screen.queryByText(/Premium/)).toBeNull();
  });

  test('is searched by city', async () => {
    const { startScenario } = await renderLocations();
    await startScenario('premium-active');
    await screen.findByText('Switzerland');

    fireEvent.changeText(screen.getByLabelText(/^Search/), 'zurich');

    expect(screen.getByText('Switzerland')).toBeVisible();
    expect(screen.queryByText('Germany')).toBeNull();
  });

  test('keeps its rows after a failed refresh', async () => {
    const { fakes, startScenario } = await renderLocations();
    await startScenario('premium-active');
    await screen.findByText('Switzerland');
    fakes.operator.behavior.isReachable = false;

    await pressButton(/^(Refresh|Updated)/);

    expect(screen.getByText('Switzerland')).toBeVisible();
  });

  test('loads with Retry after the operator was unreachable', async () => {
    const { fakes, startScenario } = await renderLocations();
    await startScenario('premium-unreachable');
    await screen.findByText("Couldn't reach Premium servers");
    fakes.operator.behavior.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByText('Germany')).toBeVisible();
  });

  test('shows a notice when the gateway list is empty', async () => {
    const { runtime, startScenario } = await renderLocations();
    jest.spyOn(runtime.premium!, 'listServers').mockResolvedValue([]);

    await startScenario('premium-active');

    expect(await screen.findByText('No Premium servers right now')).toBeVisible();
  });
});

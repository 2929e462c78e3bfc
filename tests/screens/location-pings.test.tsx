import { act, screen } from '@testing-library/react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { renderLocations } from './support/render-locations';
import { renderScenario } from './support/render-scenario';
import { NETWORKS } from '../../dev/fakes/sample-networks';

function getRow(name: string) {
  return screen.getByRole('button', { name });
}

test("shows this phone's measurement, not the list's 2 ms", async () => {
  await renderLocations();

  expect(getRow('Japan')).toHaveTextContent(/41 servers · 9 ms/);
});

test('says that a country is being measured', async () => {
  const { startScenario } = await renderLocations();

  await startScenario('measuring-pings', 1_000);

  expect(getRow('Thailand')).toHaveTextContent(/6 servers · measuring…/);
});

test('says that a country is not answering', async () => {
  await renderScenario('country-not-answering', { route: '/locations' });

  await advanceTime(1_000);

  expect(getRow('Thailand')).toHaveTextContent(/6 servers · not answering/);
});

test('probes nothing until Locations is opened', async () => {
  const { fakes } = await renderApp();

  await advanceTime(5_000);

  expect(fakes.engine.probedIps).toEqual([]);
});

test('probes nothing after a handover in the background', async () => {
  const { fakes } = await renderLocations();
  fakes.engine.probedIps.length = 0;
  act(() => fakes.isInForeground.setState(false));

  act(() => fakes.engine.setNetwork(NETWORKS.mobile));

  expect(fakes.engine.probedIps).toEqual([]);
});

describe('with a paid selection', () => {
  test('opening the screen probes no relay', async () => {
    const { fakes } = await renderLocations({ settings: { selectedSource: 'premium' } });

    expect(getRow('Thailand')).toHaveTextContent(/6 servers$/);
    expect(fakes.engine.probedIps).toEqual([]);
  });

  test('a refresh measures the free countries', async () => {
    await renderLocations({ settings: { selectedSource: 'premium' } });

    await pressButton(/^Refresh the list/);

    expect(await screen.findByText(/6 servers · 64 ms/)).toBeVisible();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { renderLocations } from './support/render-locations';
import { renderScenario } from './support/render-scenario';
import type { FakeServices } from '../../dev/fakes/fake-services';
import { NETWORKS } from '../../dev/fakes/sample-networks';

function enableAirplaneMode(fakes: FakeServices) {
  fakes.engine.setNetwork(NETWORKS.none);
}

test("acceptance 6: airplane mode with no cache shows Couldn't load servers and Retry", async () => {
  await renderLocations({ prepare: enableAirplaneMode });

  expect(screen.getByText("Couldn't load servers")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test.each([
  ['offline', /You're offline/],
  ['list-behind-sign-in', /Sign in to this Wi-Fi first/],
  ['list-error-page', /may block the server list/],
  ['list-wrong-date', /date may be wrong/],
])('names the cause of a missing list in the scenario %s', async (name, expectedText) => {
  await renderScenario(name, { route: '/locations' });

  await advanceTime(1_000);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('known relays do not stand in for a list of over 24 hours', async () => {
  const { fakes } = await renderLocations();

  fakes.shiftDate(25 * 60 * 60_000);
  await advanceTime(60_000);

  expect(screen.getByText("Couldn't load servers")).toBeVisible();
});

test('Retry loads the list', async () => {
  const { fakes } = await renderLocations({
    prepare: ({ relayListClient }) => (relayListClient.behavior.responseText = '<html></html>'),
  });
  fakes.relayListClient.resetBehavior();

  await pressButton('Retry');

  expect(await screen.findByText('Japan')).toBeVisible();
});

test('loads the list when the network returns', async () => {
  const { fakes } = await renderLocations({ prepare: enableAirplaneMode });

  act(() => fakes.engine.setNetwork(NETWORKS.wifi));

  expect(await screen.findByText('Japan')).toBeVisible();
});

test('shows a skeleton until the first list arrives', async () => {
  await renderApp({ route: '/locations' });

  expect(screen.getByRole('progressbar', { name: 'Loading servers' })).toBeVisible();
});

describe('list age', () => {
  test('shows "just now" during the first minute', async () => {
    await renderLocations();

    expect(screen.getByText('Updated just now')).toBeVisible();
  });

  test('shows how long ago the list was fetched', async () => {
    await renderLocations();

    await advanceTime(4 * 60_000 + 15_000);

    expect(screen.getByText('Updated 4 minutes ago')).toBeVisible();
  });

  test('labels an old list as cached when the fetch fails', async () => {
    const { startScenario } = await renderLocations();

    await startScenario('offline-with-cache');

    expect(screen.getByText('List cached 3 hours ago')).toBeVisible();
    expect(screen.getByText('Japan')).toBeVisible();
  });

  test('labels a recent list as cached after an offline launch', async () => {
    const { fakes } = await renderLocations();
    screen.unmount();

    await renderLocations({ storage: fakes.storage, prepare: enableAirplaneMode });

    expect(screen.getByText(/cached/)).toBeVisible();
  });
});

describe('refresh', () => {
  test('a pull fetches the list again and keeps the rows meanwhile', async () => {
    const { fakes } = await renderLocations();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(0);

    expect(fakes.relayListClient.requestCount).toBe(2);
    expect(screen.getByText('Updating…')).toBeVisible();
    expect(screen.getByText('Japan')).toBeVisible();
  });

  test('reports a failure', async () => {
    const { fakes } = await renderLocations();
    fakes.relayListClient.behavior.responseText = '';

    await pressButton(/^Refresh the list/);

    expect(await screen.findByText("Couldn't refresh the list.")).toBeVisible();
  });

  test('sends nothing to the operator without a subscription', async () => {
    const { runtime } = await renderLocations();
    const listServers = jest.spyOn(runtime.premium!, 'listServers');

    await pressButton(/^Refresh the list/);

    expect(listServers).not.toHaveBeenCalled();
  });
});

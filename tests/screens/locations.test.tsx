import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { FakeServices } from '../../dev/fakes/fake-services';
import { NETWORKS } from '../../dev/fakes/fake-vpn-engine';
import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

async function renderLocations(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: '/locations', ...options });
  await advanceTime(1_000);
  return app;
}

function enableAirplaneMode(fakes: FakeServices) {
  fakes.engine.setNetwork(NETWORKS.none);
}

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

function listFavoriteLabels() {
  return screen.queryAllByLabelText(/favorites$/).map((button) => button.props.accessibilityLabel);
}

test('acceptance 2: picking Korea from a search reconnects, and Home shows KR', async () => {
  const { runtime, startScenario, getPathname } = await renderApp();
  await startScenario('connected');
  await pressButton('Japan');

  enterQuery('kor');
  await pressButton('South Korea');

  expect(await screen.findByText('KR · 27 ms')).toBeVisible();
  expect(getPathname()).toBe('/');
  expect(runtime.connection.store.getState()).toMatchObject({
    status: 'connected',
    countryCode: 'KR',
  });
});

test("acceptance 6: airplane mode with no cache shows Couldn't load servers and Retry", async () => {
  await renderLocations({ prepare: enableAirplaneMode });

  expect(screen.getByText("Couldn't load servers")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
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

test('shows the server count and the best ping of a country', async () => {
  await renderLocations();

  expect(screen.getByRole('button', { name: 'Thailand' })).toHaveTextContent(/6 servers · 64 ms/);
});

test('shows no ping for a country that has none', async () => {
  await renderLocations();

  expect(screen.getByRole('button', { name: 'Peru' })).toHaveTextContent(/1 server$/);
});

test('keeps the selected country after a restart', async () => {
  const { fakes } = await renderLocations();
  await pressButton('Thailand');

  screen.unmount();
  await renderLocations({ storage: fakes.storage });

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Thailand/);
});

test('reports a selection that could not be saved', async () => {
  const { fakes } = await renderLocations();
  jest.spyOn(fakes.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Thailand');

  expect(screen.getByText(/^Couldn't save this change/)).toBeVisible();
});

test('moves a favorite to the top of the list', async () => {
  await renderLocations();

  await pressButton('Add Vietnam to favorites');

  expect(listFavoriteLabels()[0]).toBe('Remove Vietnam from favorites');
});

test('removes a favorite', async () => {
  const { runtime } = await renderLocations({ settings: { favoriteCountries: ['VN', 'TH'] } });

  await pressButton('Remove Vietnam from favorites');

  expect(runtime.settings.getState().favoriteCountries).toEqual(['TH']);
});

describe('search', () => {
  test('lists only the matching countries', async () => {
    await renderLocations();

    enterQuery(' KR ');

    expect(listFavoriteLabels()).toEqual(['Add South Korea to favorites']);
  });

  test("matches names in the app's language", async () => {
    await renderLocations({ languageTags: ['fr-FR'] });

    enterQuery('coree');

    expect(screen.getByText('Corée du Sud')).toBeVisible();
  });

  test('offers the full list when nothing matches', async () => {
    await renderLocations();
    enterQuery('atlantis');

    await pressButton('Show all countries');

    expect(screen.getByText('Japan')).toBeVisible();
  });
});

describe('list age', () => {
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
    const listServers = jest.spyOn(runtime.premium, 'listServers');

    await pressButton(/^Refresh the list/);

    expect(listServers).not.toHaveBeenCalled();
  });
});

describe('Premium section', () => {
  test('opens the offer while locked', async () => {
    const { getPathname } = await renderLocations();

    await pressButton('Premium servers');

    expect(getPathname()).toBe('/premium');
  });

  test('has one row per country for a subscriber', async () => {
    const { startScenario } = await renderLocations();

    await startScenario('premium-active');

    expect(await screen.findByRole('button', { name: 'Germany' })).toHaveTextContent(
      /Frankfurt · Berlin/,
    );
  });

  test('loads with Retry after the operator was unreachable', async () => {
    const { fakes, startScenario } = await renderLocations();
    await startScenario('premium-unreachable');
    await screen.findByText("Couldn't reach Premium servers");
    fakes.operator.behavior.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByText('Germany')).toBeVisible();
  });

  test('says so when no gateway is up', async () => {
    const { runtime, startScenario } = await renderLocations();
    jest.spyOn(runtime.premium, 'listServers').mockResolvedValue([]);

    await startScenario('premium-active');

    expect(await screen.findByText('No Premium servers right now')).toBeVisible();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { FASTEST_FREE } from '@/settings/location-selection';

import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';
import { renderLocations } from './support/render-locations';
import { renderScenario } from './support/render-scenario';
import type { MemoryStorage } from '../../dev/fakes/memory-storage';

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

function listFavoriteLabels() {
  return screen.queryAllByLabelText(/favorites$/).map((button) => button.props.accessibilityLabel);
}

test('acceptance 2: selecting Korea from a search reconnects, and Home shows KR', async () => {
  const { runtime, startScenario, getPathname } = await renderApp();
  await startScenario('connected');
  await pressButton('Japan');

  enterQuery('kor');
  await pressButton('South Korea');

  expect(await screen.findByText(/^KR · .*27 ms$/)).toBeVisible();
  expect(getPathname()).toBe('/');
  expect(runtime.connection.store.getState()).toMatchObject({
    status: 'connected',
    countryCode: 'KR',
  });
});

test('labels the country of the connected server', async () => {
  await renderScenario('connected', { route: '/locations' });

  expect(screen.getByRole('button', { name: 'Japan' })).toHaveTextContent(/Connected/);
});

test.each([
  ['selected', 'Germany'],
  ['favorite', 'United Kingdom'],
])('a %s country without a server keeps its row', async (_description, name) => {
  await renderScenario('countries-without-servers', { route: '/locations' });

  expect(screen.getByRole('button', { name })).toHaveTextContent(/No servers right now/);
});

test('says that internet is paused while traffic is blocked', async () => {
  await renderScenario('network-lost', { route: '/locations' });

  expect(screen.getByText(/paused/)).toBeVisible();
});

test('a subscriber who has chosen the free Fastest sees it selected', async () => {
  const { runtime } = await renderScenario('premium-active', { route: '/locations' });

  await act(() => runtime.connection.selectLocation(FASTEST_FREE));

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Fastest/);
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
  jest.spyOn(console, 'warn').mockImplementation();
  (fakes.storage as MemoryStorage).isFull = true;

  await pressButton('Thailand');

  expect(screen.getByText(/^Couldn't save this change/)).toBeVisible();
});

test('moves a favorite to the top of the list', async () => {
  await renderLocations();

  await pressButton('Add Vietnam to favorites');

  expect(listFavoriteLabels()[0]).toBe('Remove Vietnam from favorites');
});

test('keeps both of two favorites that are added before a render', async () => {
  const { runtime } = await renderLocations();

  await act(async () => {
    fireEvent.press(screen.getByLabelText('Add Vietnam to favorites'));
    fireEvent.press(screen.getByLabelText('Add Thailand to favorites'));
  });

  expect(runtime.settings.getState().favoriteCountries).toEqual(['VN', 'TH']);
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

  test('a country without a server is not called a typo', async () => {
    await renderLocations();

    enterQuery('Germany');

    expect(screen.getByRole('button', { name: 'Germany' })).toHaveTextContent(/No servers/);
    expect(screen.queryByText(/spelling/)).toBeNull();
  });

  test('offers the full list when nothing matches', async () => {
    await renderLocations();
    enterQuery('atlantis');

    await pressButton('Show all countries');

    expect(screen.getByText('Japan')).toBeVisible();
  });
});

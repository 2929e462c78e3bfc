import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';
import { renderLocations } from './support/render-locations';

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

  expect(await screen.findByText('KR · 27 ms')).toBeVisible();
  expect(getPathname()).toBe('/');
  expect(runtime.connection.store.getState()).toMatchObject({
    status: 'connected',
    countryCode: 'KR',
  });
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

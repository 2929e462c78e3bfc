import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState } from 'react-native';

import * as wordmarkModule from '@/components/common/wordmark';
import { LANGUAGES } from '@/i18n/languages';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

jest.mock('expo-splash-screen');

const MINUTE_MS = 60_000;

function resumeApp() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
}

beforeEach(() => jest.clearAllMocks());

test('keeps the splash screen while the stored settings are loading', async () => {
  await renderApp({
    prepare: ({ storage }) => jest.spyOn(storage, 'getItem').mockReturnValue(new Promise(() => {})),
  });

  await advanceTime(10_000);

  expect(hideSplashScreen).not.toHaveBeenCalled();
  expect(screen.queryByText('Connect')).toBeNull();
});

test('hides the splash screen once the stored settings have loaded', async () => {
  await renderApp();

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test.each([
  ['Locations', '/locations'],
  ['Settings', '/settings'],
])('the %s tab opens %s', async (name, expectedPathname) => {
  const { getPathname } = await renderApp();

  fireEvent.press(screen.getByRole('tab', { name }));

  expect(await screen.findByRole('tab', { name })).toBeSelected();
  expect(getPathname()).toBe(expectedPathname);
});

test('fetches the relay list at launch', async () => {
  const { fakes } = await renderApp();

  expect(fakes.relayListClient.requestCount).toBe(1);
});

test.each([
  [30, 1],
  [61, 2],
])('resuming after %i minutes gives %i list requests in total', async (minutes, expectedCount) => {
  const { fakes } = await renderApp();
  await advanceTime(minutes * MINUTE_MS);

  resumeApp();
  await advanceTime(0);

  expect(fakes.relayListClient.requestCount).toBe(expectedCount);
});

test.each(LANGUAGES)('acceptance 12: launches in the device language %s', async (language) => {
  const { runtime } = await renderApp({ languageTags: [language] });

  // Reads the locale file itself, because `t` would fall back to English.
  const getMessage = (key: string) => runtime.i18n.getResource(language, 'translation', key);
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(getMessage('tabs.home'));
  expect(screen.getByText(getMessage('connection.notProtected'))).toBeVisible();
});

test('follows a device language that changed in the background', async () => {
  const languageTags = ['en-US'];
  await renderApp({ languageTags, settings: { selectedCountry: 'KR' } });

  languageTags[0] = 'de-DE';
  resumeApp();

  expect(await screen.findByText('Südkorea')).toBeVisible();
});

test('Android back leads from a deep link to Home', async () => {
  const { getPathname } = await renderApp({ route: '/about' });

  act(() => router.back());

  expect(getPathname()).toBe('/');
});

test('an unknown route offers Home', async () => {
  await renderApp({ route: '/no-such-screen' });

  await pressButton('Go to Home');

  expect(screen.getByText('Not protected')).toBeVisible();
});

test('Retry recovers from a render error', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const renderWordmark = jest.spyOn(wordmarkModule, 'Wordmark').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await renderApp();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  renderWordmark.mockRestore();
  logError.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Not protected')).toBeVisible();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { renderApp } from './support/render-app';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

test.each([
  [
    'who sees what',
    [
      /^Sees your real IP address/,
      /the traffic that it forwards/,
      /who run Tern choose it/,
      /who run Tern choose this website/,
    ],
  ],
  [
    'logging',
    [
      /can see traffic that isn't encrypted/,
      /three months or more/,
      /two weeks or more/,
      /authorities/,
    ],
  ],
  [
    'data',
    [
      /sends nothing to the people who run Tern/,
      /purchase token, a random device ID and a public key/,
      /keep no traffic logs/,
      /tells you your IP address/,
      /never alters, injects or redirects/,
    ],
  ],
  [
    'limits',
    [
      /doesn't unblock streaming/,
      /hotspot aren't covered/,
      /where VPNs are blocked/,
      /Speed depends on the volunteer/,
    ],
  ],
  ['credits', [/^VPN Gate$/, /^WireGuard$/, /^Natural Earth$/, /^Lucide$/]],
])('shows the notes on %s', async (_topic, expectedTexts) => {
  await renderApp({ route: '/about' });

  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
});

test('shows the installed version', async () => {
  await renderApp({ route: '/about', prepare: (fakes) => (fakes.appVersion = '2.3.4') });

  expect(screen.getByText('Version 2.3.4')).toBeVisible();
});

test('links to the privacy policy', async () => {
  await renderApp({ route: '/about' });

  fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(openBrowserAsync).toHaveBeenLastCalledWith(
    'https://tern.example/help/privacy',
    expect.anything(),
  );
});

test('says when no browser can open a help page', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity'));
  await renderApp({ route: '/about' });

  fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(await screen.findByText(/Couldn't open the page/)).toBeVisible();
});

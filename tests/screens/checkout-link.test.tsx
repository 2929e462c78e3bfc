import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { createDevicePremiumServices } from '@/premium/device-premium-services';

import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';
import { SAMPLE_CONFIG } from '../../dev/fakes/sample-config';
import { buildReturnLink } from '../unit/premium/test-phone';

const mockSecureValues = new Map<string, string>();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockSecureValues.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockSecureValues.set(key, value),
  deleteItemAsync: async (key: string) => mockSecureValues.delete(key),
}));

beforeEach(() => mockSecureValues.clear());

/** Buys with the phone's billing. As on Android, the router receives the return link too. */
async function payInBrowser() {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (checkoutUrl) => {
    const url = buildReturnLink(checkoutUrl);
    const [, routerListener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    routerListener({ url });
    return { type: 'success', url };
  });

  const app = await renderApp({
    route: '/settings',
    prepare(fakes) {
      const { billing } = createDevicePremiumServices(SAMPLE_CONFIG.premium, fakes.engine);
      fakes.premiumServices.billing = billing;
    },
  });
  await pressButton(/^Premium/);
  await pressButton('Subscribe');
  return app;
}

test('the return link turns Premium on', async () => {
  await payInBrowser();

  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

test('the return link opens no second Premium screen', async () => {
  const { getPathname } = await payInBrowser();

  act(() => router.back());

  expect(getPathname()).toBe('/settings');
});

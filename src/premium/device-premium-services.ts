import { getRandomValues, randomUUID } from 'expo-crypto';
import { getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createHttpClient } from '@/api/http-client';
import type { HttpTransport } from '@/api/http-transport';
import { createOperatorApi } from '@/api/operator-api';
import type { PremiumConfig } from '@/config/app-config';
import { secureStorage } from '@/native/secure-storage';

import { createCheckoutBilling, type CheckoutBrowser } from './checkout-billing';
import type { PremiumServices } from './premium-service';
import type { RandomSource } from './random-source';

const random: RandomSource = { getRandomValues, randomUUID };

const browser: CheckoutBrowser = {
  async openCheckout(url, returnUrl) {
    // On Android this races the link against the app's resume, so `dismiss` can hide a link.
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
  // React Native, and so expo-router, drops a link that reaches a recreated activity before
  // JavaScript is up. expo-linking records the link of every intent natively.
  getLatestLink: getLinkingURL,
};

export function createDevicePremiumServices(
  config: PremiumConfig,
  transport: HttpTransport,
): PremiumServices {
  return {
    billing: createCheckoutBilling({ config, browser, secureStorage, random }),
    operatorApi: createOperatorApi(createHttpClient(transport), config.operatorApiUrl, transport),
    random,
  };
}

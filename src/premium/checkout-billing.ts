import { purchaseTokenSchema } from '@/api/operator-schemas';
import type { PremiumConfig } from '@/config/app-config';
import type { KeyValueStorage } from '@/storage/persistent-store';

import { CheckoutUnavailableError, type Billing } from './billing';
import type { RandomSource } from './random-source';

export const PURCHASE_TOKEN_KEY = 'tern.purchaseToken';
const CHECKOUT_STATE_KEY = 'tern.checkoutState';
const RETURN_URL = 'tern://premium';

export interface CheckoutBrowser {
  /** Resolves to the link that ended the checkout, or to null when the user returned without one. */
  openCheckout(url: string, returnUrl: string): Promise<string | null>;
  /** The last link that opened the app, even if it arrived before JavaScript started. */
  getLatestLink(): string | null;
}

interface Dependencies {
  config: Pick<PremiumConfig, 'checkoutUrl' | 'plan'>;
  browser: CheckoutBrowser;
  secureStorage: KeyValueStorage;
  random: RandomSource;
}

/**
 * Billing through the operator's checkout page. Any app or website can send a `tern://` link, so a
 * token counts only when the link repeats the random `state` that this phone gave the checkout.
 */
export function createCheckoutBilling({
  config,
  browser,
  secureStorage,
  random,
}: Dependencies): Billing {
  let checkoutResultLink: string | null = null;

  function findReturnParameters(state: string): URLSearchParams | null {
    return (
      parseReturnLink(checkoutResultLink, state) ?? parseReturnLink(browser.getLatestLink(), state)
    );
  }

  /** Saves the token of a received link that carries `state`. After a failure it can run again. */
  async function saveReturnedToken(state: string): Promise<string | null> {
    const parameter = findReturnParameters(state)?.get('purchaseToken');
    const purchaseToken = purchaseTokenSchema.safeParse(parameter).data ?? null;
    if (purchaseToken) {
      await secureStorage.setItem(PURCHASE_TOKEN_KEY, purchaseToken);
      await secureStorage.removeItem(CHECKOUT_STATE_KEY);
    }
    return purchaseToken;
  }

  /** The return link of a renewal carries no token. */
  async function finishRenewal(state: string): Promise<string | null> {
    if (!findReturnParameters(state)) {
      return null;
    }
    await secureStorage.removeItem(CHECKOUT_STATE_KEY);
    return secureStorage.getItem(PURCHASE_TOKEN_KEY);
  }

  async function currentPurchaseToken(): Promise<string | null> {
    // The link can arrive after `purchase` has resolved, or after Android has ended that process.
    const state = await secureStorage.getItem(CHECKOUT_STATE_KEY);
    if (state) {
      await saveReturnedToken(state);
    }
    return secureStorage.getItem(PURCHASE_TOKEN_KEY);
  }

  return {
    currentPurchaseToken,

    getPlan: async () => config.plan,

    async purchase(renewalReference) {
      // An unfinished checkout keeps its state, because the user can still pay in that browser tab.
      const state = (await secureStorage.getItem(CHECKOUT_STATE_KEY)) ?? random.randomUUID();
      await secureStorage.setItem(CHECKOUT_STATE_KEY, state);

      const url = new URL(config.checkoutUrl);
      url.searchParams.set('returnUrl', RETURN_URL);
      url.searchParams.set('state', state);
      if (renewalReference) {
        url.searchParams.set('renewalReference', renewalReference);
      }
      checkoutResultLink = await browser
        .openCheckout(url.href, RETURN_URL)
        .catch((cause: unknown) => {
          throw new CheckoutUnavailableError({ cause });
        });
      const newToken = await saveReturnedToken(state);
      return newToken ?? (renewalReference ? finishRenewal(state) : null);
    },

    async deletePurchaseToken() {
      await secureStorage.removeItem(CHECKOUT_STATE_KEY);
      await secureStorage.removeItem(PURCHASE_TOKEN_KEY);
    },

    async restore(activationCode) {
      if (activationCode === undefined) {
        return currentPurchaseToken();
      }
      await secureStorage.setItem(PURCHASE_TOKEN_KEY, activationCode);
      // A state that cannot be decrypted would otherwise fail every later read of the new token.
      await secureStorage
        .getItem(CHECKOUT_STATE_KEY)
        .catch(() => secureStorage.removeItem(CHECKOUT_STATE_KEY));
      return activationCode;
    },
  };
}

/** Returns the query of `link`, or null unless it is a return link with `expectedState`. */
function parseReturnLink(link: string | null, expectedState: string): URLSearchParams | null {
  if (!link?.startsWith(RETURN_URL) || !URL.canParse(link)) {
    return null;
  }
  const { searchParams } = new URL(link);
  return searchParams.get('state') === expectedState ? searchParams : null;
}

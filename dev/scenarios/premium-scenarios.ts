import type { LocationSelection } from '@/settings/location-selection';
import { waitForState } from '@/storage/wait-for-state';

import {
  connectAndWait,
  SLOW_DELAY_MS,
  type ScenarioContext,
  type ScenarioGroup,
} from './scenario';
import type { CheckoutOutcome } from '../premium/fake-billing';

const PREMIUM_GERMANY: LocationSelection = { selectedCountry: 'DE', selectedSource: 'premium' };

async function runCheckout(
  { fakes, runtime }: ScenarioContext,
  outcome: CheckoutOutcome,
): Promise<void> {
  fakes.billing.behavior.outcome = outcome;
  await runtime.premium.purchase();
  // The user's own next purchase succeeds.
  fakes.billing.behavior.outcome = 'active';
}

async function connectToPremium(context: ScenarioContext): Promise<void> {
  await context.runtime.connection.selectLocation(PREMIUM_GERMANY);
  await connectAndWait(context);
}

export const premiumScenarios: ScenarioGroup = {
  title: 'Premium',

  async reset({ fakes, runtime }) {
    fakes.operator.resetBehavior();
    await fakes.billing.reset();
    await waitForState(runtime.premium.actionStore, (state) => state.runningActions.length === 0);
    await runtime.premium.restore();
  },

  scenarios: {
    'premium-offer': ({ fakes }) => fakes.billing.reset(),

    'premium-loading': ({ fakes }) => {
      fakes.billing.behavior.planDelayMs = SLOW_DELAY_MS;
    },

    'premium-purchasing': (context) => {
      context.fakes.billing.behavior.checkoutDelayMs = SLOW_DELAY_MS;
      return runCheckout(context, 'active');
    },

    'premium-pending': (context) => runCheckout(context, 'pending'),

    'premium-active': (context) => runCheckout(context, 'active'),

    'premium-expired': (context) => runCheckout(context, 'expired'),

    'premium-refused': (context) => runCheckout(context, 'refused'),

    'premium-unreachable': async (context) => {
      await runCheckout(context, 'active');
      context.fakes.operator.behavior.isReachable = false;
      await context.runtime.premium.restore();
    },

    'premium-connected': async (context) => {
      await runCheckout(context, 'active');
      await connectToPremium(context);
    },

    'premium-connect-unreachable': async (context) => {
      await runCheckout(context, 'active');
      context.fakes.operator.behavior.isReachable = false;
      await connectToPremium(context);
    },

    'premium-expired-while-connected': async (context) => {
      await runCheckout(context, 'active');
      await connectToPremium(context);
      // Swapping in the expired token works against the real operator API too.
      await runCheckout(context, 'expired');
    },
  },
};

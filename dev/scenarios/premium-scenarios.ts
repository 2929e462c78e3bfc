import { requirePremium } from '@/runtime/app-runtime';
import { waitForState } from '@/storage/wait-for-state';
import { sleep } from '@/time/sleep';

import {
  connectAndWait,
  SLOW_DELAY_MS,
  type Scenario,
  type ScenarioContext,
  type ScenarioGroup,
} from './scenario';
import type { CheckoutOutcome } from '../premium/fake-billing';
import { createErrorResponse, type StubOperator } from '../premium/stub-operator';

const DAY_MS = 24 * 60 * 60_000;
const SHORT_SUBSCRIPTION_MS = 2_000;
/** Just below the timeout of an operator request. */
const SLOW_RESPONSE_DELAY_MS = 9_500;

type OperatorChange = (operator: StubOperator) => void;

const endSubscription: OperatorChange = ({ behavior }) => void (behavior.expiresAtMs = Date.now());
const revokeSubscription: OperatorChange = ({ behavior }) => void (behavior.isRevoked = true);
const replaceDevice: OperatorChange = (operator) => operator.replaceDevice();
const blockOperator: OperatorChange = ({ behavior }) => void (behavior.isReachable = false);

async function runCheckout(
  { fakes, runtime }: ScenarioContext,
  outcome: CheckoutOutcome,
): Promise<void> {
  fakes.billing.behavior.outcome = outcome;
  await requirePremium(runtime).purchase();
  // The user's own next purchase succeeds.
  fakes.billing.behavior.outcome = 'active';
}

/** Uses the stub operator, because a scenario cannot change a subscription of the real API. */
function buySubscription(context: ScenarioContext, durationMs = 24 * DAY_MS): Promise<void> {
  const { operator, clock } = context.fakes;
  operator.behavior.replacesRealApi = true;
  operator.behavior.expiresAtMs = clock.now() + durationMs;
  operator.addDevices(2);
  return runCheckout(context, 'active');
}

function createIdleScenario(changeOperator: OperatorChange): Scenario {
  return async (context) => {
    await buySubscription(context);
    changeOperator(context.fakes.operator);
    await requirePremium(context.runtime).restore();
  };
}

function createConnectedScenario(changeOperator: OperatorChange): Scenario {
  return async (context) => {
    await buySubscription(context);
    await connectAndWait(context);
    changeOperator(context.fakes.operator);
    await requirePremium(context.runtime).restore();
  };
}

export const premiumScenarios: ScenarioGroup = {
  title: 'Premium',

  async reset({ fakes, runtime }) {
    const premium = requirePremium(runtime);
    fakes.operator.resetBehavior();
    await fakes.billing.reset();
    await waitForState(premium.actionStore, (state) => state.runningActions.length === 0);
    await premium.restore();
  },

  scenarios: {
    'premium-offer': ({ fakes }) => fakes.billing.reset(),

    'premium-loading': ({ fakes }) => {
      fakes.billing.behavior.planDelayMs = SLOW_DELAY_MS;
    },

    // Opening Premium then shows the error boundary.
    'premium-screen-error': ({ fakes }) => {
      fakes.billing.behavior.canLoadPlan = false;
    },

    'premium-purchasing': (context) => {
      context.fakes.billing.behavior.checkoutDelayMs = SLOW_DELAY_MS;
      return runCheckout(context, 'active');
    },

    'premium-pending': (context) => runCheckout(context, 'pending'),

    'premium-checking': async (context) => {
      await createIdleScenario(endSubscription)(context);
      context.fakes.operator.behavior.responseDelayMs = SLOW_RESPONSE_DELAY_MS;
      await requirePremium(context.runtime).restore();
    },

    'premium-active': (context) => buySubscription(context),
    'premium-expiring': (context) => buySubscription(context, 2 * DAY_MS),
    'premium-expired': createIdleScenario(endSubscription),
    'premium-revoked': createIdleScenario(revokeSubscription),
    'premium-replaced': createIdleScenario(replaceDevice),
    'premium-refused': (context) => runCheckout(context, 'refused'),
    'premium-unreachable': createIdleScenario(blockOperator),

    'premium-server-error': createIdleScenario(({ behavior }) => {
      behavior.forcedResponse = createErrorResponse(500, 'internalError');
    }),

    'premium-unverified': async (context) => {
      await createIdleScenario(({ behavior }) => {
        behavior.expiresAtMs = Date.now() + SHORT_SUBSCRIPTION_MS;
      })(context);
      blockOperator(context.fakes.operator);
      await sleep(context.fakes.clock, SHORT_SUBSCRIPTION_MS);
      await requirePremium(context.runtime).restore();
    },

    'premium-connected': async (context) => {
      await buySubscription(context);
      await connectAndWait(context);
    },

    'premium-connect-unreachable': async (context) => {
      await buySubscription(context);
      blockOperator(context.fakes.operator);
      await connectAndWait(context);
    },

    'premium-expired-while-connected': createConnectedScenario(endSubscription),
    'premium-revoked-while-connected': createConnectedScenario(revokeSubscription),
    'premium-replaced-while-connected': createConnectedScenario(replaceDevice),
  },
};

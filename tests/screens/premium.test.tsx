import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CheckoutUnavailableError } from '@/premium/billing';

import { openPremium } from './support/open-premium';
import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { createErrorResponse } from '../../dev/premium/stub-operator';

describe('the offer', () => {
  test('cannot be bought while the price is loading', async () => {
    await openPremium('premium-loading');

    expect(screen.getByRole('progressbar', { name: 'Loading the plan' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('shows the plan, the price and the status', async () => {
    await openPremium();

    expect(screen.getByText('Monthly')).toBeOnTheScreen();
    expect(screen.getByText('$3.99')).toBeOnTheScreen();
    expect(screen.getByText('Not subscribed')).toBeOnTheScreen();
  });

  test('is busy during the checkout', async () => {
    await openPremium('premium-purchasing');

    expect(screen.getByRole('button', { name: 'Finishing checkout…' })).toBeBusy();
  });

  test('Subscribe turns Premium on', async () => {
    await openPremium();

    await pressButton('Subscribe');

    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });

  test('returns with no error when the user leaves the checkout', async () => {
    const { fakes } = await openPremium();
    fakes.billing.behavior.outcome = 'cancelled';

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ["Couldn't open the checkout", new CheckoutUnavailableError()],
    ["Couldn't use this phone's storage", new Error('Keystore failure')],
  ])('shows "%s" for the matching billing error', async (expectedTitle, error) => {
    const { fakes } = await openPremium();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(fakes.billing, 'purchase').mockRejectedValue(error);

    await pressButton('Subscribe');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('a pending payment', () => {
  test('becomes active without a tap once it is confirmed', async () => {
    const { fakes } = await openPremium('premium-pending');
    expect(screen.getByText('Confirming payment')).toBeOnTheScreen();

    fakes.operator.behavior.isPendingPaymentConfirmed = true;
    await advanceTime(10_000);

    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });

  test('is paid again only after a confirmation', async () => {
    const { fakes } = await openPremium('premium-pending');
    const purchase = jest.spyOn(fakes.billing, 'purchase');

    await pressButton('Payment failed?');
    expect(purchase).not.toHaveBeenCalled();
    await pressButton('Pay again');

    expect(purchase).toHaveBeenCalledTimes(1);
  });
});

test('an expired subscription can be renewed', async () => {
  await openPremium('premium-expired');
  expect(screen.getByText('Premium has ended')).toBeOnTheScreen();

  await pressButton('Renew');

  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

describe('while the kill switch blocks the browser', () => {
  test('the checkout is not offered', async () => {
    await openPremium('premium-expired-while-connected');

    expect(screen.getByText(/^The checkout can't load/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Renew' })).toBeDisabled();
  });

  test('a failed check is still reported', async () => {
    const { fakes, startScenario } = await renderApp();
    await startScenario('premium-expired-while-connected');
    fakes.operator.behavior.forcedResponse = createErrorResponse(500, 'internalError');

    act(() => router.navigate('/premium'));
    await advanceTime(1_000);

    expect(screen.getByText("Tern's service has a problem")).toBeOnTheScreen();
  });

  test.each(['Disconnect', 'Use a free server'])(
    '%s makes the checkout available',
    async (action) => {
      await openPremium('premium-expired-while-connected');

      await pressButton(action);

      expect(screen.getByRole('button', { name: 'Renew' })).toBeEnabled();
    },
  );
});

test('no payment is offered while the subscription is being checked', async () => {
  await openPremium('premium-checking');

  expect(screen.getByRole('button', { name: 'Checking your subscription…' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull();
});

test.each([
  ['premium-revoked', 'Premium was revoked'],
  ['premium-refused', "Your code isn't valid"],
])('%s says "%s", with no advice to save the code', async (scenarioName, expectedTitle) => {
  await openPremium(scenarioName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText(/^Keep your code safe/)).toBeNull();
});

test('a replaced phone takes a slot back on a tap', async () => {
  await openPremium('premium-replaced');
  expect(screen.getByText('Premium moved to another phone')).toBeOnTheScreen();

  await pressButton('Use on this phone');

  expect(screen.getByText('24 days left')).toBeOnTheScreen();
});

test('Back leads to Home when the return link has started the app', async () => {
  const { getPathname } = await renderApp({ route: '/premium?purchaseToken=ABCDEFGH&state=1' });

  act(() => router.back());
  await advanceTime(1_000);

  expect(getPathname()).toBe('/');
});

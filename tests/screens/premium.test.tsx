import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { CheckoutUnavailableError } from '@/premium/billing';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openPremium(scenarioName = 'premium-offer') {
  const app = await renderApp();
  await app.startScenario(scenarioName);
  act(() => router.navigate('/premium'));
  await advanceTime(1_000);
  return app;
}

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

    expect(screen.getByText('Premium is on')).toBeOnTheScreen();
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
    ["Couldn't use secure storage", new Error('Keystore failure')],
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

    expect(screen.getByText('Premium is on')).toBeOnTheScreen();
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

describe('an active subscription', () => {
  test('shows its end date', async () => {
    const { fakes } = await openPremium('premium-active');

    const expectedDate = new Date(fakes.operator.behavior.expiresAtMs).toLocaleDateString('en', {
      dateStyle: 'long',
    });

    expect(screen.getByText(`Active until ${expectedDate}`)).toBeOnTheScreen();
  });

  test('opens Locations and removes Premium from the stack', async () => {
    const { getPathname } = await openPremium('premium-active');

    await pressButton('Choose a location');

    expect(getPathname()).toBe('/locations');
    expect(router.canDismiss()).toBe(false);
  });

  test('has an activation code to copy', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(true);
    await openPremium('premium-active');

    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('TERN-TEST-ACTI-VE');
  });

  test('has an activation code to share', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openPremium('premium-active');

    await pressButton('Share');

    expect(share).toHaveBeenCalledWith({ message: 'TERN-TEST-ACTI-VE' });
  });

  test('stays on while the operator is unreachable', async () => {
    await openPremium('premium-unreachable');

    expect(screen.getByText("Couldn't check your subscription")).toBeOnTheScreen();
    expect(screen.getByText('Premium is on')).toBeOnTheScreen();
  });

  test('Retry clears the notice once the operator answers', async () => {
    const { fakes } = await openPremium('premium-unreachable');
    fakes.operator.behavior.isReachable = true;

    await pressButton('Retry');

    expect(screen.queryByText("Couldn't check your subscription")).toBeNull();
  });
});

test('an expired subscription can be bought again', async () => {
  await openPremium('premium-expired');
  expect(screen.getByText('Premium has ended')).toBeOnTheScreen();

  await pressButton('Subscribe again');

  expect(screen.getByText('Premium is on')).toBeOnTheScreen();
});

describe('while the kill switch blocks the browser', () => {
  test('the checkout is not offered', async () => {
    await openPremium('premium-expired-while-connected');

    expect(screen.getByText(/^The checkout can't load/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe again' })).toBeDisabled();
  });

  test.each(['Disconnect', 'Use a free server'])(
    '%s makes the checkout available',
    async (action) => {
      await openPremium('premium-expired-while-connected');

      await pressButton(action);

      expect(screen.getByRole('button', { name: 'Subscribe again' })).toBeEnabled();
    },
  );
});

test('a refused purchase is announced as an alert', async () => {
  await openPremium('premium-refused');

  expect(screen.getByRole('alert')).toHaveTextContent(/This purchase wasn't accepted/);
});

test('a refused purchase is not shown as an ended subscription', async () => {
  await openPremium('premium-refused');

  expect(screen.getByText('Tern Premium')).toBeOnTheScreen();
  expect(screen.queryByText('Premium has ended')).toBeNull();
});

test('Back leads to Home when the return link has started the app', async () => {
  const { getPathname } = await renderApp({ route: '/premium?purchaseToken=ABCDEFGH&state=1' });

  act(() => router.back());
  await advanceTime(1_000);

  expect(getPathname()).toBe('/');
});

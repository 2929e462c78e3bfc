import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { FASTEST_FREE } from '@/settings/location-selection';

import { openPremium } from './support/open-premium';
import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('shows the days left and the end date', async () => {
  const { fakes } = await openPremium('premium-active');
  const endDate = new Date(fakes.operator.behavior.expiresAtMs);

  expect(screen.getByText('24 days left')).toBeOnTheScreen();
  expect(
    screen.getByText(
      `Premium is on until ${endDate.toLocaleDateString('en', { dateStyle: 'long' })}.`,
    ),
  ).toBeOnTheScreen();
});

test('shows the phones in use', async () => {
  await openPremium('premium-active');

  expect(screen.getByText('3 of 5 phones')).toBeOnTheScreen();
});

test('masks the code until it is revealed', async () => {
  await openPremium('premium-active');
  expect(screen.queryByText(/TERN-TEST/)).toBeNull();

  await pressButton('Show code');

  expect(screen.getByText('TERN-TEST-ACTI-VE')).toBeOnTheScreen();
});

test('copies the whole code', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);
  await openPremium('premium-active');

  await pressButton('Copy code');

  expect(setStringAsync).toHaveBeenCalledWith('TERN-TEST-ACTI-VE');
});

test('Add time extends the subscription', async () => {
  await openPremium('premium-active');

  await pressButton('Add time');

  expect(screen.getByText('54 days left')).toBeOnTheScreen();
});

test('Connect to the fastest connects to a paid gateway and shows Home', async () => {
  const { runtime, getPathname } = await openPremium('premium-active');
  await act(() => runtime.connection.selectLocation(FASTEST_FREE));

  await pressButton('Connect to the fastest');

  expect(runtime.connection.store.getState()).toMatchObject({
    status: 'connected',
    serverId: 'de-fra-1',
  });
  expect(getPathname()).toBe('/');
});

test('Choose a location opens Locations and removes Premium from the stack', async () => {
  const { getPathname } = await openPremium('premium-active');

  await pressButton('Choose a location');

  expect(getPathname()).toBe('/locations');
  expect(router.canDismiss()).toBe(false);
});

test.each([
  ['Remove', 'Tern Premium'],
  ['Cancel', '24 days left'],
])('Remove from this phone and then %s shows "%s"', async (choice, expectedTitle) => {
  await openPremium('premium-active');

  await pressButton('Remove from this phone');
  await pressButton(choice);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe('while the operator is unreachable', () => {
  test('the subscription stays on', async () => {
    await openPremium('premium-unreachable');

    expect(screen.getByText("Couldn't check your subscription")).toBeOnTheScreen();
    expect(screen.getByText('24 days left')).toBeOnTheScreen();
  });

  test('a past end date is not shown as active', async () => {
    await openPremium('premium-unverified');
    await advanceTime(5_000);

    expect(screen.getByText("Couldn't check Premium")).toBeOnTheScreen();
    expect(screen.queryByText(/^Premium is on/)).toBeNull();
  });

  test('Check again clears the notice once the operator responds', async () => {
    const { fakes } = await openPremium('premium-unreachable');
    fakes.operator.behavior.isReachable = true;

    await pressButton('Check again');

    expect(screen.queryByText("Couldn't check your subscription")).toBeNull();
  });
});

describe('the expiry warning on Home', () => {
  test('is absent before the last three days', async () => {
    await (await renderApp()).startScenario('premium-active');

    expect(screen.queryByText(/^Premium ends on/)).toBeNull();
  });

  test('shows in the last three days until it is dismissed', async () => {
    await (await renderApp()).startScenario('premium-expiring');
    expect(screen.getByText(/^Premium ends on/)).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText(/^Premium ends on/)).toBeNull();
  });
});

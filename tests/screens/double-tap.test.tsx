import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, renderApp } from './support/render-app';
import { renderLocations } from './support/render-locations';

const POSITION = { pageX: 200, pageY: 400 };
const TAP_INTERVAL_MS = 200;

let touchTimeMs = 0;

beforeEach(() => {
  touchTimeMs += 60_000;
});

const getButton = (name: string | RegExp) => screen.getAllByRole('button', { name })[0]!;
const getSwitch = (name: string) => screen.getByRole('switch', { name });

/** Presses `control` with a touch, which `fireEvent.press` alone lacks, as TalkBack's press does. */
async function tapControl(control: ReturnType<typeof getButton>, position = POSITION) {
  touchTimeMs += TAP_INTERVAL_MS;
  fireEvent(control, 'startShouldSetResponderCapture', {
    nativeEvent: { ...position, timestamp: touchTimeMs },
  });
  fireEvent.press(control);
  await advanceTime(TAP_INTERVAL_MS);
}

describe('the second tap of a double tap', () => {
  test('on Retry does not release the kill switch', async () => {
    const { fakes, startScenario } = await renderApp();
    await startScenario('drop-without-auto-reconnect');
    fakes.engine.behavior.tunnelStartDelayMs = 5_000;

    await tapControl(getButton(/^(Retry|Reconnect)$/));
    await tapControl(getButton(/disconnect/i));

    expect(fakes.engine.isTrafficBlocked).toBe(true);
  });

  test("on a country does not disconnect through Home's ring", async () => {
    const { runtime, startScenario } = await renderLocations();
    await startScenario('connected');

    await tapControl(screen.getByText('South Korea'));
    await tapControl(getButton(/^(Connected|Switching)/));
    await advanceTime(10_000);

    expect(runtime.connection.store.getState().status).toBe('connected');
  });

  test('deletes no second speed result', async () => {
    const { startScenario } = await renderApp({ route: '/speed-test' });
    await startScenario('speed-history');

    await tapControl(getButton(/^Delete result/));
    await tapControl(getButton(/^Delete result/));

    expect(screen.getAllByText(/^↓/)).toHaveLength(7);
  });

  test('stars no second country', async () => {
    const { runtime } = await renderLocations();

    await tapControl(getButton(/to favorites$/));
    await tapControl(getButton(/to favorites$/));

    expect(runtime.settings.getState().favoriteCountries).toHaveLength(1);
  });

  test('does not restart a cancelled speed test', async () => {
    const { startScenario } = await renderApp({ route: '/speed-test' });
    await startScenario('speed-running');

    await tapControl(getButton('Cancel'));
    await tapControl(getButton('Test again'));

    expect(screen.getByText('Test cancelled')).toBeVisible();
  });

  test('does not change the language on the next screen', async () => {
    const { runtime } = await renderApp({ route: '/settings' });

    await tapControl(screen.getByText('Language'));
    await tapControl(screen.getByText('Deutsch'));

    expect(runtime.settings.getState().language).toBe('system');
  });

  test.each([
    ['row', () => screen.getByText('Bank')],
    [
      'checkbox',
      () =>
        within(screen.getByLabelText('Bank')).UNSAFE_getByProps({ accessibilityRole: 'checkbox' }),
    ],
  ])('excludes no app through its %s on the next screen', async (_name, getControl) => {
    const { runtime } = await renderApp({
      route: '/settings',
      prepare: (fakes) => fakes.system.resetBehavior({ appListDelayMs: 0 }),
    });

    await tapControl(screen.getByText('Split tunnel'));
    await screen.findByText('Bank');
    await tapControl(getControl());

    expect(runtime.excludedApps.getState().apps).toEqual([]);
  });

  test('does not confirm the dialog that the first tap opened', async () => {
    const { runtime, startScenario } = await renderApp({ route: '/speed-test' });
    await startScenario('speed-history');

    await tapControl(getButton('Clear all'));
    await tapControl(getButton('Delete all'));

    expect(runtime.speedTest.history.getState().results).toHaveLength(8);
  });

  test('does not select a tab that the first tap uncovered', async () => {
    const { getPathname } = await renderApp({ route: '/language' });

    await tapControl(getButton('Back'));
    await tapControl(screen.getByRole('tab', { name: 'Settings' }));

    expect(getPathname()).toBe('/');
  });

  test('does not flip a switch back, although the finger moved a little', async () => {
    await renderApp({ route: '/settings' });

    await tapControl(getSwitch('Local network'));
    await tapControl(getSwitch('Local network'), { pageX: 210, pageY: 388 });

    expect(getSwitch('Local network')).toBeChecked();
  });

  test('is recognized when JavaScript handles it late', async () => {
    await renderApp({ route: '/settings' });

    await tapControl(getSwitch('Local network'));
    await advanceTime(2_000);
    await tapControl(getSwitch('Local network'));

    expect(getSwitch('Local network')).toBeChecked();
  });
});

describe('a press counts', () => {
  beforeEach(async () => {
    await renderApp({ route: '/settings' });
    await tapControl(getSwitch('Kill switch'));
  });

  test('right after a tap one row away', async () => {
    await tapControl(getSwitch('Auto-reconnect'), { ...POSITION, pageY: POSITION.pageY + 48 });

    expect(getSwitch('Auto-reconnect')).not.toBeChecked();
  });

  test('at the same position after half a second', async () => {
    touchTimeMs += 500 - TAP_INTERVAL_MS;

    await tapControl(getSwitch('Kill switch'));

    expect(getSwitch('Kill switch')).toBeChecked();
  });

  test('when it comes from TalkBack', async () => {
    fireEvent.press(getSwitch('Kill switch'));
    await advanceTime(0);

    expect(getSwitch('Kill switch')).toBeChecked();
  });
});

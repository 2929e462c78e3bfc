import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import * as mapView from '@/map/map-view';
import * as textModule from '@/ui/text';
import * as reducedMotionModule from '@/ui/use-reduced-motion';

import { pressButton } from './support/press-button';
import { advanceTime, mountScreens, renderApp } from './support/render-app';
import { DEVICE_PUBLIC_IP } from '../../dev/fakes/fake-ip-lookup';
import { formatRelayList } from '../../dev/fakes/relay-list-csv';
import { NETWORKS } from '../../dev/fakes/sample-networks';
import { SAMPLE_RELAYS } from '../../dev/fakes/sample-relays';

const VOLUNTEER_NOTICE = 'Volunteers run the free servers';

async function renderConnectedApp() {
  const app = await renderApp();
  await app.startScenario('connected');
  return app;
}

function sendLayout(testId: string, height: number) {
  fireEvent(screen.getByTestId(testId, { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
  });
}

test('one tap connects and shows the country and the public IP', async () => {
  const { fakes } = await renderApp();

  await pressButton('Connect, Not protected');

  expect(await screen.findByText('Connected')).toBeVisible();
  expect(screen.getByText(/^JP · Volunteer server · \d+ ms$/)).toBeVisible();
  expect(await screen.findByText(fakes.engine.tunnel!.ip)).toBeVisible();
});

test('a tap while connected disconnects', async () => {
  const { fakes } = await renderConnectedApp();

  await pressButton('Connected, Tap to disconnect');

  expect(await screen.findByText('Not protected')).toBeVisible();
  expect(fakes.engine.tunnel).toBeNull();
});

test.each([
  ['slow-list', 'Connecting, Tap to cancel', /^Loading servers$/],
  ['slow-probes', 'Connecting, Tap to cancel', /^Testing \d+ servers$/],
  ['awaiting-permission', 'Connecting, Tap to cancel', /^Waiting for your OK$/],
  ['slow-login', 'Connecting, Tap to cancel', /^Securing the link$/],
  ['slow-disconnect', 'Disconnecting, One moment', /^Disconnecting$/],
  ['all-relays-drop', 'Reconnecting, Tap to cancel', /Try \d of 5$/],
])(
  'scenario %s shows "%s", its step and the arc',
  async (scenario, expectedLabel, expectedStep) => {
    const { startScenario } = await renderApp();

    await startScenario(scenario, 8_000);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
    expect(screen.getByText(expectedStep)).toBeVisible();
    expect(screen.getByTestId('progress-arc')).toBeVisible();
  },
);

test.each([
  ['granted', "Internet is paused until you're connected"],
  ['notGranted', 'Not protected yet'],
] as const)('a first connect with consent %s says "%s"', async (permission, expectedText) => {
  await renderApp({ prepare: (fakes) => (fakes.engine.permission = permission) });

  await pressButton('Connect, Not protected', 100);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('labels a volunteer relay as one for a subscriber', async () => {
  const { runtime, startScenario } = await renderApp();
  await startScenario('premium-connected', 10_000);

  await act(() =>
    runtime.connection.selectLocation({ selectedCountry: 'KR', selectedSource: 'free' }),
  );
  await advanceTime(5_000);

  expect(screen.getByText(/^KR · Volunteer server/)).toBeVisible();
});

test.each(['idle', 'connected', 'no-servers', 'network-lost'])(
  'nothing animates in the stable scenario %s',
  async (scenario) => {
    const { startScenario } = await renderApp();

    await startScenario(scenario);

    expect(screen.queryByTestId('progress-arc')).toBeNull();
  },
);

test('keeps the state text at 200% font size', async () => {
  await renderApp({ window: { fontScale: 2 } });

  expect(screen.getByText('Not protected')).toBeVisible();
});

test('starts no animation when motion is reduced', async () => {
  const startTiming = jest.spyOn(Animated, 'timing');
  const hookSpy = jest.spyOn(reducedMotionModule, 'useReducedMotion').mockReturnValue(true);
  const { startScenario } = await renderApp();
  startTiming.mockClear();

  await startScenario('slow-probes');
  fireEvent(screen.getByRole('button', { name: /^Connecting/ }), 'pressIn');
  hookSpy.mockRestore();

  expect(startTiming).not.toHaveBeenCalled();
});

test('draws the map of the connected country', async () => {
  const getMapView = jest.spyOn(mapView, 'getMapView');
  await renderConnectedApp();

  sendLayout('map-area', 200);
  sendLayout('map-backdrop', 780);

  expect(getMapView).toHaveBeenLastCalledWith('JP');
});

test('names no country for a relay whose code is not one', async () => {
  const responseText = formatRelayList([{ ...SAMPLE_RELAYS[0]!, countryCode: 'ZZ' }]);
  await renderApp({
    prepare: (fakes) => (fakes.relayListClient.behavior.responseText = responseText),
  });

  await pressButton('Connect, Not protected');

  expect(await screen.findByText(/^Volunteer server · \d+ ms$/)).toBeVisible();
  expect(screen.getByText('Unknown country')).toBeVisible();
});

test('shows the tier beside the wordmark for a subscriber', async () => {
  const { startScenario } = await renderApp();

  await startScenario('premium-active');

  expect(screen.getByRole('heading')).toHaveTextContent('TERNPremium');
});

describe('IP address', () => {
  test('shows the real address while idle', async () => {
    await renderApp();

    expect(await screen.findByText(DEVICE_PUBLIC_IP)).toBeVisible();
  });

  test('is shown beside the first-run notice on a small phone', async () => {
    await renderApp({ window: { width: 320, height: 568 } });

    expect(await screen.findByText(DEVICE_PUBLIC_IP)).toBeVisible();
    expect(screen.getByText(VOLUNTEER_NOTICE)).toBeVisible();
  });

  test('does not reuse the address from before a session', async () => {
    const { fakes, startScenario } = await renderApp();
    await screen.findByText(DEVICE_PUBLIC_IP);
    await startScenario('connected');
    jest.spyOn(fakes.ipLookup, 'getPublicIp').mockReturnValue(new Promise(() => {}));

    await pressButton('Connected, Tap to disconnect');
    await screen.findByText('Your IP address');

    expect(screen.getByText('Checking…')).toBeVisible();
  });

  test('looks the address up again on another network', async () => {
    const { fakes } = await renderApp();
    await screen.findByText(DEVICE_PUBLIC_IP);
    jest.spyOn(fakes.ipLookup, 'getPublicIp').mockResolvedValue('192.0.2.77');

    act(() => fakes.engine.setNetwork(NETWORKS.mobile));

    expect(await screen.findByText('192.0.2.77')).toBeVisible();
  });

  test('stays connected when the lookup fails', async () => {
    const { startScenario } = await renderApp();

    await startScenario('ip-unavailable');

    expect(screen.getByText('Connected')).toBeVisible();
    expect(screen.getByText('IP unavailable')).toBeVisible();
  });
});

describe('session timer', () => {
  test('counts from the start of the session', async () => {
    await renderConnectedApp();

    await advanceTime(2 * 60_000);

    expect(screen.getByText(/^00:02:0\d$/)).toBeVisible();
  });

  test('includes the time during which the app was closed', async () => {
    const { runtime } = await renderConnectedApp();
    screen.unmount();
    await advanceTime(3 * 60 * 60_000);

    await mountScreens(runtime);

    expect(screen.getByText(/^03:00:0\d$/)).toBeVisible();
  });

  test('re-renders only itself', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await renderConnectedApp();
    // Server counts are recomputed on the minute, so the measured tick must not fall on one.
    await advanceTime(60_000 - (Date.now() % 60_000));
    renderText.mockClear();

    await advanceTime(1_000);

    const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
    expect(renderedTexts).toEqual(['Session', expect.stringMatching(/^00:0\d:\d\d$/)]);
  });
});

test('announces state changes to TalkBack, but not timer ticks', async () => {
  await renderApp();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Connect, Not protected');
  await advanceTime(10_000);

  expect(announce.mock.calls).toEqual([['Connecting'], ['Connected']]);
});

describe('volunteer notice', () => {
  test('is shown on the first run', async () => {
    await renderApp();

    expect(screen.getByText(VOLUNTEER_NOTICE)).toBeVisible();
  });

  test('stays dismissed after a restart', async () => {
    const { fakes } = await renderApp();
    await pressButton('Dismiss');

    screen.unmount();
    await renderApp({ storage: fakes.storage });

    expect(screen.getByText('Not protected')).toBeVisible();
    expect(screen.queryByText(VOLUNTEER_NOTICE)).toBeNull();
  });

  test('is removed by the first connection', async () => {
    await renderConnectedApp();

    expect(screen.queryByText(VOLUNTEER_NOTICE)).toBeNull();
  });
});

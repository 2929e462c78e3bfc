import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

async function renderHelp(scenarioName: string) {
  const app = await renderApp({ route: '/help' });
  await app.startScenario(scenarioName, 20_000);
  return app;
}

test.each([
  ['idle', "Tern won't connect", 'Choose a location', '/locations'],
  ['idle', 'It is slow', 'Choose a location', '/locations'],
  ['idle', 'A site or bank refuses me', 'Choose apps', '/split-tunnel'],
  ['connected', 'A site or bank refuses me', 'Snooze', '/snooze'],
])('when %s, "%s" offers "%s"', async (scenarioName, topic, action, expectedPathname) => {
  const { getPathname } = await renderHelp(scenarioName);

  await pressButton(topic);
  await pressButton(action);

  expect(getPathname()).toBe(expectedPathname);
});

test.each([
  ['wifi-sign-in', "Tern won't connect", 'wifiSignIn', /Sign in/],
  ['invalid-certificates', "Tern won't connect", 'dateSettings', /date/i],
  ['idle', 'My internet is paused', 'vpnSettings', /VPN settings/],
])('in the scenario %s, "%s" opens %s', async (scenarioName, topic, expectedScreen, action) => {
  const { fakes } = await renderHelp(scenarioName);

  await pressButton(topic);
  await pressButton(action);

  expect(fakes.system.openedScreens).toEqual([expectedScreen]);
});

test('"It is slow" changes the server of a connected session', async () => {
  const { store } = (await renderHelp('connected')).runtime.connection;
  const { serverId } = store.getState();

  await pressButton('It is slow');
  await pressButton('Change server', 10_000);

  expect(store.getState().status).toBe('connected');
  expect(store.getState().serverId).not.toBe(serverId);
});

test('"My internet is paused" releases traffic that is blocked offline', async () => {
  const { fakes } = await renderHelp('network-lost');

  await pressButton('My internet is paused');
  await pressButton('Disconnect');

  expect(fakes.engine.isTrafficBlocked).toBe(false);
});

test('opening a topic closes the previous one', async () => {
  await renderApp({ route: '/help' });

  await pressButton('It is slow');
  await pressButton('My internet is paused');

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent('My internet is paused');
});

test('links to the help center', async () => {
  await renderApp({ route: '/help' });

  fireEvent.press(screen.getByRole('link', { name: 'Help center' }));

  expect(openBrowserAsync).toHaveBeenLastCalledWith('https://tern.example/help', expect.anything());
});

test('says when there is no activity yet', async () => {
  await renderApp({ route: '/help' });

  expect(screen.getByText('No activity yet')).toBeVisible();
});

test("lists recent activity in the user's words, newest first", async () => {
  await renderHelp('help-activity');

  const texts = screen.getAllByText(/^(Connected in|The server|Joined public)/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Connected in Japan',
    'The server stopped answering',
    'Connected in Japan',
    'Joined public Wi-Fi',
  ]);
});

describe('the problem report', () => {
  const share = jest.spyOn(Share, 'share');

  async function openPreview() {
    share.mockReset().mockResolvedValue({ action: 'sharedAction' });
    const app = await renderHelp('network-lost');
    await pressButton('Share a problem report');
    const preview = await screen.findByText(/^Tern problem report/);
    return { ...app, previewText: preview.props.children };
  }

  test('is previewed before anything is shared', async () => {
    const { previewText } = await openPreview();

    expect(previewText).toContain('isTrafficBlocked: true');
    expect(share).not.toHaveBeenCalled();
  });

  test('is shared as it was previewed, although the state has changed since', async () => {
    const { runtime, previewText } = await openPreview();
    act(() => runtime.connection.disconnect());
    await advanceTime(1_000);

    await pressButton('Share');

    expect(share).toHaveBeenCalledWith({ title: 'Problem report', message: previewText });
  });

  test('says when the share sheet cannot open', async () => {
    await openPreview();
    share.mockRejectedValue(new Error('Failed to open share dialog'));

    await pressButton('Share', 0);

    expect(screen.getByText(/Couldn't open the share menu/)).toBeVisible();
  });
});

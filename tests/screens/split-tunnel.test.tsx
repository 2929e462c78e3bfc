import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

async function openSplitTunnel(scenarioName: string) {
  const app = await renderApp({ route: '/settings' });
  await app.startScenario(scenarioName);
  fireEvent.press(screen.getByText('Split tunnel'));
  await advanceTime(1_000);
  return app;
}

const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });
const getListedLabels = () =>
  screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);

async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search apps'), query);
  await advanceTime(1_000);
}

test('shows a skeleton while the apps load', async () => {
  await openSplitTunnel('apps-loading');

  expect(screen.getByRole('progressbar', { name: 'Loading apps' })).toBeVisible();
});

test('lists excluded apps first', async () => {
  await openSplitTunnel('apps-excluded');

  expect(getListedLabels().slice(0, 3)).toEqual(['Bank', 'Taxi', 'Browser']);
});

test('a press moves no row', async () => {
  await openSplitTunnel('apps-excluded');
  const initialLabels = getListedLabels();

  fireEvent.press(getCheckbox('Mail'));
  fireEvent.press(getCheckbox('Taxi'));

  expect(getListedLabels()).toEqual(initialLabels);
});

test.each([
  ['Mail', /Now bypasses the VPN/],
  ['Taxi', /Now protected/],
])('pressing %s shows %s', async (label, expectedText) => {
  await openSplitTunnel('apps-excluded');

  fireEvent.press(getCheckbox(label));

  expect(getCheckbox(label)).toHaveTextContent(expectedText);
});

test('a checked app is still checked after a restart', async () => {
  const { fakes } = await openSplitTunnel('idle');

  fireEvent.press(getCheckbox('Browser'));
  screen.unmount();
  await renderApp({ route: '/split-tunnel', storage: fakes.storage });

  expect(await screen.findByRole('checkbox', { name: 'Browser' })).toBeChecked();
});

test('checking an app while connected excludes it from the interface', async () => {
  const { fakes } = await openSplitTunnel('connected');

  fireEvent.press(getCheckbox('Browser'));
  await advanceTime(5_000);

  expect(fakes.engine.interfaceConfig?.excludedPackages).toEqual(['com.example.browser']);
});

test('the exclusion of an uninstalled app can be removed', async () => {
  const { runtime } = await openSplitTunnel('apps-uninstalled');

  fireEvent.press(screen.getByText('Not found on this phone'));

  expect(runtime.excludedApps.getState().apps).toMatchObject([{ label: 'Bank' }]);
});

test('renders only a window of 500 apps', async () => {
  await openSplitTunnel('apps-500');

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

test('search finds an app outside the rendered window', async () => {
  await openSplitTunnel('apps-500');

  await enterQuery(' WEATHER 35');

  expect(getListedLabels()).toEqual(['Weather 35']);
});

test('says when no app matches', async () => {
  await openSplitTunnel('idle');

  await enterQuery('xyz');

  expect(screen.getByText('No apps found')).toBeVisible();
});

test('says when there are no apps', async () => {
  await openSplitTunnel('apps-none');

  expect(screen.getByText('No apps to show')).toBeVisible();
});

test('Retry loads the apps after a failure', async () => {
  const { fakes } = await openSplitTunnel('apps-failure');
  fakes.system.behavior.canListApps = true;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('checkbox', { name: 'Bank' })).toBeVisible();
});

test('warns that lockdown leaves excluded apps without internet', async () => {
  await openSplitTunnel('system-overrides');

  expect(await screen.findByText('Checked apps have no internet')).toBeVisible();
});

test('the box itself takes a press', async () => {
  await openSplitTunnel('idle');

  fireEvent.press(within(getCheckbox('Bank')).UNSAFE_getByProps({ accessibilityRole: 'checkbox' }));

  expect(getCheckbox('Bank')).toBeChecked();
});

test.each([
  [[], ['Bypassing the VPN · 2', 'Protected apps']],
  [['Mail'], ['Bypassing the VPN · 2', 'Your apps']],
  [['Taxi'], ['Chosen earlier', 'Protected apps']],
])('after presses on %j the headers are %j', async (labels, expectedTitles) => {
  await openSplitTunnel('apps-excluded');

  labels.forEach((label) => fireEvent.press(getCheckbox(label)));

  const titles = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(titles).toEqual(['Split tunnel', ...expectedTitles]);
});

test('a header counts only the rows that match the search', async () => {
  await openSplitTunnel('apps-excluded');

  await enterQuery('bank');

  expect(screen.getByText('Bypassing the VPN · 1')).toBeVisible();
});

test('points to Snooze for an app that detects the VPN', async () => {
  const { getPathname } = await openSplitTunnel('connected');

  await pressButton('Snooze');

  expect(getPathname()).toBe('/snooze');
});

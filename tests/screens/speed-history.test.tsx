import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSpeedTestHistory } from '@/speed-test/speed-test-history';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { createSampleResults } from '../../dev/speed-test/sample-results';

const RESULTS = createSampleResults(3, Date.parse('2027-01-01T12:00:00Z'));

function renderHistory() {
  return renderApp({
    route: '/speed-test',
    prepare: (fakes) => createSpeedTestHistory(fakes).update({ results: RESULTS }),
  });
}

const getListedDownloadSpeeds = () =>
  screen.queryAllByText(/^↓/).map((title) => title.props.children.match(/[\d.]+/)[0]);

test('acceptance 10: of three results one is deleted, and two remain after a restart', async () => {
  const { fakes } = await renderHistory();

  fireEvent.press(screen.getAllByRole('button', { name: /^Delete result/ })[1]!);
  screen.unmount();
  await renderApp({ route: '/speed-test', storage: fakes.storage });

  expect(getListedDownloadSpeeds()).toEqual(['48.2', '57.6']);
});

test('the gauge shows the newest saved result with its time before a run', async () => {
  await renderApp({
    route: '/speed-test',
    prepare: (fakes) =>
      createSpeedTestHistory(fakes).update({
        results: [{ ...RESULTS[0]!, at: '2020-06-15T12:00:00.000Z' }],
      }),
  });

  expect(screen.getByTestId('speed-gauge')).toHaveTextContent(/48\.2.*Jun 1[56], 2020$/);
});

test('draws a chart whose axis covers the results', async () => {
  await renderHistory();

  expect(screen.getByLabelText(/^Chart of past/)).toHaveTextContent(/60.*30.*0$/);
});

test.each([
  ['a long swipe deletes the result', -200, State.END, ['41.0', '57.6']],
  ['a short swipe keeps the result', -40, State.END, ['48.2', '41.0', '57.6']],
  ['a cancelled swipe keeps the result', -200, State.CANCELLED, ['48.2', '41.0', '57.6']],
])('%s', async (_title, translationX, endState, expectedSpeeds) => {
  await renderHistory();

  fireGestureHandler(getByGestureTestId(`swipe-${RESULTS[0]!.id}`), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: endState, translationX },
  ]);
  await advanceTime(1_000);

  expect(getListedDownloadSpeeds()).toEqual(expectedSpeeds);
});

test('Clear all deletes every result once confirmed', async () => {
  await renderHistory();

  await pressButton('Clear all');
  await pressButton('Delete all');

  expect(screen.getByText('No results yet')).toBeVisible();
});

test('Clear all deletes nothing when cancelled', async () => {
  await renderHistory();

  await pressButton('Clear all');
  await pressButton('Cancel');

  expect(getListedDownloadSpeeds()).toHaveLength(3);
});

test('Undo returns a deleted result to its position', async () => {
  await renderHistory();
  fireEvent.press(screen.getAllByRole('button', { name: /^Delete result/ })[1]!);
  await screen.findByText('Result deleted');

  await pressButton('Undo');

  expect(getListedDownloadSpeeds()).toEqual(['48.2', '41.0', '57.6']);
});

test.each([/^Japan · 38 ms/, /^Without VPN · 14 ms/])('a row shows %s', async (expectedText) => {
  await renderHistory();

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("a row follows the phone's region", async () => {
  await renderApp({
    route: '/speed-test',
    languageTags: ['es-MX'],
    prepare: (fakes) => createSpeedTestHistory(fakes).addResult(RESULTS[0]!),
  });

  expect(getListedDownloadSpeeds()).toEqual(['48.2']);
});

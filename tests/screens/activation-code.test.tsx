import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';
import { TEST_PURCHASE_TOKENS } from '../../dev/operator/test-purchase-tokens';
import { createErrorResponse } from '../../dev/premium/stub-operator';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function openCodeEntry() {
  const app = await renderApp({ route: '/premium' });
  await pressButton('Restore with a code');
  return app;
}

function typeCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Your code'), code);
}

test('Restore asks for the activation code on a phone with no purchase', async () => {
  const { getPathname } = await openCodeEntry();

  expect(getPathname()).toBe('/activation-code');
});

test('a code in lowercase with spaces turns Premium on', async () => {
  await openCodeEntry();

  typeCode(' tern test active ');
  await pressButton('Activate');

  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

test("the keyboard's action key submits the code", async () => {
  await openCodeEntry();

  typeCode(TEST_PURCHASE_TOKENS.pending);
  fireEvent(screen.getByLabelText('Your code'), 'submitEditing');
  await advanceTime(1_000);

  expect(screen.getByText('Confirming payment')).toBeOnTheScreen();
});

test.each([
  ['TERN', 'Enter the whole code. It has only letters and digits.'],
  [TEST_PURCHASE_TOKENS.refused, "This code wasn't accepted. Check it for typos."],
  [TEST_PURCHASE_TOKENS.expired, 'The subscription for this code has ended.'],
])('the code %s stays in the field with its error', async (code, expectedError) => {
  await openCodeEntry();

  typeCode(code);
  await pressButton('Activate');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your code')).toHaveDisplayValue(code);
});

test.each([
  [/^Couldn't check the code/, { isReachable: false }],
  [/^Too many tries/, { forcedResponse: createErrorResponse(429, 'tooManyRequests') }],
  [/^Tern's service has a problem/, { forcedResponse: createErrorResponse(500, 'internalError') }],
])('a failed request shows its cause as %s', async (expectedError, behavior) => {
  const { fakes } = await openCodeEntry();
  Object.assign(fakes.operator.behavior, behavior);

  typeCode(TEST_PURCHASE_TOKENS.active);
  await pressButton('Activate');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('Paste fills the field from the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('TERN-TEST-ACTIVE\n');
  await openCodeEntry();

  await pressButton('Paste');

  expect(screen.getByLabelText('Your code')).toHaveDisplayValue('TERN-TEST-ACTIVE');
});

test('Paste with an empty clipboard keeps the typed text', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('');
  await openCodeEntry();
  typeCode('7K2M');

  await pressButton('Paste');

  expect(screen.getByLabelText('Your code')).toHaveDisplayValue('7K2M');
});

test('editing the code clears its error', async () => {
  await openCodeEntry();
  await pressButton('Activate');

  typeCode('T');
  await advanceTime(0);

  expect(screen.getByText("Capitals, spaces and punctuation don't matter.")).toBeOnTheScreen();
});

test('going back with an empty field asks no question', async () => {
  const { getPathname } = await openCodeEntry();

  await pressButton('Back');

  expect(getPathname()).toBe('/premium');
});

test.each([
  ['Cancel', '/activation-code'],
  ['Discard', '/premium'],
])('going back with a typed code and choosing %s leads to %s', async (choice, expectedPathname) => {
  const { getPathname } = await openCodeEntry();
  typeCode('7K2M-9QXD');

  await pressButton('Back');
  await pressButton(choice);

  expect(getPathname()).toBe(expectedPathname);
});

test('Discard during a slow request does not activate the code', async () => {
  const { fakes } = await openCodeEntry();
  fakes.operator.behavior.responseDelayMs = 8_000;
  typeCode(TEST_PURCHASE_TOKENS.active);
  await pressButton('Activate');

  await pressButton('Back');
  await pressButton('Discard', 20_000);

  expect(screen.getByText('Not subscribed')).toBeOnTheScreen();
});

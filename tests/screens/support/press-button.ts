import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Longer than the fakes take for a purchase or a connection. */
const ACTION_DURATION_MS = 3_000;

/** Presses the button with the accessible `name`, and lets the action that it starts finish. */
export async function pressButton(name: string | RegExp, durationMs = ACTION_DURATION_MS) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(durationMs);
}

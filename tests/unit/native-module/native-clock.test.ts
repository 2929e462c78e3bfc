import { requireNativeModule } from 'expo';

import { nativeClock } from '../../../modules/vpn-engine';

jest.mock('expo', () => jest.requireActual('./mock-expo'));

const nativeModule = requireNativeModule('TernTimer');

function startTimer() {
  const callback = jest.fn();
  const cancel = nativeClock.setTimer(callback, 2_000);
  const [timerId] = nativeModule.startTimer.mock.lastCall;
  return { callback, cancel, timerId };
}

test('starts a native timer with the delay', () => {
  startTimer();

  expect(nativeModule.startTimer).toHaveBeenLastCalledWith(expect.any(Number), 2_000);
});

test('runs only the callback of the timer that elapsed', () => {
  const pendingTimer = startTimer();
  const elapsedTimer = startTimer();

  nativeModule.emit('onTimerElapsed', { timerId: elapsedTimer.timerId });

  expect(elapsedTimer.callback).toHaveBeenCalledTimes(1);
  expect(pendingTimer.callback).not.toHaveBeenCalled();
});

test('cancels the native timer', () => {
  const { cancel, timerId } = startTimer();

  cancel();

  expect(nativeModule.cancelTimer).toHaveBeenLastCalledWith(timerId);
});

test('ignores an event that was already queued when the timer was cancelled', () => {
  const { callback, cancel, timerId } = startTimer();

  cancel();
  nativeModule.emit('onTimerElapsed', { timerId });

  expect(callback).not.toHaveBeenCalled();
});

test('reads the elapsed time from the native clock', () => {
  nativeModule.getElapsedMs.mockReturnValue(86_400_000);

  expect(nativeClock.getElapsedMs()).toBe(86_400_000);
});

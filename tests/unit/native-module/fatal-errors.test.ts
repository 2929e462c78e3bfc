import { requireNativeModule } from 'expo';

import { nativeClock, nativeVpnEngine } from '../../../modules/vpn-engine';

jest.mock('expo', () => jest.requireActual('./mock-expo'));

const ERROR = new TypeError('state.session is undefined');
const globalHandler = jest.fn();

Object.assign(globalThis, { ErrorUtils: { getGlobalHandler: () => globalHandler } });

function throwError(): void {
  throw ERROR;
}

beforeEach(() => globalHandler.mockClear());

test('an error in an engine event listener is fatal', () => {
  nativeVpnEngine.subscribe(throwError);

  requireNativeModule('TernBridge').emit('onEngineEvent', { json: '{"type":"revoked"}' });

  expect(globalHandler).toHaveBeenCalledWith(ERROR, true);
});

test('an error in a timer callback is fatal', () => {
  const timerModule = requireNativeModule('TernTimer');
  nativeClock.setTimer(throwError, 0);
  const [timerId] = timerModule.startTimer.mock.lastCall;

  timerModule.emit('onTimerElapsed', { timerId });

  expect(globalHandler).toHaveBeenCalledWith(ERROR, true);
});

import { requireNativeModule } from 'expo';

import type { SystemStatus } from '@/native/system-integration';

import { nativeClock, nativeSystemIntegration, nativeVpnEngine } from '../../../modules/vpn-engine';

jest.mock('expo', () => {
  const emitter = new (jest.requireActual('node:events').EventEmitter)();
  const mockModule = {
    emit: emitter.emit.bind(emitter),
    addListener(eventName: string, listener: () => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    openInterface: jest.fn(),
    saveStartupInterface: jest.fn(),
    publishStatus: jest.fn(),
    startTimer: jest.fn(),
    cancelTimer: jest.fn(),
  };
  return { requireNativeModule: () => mockModule };
});

const nativeModule = requireNativeModule('TernVpnEngine');

describe('nativeVpnEngine', () => {
  test('delivers an event to a subscriber', () => {
    const listener = jest.fn();
    nativeVpnEngine.subscribe(listener);

    nativeModule.emit('onEngineEvent', { type: 'revoked' });

    expect(listener).toHaveBeenCalledWith({ type: 'revoked' });
  });

  test('delivers no event after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = nativeVpnEngine.subscribe(listener);

    unsubscribe();
    nativeModule.emit('onEngineEvent', { type: 'revoked' });

    expect(listener).not.toHaveBeenCalled();
  });

  test.each(['openInterface', 'saveStartupInterface'] as const)(
    '%s sends the config as JSON',
    async (functionName) => {
      const config = {
        ipv4Address: '10.64.0.2',
        ipv6Address: null,
        routes: ['0.0.0.0/0'],
        dnsServers: ['192.0.2.53'],
        excludedPackages: ['com.example.bank'],
        mtu: 1400,
      };

      await nativeVpnEngine[functionName](config);

      expect(JSON.parse(nativeModule[functionName].mock.lastCall[0])).toEqual(config);
    },
  );

  test('clears the startup interface with null, not with the JSON text "null"', async () => {
    await nativeVpnEngine.saveStartupInterface(null);

    expect(nativeModule.saveStartupInterface).toHaveBeenLastCalledWith(null);
  });
});

test('nativeSystemIntegration sends the status and then the labels, as JSON', async () => {
  const status: SystemStatus = {
    tone: 'idle',
    title: 'Нет защиты',
    location: '🇯🇵 Япония',
    command: 'connect',
    commandLabel: 'Подключить',
    connectedSinceMs: null,
  };
  const labels = {
    notificationChannelName: 'VPN',
    idleStatus: status,
    blockedStatus: status,
    startingStatus: status,
  };

  await nativeSystemIntegration.publishStatus(status, labels);

  expect(nativeModule.publishStatus.mock.lastCall.map((json: string) => JSON.parse(json))).toEqual([
    status,
    labels,
  ]);
});

describe('nativeClock', () => {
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
});

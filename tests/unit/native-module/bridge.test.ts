// No compiler sees both sides of the bridge. These tests keep the fixtures equal to the TypeScript
// side, and BridgeContractTest.kt runs the Kotlin side on the same files.
import { requireNativeModule } from 'expo';

import { ENGINE_ARGUMENTS, NATIVE_VALUES, SYSTEM_ARGUMENTS } from './bridge-samples';
import { UNION_MEMBERS } from './bridge-unions';
import { readSource } from './module-sources';
import { nativeSystemIntegration, nativeVpnEngine } from '../../../modules/vpn-engine';

jest.mock('expo', () => jest.requireActual('./mock-expo'));

const nativeModule = requireNativeModule('TernBridge');

function readFixture(fileName: string) {
  return JSON.parse(readSource(`modules/vpn-engine/core/src/test/resources/bridge/${fileName}`));
}

test.each([
  ['engine-calls.json', nativeVpnEngine, ENGINE_ARGUMENTS, nativeModule.callEngine],
  ['system-calls.json', nativeSystemIntegration, SYSTEM_ARGUMENTS, nativeModule.callSystem],
])('%s holds what the binding sends', async (fileName, binding, argumentsByMethod, nativeCall) => {
  const sentCalls: Record<string, unknown> = {};

  for (const [methodName, args] of Object.entries(argumentsByMethod)) {
    await Reflect.get(binding, methodName)(...args);
    const [sentMethodName, argumentsJson] = nativeCall.mock.lastCall;
    expect(sentMethodName).toBe(methodName);
    sentCalls[methodName] = JSON.parse(argumentsJson);
  }

  expect(readFixture(fileName)).toEqual(sentCalls);
});

test.each([
  ['native-values.json', NATIVE_VALUES],
  ['unions.json', UNION_MEMBERS],
])('%s has the declared types', (fileName, typedValue) => {
  expect(readFixture(fileName)).toEqual(typedValue);
});

test('a call resolves with the parsed result', async () => {
  nativeModule.callEngine.mockResolvedValueOnce(JSON.stringify(NATIVE_VALUES.snapshot));

  expect(await nativeVpnEngine.getSnapshot()).toEqual(NATIVE_VALUES.snapshot);
});

test('delivers a parsed event to a subscriber', () => {
  const listener = jest.fn();
  nativeVpnEngine.subscribe(listener);

  nativeModule.emit('onEngineEvent', { json: '{"type":"revoked"}' });

  expect(listener).toHaveBeenCalledWith({ type: 'revoked' });
});

test('delivers no event after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = nativeVpnEngine.subscribe(listener);

  unsubscribe();
  nativeModule.emit('onEngineEvent', { json: '{"type":"revoked"}' });

  expect(listener).not.toHaveBeenCalled();
});

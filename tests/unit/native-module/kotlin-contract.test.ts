// No compiler sees both sides of the bridge, so these tests compare the names in their sources.
import { HEADLESS_TASK_NAME } from '@/native/system-integration';

import { findCaptures, findDeclaration, readKotlin, readSource } from './module-sources';

const contracts = ['src/vpn/engine/vpn-engine.ts', 'src/native/system-integration.ts']
  .map(readSource)
  .join('\n');

function getFieldNames(interfaceName: string) {
  return findCaptures(findDeclaration(contracts, `interface ${interfaceName} `), /^ {2}(\w+):/gm);
}

function getMapKeys(kotlinText: string) {
  return findCaptures(kotlinText, /"(\w+)" to /g);
}

describe.each([
  ['native-vpn-engine', 'VpnEngineModule'],
  ['native-system-integration', 'SystemIntegrationModule'],
  ['native-clock', 'TimerModule'],
])('%s and %s', (bindingName, className) => {
  const binding = readSource(`modules/vpn-engine/src/${bindingName}.ts`);
  const definition = readKotlin(className);

  test('use the same module name', () => {
    expect(findCaptures(definition, /\bName\("(\w+)"\)/g)).toEqual(
      findCaptures(binding, /requireNativeModule<\w+>\('(\w+)'\)/g),
    );
  });

  test('have the same functions, with the same argument counts', () => {
    const calls = findCaptures(
      binding.replace(/JSON\.stringify\(\w+\)/g, 'json'),
      /nativeModule\.(?!addListener)(\w+)\((.*?)\)/g,
    );
    const functions = findCaptures(
      definition.replace(/(, )?promise: Promise/g, ''),
      /Function(?:<.+>)?\("(\w+)"\)(?:\.Coroutine<.+>)? \{(?: ([\w:?, ]*?) ?->)?/g,
    );

    const eraseArgumentNames = (signature: string) => signature.replace(/([/,])[^,]+/g, '$1_');
    expect(functions.map(eraseArgumentNames)).toEqual(calls.map(eraseArgumentNames));
  });
});

test.each([
  ['native-vpn-engine', 'VpnEngineModule'],
  ['native-clock', 'TimerModule'],
])('%s listens to the events that %s declares and sends', (bindingName, className) => {
  const binding = readSource(`modules/vpn-engine/src/${bindingName}.ts`);
  const expectedEvents = findCaptures(binding, /nativeModule\.addListener\('(\w+)'/g);

  expect(findCaptures(readKotlin(className), /\bEvents\("(\w+)"/g)).toEqual(expectedEvents);
  expect(findCaptures(readKotlin(className), /(?:sendEvent|Observing)\("(\w+)"/g)).toEqual(
    expectedEvents,
  );
});

test.each(['RelayEndpoint', 'SstpTunnelRequest', 'WireGuardTunnelRequest', 'ProtectedRequest'])(
  'the record for %s has its fields',
  (typeName) => {
    const record = findDeclaration(readKotlin('RequestRecords'), `class ${typeName}Record(`);

    expect(findCaptures(record, /@Field var (\w+)/g)).toEqual(getFieldNames(typeName));
  },
);

test.each(['InterfaceConfig', 'SystemStatus', 'SystemLabels'])(
  'the JSON parser for %s reads its fields',
  (typeName) => {
    const parser = findDeclaration(readKotlin('JsonParsers'), `fun parse${typeName}(`);

    expect(findCaptures(parser, /json\.\w+\("(\w+)"/g)).toEqual(getFieldNames(typeName));
  },
);

test.each([
  ['VpnEngineModule', 'EngineSnapshot'],
  ['NetworkMonitor', 'NetworkState'],
  ['SystemIntegrationModule', 'SystemOverrides'],
  ['InstalledApps', 'InstalledApp'],
])('%s returns the fields of %s', (fileName, typeName) => {
  expect(getMapKeys(readKotlin(fileName))).toEqual(getFieldNames(typeName));
});

describe('AndroidEngine', () => {
  const eventUnion = findDeclaration(contracts, 'type EngineEvent ');

  test('emits each type of EngineEvent', () => {
    expect(findCaptures(readKotlin('AndroidEngine'), /"type" to "(\w+)"/g)).toEqual(
      findCaptures(eventUnion, /type: '(\w+)'/g),
    );
  });

  test('emits the fields of EngineEvent', () => {
    expect(getMapKeys(readKotlin('AndroidEngine'))).toEqual(findCaptures(eventUnion, /(\w+): /g));
  });
});

test.each([
  ['VpnPermission', /type PermissionStatus = (.+);/g],
  ['NetworkMonitor', /interface NetworkState \{\s+status: (.+);/g],
  ['SystemStatus', /tone: (.+);/g],
  ['HeadlessTaskLauncher', /interface HeadlessTaskData [^}]+command: (.+);/g],
  ['SystemIntegrationModule', /type AddShortcutResult = (.+);/g],
])('%s has each value of its TypeScript union', (fileName, unionPattern) => {
  const expectedValues = findCaptures(findCaptures(contracts, unionPattern).join(), /'(\w+)'/g);

  expect(findCaptures(readKotlin(fileName), /"(\w+)"/g)).toEqual(
    expect.arrayContaining(expectedValues),
  );
});

test('native code starts the headless task that the entry point registers', () => {
  expect(readKotlin('HeadlessTaskLauncher')).toContain(
    `HEADLESS_TASK_NAME = "${HEADLESS_TASK_NAME}"`,
  );
});

test('native code sends the fields of HeadlessTaskData', () => {
  expect(findCaptures(readKotlin('HeadlessTaskLauncher'), /data\.put\w+\("(\w+)"/g)).toEqual(
    getFieldNames('HeadlessTaskData'),
  );
});

import { execFileSync } from 'node:child_process';

import type { AndroidConfig } from 'expo/config-plugins';

import { APPLICATION_ID } from '@/config/application-id';

import { findCaptures, PROJECT_DIRECTORY, readSource } from './module-sources';

const appVariables = Object.fromEntries(
  findCaptures(readSource('src/config/app-config.ts'), /(TERN_\w+):/g).map((name) => [
    name,
    `value of ${name}`,
  ]),
);

// Introspection applies every config plugin to Expo's template, and writes nothing.
const configJson = execFileSync(
  'npx',
  ['--no', '--', 'expo', 'config', '--type', 'introspect', '--json'],
  {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...appVariables,
      TERN_ENTITLEMENT_SECRET: 'server secret',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
  },
);
const config = JSON.parse(configJson);
const { manifest }: AndroidConfig.Manifest.AndroidManifest =
  config._internal.modResults.android.manifest;
const application = manifest.application?.[0];

function getPermissionAttributes(name: string) {
  return manifest['uses-permission']?.find(
    ({ $ }) => $['android:name'] === `android.permission.${name}`,
  )?.$;
}

test('embeds each variable that the app reads', () => {
  expect(config.extra.variables).toEqual(appVariables);
});

test('does not embed a server secret from the same environment', () => {
  expect(configJson).not.toContain('server secret');
});

test('uses the package name that split tunneling never excludes', () => {
  expect(config.android.package).toBe(APPLICATION_ID);
});

test.each([
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
])('requests permission %s', (name) => {
  expect(getPermissionAttributes(name)).toEqual({ 'android:name': `android.permission.${name}` });
});

test.each(['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'])(
  'blocks permission %s',
  (name) => {
    expect(getPermissionAttributes(name)).toMatchObject({ 'tools:node': 'remove' });
  },
);

test("removes the WireGuard library's service", () => {
  expect(application?.service).toContainEqual({
    $: {
      'android:name': 'com.wireguard.android.backend.GoBackend$VpnService',
      'tools:node': 'remove',
    },
  });
});

test('keeps app data out of backups and device transfers', () => {
  expect(application?.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/tern_data_extraction_rules',
  });
});

test.each([
  ['android.minSdkVersion', '26'],
  ['android.enableMinifyInReleaseBuilds', 'true'],
  ['android.enableShrinkResourcesInReleaseBuilds', 'true'],
  ['org.gradle.jvmargs', '-Xmx4g -XX:MaxMetaspaceSize=1g'],
])('sets Gradle property %s to %s', (key, value) => {
  expect(config._internal.modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key,
    value,
  });
});

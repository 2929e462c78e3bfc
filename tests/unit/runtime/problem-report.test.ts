import { createProblemReport } from '@/runtime/create-problem-report';
import { FASTEST_FREE } from '@/settings/location-selection';

import { DEVICE_PUBLIC_IP } from '../../../dev/fakes/fake-ip-lookup';
import { MINUTE_MS, startRuntime, type TestRuntime } from '../support/test-runtime';

const SYSTEM_VERSION = 'android 35';
const EXCLUDED_APP = {
  packageName: 'com.secretbank.mobile',
  label: 'SecretBank',
  addedAt: '2027-01-01T00:00:00.000Z',
};

/** Connects to a paid server with an excluded app, and returns each secret that this involves. */
async function connectWithSecrets(app: TestRuntime) {
  const startTunnel = jest.spyOn(app.engine, 'startWireGuardTunnel');
  await app.excludedApps.update({ apps: [EXCLUDED_APP] });
  await Promise.all([app.premium.purchase(), app.clock.advanceBy(MINUTE_MS)]);
  await app.connection.selectLocation({ selectedCountry: 'DE', selectedSource: 'premium' });
  await app.connect();
  await app.clock.advanceBy(MINUTE_MS);

  const subscription = app.premium.store.getState();
  const peerRequest = app.fakes.operator.requests.find(({ path }) => path.endsWith('/peer'));
  return {
    purchaseToken: subscription.purchaseToken,
    entitlementToken: subscription.entitlementToken,
    renewalReference: subscription.renewalReference,
    deviceId: subscription.deviceId,
    privateKey: startTunnel.mock.lastCall![0].privateKey,
    publicKey: JSON.parse(peerRequest!.body!).publicKey,
    tunnelAddress: app.engine.interfaceConfig!.ipv4Address.split('/')[0],
    clientAddress: DEVICE_PUBLIC_IP,
    publicAddress: app.getState().publicIp,
    packageName: EXCLUDED_APP.packageName,
    appName: EXCLUDED_APP.label,
    destination: 'clinic.example',
  };
}

/** Makes each service reject with `error` while the runtime uses it. */
async function failEveryService(app: TestRuntime, error: Error) {
  const { fakes, engine, clock, connection } = app;
  async function reconnect() {
    connection.disconnect();
    await clock.advanceBy(MINUTE_MS);
    connection.connect();
    await clock.advanceBy(MINUTE_MS);
  }

  jest.spyOn(fakes.storage, 'setItem').mockRejectedValueOnce(error);
  await app.settings.update({ favoriteCountries: ['JP'] }).catch(() => undefined);
  jest.spyOn(fakes.ipLookup, 'getPublicIp').mockRejectedValue(error);
  await reconnect();
  jest.spyOn(engine, 'startWireGuardTunnel').mockRejectedValueOnce(error);
  await reconnect();
  jest.spyOn(fakes.operator, 'handleRequest').mockRejectedValue(error);
  await reconnect();
  jest.spyOn(fakes.relayListClient, 'downloadList').mockRejectedValue(error);
  await connection.selectLocation(FASTEST_FREE);
  await reconnect();
  app.eventLog.recordEvent({
    type: 'javaScriptCrashed',
    errorName: error.message,
    functionNames: [error.message],
  });
}

describe('with secrets in the stores and in every error message', () => {
  let secrets: Record<string, string>;
  let reports: string;

  beforeAll(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
    const app = await startRuntime();
    secrets = (await connectWithSecrets(app)) as Record<string, string>;
    reports = await createProblemReport(app, SYSTEM_VERSION);
    await failEveryService(app, new Error(`Failed for ${Object.values(secrets).join(' ')}`));
    reports += await createProblemReport(app, SYSTEM_VERSION);
    jest.restoreAllMocks();
  });

  test.each(['storageWrite', 'ipLookup', 'engineCall', 'operatorRequest', 'listDownload'])(
    'the report lists the failed %s',
    (operation) => {
      expect(reports).toContain(`failure operation=${operation}`);
    },
  );

  test.each([
    'purchaseToken',
    'entitlementToken',
    'renewalReference',
    'deviceId',
    'privateKey',
    'publicKey',
    'tunnelAddress',
    'clientAddress',
    'publicAddress',
    'packageName',
    'appName',
    'destination',
  ])('the report holds no %s', (name) => {
    expect(secrets[name]).toMatch(/.{8}/);
    expect(reports).not.toContain(secrets[name]);
  });
});

test('holds the versions and the settings', async () => {
  const app = await startRuntime({ blockAds: true });
  app.services.appVersion = '2.3.4';

  const report = await createProblemReport(app, SYSTEM_VERSION);

  expect(report.split('\n')).toEqual(
    expect.arrayContaining(['appVersion: 2.3.4', 'systemVersion: android 35', 'blockAds: true']),
  );
});

test("is created although Android's settings cannot be read", async () => {
  const app = await startRuntime();
  jest.spyOn(app.fakes.system, 'getOverrides').mockRejectedValue(new Error('No service'));

  await expect(createProblemReport(app, SYSTEM_VERSION)).resolves.toContain('[Events');
});

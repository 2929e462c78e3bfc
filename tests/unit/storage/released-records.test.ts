import { createAppRuntime, type AppRuntime } from '@/runtime/app-runtime';
import { createTunnelRecordStore } from '@/vpn/tunnel-record';

import { createFakeServices } from '../../../dev/fakes/fake-services';
import { MemoryStorage } from '../../../dev/fakes/memory-storage';
import { ManualClock } from '../support/manual-clock';

const PURCHASE_TOKEN = 'ABCD2345EFGH6789';

const RELEASED_RELAY = {
  id: 'vpn7@192.0.2.7',
  source: 'free',
  hostName: 'vpn7',
  ip: '192.0.2.7',
  countryCode: 'KR',
  countryName: 'Korea Republic of',
  score: 5000,
  listPingMs: null,
  speedBps: 90_000_000,
  sessions: 3,
  port: 995,
  probeLatencyMs: 38,
  lastProbeAt: '2027-01-01T00:00:00.000Z',
  failedUntil: null,
};

// Records as released versions wrote them. Never edit one: add the next version beside it.
const RELEASED_RECORDS = [
  {
    key: 'tern.settings',
    version: 1,
    readValue: (runtime: AppRuntime) => runtime.settings.getState(),
    data: {
      blockAds: true,
      killSwitch: false,
      autoReconnect: false,
      blockIPv6: false,
      allowLocalNetwork: true,
      selectedCountry: 'KR',
      selectedSource: 'premium',
      favoriteCountries: ['JP'],
      language: 'de',
      vpnPermissionGranted: true,
      volunteerNoticeDismissed: true,
    },
  },
  {
    key: 'tern.excludedApps',
    version: 1,
    readValue: (runtime: AppRuntime) => runtime.excludedApps.getState(),
    data: {
      apps: [
        { packageName: 'com.example.bank', label: 'Bank', addedAt: '2027-01-01T00:00:00.000Z' },
      ],
    },
  },
  {
    key: 'tern.serverList',
    version: 1,
    readValue: (runtime: AppRuntime) => runtime.serverList.cache.getState(),
    // This version did not store the network on which it measured a latency.
    migratedFields: { servers: [{ ...RELEASED_RELAY, probeLatencyMs: null }] },
    data: {
      fetchedAt: '2027-01-01T00:00:00.000Z',
      servers: [RELEASED_RELAY],
    },
  },
  {
    key: 'tern.speedTestHistory',
    version: 1,
    readValue: (runtime: AppRuntime) => runtime.speedTest.history.getState(),
    data: {
      results: [
        {
          id: '1',
          at: '2027-01-01T00:00:00.000Z',
          downMbps: 48.2,
          upMbps: 19.4,
          latencyMs: 38,
          serverId: 'vpn7@192.0.2.7',
          countryCode: 'KR',
        },
      ],
    },
  },
  {
    key: 'tern.subscription',
    version: 1,
    readValue: (runtime: AppRuntime) => runtime.premium?.store.getState(),
    data: {
      deviceId: '5d1f0c0e-8a54-4c0b-9d53-3f6f2a7b9e11',
      status: 'expired',
      expiresAt: '2026-12-01T00:00:00.000Z',
    },
  },
  {
    key: 'tern.subscriptionTokens',
    version: 1,
    readValue: (runtime: AppRuntime) => runtime.premium?.store.getState(),
    data: { entitlementToken: null, purchaseToken: PURCHASE_TOKEN },
  },
];

/** The records that release 1.1.0 added or changed. */
const LATER_RECORDS = [
  {
    key: 'tern.serverList',
    version: 2,
    readValue: (runtime: AppRuntime) => runtime.serverList.cache.getState(),
    data: {
      fetchedAt: '2027-01-01T00:00:00.000Z',
      servers: [RELEASED_RELAY],
      unlistedServers: [
        { ...RELEASED_RELAY, id: 'vpn8@192.0.2.8', hostName: 'vpn8', ip: '192.0.2.8' },
      ],
      networkId: 'wifi',
    },
  },
  {
    key: 'tern.eventLog',
    version: 1,
    readValue: (runtime: AppRuntime) => runtime.eventLog.store.getState(),
    data: {
      entries: [
        { at: '2027-01-01T00:00:00.000Z', event: { type: 'tunnelStalled' } },
        {
          at: '2027-01-01T00:00:04.000Z',
          event: { type: 'failure', operation: 'probe', cause: 'timeout', count: 3 },
        },
      ],
    },
  },
];

function createReleasedStorage() {
  const storage = new MemoryStorage();
  storage.values.set('tern.purchaseToken', PURCHASE_TOKEN);
  for (const { key, version, data } of RELEASED_RECORDS) {
    storage.values.set(key, JSON.stringify({ version, data }));
  }
  return storage;
}

async function startRuntimeWithStorage(storage: MemoryStorage) {
  const fakes = createFakeServices({ storage, clock: new ManualClock() });
  const runtime = createAppRuntime({ ...fakes, secureStorage: storage });
  await runtime.ready;
  return runtime;
}

function startRuntimeWithRecord(key: string, version: number, data: object) {
  const storage = createReleasedStorage();
  storage.values.set(key, JSON.stringify({ version, data }));
  return startRuntimeWithStorage(storage);
}

async function startRuntimeWithCorruptRecord(key: string) {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = createReleasedStorage();
  storage.values.set(key, '{"version":1,"data":[');
  return { storage, runtime: await startRuntimeWithStorage(storage) };
}

test.each(RELEASED_RECORDS)(
  '$key version $version loads with every field',
  async ({ readValue, data, migratedFields }) => {
    const runtime = await startRuntimeWithStorage(createReleasedStorage());

    expect(readValue(runtime)).toMatchObject({ ...data, ...migratedFields });
  },
);

test.each(LATER_RECORDS)(
  '$key version $version loads with every field',
  async ({ key, version, readValue, data }) => {
    const runtime = await startRuntimeWithRecord(key, version, data);

    expect(readValue(runtime)).toMatchObject(data);
  },
);

test('tern.tunnel version 1 keeps the paid address', async () => {
  const data = {
    tunnelId: '1798761600000-1',
    wireGuardAddress: '100.80.0.2/32',
    serverId: 'de-fra-1',
    serverSource: 'premium',
    countryCode: 'DE',
    latencyMs: null,
    since: '2027-01-01T00:00:00.000Z',
  };

  const { connection } = await startRuntimeWithRecord('tern.tunnel', 1, data);

  expect(connection.machine.getState().context.wireGuardAddress).toBe('100.80.0.2/32');
});

describe('tern.tunnel version 2', () => {
  const server = { source: 'free', serverId: 'vpn7@192.0.2.7', countryCode: 'KR', latencyMs: 38 };
  const relay = { ip: '192.0.2.7', port: 995, tlsServerName: 'vpn7.opengw.net' };
  const sessionFields = {
    since: '2027-01-01T00:00:00.000Z',
    isAutoConnected: true,
    snoozedAtMs: 1798761600000,
    dismissedWifiId: '12-441001902093',
    wireGuardAddress: '100.80.0.2/32',
  };

  async function loadRecord(tunnel: object | null) {
    const storage = new MemoryStorage();
    const data = { ...sessionFields, tunnel };
    storage.values.set('tern.tunnel', JSON.stringify({ version: 2, data }));
    const store = createTunnelRecordStore({ storage, clock: new ManualClock() });
    await store.load();
    return store.getState();
  }

  test('keeps the session', async () => {
    expect(await loadRecord(null)).toMatchObject({ ...sessionFields, lastTarget: null });
  });

  test("keeps the session's relay", async () => {
    const { lastTarget } = await loadRecord({ tunnelId: '1798761600000-4', server, relay });

    expect(lastTarget).toEqual({ ...server, relay });
  });
});

test.each([
  'tern.settings',
  'tern.excludedApps',
  'tern.serverList',
  'tern.speedTestHistory',
  'tern.subscription',
  'tern.tunnel',
])('with a corrupt %s, the app starts and every other record is intact', async (corruptKey) => {
  const { runtime, storage } = await startRuntimeWithCorruptRecord(corruptKey);

  for (const { key, readValue, data, migratedFields } of RELEASED_RECORDS.filter(
    ({ key }) => key !== corruptKey,
  )) {
    expect(readValue(runtime)).toMatchObject({ ...data, ...migratedFields });
    expect(storage.values.get(key)).toBe(createReleasedStorage().values.get(key));
  }
});

test('with a corrupt tern.subscriptionTokens, the purchase token is kept for verification', async () => {
  const { runtime } = await startRuntimeWithCorruptRecord('tern.subscriptionTokens');

  expect(runtime.premium?.store.getState()).toMatchObject({
    status: 'pending',
    purchaseToken: PURCHASE_TOKEN,
  });
});

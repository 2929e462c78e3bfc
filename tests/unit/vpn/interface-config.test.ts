import { BlockList, isIPv6 } from 'node:net';

import { APPLICATION_ID } from '@/config/application-id';
import { DEFAULT_SETTINGS, type Settings } from '@/settings/settings-store';
import { buildInterfaceConfig } from '@/vpn/engine/interface-config';

const DEFAULT_INPUTS = {
  settings: DEFAULT_SETTINGS,
  excludedApps: [],
  config: { standardDnsServers: ['10.0.0.53'], filteringDnsServers: ['192.0.2.54'] },
  wireGuardAddress: null,
  avoidedAddresses: [],
};

function buildConfig(settings: Partial<Settings>) {
  return buildInterfaceConfig({
    ...DEFAULT_INPUTS,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  });
}

function isRouted(settings: Partial<Settings>, address: string) {
  const getFamily = (ip: string) => (isIPv6(ip) ? 'ipv6' : 'ipv4');
  const routedBlocks = new BlockList();
  for (const route of buildConfig(settings).routes) {
    const [network = '', prefixLength] = route.split('/');
    if (getFamily(network) === getFamily(address)) {
      routedBlocks.addSubnet(network, Number(prefixLength), getFamily(network));
    }
  }
  return routedBlocks.check(address, getFamily(address));
}

test('by default claims all of IPv4 and IPv6', () => {
  expect(buildConfig({})).toMatchObject({
    routes: ['0.0.0.0/0', '::/0'],
    ipv6Address: expect.stringMatching(/^fd/),
  });
});

test('routes no IPv6 when blockIPv6 is off', () => {
  expect(buildConfig({ blockIPv6: false })).toMatchObject({
    routes: ['0.0.0.0/0'],
    ipv6Address: null,
  });
});

test.each([
  { blockAds: false, expectedDnsServers: ['10.0.0.53'] },
  { blockAds: true, expectedDnsServers: ['192.0.2.54'] },
])('with blockAds $blockAds uses $expectedDnsServers', ({ blockAds, expectedDnsServers }) => {
  expect(buildConfig({ blockAds }).dnsServers).toEqual(expectedDnsServers);
});

test('never excludes Tern itself', () => {
  const excludedApps = [{ packageName: APPLICATION_ID }, { packageName: 'com.example.bank' }];

  const config = buildInterfaceConfig({ ...DEFAULT_INPUTS, excludedApps });

  expect(config.excludedPackages).toEqual(['com.example.bank']);
});

test('WireGuard differs from SSTP only in address and MTU', () => {
  const config = buildInterfaceConfig({ ...DEFAULT_INPUTS, wireGuardAddress: '100.64.0.7/32' });

  expect(config).toEqual({ ...buildConfig({}), ipv4Address: '100.64.0.7', mtu: 1280 });
});

describe('with local network access', () => {
  test.each([
    '10.0.0.0',
    '10.255.255.255',
    '169.254.1.1',
    '172.16.0.0',
    '172.31.255.255',
    '192.168.1.20',
    '224.0.0.251',
    '239.255.255.250',
    '255.255.255.255',
    'fd00::1',
    'fe80::1',
    'ff02::fb',
  ])('%s stays outside the tunnel', (address) => {
    expect(isRouted({ allowLocalNetwork: true }, address)).toBe(false);
  });

  test.each([
    '1.1.1.1',
    '9.255.255.255',
    '11.0.0.0',
    '100.64.0.1',
    '169.253.255.255',
    '169.255.0.0',
    '172.15.255.255',
    '172.32.0.0',
    '192.167.255.255',
    '192.169.0.0',
    '223.255.255.255',
    '64:ff9b::101:101',
    '2001:db8::1',
  ])('%s enters the tunnel', (address) => {
    expect(isRouted({ allowLocalNetwork: true }, address)).toBe(true);
  });

  test('a DNS server with a private address stays inside the tunnel', () => {
    expect(isRouted({ allowLocalNetwork: true }, '10.0.0.53')).toBe(true);
  });
});

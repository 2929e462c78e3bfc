import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseAppConfig } from '@/config/app-config';

const PREMIUM_VARIABLES = {
  TERN_OPERATOR_API_URL: 'https://api.tern.internal',
  TERN_CHECKOUT_URL: 'https://tern.internal/checkout',
  TERN_PLAN_PRICE: '3.99',
  TERN_PLAN_CURRENCY: 'USD',
};
const SPEED_TEST_VARIABLES = {
  TERN_SPEED_TEST_DOWNLOAD_URL: 'https://speedtest.tern.internal/garbage.php',
  TERN_SPEED_TEST_UPLOAD_URL: 'https://speedtest.tern.internal/empty.php',
};
const HELP_VARIABLES = { TERN_HELP_URL: 'https://tern.internal/help' };
const ALL_VARIABLES = { ...PREMIUM_VARIABLES, ...SPEED_TEST_VARIABLES, ...HELP_VARIABLES };

test('no variables give the free app, on the public services', () => {
  expect(parseAppConfig({})).toEqual({
    relayListUrls: ['https://www.vpngate.net/api/iphone/'],
    ipLookupUrl: 'https://api.ipify.org',
    standardDnsServers: ['1.1.1.1', '8.8.8.8'],
    filteringDnsServers: ['94.140.14.14', '94.140.15.15'],
    premium: null,
    speedTest: null,
    helpUrl: null,
  });
});

test('.env.example unedited gives the free app', () => {
  const variables = { ...parseEnv(readFileSync('.env.example', 'utf8')) };

  expect(parseAppConfig(variables)).toEqual(parseAppConfig({}));
});

test.each([
  [
    'premium',
    PREMIUM_VARIABLES,
    {
      operatorApiUrl: 'https://api.tern.internal',
      checkoutUrl: 'https://tern.internal/checkout',
      plan: { price: 3.99, currency: 'USD', period: 'month' },
    },
  ],
  [
    'speedTest',
    SPEED_TEST_VARIABLES,
    {
      downloadUrl: 'https://speedtest.tern.internal/garbage.php',
      uploadUrl: 'https://speedtest.tern.internal/empty.php',
    },
  ],
  ['helpUrl', HELP_VARIABLES, 'https://tern.internal/help'],
])('the group %s can be set alone', (groupName, variables, expectedGroup) => {
  expect(parseAppConfig(variables)).toEqual({ ...parseAppConfig({}), [groupName]: expectedGroup });
});

test.each(Object.keys({ ...PREMIUM_VARIABLES, ...SPEED_TEST_VARIABLES }))(
  'names %s when its group is set without it',
  (name) => {
    expect(() => parseAppConfig({ ...ALL_VARIABLES, [name]: ' ' })).toThrow(`${name} is not set`);
  },
);

test.each([
  ['TERN_OPERATOR_API_URL', 'https://api.tern.example'],
  ['TERN_CHECKOUT_URL', 'https://Shop.Example.com/checkout'],
  ['TERN_SPEED_TEST_UPLOAD_URL', 'https://localhost:8443/empty.php'],
  ['TERN_HELP_URL', 'https://tern.test./help'],
  ['TERN_RELAY_LIST_URL', 'https://mirror.tern.internal, https://mirror.invalid'],
])('names %s when it has the placeholder host of %s', (name, value) => {
  expect(() => parseAppConfig({ ...ALL_VARIABLES, [name]: value })).toThrow(
    `${name} must not use a placeholder host`,
  );
});

test.each([
  ['TERN_OPERATOR_API_URL', 'http://api.tern.internal'],
  ['TERN_HELP_URL', 'https://<your-host>/help'],
  ['TERN_CHECKOUT_URL', 'https://tern.internal:port/checkout'],
  ['TERN_PLAN_PRICE', '3,99'],
  ['TERN_PLAN_CURRENCY', '$'],
  ['TERN_PLAN_PERIOD', 'week'],
  ['TERN_STANDARD_DNS', 'dns.tern.internal'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseAppConfig({ ...ALL_VARIABLES, [name]: value })).toThrow(`${name} must`);
});

test.each([
  'TERN_RELAY_LIST_URL',
  'TERN_IP_LOOKUP_URL',
  'TERN_SPEED_TEST_DOWNLOAD_URL',
  'TERN_SPEED_TEST_UPLOAD_URL',
])("rejects %s on the operator API's host", (name) => {
  const variables = { ...ALL_VARIABLES, [name]: 'https://API.tern.internal:8443/path' };

  expect(() => parseAppConfig(variables)).toThrow(`${name} must not use the host`);
});

test('keeps several relay list URLs in order', () => {
  const config = parseAppConfig({
    TERN_RELAY_LIST_URL: 'https://b.internal/, https://a.internal/',
  });

  expect(config.relayListUrls).toEqual(['https://b.internal/', 'https://a.internal/']);
});

test('ignores case and spaces', () => {
  const config = parseAppConfig({
    ...ALL_VARIABLES,
    TERN_PLAN_CURRENCY: ' usd\r',
    TERN_PLAN_PERIOD: 'Month',
    TERN_STANDARD_DNS: '1.1.1.1, 8.8.8.8,',
  });

  expect(config).toEqual(parseAppConfig(ALL_VARIABLES));
});

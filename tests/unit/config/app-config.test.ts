import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseAppConfig } from '@/config/app-config';

const EXAMPLE_VARIABLES: Record<string, string | undefined> = {
  ...parseEnv(readFileSync('.env.example', 'utf8')),
};

test('.env.example is a complete configuration, with the public services as defaults', () => {
  expect(parseAppConfig(EXAMPLE_VARIABLES)).toMatchObject({
    relayListUrl: 'https://www.vpngate.net/api/iphone/',
    standardDnsServers: ['1.1.1.1', '8.8.8.8'],
    filteringDnsServers: ['94.140.14.14', '94.140.15.15'],
    plan: { price: 3.99, currency: 'USD', period: 'month' },
  });
});

test.each(Object.keys(EXAMPLE_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseAppConfig({ ...EXAMPLE_VARIABLES, [name]: ' ' })).toThrow(`${name} is not set`);
});

test.each([
  ['TERN_OPERATOR_API_URL', 'http://api.tern.example'],
  ['TERN_HELP_URL', 'https://<your-host>/help'],
  ['TERN_CHECKOUT_URL', 'https://tern.example:port/checkout'],
  ['TERN_PLAN_PRICE', '3,99'],
  ['TERN_PLAN_CURRENCY', '$'],
  ['TERN_PLAN_PERIOD', 'week'],
  ['TERN_STANDARD_DNS', 'dns.tern.example'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseAppConfig({ ...EXAMPLE_VARIABLES, [name]: value })).toThrow(`${name} must`);
});

test.each([
  'TERN_RELAY_LIST_URL',
  'TERN_IP_LOOKUP_URL',
  'TERN_SPEED_TEST_DOWNLOAD_URL',
  'TERN_SPEED_TEST_UPLOAD_URL',
])("rejects %s on the operator API's host", (name) => {
  const variables = { ...EXAMPLE_VARIABLES, [name]: 'https://API.tern.example:8443/path' };

  expect(() => parseAppConfig(variables)).toThrow(`${name} must not use the host`);
});

test('ignores case and spaces', () => {
  const config = parseAppConfig({
    ...EXAMPLE_VARIABLES,
    TERN_PLAN_CURRENCY: ' usd\r',
    TERN_PLAN_PERIOD: 'Month',
    TERN_STANDARD_DNS: '1.1.1.1, 8.8.8.8,',
  });

  expect(config).toEqual(parseAppConfig(EXAMPLE_VARIABLES));
});

test('the release build check exits with an error that names the invalid variable', () => {
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/check-config.ts'], {
    env: { ...process.env, ...EXAMPLE_VARIABLES, TERN_CHECKOUT_URL: ' ' },
    encoding: 'utf8',
  });

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('TERN_CHECKOUT_URL is not set');
});

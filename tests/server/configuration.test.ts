import { parseApiConfig } from '../../server/api/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://tern@localhost/tern',
  TERN_ENTITLEMENT_SECRET: 'x'.repeat(32),
};

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseApiConfig(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    trustedProxies: [],
  });
});

test('ignores spaces and line ends in a list', () => {
  const config = parseApiConfig({
    ...REQUIRED_VARIABLES,
    TERN_TRUSTED_PROXIES: ' ::1, 10.0.0.0/8\r\n',
  });

  expect(config.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost:5432'],
  ['TERN_ENTITLEMENT_SECRET', undefined],
  ['TERN_ENTITLEMENT_SECRET', ' '.repeat(32)],
  ['TERN_ENTITLEMENT_SECRET', 'short'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TERN_TRUSTED_PROXIES', 'true'],
  ['TERN_TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TERN_TUNNEL_DNS', 'dns.example.com'],
])('names %s when its value is %j', (name, value) => {
  expect(() => parseApiConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

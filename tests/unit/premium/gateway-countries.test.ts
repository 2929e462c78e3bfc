import { summarizeGatewayCountries } from '@/premium/gateway-countries';

const ENDPOINT = { address: '192.0.2.1', probePort: 51_820 };
const GATEWAYS = [
  { ...ENDPOINT, id: 'de-1', countryCode: 'DE', city: 'Frankfurt' },
  { ...ENDPOINT, id: 'ch-1', countryCode: 'CH', city: 'Zürich' },
  { ...ENDPOINT, id: 'de-2', countryCode: 'DE', city: 'Frankfurt' },
];

test('lists each country and city once', () => {
  expect(summarizeGatewayCountries(GATEWAYS, {})).toMatchObject([
    { countryCode: 'DE', cities: ['Frankfurt'] },
    { countryCode: 'CH', cities: ['Zürich'] },
  ]);
});

test.each([
  [
    { 'de-1': 40, 'de-2': 31.4 },
    { bestPingMs: 31, isMeasuring: false },
  ],
  [{ 'de-1': null }, { bestPingMs: null, isMeasuring: true }],
  [
    { 'de-1': null, 'de-2': null },
    { bestPingMs: null, isMeasuring: false },
  ],
])('summarizes the latencies %j as %j', (latenciesMs, expected) => {
  expect(summarizeGatewayCountries(GATEWAYS, latenciesMs)[0]).toMatchObject(expected);
});

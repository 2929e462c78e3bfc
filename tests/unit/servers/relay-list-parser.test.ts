import * as fc from 'fast-check';

import { parseRelayList, MAX_LIST_LENGTH, RelayListParser } from '@/servers/relay-list-parser';
import { serverSchema } from '@/servers/server';

import { formatRelayList, type RelayRow } from '../../../dev/fakes/relay-list-csv';
import { createRelayRow } from '../support/relay-fixtures';

const ONE_RELAY_CSV = formatRelayList([createRelayRow()]);

function parseOneRelay(overrides: Partial<RelayRow>) {
  return parseRelayList(formatRelayList([createRelayRow(overrides)]))[0];
}

test('reads the fields of a row', () => {
  expect(parseRelayList(ONE_RELAY_CSV)).toEqual([
    {
      id: 'vpn1@192.0.2.1',
      source: 'free',
      hostName: 'vpn1',
      ip: '192.0.2.1',
      countryCode: 'JP',
      countryName: 'Country JP',
      score: 1000,
      listPingMs: 12,
      speedBps: 6_700_000_000,
      sessions: 12,
      port: 443,
      probeLatencyMs: null,
      lastProbeAt: null,
      failedUntil: null,
    },
  ]);
});

test('takes the port from the config, not from its comments', () => {
  expect(parseOneRelay({ port: 995 })?.port).toBe(995);
});

test('uses port 443 when the row has no config', () => {
  const csvText = ONE_RELAY_CSV.replace(/Welcome,\S+/, 'Welcome,');

  expect(parseRelayList(csvText)[0]?.port).toBe(443);
});

test.each([null, 0])('keeps a relay whose ping is %s, with no ping', (pingMs) => {
  expect(parseOneRelay({ pingMs })?.listPingMs).toBeNull();
});

test('keeps two host names that share an IP', () => {
  const csvText = formatRelayList([createRelayRow(), createRelayRow({ hostName: 'vpn2' })]);

  expect(parseRelayList(csvText)).toHaveLength(2);
});

test('keeps a repeated row once', () => {
  expect(parseRelayList(formatRelayList([createRelayRow(), createRelayRow()]))).toHaveLength(1);
});

test.each<Partial<RelayRow>>([
  { protocol: 'udp' },
  { hostName: '_unregistered_vpn123' },
  { hostName: 'example.com/' },
  { ip: '192.0.2.256' },
  { ip: 'example.com' },
  { countryCode: 'Japan' },
  { score: NaN },
  { port: 70_000 },
])('skips a row with %p and keeps the rest', (overrides) => {
  const skippedRow = createRelayRow({ hostName: 'vpn2', ...overrides });

  const servers = parseRelayList(formatRelayList([skippedRow, createRelayRow()]));

  expect(servers).toEqual(parseRelayList(ONE_RELAY_CSV));
});

test.each([
  ['LF line endings', ONE_RELAY_CSV.replaceAll('\r\n', '\n')],
  ['CR line endings', ONE_RELAY_CSV.replaceAll('\r\n', '\r')],
  ['a byte order mark', `\uFEFF${ONE_RELAY_CSV}`],
  ['empty lines', ONE_RELAY_CSV.replaceAll('\r\n', '\r\n\r\n')],
  ['spaces around fields', ONE_RELAY_CSV.replaceAll(',', ' , ')],
  ['a lowercase country code', ONE_RELAY_CSV.replace(',JP,', ',jp,')],
  ['an uppercase host name', ONE_RELAY_CSV.replace('vpn1,', 'VPN1,')],
  ['an uppercase header', ONE_RELAY_CSV.replace(/#.*/, (header) => header.toUpperCase())],
  ['a bare quote in free text', ONE_RELAY_CSV.replace('Volunteer', '"ボランティア مرحبا')],
  ['a comma in free text', ONE_RELAY_CSV.replace('Welcome', 'Hello, world')],
])('gives the same result with %s', (_description, csvText) => {
  expect(parseRelayList(csvText)).toEqual(parseRelayList(ONE_RELAY_CSV));
});

test.each(['', 'Server error', '<html><body>Sign in</body></html>'])('refuses %j', (csvText) => {
  expect(() => parseRelayList(csvText)).toThrow('no comma-separated header');
});

test('refuses a list above 16 MB', () => {
  const csvText = ONE_RELAY_CSV.padEnd(MAX_LIST_LENGTH + 1);

  expect(() => parseRelayList(csvText)).toThrow('exceeds the limit');
});

describe('properties', () => {
  const parameters = { seed: 20270101, numRuns: 500 };
  const relayArbitrary = fc.record({
    hostName: fc.stringMatching(/^vpn[0-9]{1,9}$/),
    ip: fc.ipV4(),
    countryCode: fc.stringMatching(/^[A-Z]{2}$/),
    score: fc.nat(),
    pingMs: fc.option(fc.integer({ min: 1, max: 5_000 })),
    port: fc.integer({ min: 1, max: 65_535 }),
    protocol: fc.constantFrom('tcp', 'udp'),
  });
  const relaysArbitrary = fc.uniqueArray(relayArbitrary, { selector: (relay) => relay.hostName });

  test('yields exactly the TCP relays of any list', () => {
    const property = fc.property(relaysArbitrary, (relays) => {
      const expectedServers = relays
        .filter((relay) => relay.protocol === 'tcp')
        .map(({ protocol, pingMs, ...fields }) => ({ ...fields, listPingMs: pingMs }));

      expect(parseRelayList(formatRelayList(relays))).toMatchObject(expectedServers);
    });

    fc.assert(property, parameters);
  });

  test('a corrupted row never affects the others or yields an invalid server', () => {
    const rowText = formatRelayList([createRelayRow({ hostName: 'corrupt' })]).split('\r\n')[2]!;
    const indexArbitrary = fc.nat(rowText.length);
    const property = fc.property(
      relaysArbitrary,
      fc.tuple(indexArbitrary, fc.string({ unit: 'binary' }), indexArbitrary),
      (relays, [prefixLength, insertedText, suffixIndex]) => {
        const csvText = formatRelayList(relays);
        const corruptRow =
          rowText.slice(0, prefixLength) + insertedText + rowText.slice(suffixIndex);

        const servers = parseRelayList(
          csvText.replace(/Base64\r\n/, (end) => `${end}${corruptRow}\r\n`),
        );

        expect(serverSchema.array().parse(servers)).toEqual(
          expect.arrayContaining(parseRelayList(csvText)),
        );
      },
    );

    fc.assert(property, parameters);
  });
});

describe('a list that arrives in chunks', () => {
  const csvText = formatRelayList([createRelayRow(), createRelayRow({ hostName: 'vpn2' })]);

  test('gives the same relays wherever it is split', () => {
    for (let index = 0; index <= csvText.length; index += 1) {
      const parser = new RelayListParser();
      parser.appendText(csvText.slice(0, index));
      parser.appendText(csvText.slice(index));

      expect(parser.finishList()).toEqual(parseRelayList(csvText));
    }
  });

  test('yields a relay as soon as its line is complete', () => {
    const servers = new RelayListParser().appendText(csvText.slice(0, -20));

    expect(servers.map((server) => server.hostName)).toEqual(['vpn1']);
  });
});

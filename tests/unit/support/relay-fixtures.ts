import { parseRelayList } from '@/servers/relay-list-parser';
import type { Server } from '@/servers/server';

import { formatRelayList, type RelayRow } from '../../../dev/fakes/relay-list-csv';
import { SAMPLE_RELAYS } from '../../../dev/fakes/sample-relays';

/** The sample relays' addresses by falling score. The first ten also have rising latency. */
export const SAMPLE_IPS = SAMPLE_RELAYS.map((relay) => relay.ip);

export function createRelayRow(overrides: Partial<RelayRow> = {}): RelayRow {
  return {
    hostName: 'vpn1',
    ip: '192.0.2.1',
    countryCode: 'JP',
    score: 1000,
    pingMs: 12,
    port: 443,
    protocol: 'tcp',
    ...overrides,
  };
}

export function createServer(overrides: Partial<Server> = {}): Server {
  return { ...parseRelayList(formatRelayList([createRelayRow()]))[0]!, ...overrides };
}

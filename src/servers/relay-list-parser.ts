import { parse } from 'papaparse';

import { MAX_RELAY_LIST_BYTES } from '@/api/relay-list-client';

import type { Server } from './server';

export const HTTPS_PORT = 443;

const COLUMN_NAMES = {
  hostName: '#hostname',
  ip: 'ip',
  score: 'score',
  ping: 'ping',
  speed: 'speed',
  countryName: 'countrylong',
  countryCode: 'countryshort',
  sessions: 'numvpnsessions',
  openVpnConfig: 'openvpn_configdata_base64',
} as const;

type Column = keyof typeof COLUMN_NAMES;

const DNS_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;
const IPV4_PATTERN = /^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;

/**
 * Returns the TCP relays of a VPN Gate list, skipping malformed rows.
 * Throws when `csvText` is oversized or is not a relay list.
 */
export function parseRelayList(csvText: string): Server[] {
  if (csvText.length > MAX_RELAY_LIST_BYTES) {
    throw new Error(`csvText length ${csvText.length} exceeds the limit ${MAX_RELAY_LIST_BYTES}`);
  }

  // fastMode turns quote handling off: fields are never quoted, and free text holds bare quotes.
  const rows = parse<string[]>(csvText.replaceAll('\r', '\n'), {
    delimiter: ',',
    newline: '\n',
    fastMode: true,
  }).data;
  const header = findHeader(rows);

  const serversById = new Map<string, Server>();
  for (const row of rows) {
    const server = parseRow(row, header);
    if (server) {
      serversById.set(server.id, server);
    }
  }
  return [...serversById.values()];
}

function findHeader(rows: string[][]): string[] {
  const requiredNames = Object.values(COLUMN_NAMES);
  for (const row of rows) {
    const names = row.map((field) => field.trim().toLowerCase());
    if (requiredNames.every((name) => names.includes(name))) {
      return names;
    }
  }
  throw new Error(`csvText has no comma-separated header with ${requiredNames.join(', ')}`);
}

function parseRow(row: string[], header: string[]): Server | null {
  const getField = (column: Column): string =>
    row[header.indexOf(COLUMN_NAMES[column])]?.trim() ?? '';
  // Counted from the end, because a comma in the free text before it adds fields.
  const encodedConfig = row.at(header.indexOf(COLUMN_NAMES.openVpnConfig) - header.length) ?? '';

  const hostName = getField('hostName').toLowerCase();
  const ip = getField('ip');
  const countryCode = getField('countryCode').toUpperCase();
  const score = parseCount(getField('score'));
  const isWellFormed =
    row.length >= header.length &&
    DNS_LABEL_PATTERN.test(hostName) &&
    IPV4_PATTERN.test(ip) &&
    /^[A-Z]{2}$/.test(countryCode);
  const port = isWellFormed ? parseTcpPort(encodedConfig) : null;
  if (score === null || port === null) {
    return null;
  }

  return {
    id: `${hostName}@${ip}`,
    source: 'free',
    hostName,
    ip,
    countryCode,
    countryName: getField('countryName'),
    score,
    // The list writes "-" or 0 for a relay that it could not ping.
    listPingMs: parseCount(getField('ping')) || null,
    speedBps: parseCount(getField('speed')) ?? 0,
    sessions: parseCount(getField('sessions')) ?? 0,
    port,
    probeLatencyMs: null,
    lastProbeAt: null,
    failedUntil: null,
  };
}

function parseCount(field: string): number | null {
  return /^\d{1,15}$/.test(field) ? Number(field) : null;
}

/** SSTP listens on the relay's OpenVPN TCP port. Returns null for a UDP-only or corrupt config. */
function parseTcpPort(encodedConfig: string): number | null {
  let config: string;
  try {
    config = atob(encodedConfig.trim());
  } catch {
    return null;
  }
  // Anchored at line start, because the config's comments hold the same words.
  const protocol = /^proto[ \t]+(tcp|udp)/im.exec(config)?.[1]?.toLowerCase();
  const port = Number(/^remote[ \t]+\S+[ \t]+(\d+)/im.exec(config)?.[1] ?? HTTPS_PORT);
  return protocol !== 'udp' && port >= 1 && port <= 65_535 ? port : null;
}

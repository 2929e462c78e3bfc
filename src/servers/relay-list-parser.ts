import { parse } from 'papaparse';

import { RelayListError } from '@/api/relay-list-client';

import type { Server } from './server';

export const HTTPS_PORT = 443;
/** In characters. A real list has about 1.3 million. */
export const MAX_LIST_LENGTH = 16 * 1024 * 1024;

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

const REQUIRED_NAMES = Object.values(COLUMN_NAMES);

type Column = keyof typeof COLUMN_NAMES;

const DNS_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;
const IPV4_PATTERN = /^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;

/**
 * Reads the TCP relays of a VPN Gate list while it downloads, and skips malformed rows. The text may
 * be split at any position.
 */
export class RelayListParser {
  private readonly serversById = new Map<string, Server>();
  private header: string[] | null = null;
  private incompleteLine = '';
  private textLength = 0;

  /** Returns the relays of all complete lines so far. Throws when the list is oversized. */
  appendText(text: string): Server[] {
    this.textLength += text.length;
    if (this.textLength > MAX_LIST_LENGTH) {
      const message = `textLength ${this.textLength} exceeds the limit ${MAX_LIST_LENGTH}`;
      throw new RelayListError('invalidList', message);
    }
    const lines = text.replaceAll('\r', '\n');
    const lineEndIndex = lines.lastIndexOf('\n');
    if (lineEndIndex >= 0) {
      this.parseLines(this.incompleteLine + lines.slice(0, lineEndIndex));
      this.incompleteLine = '';
    }
    this.incompleteLine += lines.slice(lineEndIndex + 1);
    return [...this.serversById.values()];
  }

  /** Returns all relays. Throws when the text was not a relay list. */
  finishList(): Server[] {
    this.parseLines(this.incompleteLine);
    if (!this.header) {
      const message = `The text has no comma-separated header with ${REQUIRED_NAMES.join(', ')}`;
      throw new RelayListError('invalidList', message);
    }
    return [...this.serversById.values()];
  }

  private parseLines(lines: string): void {
    // fastMode turns quote handling off: fields are never quoted, and free text holds bare quotes.
    const rows = parse<string[]>(lines, { delimiter: ',', newline: '\n', fastMode: true }).data;
    for (const row of rows) {
      this.header ??= parseHeader(row);
      const server = this.header && parseRow(row, this.header);
      if (server) {
        this.serversById.set(server.id, server);
      }
    }
  }
}

/** Parses a complete list. Throws when `csvText` is oversized or is not a relay list. */
export function parseRelayList(csvText: string): Server[] {
  const parser = new RelayListParser();
  parser.appendText(csvText);
  return parser.finishList();
}

function parseHeader(row: string[]): string[] | null {
  const names = row.map((field) => field.trim().toLowerCase());
  return REQUIRED_NAMES.every((name) => names.includes(name)) ? names : null;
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

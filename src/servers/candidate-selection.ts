import { HTTPS_PORT } from './relay-list-parser';
import { groupByIndexInCountry, isMarkedFailed, type Server } from './server';

const BATCH_SIZE = 10;
/** For the first batch and its reserves together. */
const MAX_FIRST_BATCH_SIZE = 26;
const MEASURED_RELAY_COUNT = 3;
const HTTPS_RELAY_COUNT = 3;
const MIN_SPEED_BPS = 10_000_000;

/** The relays to probe, in the order of the fields. A batch may be empty. */
export interface CandidateBatches {
  first: Server[];
  /** The second relay of each country, and known relays. About half of all listed relays are dead. */
  reserves: Server[];
  second: Server[];
  third: Server[];
  /** Relays that are avoided or marked failed. */
  lastResort: Server[];
}

export function selectCandidateBatches(
  servers: Server[],
  avoidedServerIds: string[],
  nowMs: number,
): CandidateBatches {
  const isSkipped = (server: Server): boolean =>
    isMarkedFailed(server, nowMs) || avoidedServerIds.includes(server.id);
  const rankedServers = rankServers(servers, nowMs);
  const eligibleServers = rankedServers.filter((server) => !isSkipped(server));

  const first = selectFirstBatch(eligibleServers).slice(0, MAX_FIRST_BATCH_SIZE);
  const reserves = excludeServers(selectReserves(eligibleServers), first).slice(
    0,
    MAX_FIRST_BATCH_SIZE - first.length,
  );
  const remainingServers = excludeServers(eligibleServers, [...first, ...reserves]);
  return {
    first,
    reserves,
    second: remainingServers.slice(0, BATCH_SIZE),
    third: remainingServers.slice(BATCH_SIZE, 2 * BATCH_SIZE),
    lastResort: rankedServers.filter(isSkipped).slice(0, BATCH_SIZE),
  };
}

/** Orders `servers` by how likely each is to answer, and those that have answered by latency. */
export function rankByMeasurement(servers: Server[], nowMs: number): Server[] {
  return [...new Set([...sortMeasuredServers(servers), ...rankServers(servers, nowMs)])];
}

/** By falling score, except that slow relays follow the others, and marked ones follow those. */
function rankServers(servers: Server[], nowMs: number): Server[] {
  return [...servers].sort(
    (first, second) =>
      Number(isMarkedFailed(first, nowMs)) - Number(isMarkedFailed(second, nowMs)) ||
      Number(isSlow(first)) - Number(isSlow(second)) ||
      second.score - first.score,
  );
}

function selectFirstBatch(rankedServers: Server[]): Server[] {
  const servers = preferFastServers(rankedServers);
  return [
    ...new Set([
      ...sortMeasuredServers(servers).slice(0, MEASURED_RELAY_COUNT),
      ...servers.slice(0, BATCH_SIZE),
      ...listHttpsServers(rankedServers).slice(0, 1),
      // The top relays by score are usually one Japanese subnet, which is far from most users.
      ...(groupByIndexInCountry(servers)[0] ?? []),
    ]),
  ];
}

function selectReserves(rankedServers: Server[]): Server[] {
  const servers = preferFastServers(rankedServers);
  return [
    ...new Set([
      ...(groupByIndexInCountry(servers)[1] ?? []),
      ...listHttpsServers(servers).slice(0, HTTPS_RELAY_COUNT),
      ...servers.filter((server) => server.lastProbeAt !== null),
    ]),
  ];
}

function preferFastServers(servers: Server[]): Server[] {
  const fastServers = servers.filter((server) => !isSlow(server));
  return fastServers.length > 0 ? fastServers : servers;
}

function isSlow({ speedBps }: Server): boolean {
  return speedBps < MIN_SPEED_BPS;
}

/** Some Wi-Fi networks allow no other port. */
function listHttpsServers(servers: Server[]): Server[] {
  return servers.filter((server) => server.port === HTTPS_PORT);
}

function sortMeasuredServers(servers: Server[]): Server[] {
  const getLatencyMs = (server: Server): number => server.probeLatencyMs ?? Infinity;
  return servers
    .filter((server) => server.probeLatencyMs !== null)
    .sort((first, second) => getLatencyMs(first) - getLatencyMs(second));
}

function excludeServers(servers: Server[], excludedServers: Server[]): Server[] {
  return servers.filter((server) => !excludedServers.includes(server));
}

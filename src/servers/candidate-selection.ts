import { matchesCountry } from '@/settings/location-selection';

import { HTTPS_PORT } from './relay-list-parser';
import { isMarkedFailed, type Server } from './server';

const BATCH_SIZE = 10;
const OTHER_COUNTRY_COUNT = 6;
const MEASURED_FALLBACK_COUNT = 3;

/** Returns up to three batches of relays to probe, best first. */
export function selectCandidateBatches(
  servers: Server[],
  selectedCountry: string,
  nowMs: number,
): Server[][] {
  const selection = servers
    .filter((server) => matchesCountry(selectedCountry, server))
    .sort((first, second) => second.score - first.score);
  const unmarkedServers = selection.filter((server) => !isMarkedFailed(server, nowMs));
  // When every relay is marked failed, probing them again is the only way to connect.
  const rankedServers = unmarkedServers.length > 0 ? unmarkedServers : selection;

  const firstBatch = selectFirstBatch(rankedServers);
  const remainingServers = rankedServers.filter((server) => !firstBatch.includes(server));
  return [
    firstBatch,
    remainingServers.slice(0, BATCH_SIZE),
    remainingServers.slice(BATCH_SIZE, 2 * BATCH_SIZE),
  ].filter((batch) => batch.length > 0);
}

function selectFirstBatch(rankedServers: Server[]): Server[] {
  const topServers = rankedServers.slice(0, BATCH_SIZE);
  // Some Wi-Fi networks allow no other port.
  const httpsServers = rankedServers.filter((server) => server.port === HTTPS_PORT);
  return [
    ...new Set([
      ...selectLowestMeasuredLatency(rankedServers),
      ...topServers,
      ...selectBestOfOtherCountries(rankedServers, topServers),
      ...httpsServers.slice(0, 1),
    ]),
  ];
}

function selectLowestMeasuredLatency(servers: Server[]): Server[] {
  const getLatencyMs = (server: Server): number => server.probeLatencyMs ?? Infinity;
  return servers
    .filter((server) => server.probeLatencyMs !== null)
    .sort((first, second) => getLatencyMs(first) - getLatencyMs(second))
    .slice(0, MEASURED_FALLBACK_COUNT);
}

/** The top relays by score are usually one Japanese subnet, which is far from most users. */
function selectBestOfOtherCountries(rankedServers: Server[], topServers: Server[]): Server[] {
  const coveredCountries = new Set(topServers.map((server) => server.countryCode));
  const bestServers: Server[] = [];
  for (const server of rankedServers) {
    if (!coveredCountries.has(server.countryCode)) {
      coveredCountries.add(server.countryCode);
      bestServers.push(server);
    }
  }
  return bestServers.slice(0, OTHER_COUNTRY_COUNT);
}

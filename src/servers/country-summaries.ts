import type { PremiumServer } from '@/api/operator-schemas';
import { isCountryCode } from '@/i18n/countries';

import { isMarkedFailed, type Server } from './server';

export interface CountrySummary {
  countryCode: string;
  /** Excludes the servers that are marked failed. */
  serverCount: number;
  bestPingMs: number | null;
}

export interface PremiumCountrySummary {
  countryCode: string;
  cities: string[];
}

/** Returns the countries of `servers`, most servers first. */
export function summarizeFreeCountries(servers: Server[], nowMs: number): CountrySummary[] {
  const liveServers = servers.filter((server) => !isMarkedFailed(server, nowMs));
  return listCountryCodes(servers)
    .map((countryCode) => {
      const members = liveServers.filter((server) => server.countryCode === countryCode);
      return { countryCode, serverCount: members.length, bestPingMs: getBestPingMs(members) };
    })
    .sort((first, second) => second.serverCount - first.serverCount);
}

/** Keeps the operator's order. */
export function summarizePremiumCountries(servers: PremiumServer[]): PremiumCountrySummary[] {
  return listCountryCodes(servers).map((countryCode) => {
    const members = servers.filter((server) => server.countryCode === countryCode);
    return { countryCode, cities: [...new Set(members.map((server) => server.city))] };
  });
}

export function sortFavoritesFirst<Group extends { countryCode: string }>(
  groups: Group[],
  favoriteCountries: string[],
): Group[] {
  const isFavorite = (group: Group): boolean => favoriteCountries.includes(group.countryCode);
  return [...groups.filter(isFavorite), ...groups.filter((group) => !isFavorite(group))];
}

/** A server whose code is not a country belongs to no group, and serves Fastest only. */
function listCountryCodes(servers: { countryCode: string }[]): string[] {
  return [...new Set(servers.map((server) => server.countryCode))].filter(isCountryCode);
}

/** Prefers this phone's own measurements, because the list's ping is measured elsewhere. */
function getBestPingMs(servers: Server[]): number | null {
  const probeLatenciesMs = servers.flatMap((server) => server.probeLatencyMs ?? []);
  const listPingsMs = servers.flatMap((server) => server.listPingMs ?? []);
  const pingsMs = probeLatenciesMs.length > 0 ? probeLatenciesMs : listPingsMs;
  return pingsMs.length > 0 ? Math.min(...pingsMs) : null;
}

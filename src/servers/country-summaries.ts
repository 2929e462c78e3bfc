import { isCountryCode } from '@/i18n/countries';

import { isMarkedFailed, type Server } from './server';

type PingStatus = 'measuring' | 'notAnswering';

/** Keyed by country code. A country that has answered, or was not probed, has no status. */
export type PingStatuses = Partial<Record<string, PingStatus>>;

export interface CountrySummary {
  countryCode: string;
  serverCount: number;
  /** Measured by this phone on the current network. */
  bestPingMs: number | null;
  /** Why `bestPingMs` is null, if a probe was sent. */
  pingStatus: PingStatus | null;
}

/** Returns the countries of `servers`, most servers first, so that a probe never moves a row. */
export function summarizeFreeCountries(
  servers: Server[],
  pingStatuses: PingStatuses,
  nowMs: number,
): CountrySummary[] {
  function summarizeCountry(countryCode: string): CountrySummary {
    const members = servers.filter((server) => server.countryCode === countryCode);
    const country = { ...createEmptyCountry(countryCode), serverCount: members.length };
    const latenciesMs = members.flatMap((server) => server.probeLatencyMs ?? []);
    if (latenciesMs.length > 0) {
      return { ...country, bestPingMs: Math.min(...latenciesMs) };
    }
    const hasEveryServerFailed = members.every((server) => isMarkedFailed(server, nowMs));
    const pingStatus = pingStatuses[countryCode] ?? (hasEveryServerFailed ? 'notAnswering' : null);
    return { ...country, pingStatus };
  }

  return listCountryCodes(servers)
    .map(summarizeCountry)
    .sort((first, second) => second.serverCount - first.serverCount);
}

export function createEmptyCountry(countryCode: string): CountrySummary {
  return { countryCode, serverCount: 0, bestPingMs: null, pingStatus: null };
}

/** Returns the countries among `codes` that `countries` lacks. */
export function listMissingCodes(codes: string[], countries: { countryCode: string }[]): string[] {
  const listedCodes = listCountryCodes(countries);
  return codes.filter((code) => isCountryCode(code) && !listedCodes.includes(code));
}

export function sortFavoritesFirst<Country extends { countryCode: string }>(
  countries: Country[],
  favoriteCountries: string[],
): Country[] {
  const isFavorite = ({ countryCode }: Country): boolean => favoriteCountries.includes(countryCode);
  return [...countries.filter(isFavorite), ...countries.filter((country) => !isFavorite(country))];
}

/** A server whose code is not a country gets no row, and serves Fastest only. */
export function listCountryCodes(items: { countryCode: string }[]): string[] {
  return [...new Set(items.map((item) => item.countryCode))].filter(isCountryCode);
}

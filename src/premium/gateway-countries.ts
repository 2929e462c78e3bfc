import type { PremiumServer } from '@/api/operator-schemas';
import { isCountryCode } from '@/i18n/countries';

/** By gateway ID. Null for a gateway that has answered no probe. */
export type GatewayLatencies = Partial<Record<string, number | null>>;

export interface GatewayCountry {
  countryCode: string;
  cities: string[];
  /** Null while no gateway has answered. One that answers no probe can still carry a tunnel. */
  bestPingMs: number | null;
  isMeasuring: boolean;
}

/** Keeps the operator's order, so that no row moves when a ping arrives. */
export function summarizeGatewayCountries(
  gateways: PremiumServer[],
  latenciesMs: GatewayLatencies,
): GatewayCountry[] {
  const countryCodes = new Set(gateways.map((gateway) => gateway.countryCode));
  return [...countryCodes].filter(isCountryCode).map((countryCode) => {
    const members = gateways.filter((gateway) => gateway.countryCode === countryCode);
    const pingsMs = members.flatMap(({ id }) => latenciesMs[id] ?? []);
    return {
      countryCode,
      cities: [...new Set(members.map((gateway) => gateway.city))],
      bestPingMs: pingsMs.length > 0 ? Math.round(Math.min(...pingsMs)) : null,
      isMeasuring: pingsMs.length === 0 && members.some(({ id }) => latenciesMs[id] === undefined),
    };
  });
}

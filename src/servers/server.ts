import { z } from 'zod/v3';

const isoTimeSchema = z.string().datetime();

export const serverSchema = z.object({
  /** `hostName` and `ip`, because one IP can be listed under several host names. */
  id: z.string(),
  source: z.enum(['free', 'premium']),
  hostName: z.string(),
  ip: z.string(),
  countryCode: z.string().length(2),
  /** The list's own spelling. Screens show the localized name for `countryCode`. */
  countryName: z.string(),
  score: z.number(),
  /** Not measured from the phone, so it is never shown. Null when the list has none. */
  listPingMs: z.number().nullable(),
  speedBps: z.number(),
  sessions: z.number(),
  port: z.number(),
  /** This and `failedUntil` hold for the current network only. */
  probeLatencyMs: z.number().nullable(),
  /** The last probe that passed, on any network. Marking the relay failed clears it. */
  lastProbeAt: isoTimeSchema.nullable(),
  failedUntil: isoTimeSchema.nullable(),
});

export type Server = z.infer<typeof serverSchema>;

export function isMarkedFailed(server: Server, nowMs: number): boolean {
  return server.failedUntil !== null && Date.parse(server.failedUntil) > nowMs;
}

/** Keeps the first server of each `id`. */
export function removeDuplicateServers(servers: Server[]): Server[] {
  const serversById = new Map<string, Server>();
  for (const server of servers) {
    serversById.set(server.id, serversById.get(server.id) ?? server);
  }
  return [...serversById.values()];
}

/** Returns the first server of each country, then the second of each, and so on. */
export function groupByIndexInCountry(servers: Server[]): Server[][] {
  const countsByCountry = new Map<string, number>();
  const serversByIndex: Server[][] = [];
  for (const server of servers) {
    const index = countsByCountry.get(server.countryCode) ?? 0;
    countsByCountry.set(server.countryCode, index + 1);
    serversByIndex[index] = [...(serversByIndex[index] ?? []), server];
  }
  return serversByIndex;
}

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
  /** Null when the list has no measurement. */
  listPingMs: z.number().nullable(),
  speedBps: z.number(),
  sessions: z.number(),
  port: z.number(),
  probeLatencyMs: z.number().nullable(),
  lastProbeAt: isoTimeSchema.nullable(),
  failedUntil: isoTimeSchema.nullable(),
});

export type Server = z.infer<typeof serverSchema>;

export function isMarkedFailed(server: Server, nowMs: number): boolean {
  return server.failedUntil !== null && Date.parse(server.failedUntil) > nowMs;
}

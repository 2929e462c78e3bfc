import { z } from 'zod/v3';

import {
  type Environment,
  ipv4ListSchema,
  listSchema,
  parseEnvironment,
  requiredVariableSchema,
} from '@/config/environment';

import { databaseUrlSchema } from '../database/connection';

export interface ApiConfig {
  databaseUrl: string;
  entitlementSecret: string;
  host: string;
  port: number;
  trustedProxies: string[];
  dnsServers: string[];
  /** Limits the time that a client takes to send a request, headers and body together. */
  requestTimeoutMs: number;
  databaseTimeoutMs: number;
  gatewayTimeoutMs: number;
  maxSaturatedRequestsPerSecond: number;
}

const addressOrCidrSchema = z.string().ip().or(z.string().cidr());

const variableSchemas = {
  DATABASE_URL: databaseUrlSchema,
  TERN_ENTITLEMENT_SECRET: requiredVariableSchema.min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be a port number')
    .transform(Number)
    .default('8080'),
  TERN_TRUSTED_PROXIES: listSchema
    .refine(
      (entries) =>
        entries.every(
          (entry) => addressOrCidrSchema.safeParse(entry).success && !entry.endsWith('/0'),
        ),
      'must list IP addresses or CIDR blocks narrower than /0',
    )
    .default(''),
  TERN_TUNNEL_DNS: ipv4ListSchema.default('1.1.1.1,8.8.8.8'),
};

export function parseApiConfig(environment: Environment): ApiConfig {
  const variables = parseEnvironment(variableSchemas, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    entitlementSecret: variables.TERN_ENTITLEMENT_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TERN_TRUSTED_PROXIES,
    dnsServers: variables.TERN_TUNNEL_DNS,
    requestTimeoutMs: 10_000,
    // Together these stay below the app's 10 s request timeout, so that it receives the 503.
    databaseTimeoutMs: 3_000,
    gatewayTimeoutMs: 5_000,
    // Light traffic passes during startup or a garbage collection, and a slow host still sheds load.
    maxSaturatedRequestsPerSecond: 50,
  };
}

import { z } from 'zod/v3';

import {
  ipv4ListSchema,
  parseEnvironment,
  requiredVariableSchema,
  type Environment,
} from './environment';

export interface AppConfig {
  relayListUrl: string;
  ipLookupUrl: string;
  standardDnsServers: string[];
  filteringDnsServers: string[];
  operatorApiUrl: string;
  checkoutUrl: string;
  plan: { price: number; currency: string; period: 'month' | 'year' };
  speedTestDownloadUrl: string;
  speedTestUploadUrl: string;
  helpUrl: string;
}

const httpsUrlSchema = requiredVariableSchema.refine(
  (text) => /^https:\/\/[^\s/?#]+\S*$/i.test(text) && URL.canParse(text),
  'must be an https:// URL',
);

const variableSchemas = {
  TERN_RELAY_LIST_URL: httpsUrlSchema.default('https://www.vpngate.net/api/iphone/'),
  TERN_IP_LOOKUP_URL: httpsUrlSchema.default('https://api.ipify.org'),
  TERN_STANDARD_DNS: ipv4ListSchema.default('1.1.1.1,8.8.8.8'),
  TERN_FILTERING_DNS: ipv4ListSchema.default('94.140.14.14,94.140.15.15'),
  TERN_OPERATOR_API_URL: httpsUrlSchema,
  TERN_CHECKOUT_URL: httpsUrlSchema,
  TERN_PLAN_PRICE: requiredVariableSchema
    .regex(/^\d+(\.\d+)?$/, 'must be a number such as 3.99')
    .transform(Number),
  TERN_PLAN_CURRENCY: requiredVariableSchema
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code'),
  TERN_PLAN_PERIOD: requiredVariableSchema
    .toLowerCase()
    .pipe(z.enum(['month', 'year'], { message: 'must be month or year' }))
    .default('month'),
  TERN_SPEED_TEST_DOWNLOAD_URL: httpsUrlSchema,
  TERN_SPEED_TEST_UPLOAD_URL: httpsUrlSchema,
  TERN_HELP_URL: httpsUrlSchema,
};

/** Free mode requests these URLs, and must send nothing to the operator API's host. */
const FREE_MODE_URL_NAMES = [
  'TERN_RELAY_LIST_URL',
  'TERN_IP_LOOKUP_URL',
  'TERN_SPEED_TEST_DOWNLOAD_URL',
  'TERN_SPEED_TEST_UPLOAD_URL',
] as const;

/** Validates the `TERN_*` build variables. The error names each one that is missing or invalid. */
export function parseAppConfig(environment: Environment): AppConfig {
  const variables = parseEnvironment(variableSchemas, environment);
  const operatorHostName = new URL(variables.TERN_OPERATOR_API_URL).hostname;
  const conflictingNames = FREE_MODE_URL_NAMES.filter(
    (name) => new URL(variables[name]).hostname === operatorHostName,
  );
  if (conflictingNames.length > 0) {
    throw new Error(
      `Invalid configuration: ${conflictingNames.join(', ')} must not use the host of TERN_OPERATOR_API_URL`,
    );
  }

  return {
    relayListUrl: variables.TERN_RELAY_LIST_URL,
    ipLookupUrl: variables.TERN_IP_LOOKUP_URL,
    standardDnsServers: variables.TERN_STANDARD_DNS,
    filteringDnsServers: variables.TERN_FILTERING_DNS,
    operatorApiUrl: variables.TERN_OPERATOR_API_URL,
    checkoutUrl: variables.TERN_CHECKOUT_URL,
    plan: {
      price: variables.TERN_PLAN_PRICE,
      currency: variables.TERN_PLAN_CURRENCY,
      period: variables.TERN_PLAN_PERIOD,
    },
    speedTestDownloadUrl: variables.TERN_SPEED_TEST_DOWNLOAD_URL,
    speedTestUploadUrl: variables.TERN_SPEED_TEST_UPLOAD_URL,
    helpUrl: variables.TERN_HELP_URL,
  };
}

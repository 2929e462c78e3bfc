import { z } from 'zod/v3';

import {
  ipv4ListSchema,
  listSchema,
  parseEnvironment,
  requiredVariableSchema,
  type Environment,
} from './environment';

export interface PremiumConfig {
  operatorApiUrl: string;
  checkoutUrl: string;
  plan: { price: number; currency: string; period: 'month' | 'year' };
}

export interface SpeedTestConfig {
  downloadUrl: string;
  uploadUrl: string;
}

/** A null group is left out of the app. */
export interface AppConfig {
  /** Tried in order. */
  relayListUrls: string[];
  ipLookupUrl: string;
  standardDnsServers: string[];
  filteringDnsServers: string[];
  premium: PremiumConfig | null;
  speedTest: SpeedTestConfig | null;
  helpUrl: string | null;
}

/** The names that RFC 2606 reserves. */
const PLACEHOLDER_HOST_PATTERN = /(^|\.)(example(\.com|\.net|\.org)?|invalid|localhost|test)\.?$/;

const httpsUrlSchema = requiredVariableSchema
  .refine(
    (text) => /^https:\/\/[^\s/?#]+\S*$/i.test(text) && URL.canParse(text),
    'must be an https:// URL',
  )
  .refine(
    (text) => !URL.canParse(text) || !PLACEHOLDER_HOST_PATTERN.test(new URL(text).hostname),
    'must not use a placeholder host',
  );

const freeModeSchemas = {
  TERN_RELAY_LIST_URL: listSchema
    .pipe(httpsUrlSchema.array().nonempty())
    .default('https://www.vpngate.net/api/iphone/'),
  TERN_IP_LOOKUP_URL: httpsUrlSchema.default('https://api.ipify.org'),
  TERN_STANDARD_DNS: ipv4ListSchema.default('1.1.1.1,8.8.8.8'),
  TERN_FILTERING_DNS: ipv4ListSchema.default('94.140.14.14,94.140.15.15'),
};

const premiumSchemas = {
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
};

const speedTestSchemas = {
  TERN_SPEED_TEST_DOWNLOAD_URL: httpsUrlSchema,
  TERN_SPEED_TEST_UPLOAD_URL: httpsUrlSchema,
};

/** Validates the `TERN_*` build variables. The error names those that are missing or invalid. */
export function parseAppConfig(environment: Environment): AppConfig {
  const freeMode = parseEnvironment(freeModeSchemas, environment);
  const premium = parseGroup(premiumSchemas, environment);
  const speedTest = parseGroup(speedTestSchemas, environment);
  const help = parseGroup({ TERN_HELP_URL: httpsUrlSchema }, environment);

  if (premium) {
    const { TERN_RELAY_LIST_URL, TERN_IP_LOOKUP_URL } = freeMode;
    const freeModeUrls = { TERN_RELAY_LIST_URL, TERN_IP_LOOKUP_URL, ...speedTest };
    rejectOperatorHost(freeModeUrls, premium.TERN_OPERATOR_API_URL);
  }

  return {
    relayListUrls: freeMode.TERN_RELAY_LIST_URL,
    ipLookupUrl: freeMode.TERN_IP_LOOKUP_URL,
    standardDnsServers: freeMode.TERN_STANDARD_DNS,
    filteringDnsServers: freeMode.TERN_FILTERING_DNS,
    premium: premium && {
      operatorApiUrl: premium.TERN_OPERATOR_API_URL,
      checkoutUrl: premium.TERN_CHECKOUT_URL,
      plan: {
        price: premium.TERN_PLAN_PRICE,
        currency: premium.TERN_PLAN_CURRENCY,
        period: premium.TERN_PLAN_PERIOD,
      },
    },
    speedTest: speedTest && {
      downloadUrl: speedTest.TERN_SPEED_TEST_DOWNLOAD_URL,
      uploadUrl: speedTest.TERN_SPEED_TEST_UPLOAD_URL,
    },
    helpUrl: help && help.TERN_HELP_URL,
  };
}

/** Returns null when no variable of `shape` is set. Otherwise all of them must be valid. */
function parseGroup<Shape extends z.ZodRawShape>(
  shape: Shape,
  environment: Environment,
): z.infer<z.ZodObject<Shape>> | null {
  const isSet = Object.keys(shape).some((name) => environment[name]?.trim());
  return isSet ? parseEnvironment(shape, environment) : null;
}

/** Free mode requests these URLs, and must send nothing to the operator API's host. */
function rejectOperatorHost(
  urlsByName: Record<string, string | string[]>,
  operatorApiUrl: string,
): void {
  const { hostname } = new URL(operatorApiUrl);
  const conflictingNames = Object.entries(urlsByName)
    .filter(([, urls]) => [urls].flat().some((url) => new URL(url).hostname === hostname))
    .map(([name]) => name);
  if (conflictingNames.length > 0) {
    throw new Error(
      `Invalid configuration: ${conflictingNames.join(', ')} must not use the host of TERN_OPERATOR_API_URL`,
    );
  }
}

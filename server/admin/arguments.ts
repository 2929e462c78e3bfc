import { isIPv4 } from 'node:net';

import { InvalidArgumentError } from 'commander';
import { getAlpha2Codes } from 'i18n-iso-countries';
import { z } from 'zod/v3';

import { purchaseTokenSchema, serverIdSchema, wireGuardKeySchema } from '@/api/operator-schemas';

import { SUBSCRIPTION_STATUSES } from '../database/tables';
import type { SubscriptionSelector } from '../repositories/subscriptions';

const MAX_DAY_COUNT = 36_500;

function createParser<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, string>,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text.trim().normalize());
    if (!result.success) {
      throw new InvalidArgumentError(`It ${result.error.issues[0]?.message}.`);
    }
    return result.data;
  };
}

function isEndpoint(text: string): boolean {
  const [, address = '', port] = /^(.+):([1-9]\d*)$/.exec(text) ?? [];
  return isIPv4(address) && Number(port) <= 65_535;
}

export const parseServerId = createParser(z.string().toLowerCase().pipe(serverIdSchema));

export const parsePublicKey = createParser(wireGuardKeySchema);

export const parseCity = createParser(
  z.string().regex(/^\P{Cc}{1,64}$/u, 'must be one line of 1 to 64 characters'),
);

export const parsePaymentReference = createParser(
  z.string().regex(/^\P{Cc}{1,255}$/u, 'must be one line of 1 to 255 characters'),
);

export const parseStatus = createParser(
  z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(SUBSCRIPTION_STATUSES, {
        message: `must be one of ${SUBSCRIPTION_STATUSES.join(', ')}`,
      }),
    ),
);

export const parseCountryCode = createParser(
  z
    .string()
    .toUpperCase()
    .refine((code) => code in getAlpha2Codes(), 'must be an ISO 3166-1 alpha-2 code, such as GB'),
);

export const parseEndpoint = createParser(
  z.string().refine(isEndpoint, 'must be an IPv4 address and a port, such as 203.0.113.7:51820'),
);

export const parseDayCount = createParser(
  z
    .string()
    .transform(Number)
    .refine(
      (dayCount) => Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_DAY_COUNT,
      `must be an integer from 1 to ${MAX_DAY_COUNT}`,
    ),
);

export const parseFutureTime = createParser(
  z
    .string()
    .datetime({ offset: true, message: 'must be an ISO 8601 time, such as 2030-01-31T00:00:00Z' })
    .transform((text) => new Date(text))
    .pipe(z.date().refine((time) => time.getTime() > Date.now(), 'must be in the future')),
);

/** Does not throw `InvalidArgumentError`, because commander would print the purchase token. */
export function parseSubscriptionSelector(text: string): SubscriptionSelector {
  const id = z.string().trim().uuid().safeParse(text);
  if (id.success) {
    return { id: id.data };
  }
  const purchaseToken = purchaseTokenSchema.safeParse(text);
  if (purchaseToken.success) {
    return { purchaseToken: purchaseToken.data };
  }
  throw new Error('The subscription argument must be a subscription id or a purchase token');
}

import rateLimitPlugin from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from './api-error';

export const MAX_REQUESTS_PER_MINUTE = 60;
const MAX_TRACKED_KEYS = 50_000;

// Excludes the errors of entitled routes: a 401 is routine, and tells the app to verify again.
const ADDRESS_LIMITED_CODES: ApiError['code'][] = [
  'invalidRequest',
  'purchaseTokenRefused',
  'routeNotFound',
  'bodyTooLarge',
  'unsupportedMediaType',
];

type Limiter = ReturnType<FastifyInstance['createRateLimit']>;

/**
 * Thousands of subscribers share a gateway's or a carrier's address, so an address is charged only
 * for rejected requests, and its limit never affects a valid one. The counters stay in memory.
 */
export interface RateLimits {
  /** Throws when the purchase token or device that `credentialKey` identifies is over its limit. */
  enforceCredentialLimit(request: FastifyRequest, credentialKey: string): Promise<void>;
  /** Returns `error`, or a 429 in its place when the client address is over its limit. */
  applyAddressLimit(request: FastifyRequest, error: ApiError): Promise<ApiError>;
}

async function countRequest(limiter: Limiter, request: FastifyRequest): Promise<ApiError | null> {
  const result = await limiter(request);
  if (result.isAllowed || !result.isExceeded) {
    return null;
  }
  return new ApiError(
    'tooManyRequests',
    `More than ${result.max} requests a minute; retry in ${result.ttlInSeconds} s`,
    { 'retry-after': String(result.ttlInSeconds) },
  );
}

export async function registerRateLimits(api: FastifyInstance): Promise<RateLimits> {
  await api.register(rateLimitPlugin, { global: false });
  const limit = { max: MAX_REQUESTS_PER_MINUTE, timeWindow: '1 minute', cache: MAX_TRACKED_KEYS };

  api.decorateRequest('credentialKey', '');
  const addressLimiter = api.createRateLimit(limit);
  const credentialLimiter = api.createRateLimit({
    ...limit,
    keyGenerator: (request) => request.getDecorator<string>('credentialKey'),
  });

  return {
    enforceCredentialLimit: async (request, credentialKey) => {
      request.setDecorator('credentialKey', credentialKey);
      const error = await countRequest(credentialLimiter, request);
      if (error) {
        throw error;
      }
    },
    applyAddressLimit: async (request, error) => {
      if (!ADDRESS_LIMITED_CODES.includes(error.code)) {
        return error;
      }
      return (await countRequest(addressLimiter, request)) ?? error;
    },
  };
}

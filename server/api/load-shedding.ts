import underPressurePlugin from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';

import { ApiError, sendError } from './api-error';

/** Ordinary traffic stays below this, so a slow start or a garbage collection refuses nobody. */
export const MAX_SATURATED_REQUESTS_PER_SECOND = 250;

// Sent without the error handler, and created once, so that a refusal costs little CPU time.
const OVERLOADED_ERROR = new ApiError('overloaded', 'The API is overloaded', {
  'retry-after': '5',
});

/**
 * Answers excess requests with 503 while the event loop is saturated. Utilization is the signal,
 * not event loop delay, which stays low while connections queue in the kernel.
 */
export async function registerLoadShedding(api: FastifyInstance): Promise<void> {
  const countRequest = api.createRateLimit({
    max: MAX_SATURATED_REQUESTS_PER_SECOND,
    timeWindow: '1 second',
    keyGenerator: () => 'instance',
  });

  await api.register(underPressurePlugin, {
    maxEventLoopUtilization: 0.95,
    eventLoopUtilizationMode: 'interval',
    sampleInterval: 100,
    pressureHandler: async (request, reply) => {
      const result = await countRequest(request);
      if (result.isAllowed || result.remaining > 0) {
        return;
      }
      if (result.isExceeded) {
        await sendError(reply, OVERLOADED_ERROR);
      } else {
        api.log.warn('The event loop is saturated; further requests in this second get 503');
      }
    },
  });
}

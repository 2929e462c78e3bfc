import underPressurePlugin from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';

import { ApiError, sendError } from './api-error';

// Sent without the error handler, and created once, so that a refusal costs little CPU time.
const OVERLOADED_ERROR = new ApiError('overloaded', 'The API is overloaded', {
  'retry-after': '5',
});

/**
 * While the event loop is saturated, answers requests beyond `maxRequestsPerSecond` with 503.
 * Utilization is the signal, since event loop delay stays low while connections queue in the kernel.
 */
export async function registerLoadShedding(
  api: FastifyInstance,
  maxRequestsPerSecond: number,
): Promise<void> {
  const countRequest = api.createRateLimit({
    max: maxRequestsPerSecond,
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

import { fastify, type FastifyInstance, LogController } from 'fastify';

import { ApiError, sendError, toApiError } from './api-error';
import type { ApiConfig } from './config';
import { createEntitlementTokens } from './entitlement-tokens';
import { createGatewayClient } from './gateway-client';
import { registerLoadShedding } from './load-shedding';
import { registerRateLimits } from './rate-limits';
import { registerRoutes } from './routes';
import { createDatabase } from '../database/connection';

const MAX_BODY_BYTES = 4_096;
const TIMEOUT_CHECK_INTERVAL_MS = 500;

export interface LogStream {
  write(line: string): void;
}

/** Builds the API on a migrated database. Closing it closes its database connections. */
export async function createApi(config: ApiConfig, logStream: LogStream): Promise<FastifyInstance> {
  const api = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: config.requestTimeoutMs,
    // By default, Node gives a body at least its 60 s headersTimeout, and checks only every 30 s.
    http: {
      headersTimeout: config.requestTimeoutMs,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    trustProxy: config.trustedProxies,
    frameworkErrors: (error, _request, reply) => sendError(reply, toApiError(error)),
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      stream: logStream,
      // The default serializers print the client address, the URL and the row of a failed query.
      serializers: {
        req: ({ method }) => ({ method }),
        err: ({ name, message, stack = '' }) => ({ type: name, message, stack }),
      },
    },
  });
  api.removeContentTypeParser('text/plain');
  const rateLimits = await registerRateLimits(api);
  await registerLoadShedding(api, config.maxSaturatedRequestsPerSecond);

  api.setNotFoundHandler(async () => {
    throw new ApiError('routeNotFound', 'No route matches the method and path');
  });
  api.setErrorHandler(async (error: Error, request, reply) => {
    const apiError = toApiError(error);
    const route = request.routeOptions.url;
    if (apiError.statusCode >= 500) {
      request.log.error({ route, err: error }, apiError.code);
    } else {
      request.log.info({ route }, apiError.code);
    }
    return sendError(reply, await rateLimits.applyAddressLimit(request, apiError));
  });

  const connectionOptions = {
    databaseUrl: config.databaseUrl,
    timeoutMs: config.databaseTimeoutMs,
    logger: api.log,
  };
  const database = createDatabase(connectionOptions);
  const gatewayClient = createGatewayClient(database, connectionOptions, config.gatewayTimeoutMs);
  api.addHook('onClose', async () => {
    await Promise.all([gatewayClient.close(), database.destroy()]);
  });

  registerRoutes(api, {
    database,
    entitlementTokens: await createEntitlementTokens(config.entitlementSecret),
    gatewayClient,
    rateLimits,
    dnsServers: config.dnsServers,
  });
  return api;
}

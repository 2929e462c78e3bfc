import type { FastifyError, FastifyReply } from 'fastify';
import { ZodError } from 'zod/v3';

import type { ErrorCode, ErrorResponse } from '@/api/operator-schemas';

import { DatabaseUnavailableError } from '../database/connection';
import { DeviceReplacedError } from '../repositories/devices';
import { PublicKeyInUseError } from '../repositories/peers';
import { AddressPoolExhaustedError } from '../repositories/tunnel-addresses';

// Installed apps of version 1.0.0 read any 401 as "verify again" and any 403 as "not subscribed".
const STATUS_CODES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidEntitlementToken: 401,
  deviceReplaced: 401,
  purchaseTokenRefused: 403,
  subscriptionRevoked: 403,
  subscriptionInactive: 403,
  deviceMismatch: 403,
  routeNotFound: 404,
  serverNotFound: 404,
  publicKeyInUse: 409,
  bodyTooLarge: 413,
  unsupportedMediaType: 415,
  tooManyRequests: 429,
  internalError: 500,
  addressPoolExhausted: 503,
  databaseUnavailable: 503,
  gatewayUnavailable: 503,
  overloaded: 503,
};

export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.statusCode = STATUS_CODES[code];
  }
}

/** Maps any failure to a response that reveals nothing about the deployment. */
export function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    const messages = error.issues.map((issue) => `${issue.path[0] ?? 'body'}: ${issue.message}`);
    return new ApiError('invalidRequest', messages.join('; '));
  }
  if (error instanceof DeviceReplacedError) {
    return new ApiError('deviceReplaced', error.message);
  }
  if (error instanceof PublicKeyInUseError) {
    return new ApiError('publicKeyInUse', error.message);
  }
  if (error instanceof AddressPoolExhaustedError) {
    return new ApiError('addressPoolExhausted', error.message);
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('databaseUnavailable', 'The database is unavailable');
  }

  switch ((error as FastifyError).statusCode) {
    case 400:
      return new ApiError('invalidRequest', error.message);
    case 413:
      return new ApiError('bodyTooLarge', error.message);
    case 415:
      return new ApiError('unsupportedMediaType', 'Content-Type must be application/json');
    default:
      return new ApiError('internalError', 'Internal server error');
  }
}

export function sendError(reply: FastifyReply, error: ApiError): FastifyReply {
  if (error.statusCode === 401) {
    // RFC 6750, section 3.
    reply.header('www-authenticate', 'Bearer');
  }
  const body: ErrorResponse = { code: error.code, message: error.message };
  return reply.code(error.statusCode).headers(error.headers).send(body);
}

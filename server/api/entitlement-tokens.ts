import { subtle } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import { ApiError } from './api-error';
import type { DeviceSelector } from '../repositories/devices';

const ALGORITHM = 'HS256';
const AUDIENCE = 'tern-entitlement';
const LIFETIME = '15 minutes';

export interface EntitlementTokens {
  signToken(device: DeviceSelector): Promise<string>;
  verifyToken(token: string): Promise<DeviceSelector>;
}

export async function createEntitlementTokens(secret: string): Promise<EntitlementTokens> {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    signToken: ({ subscriptionId, deviceId }) =>
      new SignJWT({ subscriptionId, deviceId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setAudience(AUDIENCE)
        .setExpirationTime(LIFETIME)
        .sign(key),

    verifyToken: async (token) => {
      try {
        const { payload } = await jwtVerify<DeviceSelector>(token, key, {
          algorithms: [ALGORITHM],
          audience: AUDIENCE,
        });
        return { subscriptionId: payload.subscriptionId, deviceId: payload.deviceId };
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          throw new ApiError(
            'invalidEntitlementToken',
            'The bearer token is missing, invalid or expired',
          );
        }
        throw error;
      }
    },
  };
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import {
  peerRequestSchema,
  type PeerResponse,
  releaseRequestSchema,
  type ReleaseResponse,
  type ServerListResponse,
  verifyRequestSchema,
  type VerifyResponse,
} from '@/api/operator-schemas';

import { ApiError } from './api-error';
import type { EntitlementTokens } from './entitlement-tokens';
import type { GatewayClient } from './gateway-client';
import type { RateLimits } from './rate-limits';
import { selectServer } from './select-server';
import type { Database } from '../database/tables';
import {
  DeviceReplacedError,
  type DeviceSelector,
  listDevices,
  MAX_DEVICES_PER_SUBSCRIPTION,
  recordDeviceUse,
  registerDevice,
  releaseDevice,
} from '../repositories/devices';
import { provisionPeer } from '../repositories/peers';
import { listServers, toPremiumServer } from '../repositories/servers';
import { findSubscription } from '../repositories/subscriptions';

interface RouteDependencies {
  database: Database;
  entitlementTokens: EntitlementTokens;
  gatewayClient: GatewayClient;
  rateLimits: RateLimits;
  dnsServers: string[];
}

function createUnknownTokenError(): ApiError {
  return new ApiError('purchaseTokenRefused', 'No subscription has this purchaseToken');
}

function createRevokedError(): ApiError {
  return new ApiError('subscriptionRevoked', 'The subscription is revoked');
}

export function registerRoutes(api: FastifyInstance, dependencies: RouteDependencies): void {
  const { database, entitlementTokens, gatewayClient, rateLimits, dnsServers } = dependencies;

  /** Checks the database too, so that a revocation does not wait for the token to expire. */
  async function authorizeDevice(request: FastifyRequest): Promise<DeviceSelector> {
    const bearerToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
    const device = await entitlementTokens.verifyToken(bearerToken);
    await rateLimits.enforceCredentialLimit(request, `${device.subscriptionId}/${device.deviceId}`);

    const subscription = await recordDeviceUse(
      database,
      { id: device.subscriptionId },
      device.deviceId,
    );
    if (subscription?.status === 'revoked') {
      throw createRevokedError();
    }
    if (subscription?.status !== 'active') {
      throw new ApiError('subscriptionInactive', 'The subscription is no longer active');
    }
    if (!subscription.isDeviceRegistered) {
      throw new DeviceReplacedError();
    }
    return device;
  }

  api.get('/health', async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });

  api.post('/v1/subscription/verify', async (request): Promise<VerifyResponse> => {
    const slotRequest = verifyRequestSchema.parse(request.body);
    await rateLimits.enforceCredentialLimit(request, slotRequest.purchaseToken);

    const subscription = await registerDevice(database, slotRequest);
    if (!subscription) {
      throw createUnknownTokenError();
    }
    const { id, status, isDeviceRegistered } = subscription;
    if (status === 'revoked') {
      throw createRevokedError();
    }
    const isActive = status === 'active';
    const device = { subscriptionId: id, deviceId: slotRequest.deviceId };
    return {
      status,
      expiresAt: subscription.expiresAt?.toISOString() ?? null,
      entitlementToken:
        isActive && isDeviceRegistered ? await entitlementTokens.signToken(device) : null,
      isDeviceReplaced: isActive && !isDeviceRegistered,
      deviceCount: subscription.deviceCount,
      deviceLimit: MAX_DEVICES_PER_SUBSCRIPTION,
      renewalReference: id,
    };
  });

  api.post('/v1/subscription/release', async (request): Promise<ReleaseResponse> => {
    const { deviceId, purchaseToken } = releaseRequestSchema.parse(request.body);
    await rateLimits.enforceCredentialLimit(request, purchaseToken);

    const subscription = await findSubscription(database, { purchaseToken });
    if (!subscription) {
      throw createUnknownTokenError();
    }
    await releaseDevice(database, { subscriptionId: subscription.id, deviceId });
    return { deviceCount: (await listDevices(database, subscription.id)).length };
  });

  api.get('/v1/servers', async (request): Promise<ServerListResponse> => {
    await authorizeDevice(request);
    const onlineServers = (await listServers(database)).filter(({ isOnline }) => isOnline);
    return { servers: onlineServers.map(toPremiumServer) };
  });

  api.post('/v1/wireguard/peer', async (request): Promise<PeerResponse> => {
    const device = await authorizeDevice(request);
    const peerRequest = peerRequestSchema.parse(request.body);
    if (peerRequest.deviceId !== device.deviceId) {
      throw new ApiError('deviceMismatch', 'The bearer token was issued to another deviceId');
    }

    const servers = await listServers(database);
    // WireGuard silently ignores a peer that has the interface's own key.
    if (servers.some(({ publicKey }) => publicKey === peerRequest.publicKey)) {
      throw new ApiError('publicKeyInUse', 'publicKey belongs to a server');
    }

    const server = selectServer(servers, peerRequest);
    const tunnelAddress = await provisionPeer(database, device, peerRequest);
    await gatewayClient.waitForPeer(server.id, peerRequest.publicKey);
    return {
      address: `${tunnelAddress}/32`,
      peerPublicKey: server.publicKey,
      endpoint: server.endpoint,
      allowedIps: '0.0.0.0/0',
      dns: dnsServers.join(','),
    };
  });
}

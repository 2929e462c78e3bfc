import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import {
  peerRequestSchema,
  type PeerResponse,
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
  recordDeviceUse,
  registerDevice,
} from '../repositories/devices';
import { provisionPeer } from '../repositories/peers';
import { listServers } from '../repositories/servers';

interface RouteDependencies {
  database: Database;
  entitlementTokens: EntitlementTokens;
  gatewayClient: GatewayClient;
  rateLimits: RateLimits;
  dnsServers: string[];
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
    const { deviceId, purchaseToken } = verifyRequestSchema.parse(request.body);
    await rateLimits.enforceCredentialLimit(request, purchaseToken);

    const subscription = await recordDeviceUse(database, { purchaseToken }, deviceId);
    if (!subscription || subscription.status === 'revoked') {
      throw new ApiError('purchaseTokenRefused', 'purchaseToken is unknown or revoked');
    }
    const { status } = subscription;
    const expiresAt = subscription.expiresAt?.toISOString() ?? null;
    if (status !== 'active') {
      return { status, expiresAt, entitlementToken: null };
    }

    const device = { subscriptionId: subscription.id, deviceId };
    if (!subscription.isDeviceRegistered) {
      await registerDevice(database, device);
    }
    return { status, expiresAt, entitlementToken: await entitlementTokens.signToken(device) };
  });

  api.get('/v1/servers', async (request): Promise<ServerListResponse> => {
    await authorizeDevice(request);
    const onlineServers = (await listServers(database)).filter(({ isOnline }) => isOnline);
    return {
      servers: onlineServers.map(({ id, countryCode, city }) => ({ id, countryCode, city })),
    };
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
    const tunnelAddress = await provisionPeer(database, device, peerRequest.publicKey);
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

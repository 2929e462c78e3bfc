import { createHash } from 'node:crypto';

import type { PeerRequest } from '@/api/operator-schemas';

import { ApiError } from './api-error';
import type { RegisteredServer } from '../repositories/servers';

/** Hashing `deviceId` spreads devices evenly and gives a repeated request the same server. */
function selectDefaultServer(servers: RegisteredServer[], deviceId: string): RegisteredServer {
  const onlineServers = servers.filter(({ isOnline }) => isOnline);
  const deviceHash = createHash('sha256').update(deviceId).digest().readUInt32BE();
  const server = onlineServers[deviceHash % onlineServers.length];
  if (!server) {
    throw new ApiError('gatewayUnavailable', 'No server is online');
  }
  return server;
}

export function selectServer(
  servers: RegisteredServer[],
  { serverId, deviceId }: PeerRequest,
): RegisteredServer {
  if (serverId === undefined) {
    return selectDefaultServer(servers, deviceId);
  }
  const server = servers.find(({ id }) => id === serverId);
  if (!server) {
    throw new ApiError('serverNotFound', `No server has id ${serverId}`);
  }
  if (!server.isOnline) {
    throw new ApiError('gatewayUnavailable', `Server ${serverId} is offline`);
  }
  return server;
}

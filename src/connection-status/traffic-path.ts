import type { TrafficPath, UnavailableReason } from '@/speed-test/speed-test-service';
import { isStable, type ConnectionState } from '@/vpn/connection-state';

export function getTrafficPath(connection: ConnectionState): TrafficPath {
  const isConnected = connection.status === 'connected';
  return {
    serverId: isConnected ? connection.serverId : null,
    countryCode: isConnected ? connection.countryCode : null,
    networkId: connection.network.networkId,
    unavailableReason: getUnavailableReason(connection),
  };
}

export function getUnavailableReason(connection: ConnectionState): UnavailableReason | null {
  if (connection.network.status !== 'online') {
    return connection.network.status;
  }
  if (connection.isTrafficBlocked) {
    return 'trafficBlocked';
  }
  return isStable(connection) ? null : 'tunnelChanging';
}

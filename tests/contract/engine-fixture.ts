import type {
  RelayEndpoint,
  SocketAddress,
  VpnEngine,
  WireGuardTunnelRequest,
} from '@/vpn/engine/vpn-engine';

export type RelayFault =
  'wrongName' | 'expired' | 'rejectsLogin' | 'assignsNoAddress' | 'forwardsNothing';

export type NetworkName =
  'mobile' | 'none' | 'openWifi' | 'captiveWifi' | 'mobileWithCaptiveWifi' | 'signedInWifi';

export interface Gateway extends SocketAddress {
  peer: Pick<WireGuardTunnelRequest, 'privateKey' | 'peerPublicKey'>;
}

/** An engine on a phone with Wi-Fi, and the means to change what surrounds it. */
export interface EngineFixture {
  engine: VpnEngine;
  addRelay(fault?: RelayFault): Promise<RelayEndpoint>;
  addGateway(fault?: 'forwardsNothing'): Promise<Gateway>;
  /** A silent server receives and sends no packet. */
  setServerSilent(server: SocketAddress, isSilent: boolean): Promise<void>;
  /** The network passes TCP handshakes with the relay, and drops TLS. */
  filterTls(relay: RelayEndpoint): Promise<void>;
  /** Ends the relay's process, which closes its connections. */
  stopRelay(relay: RelayEndpoint): Promise<void>;
  /** Another app completes a request. */
  sendTraffic(): Promise<void>;
  moveToNetwork(name: NetworkName): Promise<void>;
  startOtherVpn(): Promise<void>;
}

/** Both default to true. The user accepts every dialog that is shown. */
export interface FixtureOptions {
  hasConsent?: boolean;
  isAppInFront?: boolean;
}

export type CreateFixture = (options?: FixtureOptions) => Promise<EngineFixture>;

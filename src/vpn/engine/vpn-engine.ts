import type { HttpTransport } from '@/api/http-transport';

/**
 * The tunnel mechanism that the connection controller drives. An engine holds at most one TUN
 * interface and one tunnel. An open interface with no tunnel discards every packet, and an engine
 * never closes it unasked: that is the kill switch.
 *
 * Expected failures are results. A rejected promise means a defect or a platform failure.
 */
export interface VpnEngine extends HttpTransport {
  getSnapshot(): Promise<EngineSnapshot>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (event: EngineEvent) => void): () => void;

  /** Call only when connecting: with consent, this stops any other VPN. */
  checkPermission(): Promise<PermissionStatus>;
  /** Shows the system dialog. Resolves to `notGranted` at once when no activity can show it. */
  requestPermission(): Promise<PermissionStatus>;

  /**
   * Opens TLS outside the tunnel and verifies the chain and `tlsServerName`. Works without
   * permission. The engine keeps a passing socket briefly, for `startSstpTunnel` to reuse.
   */
  probeRelay(relay: RelayEndpoint, timeoutMs: number): Promise<ProbeResult>;

  /**
   * Starts the session's foreground service, without which Android freezes the app in the
   * background. Does nothing without consent. With consent, this stops any other VPN.
   */
  startSession(): Promise<void>;
  /**
   * Starts the session's foreground service and opens the interface. Does nothing when an equal
   * `config` is open. Otherwise stops the tunnel, and opens the new interface before closing the old.
   */
  openInterface(config: InterfaceConfig): Promise<void>;
  /** Stops the tunnel and closes the interface, so traffic flows directly. The session continues. */
  closeInterface(): Promise<void>;
  /** Closes the interface and stops the foreground service. */
  endSession(): Promise<void>;
  /** Saves the interface that an always-on start or a restart opens before JavaScript is up. */
  saveStartupInterface(config: InterfaceConfig | null): Promise<void>;

  /**
   * Both start methods replace the current tunnel, and succeed once a DNS query through the new one
   * was answered. A start that is replaced or stopped meanwhile fails with `cancelled`.
   */
  startSstpTunnel(request: SstpTunnelRequest): Promise<TunnelResult>;
  startWireGuardTunnel(request: WireGuardTunnelRequest): Promise<TunnelResult>;
  /** Stops the tunnel or the pending start, and keeps the interface. Emits no event. */
  stopTunnel(): Promise<void>;
}

export interface EngineSnapshot {
  isInterfaceOpen: boolean;
  /** The established tunnel. Null while a start is pending. */
  tunnelId: string | null;
  network: NetworkState;
}

export type EngineEvent =
  /** An established tunnel ended by itself. The interface is still open. */
  | { type: 'tunnelDropped'; tunnelId: string; reason: FailureReason }
  | { type: 'networkChanged'; network: NetworkState }
  /**
   * Another VPN took over. The engine has already ended the session. With the interface closed, it
   * learns this only from the next `openInterface`, which also rejects.
   */
  | { type: 'revoked' };

/** The network underneath the VPN. */
export interface NetworkState {
  status: 'online' | 'offline' | 'captivePortal';
  /** Differs after a handover. Null when offline. */
  networkId: string | null;
  isMetered: boolean;
}

export type PermissionStatus = 'granted' | 'notGranted' | 'otherVpnAlwaysOn';

export type FailureReason =
  | 'unreachable'
  | 'timeout'
  | 'certificateInvalid'
  | 'loginRejected'
  | 'noAddress'
  | 'noTraffic'
  | 'protocolError'
  | 'connectionClosed'
  | 'cancelled';

export interface Failure {
  ok: false;
  reason: FailureReason;
}

/** `latencyMs` is the TCP connect time, which is one round trip. */
export type ProbeResult = { ok: true; latencyMs: number } | Failure;
export type TunnelResult = { ok: true } | Failure;

export interface RelayEndpoint {
  ip: string;
  port: number;
  tlsServerName: string;
}

export interface InterfaceConfig {
  /** IPv4 address, with a /32 prefix implied. */
  ipv4Address: string;
  /** A /128 whose packets are discarded. Null leaves IPv6 outside the tunnel. */
  ipv6Address: string | null;
  /** CIDR blocks of both families that enter the interface. */
  routes: string[];
  dnsServers: string[];
  excludedPackages: string[];
  mtu: number;
}

export interface SstpTunnelRequest {
  tunnelId: string;
  relay: RelayEndpoint;
  username: string;
  password: string;
  timeoutMs: number;
}

export interface WireGuardTunnelRequest {
  tunnelId: string;
  /** Base64, as are the other keys. */
  privateKey: string;
  peerPublicKey: string;
  /** Numeric `ip:port`, because a host name lookup would enter the blocked interface. */
  endpoint: string;
  /** Comma-separated CIDR blocks. */
  allowedIps: string;
  timeoutMs: number;
}

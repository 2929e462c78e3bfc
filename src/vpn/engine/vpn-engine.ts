import type { ConnectionFailureReason, HttpTransport } from '@/api/http-transport';

/**
 * The tunnel mechanism that the connection controller drives. An engine holds at most one TUN
 * interface and one tunnel. An open interface with no tunnel discards every packet, and an engine
 * never closes it without a command: that is the kill switch.
 *
 * Commands take effect in call order. Expected failures are results. A rejected promise means a
 * defect or a platform failure.
 */
export interface VpnEngine extends HttpTransport {
  getSnapshot(): Promise<EngineSnapshot>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (event: EngineEvent) => void): () => void;

  /** Changes nothing, unlike `checkPermission`. */
  isOtherVpnActive(): Promise<boolean>;
  /** Call only when connecting: with consent, this stops any other VPN. */
  checkPermission(): Promise<PermissionStatus>;
  /** Shows the system dialog. Resolves to `notShown` when no activity is in front to show it. */
  requestPermission(): Promise<PermissionStatus | 'notShown'>;

  /**
   * Opens TLS outside the tunnel and verifies the chain and `tlsServerName`. Works without
   * permission. The engine keeps a passing socket for 10 s, for `startSstpTunnel` to reuse.
   */
  probeRelay(relay: RelayEndpoint, timeoutMs: number): Promise<ProbeResult>;
  /** Opens and closes a TCP connection outside the tunnel. Works without permission. */
  probeGateway(gateway: SocketAddress, timeoutMs: number): Promise<ProbeResult>;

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
  /**
   * Closes the interface and resets the traffic counters. Stops the foreground service, unless the
   * startup plan has a `resumeAtMs` or watches networks.
   */
  endSession(): Promise<void>;
  /** Stores `plan`. Outside a session, also starts or stops the service that `plan` needs. */
  saveStartupPlan(plan: StartupPlan): Promise<void>;

  /** Keeps the CPU awake for `timeoutMs` from now, replacing an earlier call's timeout. */
  acquireWakeLock(timeoutMs: number): Promise<void>;
  releaseWakeLock(): Promise<void>;

  /**
   * Both start methods replace the current tunnel, and succeed once a DNS query through the new one
   * was answered. A start that is replaced or stopped meanwhile, or that has no interface, fails
   * with `cancelled`.
   */
  startSstpTunnel(request: SstpTunnelRequest): Promise<TunnelResult>;
  startWireGuardTunnel(request: WireGuardTunnelRequest): Promise<TunnelResult>;
  /** Stops the tunnel or the pending start, and keeps the interface. Emits no event. */
  stopTunnel(): Promise<void>;

  /** The bytes of all tunnels since the last `endSession`. */
  getTrafficCounters(): Promise<TrafficCounters>;
}

export interface EngineSnapshot {
  /** Null when no interface is open. */
  interfaceConfig: InterfaceConfig | null;
  /** The established tunnel. Null while a start is pending. */
  tunnelId: string | null;
  isTunnelStalled: boolean;
  network: NetworkState;
  startupPlan: StartupPlan;
}

/**
 * What the user asked for. It is stored natively, so that a new process continues it before
 * JavaScript is up: after process death, an app update or a reboot.
 */
export interface StartupPlan {
  /** A revocation clears this and `resumeAtMs`. */
  isSessionRequested: boolean;
  /** Epoch milliseconds at which a snooze ends. */
  resumeAtMs: number | null;
  /** Auto-connect is on, so the service keeps running and reports network changes. */
  isWatchingNetworks: boolean;
  /** The interface that blocks traffic until JavaScript is up. Null with the kill switch off. */
  interfaceConfig: InterfaceConfig | null;
}

export const EMPTY_STARTUP_PLAN: StartupPlan = {
  isSessionRequested: false,
  resumeAtMs: null,
  isWatchingNetworks: false,
  interfaceConfig: null,
};

export type EngineEvent =
  /** An established tunnel has left echoes unanswered. Silence alone never ends a tunnel. */
  | { type: 'tunnelStalled'; tunnelId: string; silenceMs: number }
  /** A stalled tunnel has received data again. */
  | { type: 'tunnelResumed'; tunnelId: string }
  /**
   * An established tunnel ended by itself, with `connectionClosed` when the server ended it. The
   * interface is still open.
   */
  | { type: 'tunnelDropped'; tunnelId: string; reason: FailureReason }
  | { type: 'networkChanged'; network: NetworkState }
  /** The screen came on, the date was changed, or the startup plan's `resumeAtMs` has passed. */
  | { type: 'deviceWoke' }
  /**
   * Another VPN took over. The engine has already ended the session. With the interface closed, it
   * learns this only from the next `openInterface`, which also rejects.
   */
  | { type: 'revoked' };

/** The default network underneath the VPN. */
export interface NetworkState {
  /** A network that has lost its signal is `offline`, and keeps its `networkId`. */
  status: 'online' | 'offline' | 'captivePortal';
  /** Differs after a handover, and is never reused, also after a reboot. Null with no network. */
  networkId: string | null;
  isMetered: boolean;
  /** Android's connectivity check has passed. Some working networks block that check. */
  isValidated: boolean;
  /** The joined Wi-Fi, also while mobile data is still the default network. */
  wifi: WifiState | null;
  /** The IPv4 addresses of the phone, its routers and its DNS servers, on every joined network. */
  localAddresses: string[];
}

export interface WifiState {
  networkId: string;
  /** Open or OWE. Always false before Android 12, which does not report it. */
  isOpen: boolean;
  /** `completed`: it has shown a sign-in page since it was joined, and no longer does. */
  signIn: 'none' | 'required' | 'completed';
}

export type PermissionStatus = 'granted' | 'notGranted' | 'otherVpnAlwaysOn';

export type FailureReason =
  | ConnectionFailureReason
  /** The relay's TCP handshake completed, and its TLS handshake did not. */
  | 'tlsTimeout'
  | 'loginRejected'
  | 'noAddress'
  /** No packet came back through the tunnel. For WireGuard, the handshake got no response. */
  | 'noTraffic'
  /** WireGuard only: the handshake completed, and no DNS server answered. */
  | 'dnsUnanswered';

export interface Failure {
  ok: false;
  reason: FailureReason;
}

/** `latencyMs` is the TCP connect time, which is one round trip. */
export type ProbeResult = { ok: true; latencyMs: number } | Failure;
export type TunnelResult = { ok: true } | Failure;

export interface TrafficCounters {
  sentBytes: number;
  receivedBytes: number;
}

export interface SocketAddress {
  ip: string;
  port: number;
}

export interface RelayEndpoint extends SocketAddress {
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
  /** `ownApp` routes only Tern's traffic into the interface, and ignores both package lists. */
  scope: 'allApps' | 'ownApp';
  excludedPackages: string[];
  /** Each is excluded only if it is a system app, because any app can take an unused name. */
  excludedSystemPackages: string[];
  mtu: number;
}

export interface SstpTunnelRequest {
  tunnelId: string;
  relay: RelayEndpoint;
  username: string;
  password: string;
  /** For TCP and TLS, when no probe's socket is reused. Each timeout covers its own phase. */
  connectTimeoutMs: number;
  /** For the HTTP reply. */
  replyTimeoutMs: number;
  /** For PPP, up to the assigned address. */
  loginTimeoutMs: number;
  dnsTimeoutMs: number;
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
  /** For the handshake and the DNS query together. */
  timeoutMs: number;
}

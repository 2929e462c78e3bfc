import type { TaskContext } from './task-context';
import type { TunnelResult } from '../engine/vpn-engine';
import type { TunnelTarget } from '../search/server-search';

/** VPN Gate's public login, the same on every relay. */
const RELAY_LOGIN = { username: 'vpn', password: 'vpn' };

/** Each timeout is a fixed allowance for the server and for a lost packet, plus round trips. */
const TIMEOUTS = {
  connect: { baseMs: 3_000, roundTripCount: 4 },
  reply: { baseMs: 1_500, roundTripCount: 4 },
  /** A relay reports a DHCP failure after 5 s. */
  login: { baseMs: 6_000, roundTripCount: 8 },
  dns: { baseMs: 3_000, roundTripCount: 4 },
  /** WireGuard sends a lost handshake again after 5 s. This allows for two. */
  wireGuard: { baseMs: 12_000, roundTripCount: 4 },
};

export async function logIn(
  tunnelId: string,
  target: TunnelTarget,
  { engine, premium, signal }: TaskContext,
): Promise<TunnelResult> {
  function getTimeoutMs(phase: keyof typeof TIMEOUTS): number {
    const { baseMs, roundTripCount } = TIMEOUTS[phase];
    return baseMs + roundTripCount * Math.round(target.latencyMs ?? 0);
  }

  if (target.source === 'free') {
    return engine.startSstpTunnel({
      tunnelId,
      relay: target.relay,
      ...RELAY_LOGIN,
      connectTimeoutMs: getTimeoutMs('connect'),
      replyTimeoutMs: getTimeoutMs('reply'),
      loginTimeoutMs: getTimeoutMs('login'),
      dnsTimeoutMs: getTimeoutMs('dns'),
    });
  }
  const privateKey = await premium.getPrivateKey();
  if (signal.aborted) {
    return { ok: false, reason: 'cancelled' };
  }
  if (privateKey === null) {
    return { ok: false, reason: 'loginRejected' };
  }
  const { peerPublicKey, endpoint, allowedIps } = target.wireGuard;
  return engine.startWireGuardTunnel({
    tunnelId,
    privateKey,
    peerPublicKey,
    endpoint,
    allowedIps,
    timeoutMs: getTimeoutMs('wireGuard'),
  });
}

import { sleep } from '@/time/sleep';

import { getProbeAllowanceMs } from '../retry-policy';
import type { TaskContext } from './task-context';
import type { TunnelResult } from '../engine/vpn-engine';
import type { TunnelTarget } from '../search/server-search';
import type { LogInTask } from '../state-machine/transition';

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
  /** A dead gateway or blocked UDP is then likelier than two lost handshakes. */
  speculativeWireGuard: { baseMs: 6_000, roundTripCount: 4 },
  /** Most logins have finished by then, and a probe can still pass before `reply` ends. */
  slowLogin: { baseMs: 1_000, roundTripCount: 1 },
};

export async function logIn(task: LogInTask, context: TaskContext): Promise<void> {
  let hasProbePassed = false;
  probeDuringSlowLogin(task.target, context).then(
    (hasPassed) => (hasProbePassed = hasPassed),
    (error: unknown) => console.warn('A probe during a login failed', error),
  );
  const result = await startTunnel(task, context);
  context.sendReport({ type: 'loginFinished', result, hasProbePassed });
}

/** A probe that passes shows that the link works, so the login's silence is the server's. */
async function probeDuringSlowLogin(
  target: TunnelTarget,
  { searches, clock, signal }: TaskContext,
): Promise<boolean> {
  await sleep(clock, getTimeoutMs('slowLogin', target), signal);
  if (signal.aborted) {
    return false;
  }
  return Promise.race([
    searches[target.source].probeTarget(target),
    sleep(clock, getProbeAllowanceMs(target.latencyMs), signal).then(() => false),
  ]);
}

function getTimeoutMs(phase: keyof typeof TIMEOUTS, { latencyMs }: TunnelTarget): number {
  const { baseMs, roundTripCount } = TIMEOUTS[phase];
  return baseMs + roundTripCount * Math.round(latencyMs ?? 0);
}

async function startTunnel(
  { tunnelId, target, isSpeculative }: LogInTask,
  { engine, premium, signal }: TaskContext,
): Promise<TunnelResult> {
  if (target.source === 'free') {
    return engine.startSstpTunnel({
      tunnelId,
      relay: target.relay,
      ...RELAY_LOGIN,
      connectTimeoutMs: getTimeoutMs('connect', target),
      replyTimeoutMs: getTimeoutMs('reply', target),
      loginTimeoutMs: getTimeoutMs('login', target),
      dnsTimeoutMs: getTimeoutMs('dns', target),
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
    timeoutMs: getTimeoutMs(isSpeculative ? 'speculativeWireGuard' : 'wireGuard', target),
  });
}

import type {
  FailureReason,
  ProbeResult,
  SstpTunnelRequest,
  TunnelResult,
  WireGuardTunnelRequest,
} from '@/vpn/engine/vpn-engine';

import { SAMPLE_RELAYS } from './sample-relays';
import { SAMPLE_GATEWAYS } from '../premium/sample-gateways';

/** TCP takes one round trip, and TLS two more. */
const PROBE_ROUND_TRIP_COUNTS = { tcp: 1, tls: 3 };
const LOGIN_ROUND_TRIP_COUNT = 4;
const UNLISTED_LATENCY_MS = 250;

export interface ServerBehavior {
  latencyMs?: number;
  /** Fails the probe, and a tunnel start too. */
  probeFailure?: FailureReason;
  tunnelFailure?: FailureReason;
  /** A gateway whose agent has no probe port. Its tunnel works. */
  ignoresProbes?: boolean;
}

export interface Outcome<Result> {
  result: Result;
  durationMs: number;
}

/** Returns a `getServerBehavior` under which the sample relays of `countryCode` fail. */
export function failCountry(
  countryCode: string,
  behavior: ServerBehavior = { probeFailure: 'unreachable' },
): (ip: string) => ServerBehavior {
  const relays = SAMPLE_RELAYS.filter((relay) => relay.countryCode === countryCode);
  return (ip) => (relays.some((relay) => relay.ip === ip) ? behavior : {});
}

export function planProbe(
  ip: string,
  behavior: ServerBehavior,
  protocol: 'tcp' | 'tls',
  timeoutMs: number,
): Outcome<ProbeResult> {
  const { probeFailure, ignoresProbes, latencyMs = getSampleLatencyMs(ip) } = behavior;
  const durationMs = PROBE_ROUND_TRIP_COUNTS[protocol] * latencyMs;
  if (probeFailure === 'timeout' || ignoresProbes || latencyMs > timeoutMs) {
    return { result: { ok: false, reason: 'timeout' }, durationMs: timeoutMs };
  }
  if (probeFailure === 'tlsTimeout' || durationMs > timeoutMs) {
    return { result: { ok: false, reason: 'tlsTimeout' }, durationMs: timeoutMs };
  }
  return {
    result: probeFailure ? { ok: false, reason: probeFailure } : { ok: true, latencyMs },
    durationMs,
  };
}

export function planSstpLogin(
  request: SstpTunnelRequest,
  behavior: ServerBehavior,
  minDurationMs: number,
): Outcome<TunnelResult> {
  const { probeFailure, tunnelFailure, latencyMs = 0 } = behavior;
  const isReplyLate = latencyMs > request.replyTimeoutMs;
  const reason = probeFailure ?? (isReplyLate ? 'timeout' : tunnelFailure);
  const durationMs = Math.max(minDurationMs, LOGIN_ROUND_TRIP_COUNT * latencyMs);
  const timeoutsMs: Partial<Record<FailureReason, number>> = {
    timeout: probeFailure ? request.connectTimeoutMs : request.replyTimeoutMs,
    tlsTimeout: request.connectTimeoutMs,
    noTraffic: request.dnsTimeoutMs,
  };
  return reason
    ? { result: { ok: false, reason }, durationMs: timeoutsMs[reason] ?? durationMs }
    : { result: { ok: true }, durationMs };
}

/** WireGuard has no refusal, so every failure takes the whole timeout. */
export function planWireGuardLogin(
  { timeoutMs }: WireGuardTunnelRequest,
  { probeFailure, tunnelFailure }: ServerBehavior,
  durationMs: number,
): Outcome<TunnelResult> {
  const reason = probeFailure ? 'noTraffic' : tunnelFailure;
  return reason
    ? { result: { ok: false, reason }, durationMs: timeoutMs }
    : { result: { ok: true }, durationMs };
}

function getSampleLatencyMs(ip: string): number {
  return (
    SAMPLE_RELAYS.find((relay) => relay.ip === ip)?.latencyMs ??
    SAMPLE_GATEWAYS.find((gateway) => gateway.address === ip)?.latencyMs ??
    UNLISTED_LATENCY_MS
  );
}

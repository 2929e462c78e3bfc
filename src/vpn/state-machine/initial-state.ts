import { isSameInterface } from '../engine/interface-config';
import type { EngineSnapshot } from '../engine/vpn-engine';
import type { TunnelRecord } from '../tunnel-record';
import {
  createAttempt,
  createSession,
  FIRST_CONNECT,
  IMMEDIATE_RECONNECT,
  isInLocation,
} from './attempt';
import { getInterfaceForSource } from './interface-policy';
import { enterState, type Context, type Transition } from './transition';
import { beginAttempt, enterConnected } from './transitions/attempt-steps';
import { enterIdle, resumeSession } from './transitions/session-lifecycle';

/** Continues what an earlier runtime or process was doing. */
export function enterInitialState(
  snapshot: EngineSnapshot,
  record: TunnelRecord,
  context: Context,
): Transition {
  const { isSessionRequested, resumeAtMs } = snapshot.startupPlan;
  const { isAutoConnected, dismissedWifiId } = record;

  // An open interface proves consent, and must not close for a check of it.
  if (snapshot.interfaceConfig && isSessionRequested) {
    const session = { ...createSession(isAutoConnected, context), since: record.since };
    const attempt = createAttempt(IMMEDIATE_RECONNECT);
    return adoptTunnel(snapshot, record, context) ?? beginAttempt({ session, attempt }, context);
  }
  // Native code has blocked for a tap on the tile, so `record` describes an earlier session.
  if (snapshot.interfaceConfig) {
    const session = createSession(false, context);
    return beginAttempt({ session, attempt: createAttempt(FIRST_CONNECT) }, context);
  }
  if (resumeAtMs !== null) {
    const snoozedAtMs = record.snoozedAtMs ?? context.nowMs;
    const isForSignIn = context.network.status === 'captivePortal';
    return enterState({ name: 'snoozed', snoozedAtMs, resumeAtMs, isForSignIn, isAutoConnected });
  }
  return isSessionRequested
    ? resumeSession(isAutoConnected, context)
    : enterIdle({ name: 'idle', stopReason: null, dismissedWifiId }, context);
}

/** Returns null unless the engine runs the recorded tunnel, and it fits the current settings. */
function adoptTunnel(
  { tunnelId, interfaceConfig }: EngineSnapshot,
  record: TunnelRecord,
  context: Context,
): Transition | null {
  if (!record.tunnel || record.tunnel.tunnelId !== tunnelId || !interfaceConfig) {
    return null;
  }
  const { isAutoConnected, since } = record;
  const { server, relay } = record.tunnel;
  const lastTarget = relay && { ...server, source: 'free' as const, relay };
  const session = { ...createSession(isAutoConnected, context), since, lastTarget };
  const fitsSettings =
    context.settingsStatus === 'loaded' &&
    isInLocation(server, session.location) &&
    isSameInterface(interfaceConfig, getInterfaceForSource(server.source, context));
  return fitsSettings ? enterConnected({ session, server, tunnelId, interfaceConfig }) : null;
}

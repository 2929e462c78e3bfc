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
import { enterCheckingConsent, enterIdle } from './transitions/session-lifecycle';
import type { Session } from './tunnel-state';

/** Continues what an earlier runtime or process was doing. */
export function enterInitialState(
  snapshot: EngineSnapshot,
  record: TunnelRecord,
  context: Context,
): Transition {
  const { isSessionRequested, resumeAtMs } = snapshot.startupPlan;
  const { isAutoConnected, since, lastTarget, dismissedWifiId } = record;
  const restored = {
    session: { ...createSession(isAutoConnected, context), since, lastTarget },
    attempt: createAttempt(IMMEDIATE_RECONNECT),
  };

  // An open interface proves consent, and must not close for a check of it.
  if (snapshot.interfaceConfig && isSessionRequested) {
    const isRecordedTunnel = snapshot.tunnelId === record.tunnelId;
    const adoption = isRecordedTunnel ? adoptTunnel(snapshot, restored.session, context) : null;
    return adoption ?? beginAttempt(restored, context);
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
    ? enterCheckingConsent({ next: restored, isUnattended: true })
    : enterIdle({ name: 'idle', stopReason: null, dismissedWifiId }, context);
}

/** Returns null unless the engine runs a tunnel that fits the current settings. */
function adoptTunnel(
  { tunnelId, interfaceConfig }: EngineSnapshot,
  session: Session,
  context: Context,
): Transition | null {
  const server = session.lastTarget;
  if (!server || !tunnelId || !interfaceConfig) {
    return null;
  }
  const fitsSettings =
    context.settingsStatus === 'loaded' &&
    isInLocation(server, session.location) &&
    isSameInterface(interfaceConfig, getInterfaceForSource(server.source, context));
  return fitsSettings ? enterConnected({ session, server, tunnelId, interfaceConfig }) : null;
}

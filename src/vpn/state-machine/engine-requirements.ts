import { getInterfaceForSource, getRequiredInterface } from './interface-policy';
import type { Context } from './transition';
import type { TunnelState } from './tunnel-state';
import type { InterfaceConfig, StartupPlan } from '../engine/vpn-engine';

/** What the engine must be doing in a state. */
export interface EngineRequirements {
  isSessionRunning: boolean;
  interfaceConfig: InterfaceConfig | null;
  /** The tunnel that is starting or established. */
  tunnelId: string | null;
  /** Null keeps the stored plan. */
  startupPlan: StartupPlan | null;
  needsWakeLock: boolean;
}

export function getEngineRequirements(state: TunnelState, context: Context): EngineRequirements {
  return {
    isSessionRunning: isSessionRunning(state),
    interfaceConfig: getRequiredInterface(state, context),
    tunnelId: 'tunnelId' in state ? state.tunnelId : null,
    // The plan keeps a snooze's service running until the session has taken it over.
    startupPlan: state.name === 'checkingConsent' ? null : getStartupPlan(state, context),
    needsWakeLock: needsWakeLock(state),
  };
}

/** Android allows the session's foreground service only with consent. */
function isSessionRunning(state: TunnelState): boolean {
  return 'attempt' in state ? state.attempt.hasConsent : 'session' in state;
}

function getStartupPlan(state: TunnelState, context: Context): StartupPlan {
  const { settings, settingsStatus, initialPlan } = context;
  const request = {
    isSessionRequested: isSessionRunning(state),
    resumeAtMs: state.name === 'snoozed' ? state.resumeAtMs : null,
  };
  if (settingsStatus !== 'loaded') {
    return { ...initialPlan, ...request };
  }
  return {
    ...request,
    isWatchingNetworks: settings.autoConnect !== 'off' && settings.vpnPermissionGranted,
    interfaceConfig: settings.killSwitch
      ? getInterfaceForSource(settings.selectedSource, context)
      : null,
  };
}

/** A state that can last for hours holds no wake lock. */
function needsWakeLock(state: TunnelState): boolean {
  switch (state.name) {
    case 'checkingConsent':
    case 'searching':
    case 'loggingIn':
    case 'backingOff':
      return true;
    case 'waitingForNetwork':
      return state.attempt.hold.status === 'active';
    case 'connected':
      return state.stalledAtMs !== null || state.pendingChange !== null;
    default:
      return false;
  }
}

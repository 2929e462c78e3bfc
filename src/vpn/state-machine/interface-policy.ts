import type { Context } from './transition';
import type { Attempt, AttemptData, Login, TunnelState } from './tunnel-state';
import { buildInterfaceConfig } from '../engine/interface-config';
import type { InterfaceConfig } from '../engine/vpn-engine';
import type { ServerSummary } from '../search/server-search';

/** Returns the interface that must be open in `state`, or null when traffic flows directly. */
export function getRequiredInterface(state: TunnelState, context: Context): InterfaceConfig | null {
  switch (state.name) {
    case 'idle':
    case 'snoozed':
    case 'checkingConsent':
    case 'awaitingConsent':
    case 'failed':
    case 'disconnecting':
      return null;
    case 'loadingSettings':
      return state.attempt.hasConsent ? context.initialPlan.interfaceConfig : null;
    case 'waitingForNetwork':
    case 'searching':
    case 'backingOff':
      return mayBlockTraffic(state.attempt, context)
        ? getInterfaceForSource(state.session.location.selectedSource, context)
        : null;
    case 'blocked':
      return getInterfaceForSource(state.session.location.selectedSource, context);
    // Replacing an interface ends its tunnel, so these two states hold theirs. They are left when
    // the settings outdate it.
    case 'loggingIn':
    case 'connected':
      return state.interfaceConfig;
  }
}

export function isTrafficBlocked(state: TunnelState, context: Context): boolean {
  return state.name !== 'connected' && getRequiredInterface(state, context)?.scope === 'allApps';
}

/** The interface for the current settings, with the address that a tunnel to `source` will need. */
export function getInterfaceForSource(
  source: ServerSummary['source'],
  context: Context,
): InterfaceConfig {
  const wireGuardAddress = source === 'premium' ? context.wireGuardAddress : null;
  return buildInterfaceConfig({ ...context, wireGuardAddress });
}

/**
 * A login needs an interface, which blocks traffic until the login succeeds. An attempt that may not
 * block therefore makes a trial login first, on an interface that only Tern's traffic enters.
 */
export function getLoginInterface(
  { attempt }: AttemptData,
  { target, evidence }: Login,
  context: Context,
): InterfaceConfig {
  const wireGuardAddress = target.source === 'premium' ? target.wireGuard.address : null;
  const config = buildInterfaceConfig({ ...context, wireGuardAddress });
  const needsTrial = evidence !== 'trialLogin' && !mayBlockTraffic(attempt, context);
  return needsTrial ? { ...config, scope: 'ownApp' } : config;
}

function mayBlockTraffic({ purpose, hasConsent, hold }: Attempt, { settings }: Context): boolean {
  // Auto-connect's retries must not cut the internet again and again on a Wi-Fi that blocks VPNs.
  const hasReleasedTraffic = purpose.type === 'firstConnect' && purpose.failureCount > 0;
  const isKillSwitchActive = settings.killSwitch && !hasReleasedTraffic;
  return hasConsent && (isKillSwitchActive || hold.status === 'active');
}

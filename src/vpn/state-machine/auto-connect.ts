import { isOnPublicWifi } from '../public-wifi';
import type { Context } from './transition';
import type { TunnelEvent } from './tunnel-event';
import type { Session, TunnelState } from './tunnel-state';

const AUTO_STOP_DELAY_MS = 60_000;

export function matchesAutoConnect({ settings, network }: Context): boolean {
  switch (settings.autoConnect) {
    case 'off':
      return false;
    case 'publicWifi':
      return isOnPublicWifi(network);
    case 'anyWifi':
      return network.wifi !== null;
  }
}

export function getWifiId({ network }: Context): string | null {
  return network.wifi?.networkId ?? null;
}

/** Always-on takes a session over from auto-connect, so that it no longer ends by itself. */
export function disableAutoStop(session: Session): Session {
  return { ...session, isAutoConnected: false, autoStopAtMs: null };
}

/** Starts or clears the countdown that ends a session which auto-connect started. */
export function updateAutoStop(
  state: TunnelState,
  event: TunnelEvent,
  context: Context,
): TunnelState {
  if (!('session' in state) || !state.session.isAutoConnected) {
    return state;
  }
  if (event.type === 'restore') {
    return { ...state, session: disableAutoStop(state.session) };
  }
  const isOnOtherNetwork =
    context.settings.autoConnect !== 'off' &&
    context.network.networkId !== null &&
    !matchesAutoConnect(context);
  const autoStopAtMs = isOnOtherNetwork
    ? (state.session.autoStopAtMs ?? context.elapsedMs + AUTO_STOP_DELAY_MS)
    : null;
  return { ...state, session: { ...state.session, autoStopAtMs } };
}

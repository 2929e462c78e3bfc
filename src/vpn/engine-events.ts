import type { EngineEvent, NetworkState } from './engine/vpn-engine';
import type { TunnelEvent } from './state-machine/tunnel-event';

export function convertEngineEvent(event: EngineEvent, previousNetwork: NetworkState): TunnelEvent {
  switch (event.type) {
    case 'tunnelStalled':
    case 'tunnelResumed':
    case 'tunnelDropped':
      return { type: 'reported', report: event };
    case 'networkChanged':
      return convertNetworkChange(event.network, previousNetwork);
    case 'deviceWoke':
      return { type: 'wokeUp' };
    case 'revoked':
      return event;
  }
}

/** Only a new network or status restarts an attempt. */
function convertNetworkChange(network: NetworkState, previous: NetworkState): TunnelEvent {
  const isSameNetwork = network.networkId === previous.networkId;
  if (!isSameNetwork || network.status !== previous.status) {
    return { type: 'networkChanged', isSameNetwork };
  }
  return network.isValidated && !previous.isValidated
    ? { type: 'wokeUp' }
    : { type: 'contextChanged' };
}

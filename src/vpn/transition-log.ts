import type { LogEvent } from '@/diagnostics/event-log';

import type { ConnectionState } from './connection-state';
import type { NetworkState } from './engine/vpn-engine';
import { isOnPublicWifi } from './public-wifi';
import type { Report, TunnelEvent } from './state-machine/tunnel-event';
import type { TunnelState } from './state-machine/tunnel-state';

/** Returns the log's entry for `event` itself, or null when only its transition matters. */
export function describeEvent(event: TunnelEvent, network: NetworkState): LogEvent | null {
  if (event.type === 'networkChanged') {
    const wifi = isOnPublicWifi(network) ? 'public' : 'private';
    return { type: 'networkChanged', status: network.status, wifi: network.wifi ? wifi : 'none' };
  }
  return event.type === 'reported' ? describeReport(event.report) : null;
}

export function getEventName(event: TunnelEvent): string {
  if (event.type === 'timerElapsed') {
    return `${event.timer}Timer`;
  }
  return event.type === 'reported' ? event.report.type : event.type;
}

export function describeTransition(
  { name }: TunnelState,
  cause: string,
  { errorCode, countryCode, serverSource, retryCount, isTrafficBlocked }: ConnectionState,
): LogEvent {
  const details = { errorCode, countryCode, serverSource, retryCount, isTrafficBlocked };
  return { type: 'transition', state: name, cause, ...details };
}

function describeReport(report: Report): LogEvent | null {
  switch (report.type) {
    case 'tunnelStalled':
    case 'tunnelResumed':
      return { type: report.type };
    case 'tunnelDropped':
      return { type: 'failure', operation: 'tunnel', cause: report.reason };
    case 'searchFinished':
      return report.result.ok
        ? null
        : { type: 'failure', operation: 'search', cause: report.result.cause };
    case 'loginFinished':
      return report.result.ok
        ? null
        : { type: 'failure', operation: 'login', cause: report.result.reason };
    default:
      return null;
  }
}

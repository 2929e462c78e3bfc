import type { LocationSelection } from '@/settings/location-selection';

import type { FailureCode } from '../connection-state';
import { isAutomaticRetry } from './attempt';
import type { AttemptData } from './tunnel-state';
import type { FailureReason, NetworkState } from '../engine/vpn-engine';
import { getNoServerCause, type SearchFailureCause } from '../search/server-search';

/** One relay that forwards nothing is common. Several in a row point to the DNS servers. */
const MIN_SILENT_RELAY_COUNT = 2;

/** What a search reports when the network carries nothing at all. */
const SILENT_NETWORK_CODES: FailureCode[] = [
  'serverListUnavailable',
  'noServersReachable',
  'operatorUnreachable',
];

/** Names the cause of a failed attempt, from its last search's `cause` and its failed logins. */
export function getFailureCode(
  data: AttemptData,
  cause: SearchFailureCause,
  network: NetworkState,
): FailureCode {
  const { failedLogins, hasServerAnswered } = data.attempt;
  const isOperatorCause = cause === 'subscriptionExpired' || cause === 'operatorUnreachable';
  // A gateway that falls silent while the API responds points to a filter, not to an outage.
  const isPaid = data.session.location.selectedSource === 'premium';
  const reasons = failedLogins
    .filter((login) => isPaid || login.cause !== 'link')
    .map((login) => login.reason);
  const code =
    reasons.length === 0 || isOperatorCause
      ? cause
      : getLoginFailureCode(reasons, data.session.location);

  if (!network.isValidated && !hasServerAnswered && SILENT_NETWORK_CODES.includes(code)) {
    return 'noInternet';
  }
  return code === 'noServersReachable' && isAutomaticRetry(data) ? 'reconnectFailed' : code;
}

function getLoginFailureCode(reasons: FailureReason[], location: LocationSelection): FailureCode {
  if (location.selectedSource === 'premium') {
    // The operator lists only gateways that are up, so unanswered handshakes mean blocked UDP.
    return reasons.includes('dnsUnanswered') ? 'dnsUnreachable' : 'noServersReachable';
  }
  const silentRelayCount = reasons.filter((reason) => reason === 'noTraffic').length;
  const isDnsUnreachable =
    silentRelayCount >= MIN_SILENT_RELAY_COUNT && silentRelayCount > reasons.length / 2;
  return isDnsUnreachable ? 'dnsUnreachable' : getNoServerCause(location.selectedCountry);
}

import type { ServerBehavior } from './fake-vpn-engine';
import { SAMPLE_RELAYS } from './sample-relays';

/** Returns a `getServerBehavior` under which the sample relays of `countryCode` fail. */
export function failCountry(
  countryCode: string,
  behavior: ServerBehavior = { probeFailure: 'unreachable' },
): (ip: string) => ServerBehavior {
  const relays = SAMPLE_RELAYS.filter((relay) => relay.countryCode === countryCode);
  return (ip) => (relays.some((relay) => relay.ip === ip) ? behavior : {});
}

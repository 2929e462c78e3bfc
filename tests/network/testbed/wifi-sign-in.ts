import { UPLINKS } from './addresses';
import { getNodeCommand } from './processes';
import type { Testbed } from './testbed';
import { SIGN_IN_APP } from '../app/installed-apps';

export const SIGN_IN_PAGE_IP = UPLINKS.wifi.routerIp;

const { clientIp, ipv6Prefix } = UPLINKS.wifi;
const BLOCKING_RULES = `table inet sign_in {
  chain forward {
    type filter hook forward priority filter
    ip saddr ${clientIp} drop
    ip6 saddr ${ipv6Prefix}/64 drop
  }
}`;

/** Joins a password-protected Wi-Fi whose router forwards nothing until `signInToWifi`. */
export async function joinSignInWifi({ client, router }: Testbed): Promise<void> {
  await router.host.runCommand(['nft', BLOCKING_RULES]);
  router.host.startDaemon(getNodeCommand('tests/network/programs/sign-in-page.ts'));
  await router.host.waitForListener(80);
  await client.enableUplink('wifi', { isCaptivePortal: true, isValidated: false });
}

/** Submits the page as the system's sign-in app, after which the system validates the network. */
export async function signInToWifi({ client }: Testbed): Promise<void> {
  await client.runCurl(
    ['--data', 'acceptsTerms=true', `http://${SIGN_IN_PAGE_IP}/`],
    SIGN_IN_APP.uid,
  );
  await client.updateUplink('wifi', { isCaptivePortal: false, isValidated: true });
}

import { once } from 'node:events';

import {
  ECHO_IP,
  OPERATOR_API_IP,
  RELAY_LIST_IP,
  UPLINK_DNS_IP,
  VPN_SERVER_SUBNET,
} from './addresses';
import type { Client } from './client';
import { getNodeCommand, isRunning, killChild } from './processes';
import { MAIL_APP, SIGN_IN_APP } from '../app/installed-apps';

/** `PolicyRouting.RESOLVER_UID`, the user that looks up host names for protected requests. */
const RESOLVER_UID = 60000;
/** `PolicyRouting.PROTECTED_MARK`. */
const PROTECTED_MARK = 0x20000;

/** Keeps the generated traffic from filling a link of a few Mbit/s. */
export const SPARSE_TRAFFIC = { intervalMs: 20 };

export const NO_LEAKED_PACKETS = { tcp: 0, udp: 0, dns: 0, ipv6: 0, other: 0 };

// The `accept` rules are everything that may use an uplink while the interface is open.
const COUNTING_RULES = `table inet leaks {
  counter tcp_packets {}
  counter udp_packets {}
  counter dns_packets {}
  counter ipv6_packets {}
  counter other_packets {}
  chain postrouting {
    type filter hook postrouting priority filter
    oifname != { wifi, cellular } return

    ip daddr ${VPN_SERVER_SUBNET} accept
    ip daddr { ${RELAY_LIST_IP}, ${OPERATOR_API_IP} } tcp dport 443 accept
    ip daddr ${UPLINK_DNS_IP} meta skuid ${RESOLVER_UID} accept
    # The sign-in app, and protected requests to the list's mirror. The last packets of a closed
    # socket have no user and no mark, so the whole connection is marked.
    ip daddr ${ECHO_IP} tcp dport 443 meta mark ${PROTECTED_MARK} ct mark set 1
    meta skuid ${SIGN_IN_APP.uid} ct mark set 1
    ct mark 1 accept
    icmpv6 type { nd-neighbor-solicit, nd-neighbor-advert, nd-router-solicit, mld2-listener-report } accept

    meta nfproto ipv6 counter name ipv6_packets return
    udp dport 53 counter name dns_packets return
    meta l4proto udp counter name udp_packets return
    meta l4proto tcp counter name tcp_packets return
    counter name other_packets
  }
}`;

async function readCounters({ host }: Client): Promise<typeof NO_LEAKED_PACKETS> {
  const json = await host.runScript('nft --json list counters table inet leaks');
  const items: { counter?: { name: string; packets: number } }[] = JSON.parse(json).nftables;
  const entries = items
    .flatMap((item) => item.counter ?? [])
    .map(({ name, packets }) => [name.replace('_packets', ''), packets]);
  return Object.fromEntries(entries);
}

/** Discards the count so far. Call it from the action of `countLeakedPackets`. */
export async function resetLeakCount({ host }: Client): Promise<void> {
  await host.runScript('nft reset counters table inet leaks');
}

/** Sends traffic of every kind while `action` runs, and counts what leaves outside the tunnel. */
export async function countLeakedPackets(
  client: Client,
  action: () => Promise<unknown>,
  { uid = MAIL_APP.uid, intervalMs = 1 } = {},
) {
  await client.host.runCommand(['nft', COUNTING_RULES]);
  const generator = client.host.spawn(
    getNodeCommand('tests/network/programs/traffic-generator.ts', String(uid), String(intervalMs)),
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  await once(generator.stdout!, 'readable');

  await action();

  if (!isRunning(generator)) {
    throw new Error(`The traffic generator ended early with exit code ${generator.exitCode}`);
  }
  await killChild(generator);
  return readCounters(client);
}

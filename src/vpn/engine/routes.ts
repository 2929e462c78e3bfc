const ALL_IPV4_ROUTES = ['0.0.0.0/0'];
const ALL_IPV6_ROUTES = ['::/0'];

/** Private, link-local, multicast and broadcast addresses. */
const LOCAL_IPV4_BLOCKS = [
  '10.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '224.0.0.0/3',
];

/** Everything below fc00::, where the unique local, link-local and multicast ranges start. */
const NON_LOCAL_IPV6_ROUTES = ['::/1', '8000::/2', 'c000::/3', 'e000::/4', 'f000::/5', 'f800::/6'];

interface Ipv4Block {
  firstAddress: number;
  prefixLength: number;
}

/** Android has no `excludeRoute` before API 33, so local blocks are left out of the route list. */
export function getIpv4Routes(allowLocalNetwork: boolean, dnsServers: string[]): string[] {
  if (!allowLocalNetwork) {
    return ALL_IPV4_ROUTES;
  }
  const allAddresses = { firstAddress: 0, prefixLength: 0 };
  const publicBlocks = subtractBlocks(allAddresses, LOCAL_IPV4_BLOCKS.map(parseBlock));
  // Host routes keep DNS inside the tunnel even when a DNS server has a private address.
  return [...publicBlocks.map(formatBlock), ...dnsServers.map((address) => `${address}/32`)];
}

export function getIpv6Routes(allowLocalNetwork: boolean): string[] {
  return allowLocalNetwork ? NON_LOCAL_IPV6_ROUTES : ALL_IPV6_ROUTES;
}

function subtractBlocks(block: Ipv4Block, excludedBlocks: Ipv4Block[]): Ipv4Block[] {
  if (excludedBlocks.some((excluded) => containsBlock(excluded, block))) {
    return [];
  }
  if (!excludedBlocks.some((excluded) => containsBlock(block, excluded))) {
    return [block];
  }
  const lowerHalf = { ...block, prefixLength: block.prefixLength + 1 };
  const upperHalf = { ...lowerHalf, firstAddress: getLastAddress(lowerHalf) + 1 };
  return [lowerHalf, upperHalf].flatMap((half) => subtractBlocks(half, excludedBlocks));
}

function containsBlock(outer: Ipv4Block, inner: Ipv4Block): boolean {
  return outer.firstAddress <= inner.firstAddress && getLastAddress(inner) <= getLastAddress(outer);
}

function getLastAddress({ firstAddress, prefixLength }: Ipv4Block): number {
  return firstAddress + 2 ** (32 - prefixLength) - 1;
}

function parseBlock(cidr: string): Ipv4Block {
  const [address = '', prefixLength] = cidr.split('/');
  const firstAddress = address.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
  return { firstAddress, prefixLength: Number(prefixLength) };
}

function formatBlock({ firstAddress, prefixLength }: Ipv4Block): string {
  const octets = [24, 16, 8, 0].map((shift) => (firstAddress >>> shift) & 0xff);
  return `${octets.join('.')}/${prefixLength}`;
}

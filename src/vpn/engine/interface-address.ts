// A phone cannot reach a router or a DNS server that has the address of its VPN interface.

/**
 * Fixed, so that the interface outlives the relay. The core translates it to the relay's. It is in
 * the block that RFC 6890 reserves for protocols, so only a misconfigured network collides with it.
 */
const SSTP_ADDRESS = '192.0.0.83';
const FALLBACK_ADDRESS = '192.0.0.211';

/** `address` may have a prefix length. */
export function isAddressAmong(address: string, addresses: string[]): boolean {
  return addresses.includes(removePrefixLength(address));
}

/**
 * An interface that only blocks, or that carries SSTP, works with any address. A paid tunnel needs
 * a new address from the operator instead.
 */
export function selectInterfaceAddress(
  wireGuardAddress: string | null,
  avoidedAddresses: string[],
): string {
  return (
    listPreferredAddresses(wireGuardAddress).find(
      (address) => !avoidedAddresses.includes(address),
    ) ?? FALLBACK_ADDRESS
  );
}

export function hasAddressCollision(
  wireGuardAddress: string | null,
  localAddresses: string[],
): boolean {
  return isAddressAmong(wireGuardAddress ?? SSTP_ADDRESS, localAddresses);
}

function listPreferredAddresses(wireGuardAddress: string | null): string[] {
  return wireGuardAddress ? [removePrefixLength(wireGuardAddress), SSTP_ADDRESS] : [SSTP_ADDRESS];
}

function removePrefixLength(address: string): string {
  return address.replace(/\/\d+$/, '');
}

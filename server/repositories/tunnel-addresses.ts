import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/tables';

// 100.80.0.0/12 is part of the RFC 6598 shared address space, which home networks do not use.
const NETWORK_ADDRESS = '100.80.0.0';
const BROADCAST_ADDRESS = '100.95.255.255';
// A train's or a hotel's Wi-Fi can use this space too, and a phone whose tunnel has the address of
// its router cannot reach that router. These are the usual router, network and broadcast addresses.
const RESERVED_ADDRESS_PATTERN = /\.(0|1|254|255)$/;
const RECLAIM_BATCH_SIZE = 1_000;

export class AddressPoolExhaustedError extends Error {
  constructor() {
    super(`Every tunnel address up to ${BROADCAST_ADDRESS} belongs to an entitled device`);
  }
}

/** Evaluates to an address that has never been assigned, or to null when none is left. */
export const nextUnusedAddress: RawBuilder<string | null> = sql`nullif(
  least(${NETWORK_ADDRESS}::inet + nextval('tunnel_address_offsets'), ${BROADCAST_ADDRESS}::inet),
  ${BROADCAST_ADDRESS}::inet
)`;

export async function releaseAddresses(
  transaction: Database,
  devices: { tunnel_address: string | null }[],
): Promise<void> {
  const rows = devices.flatMap(({ tunnel_address }) =>
    tunnel_address ? [{ tunnel_address }] : [],
  );
  if (rows.length > 0) {
    await transaction.insertInto('released_addresses').values(rows).execute();
  }
}

async function takeUnusedAddress(transaction: Database): Promise<string | null> {
  const { address } = await transaction
    .selectNoFrom(nextUnusedAddress.as('address'))
    .executeTakeFirstOrThrow();
  return address && RESERVED_ADDRESS_PATTERN.test(address)
    ? takeUnusedAddress(transaction)
    : address;
}

async function takeReleasedAddress(transaction: Database): Promise<string | undefined> {
  const oldestAddress = transaction
    .selectFrom('released_addresses')
    .select('tunnel_address')
    .orderBy('released_at')
    .limit(1)
    .forUpdate()
    .skipLocked();
  const row = await transaction
    .deleteFrom('released_addresses')
    .where('tunnel_address', '=', oldestAddress)
    .returning('tunnel_address')
    .executeTakeFirst();
  return row?.tunnel_address;
}

/** Deletes a batch of devices whose subscriptions have ended, and takes one of their addresses. */
async function reclaimAddress(transaction: Database): Promise<string | undefined> {
  const inactiveAddresses = transaction
    .selectFrom('device_states')
    .select('tunnel_address')
    .where('status', '!=', 'active')
    .where('tunnel_address', 'is not', null)
    .orderBy('expires_at')
    .limit(RECLAIM_BATCH_SIZE);
  const deletedDevices = await transaction
    .deleteFrom('devices')
    .where('tunnel_address', 'in', inactiveAddresses)
    .returning('tunnel_address')
    .execute();
  await releaseAddresses(transaction, deletedDevices);
  return takeReleasedAddress(transaction);
}

/**
 * Reuses an address as late as possible: while a gateway's NAT still tracks the previous owner's
 * connections, it would deliver their packets to the next owner.
 */
export async function allocateAddress(transaction: Database): Promise<string> {
  const address =
    (await takeUnusedAddress(transaction)) ??
    (await takeReleasedAddress(transaction)) ??
    (await reclaimAddress(transaction));
  if (!address) {
    throw new AddressPoolExhaustedError();
  }
  return address;
}

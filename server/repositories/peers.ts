import { type NotNull, type RawBuilder, sql } from 'kysely';
import { DatabaseError } from 'pg';

import type { PeerRequest } from '@/api/operator-schemas';

import { DeviceReplacedError, type DeviceSelector } from './devices';
import { allocateAddress, releaseAddresses } from './tunnel-addresses';
import type { Database } from '../database/tables';

export interface EntitledPeer {
  publicKey: string;
  tunnelAddress: string;
  expiresAt: Date;
}

type PeerChange = Pick<PeerRequest, 'publicKey' | 'replacedAddress'>;

export class PublicKeyInUseError extends Error {
  constructor() {
    super('publicKey belongs to another device');
  }
}

function matchDevice({ subscriptionId, deviceId }: DeviceSelector): RawBuilder<boolean> {
  return sql`subscription_ref = ${subscriptionId} and device_id = ${deviceId}`;
}

/** Setting `public_key` notifies every gateway, also when its value stays the same. */
async function updatePeer(
  transaction: Database,
  device: DeviceSelector,
  { publicKey, tunnelAddress }: Omit<EntitledPeer, 'expiresAt'>,
): Promise<void> {
  await transaction
    .updateTable('devices')
    .set({ public_key: publicKey, tunnel_address: tunnelAddress })
    .where(matchDevice(device))
    .execute();
}

async function storePublicKey(
  transaction: Database,
  device: DeviceSelector,
  publicKey: string,
): Promise<string> {
  const registration = await transaction
    .selectFrom('devices')
    .select(['public_key', 'tunnel_address'])
    .where(matchDevice(device))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new DeviceReplacedError());
  if (registration.tunnel_address && registration.public_key === publicKey) {
    return registration.tunnel_address;
  }

  // The same device ID and key under another subscription mean that the device has moved.
  const previousRegistration = await transaction
    .deleteFrom('devices')
    .where('device_id', '=', device.deviceId)
    .where('public_key', '=', publicKey)
    .returning('tunnel_address')
    .executeTakeFirst();
  if (previousRegistration) {
    await releaseAddresses(transaction, [registration]);
  }

  const tunnelAddress =
    previousRegistration?.tunnel_address ??
    registration.tunnel_address ??
    (await allocateAddress(transaction));
  await updatePeer(transaction, device, { publicKey, tunnelAddress });
  return tunnelAddress;
}

async function storePeer(
  transaction: Database,
  device: DeviceSelector,
  { publicKey, replacedAddress }: PeerChange,
): Promise<string> {
  const currentAddress = await storePublicKey(transaction, device, publicKey);
  if (replacedAddress !== `${currentAddress}/32`) {
    return currentAddress;
  }
  const tunnelAddress = await allocateAddress(transaction);
  await updatePeer(transaction, device, { publicKey, tunnelAddress });
  await releaseAddresses(transaction, [{ tunnel_address: currentAddress }]);
  return tunnelAddress;
}

/** Stores the device's public key and returns its tunnel address, which a new key leaves as is. */
export async function provisionPeer(
  database: Database,
  device: DeviceSelector,
  change: PeerChange,
): Promise<string> {
  try {
    return await database
      .transaction()
      .execute((transaction) => storePeer(transaction, device, change));
  } catch (error) {
    if (error instanceof DatabaseError && error.constraint === 'devices_public_key_unique') {
      throw new PublicKeyInUseError();
    }
    throw error;
  }
}

/** Returns the peers of active subscriptions: all of them, or those among `publicKeys`. */
export function listEntitledPeers(
  database: Database,
  publicKeys?: string[],
): Promise<EntitledPeer[]> {
  return database
    .selectFrom('device_states')
    .select([
      'public_key as publicKey',
      'tunnel_address as tunnelAddress',
      'expires_at as expiresAt',
    ])
    .where('status', '=', 'active')
    .where(
      publicKeys
        ? sql<boolean>`public_key = any(${publicKeys})`
        : sql<boolean>`public_key is not null`,
    )
    .$narrowType<{ publicKey: NotNull; tunnelAddress: NotNull }>()
    .execute();
}

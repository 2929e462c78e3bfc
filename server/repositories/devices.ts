import { type NotNull, type RawBuilder, sql } from 'kysely';
import { DatabaseError } from 'pg';

import type { Database } from '../database/tables';
import { matchSubscription, type Subscription, type SubscriptionSelector } from './subscriptions';
import { allocateAddress, releaseAddresses } from './tunnel-addresses';

export const MAX_DEVICES_PER_SUBSCRIPTION = 5;

export interface DeviceIdentity {
  subscriptionId: string;
  deviceId: string;
}

export interface DeviceSubscription extends Subscription {
  isDeviceRegistered: boolean;
}

export interface EntitledPeer {
  publicKey: string;
  tunnelAddress: string;
  expiresAt: Date;
}

export class DeviceReplacedError extends Error {
  constructor() {
    super('deviceId was replaced by another device; verify the purchase token again');
  }
}

export class PublicKeyInUseError extends Error {
  constructor() {
    super('publicKey belongs to another device');
  }
}

function matchDevice({ subscriptionId, deviceId }: DeviceIdentity): RawBuilder<boolean> {
  return sql`subscription_ref = ${subscriptionId} and device_id = ${deviceId}`;
}

/**
 * Updates `last_used_at` and returns the subscription. Every request runs this statement, so its
 * commit does not wait for the disk: a crash can lose only the latest `last_used_at` values.
 */
export async function recordDeviceUse(
  database: Database,
  selector: SubscriptionSelector,
  deviceId: string,
): Promise<DeviceSubscription | undefined> {
  const { rows } = await sql<DeviceSubscription>`
    with subscription as (
      select id, status, expires_at from subscription_states where ${matchSubscription(selector)}
    ), device as (
      update devices set last_used_at = now()
      where subscription_ref = (select id from subscription) and device_id = ${deviceId}
      returning device_id
    )
    select id, status, expires_at as "expiresAt", exists (select from device) as "isDeviceRegistered"
    from subscription, set_config('synchronous_commit', 'off', true)
  `.execute(database);
  return rows[0];
}

/** Adds the device if it is new. At the device limit, it replaces the least recently used one. */
export async function registerDevice(database: Database, device: DeviceIdentity): Promise<void> {
  const { subscriptionId, deviceId } = device;
  await database.transaction().execute(async (transaction) => {
    // Serializes the registrations of one subscription, so that a race cannot exceed the limit.
    await transaction
      .selectFrom('subscriptions')
      .select('id')
      .where('id', '=', subscriptionId)
      .forNoKeyUpdate()
      .execute();
    await transaction
      .insertInto('devices')
      .values({ subscription_ref: subscriptionId, device_id: deviceId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const excessDeviceIds = transaction
      .selectFrom('devices')
      .select('device_id')
      .where('subscription_ref', '=', subscriptionId)
      .where('device_id', '!=', deviceId)
      .orderBy('last_used_at', 'desc')
      .offset(MAX_DEVICES_PER_SUBSCRIPTION - 1);
    const replacedDevices = await transaction
      .deleteFrom('devices')
      .where('subscription_ref', '=', subscriptionId)
      .where('device_id', 'in', excessDeviceIds)
      .returning('tunnel_address')
      .execute();
    await releaseAddresses(transaction, replacedDevices);
  });
}

async function storePublicKey(
  transaction: Database,
  device: DeviceIdentity,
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
  await transaction
    .updateTable('devices')
    .set({ public_key: publicKey, tunnel_address: tunnelAddress })
    .where(matchDevice(device))
    .execute();
  return tunnelAddress;
}

/** Stores the device's public key and returns its tunnel address, which a new key leaves as is. */
export async function provisionPeer(
  database: Database,
  device: DeviceIdentity,
  publicKey: string,
): Promise<string> {
  try {
    return await database
      .transaction()
      .execute((transaction) => storePublicKey(transaction, device, publicKey));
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

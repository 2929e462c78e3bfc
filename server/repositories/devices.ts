import { type Expression, sql, type SqlBool } from 'kysely';

import { matchSubscription, type Subscription, type SubscriptionSelector } from './subscriptions';
import { releaseAddresses } from './tunnel-addresses';
import type { Database } from '../database/tables';

export const MAX_DEVICES_PER_SUBSCRIPTION = 5;

export interface DeviceSelector {
  subscriptionId: string;
  deviceId: string;
}

export interface DeviceSubscription extends Subscription {
  isDeviceRegistered: boolean;
  deviceCount: number;
}

export interface SlotRequest {
  purchaseToken: string;
  deviceId: string;
  /** Whether the device replaces the least recently used one when every slot is in use. */
  claimSlot: boolean;
}

export interface DeviceSummary {
  deviceId: string;
  createdAt: Date;
  lastUsedAt: Date;
}

export class DeviceReplacedError extends Error {
  constructor() {
    super('deviceId was replaced by another device; verify the purchase token again');
  }
}

/**
 * Updates `last_used_at` and returns the subscription. Every request runs this statement, so its
 * commit does not wait for the disk: a crash can lose only what the next verify request restores.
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
    select id, status, expires_at as "expiresAt", exists (select from device) as "isDeviceRegistered",
      (select count(*)::int from devices where subscription_ref = id) as "deviceCount"
    from subscription, set_config('synchronous_commit', 'off', true)
  `.execute(database);
  return rows[0];
}

function canTakeSlot(subscription: DeviceSubscription, { claimSlot }: SlotRequest): boolean {
  const { status, isDeviceRegistered, deviceCount } = subscription;
  const hasFreeSlot = deviceCount < MAX_DEVICES_PER_SUBSCRIPTION;
  return status === 'active' && !isDeviceRegistered && (hasFreeSlot || claimSlot);
}

/** Deletes the subscription's devices that match `condition`, which removes their peers. */
export async function deleteDevices(
  transaction: Database,
  subscriptionId: string,
  condition: Expression<SqlBool> = sql`true`,
): Promise<void> {
  const deletedDevices = await transaction
    .deleteFrom('devices')
    .where('subscription_ref', '=', subscriptionId)
    .where(condition)
    .returning('tunnel_address')
    .execute();
  await releaseAddresses(transaction, deletedDevices);
}

/** At the device limit, the new device replaces the least recently used one. */
async function insertDevice(transaction: Database, device: DeviceSelector): Promise<void> {
  const { subscriptionId, deviceId } = device;
  const excessDeviceIds = transaction
    .selectFrom('devices')
    .select('device_id')
    .where('subscription_ref', '=', subscriptionId)
    .orderBy('last_used_at', 'desc')
    .offset(MAX_DEVICES_PER_SUBSCRIPTION - 1);
  await deleteDevices(transaction, subscriptionId, sql`device_id in ${excessDeviceIds}`);
  await transaction
    .insertInto('devices')
    .values({ subscription_ref: subscriptionId, device_id: deviceId })
    .execute();
}

/** Gives a new device of an active subscription a slot. Returns undefined for an unknown token. */
export async function registerDevice(
  database: Database,
  request: SlotRequest,
): Promise<DeviceSubscription | undefined> {
  const { purchaseToken, deviceId } = request;
  const selector = { purchaseToken };
  // Most requests come from a registered device, and need neither a transaction nor a lock.
  const unlockedSubscription = await recordDeviceUse(database, selector, deviceId);
  if (!unlockedSubscription || !canTakeSlot(unlockedSubscription, request)) {
    return unlockedSubscription;
  }

  return database.transaction().execute(async (transaction) => {
    // Without the lock, a race could exceed the limit, or admit a token that was just replaced.
    await transaction
      .selectFrom('subscriptions')
      .select('id')
      .where(matchSubscription(selector))
      .forNoKeyUpdate()
      .execute();
    const subscription = await recordDeviceUse(transaction, selector, deviceId);
    if (!subscription || !canTakeSlot(subscription, request)) {
      return subscription;
    }
    await insertDevice(transaction, { subscriptionId: subscription.id, deviceId });
    const deviceCount = Math.min(subscription.deviceCount + 1, MAX_DEVICES_PER_SUBSCRIPTION);
    return { ...subscription, isDeviceRegistered: true, deviceCount };
  });
}

/** Frees the device's slot. Does nothing when the device has none. */
export function releaseDevice(database: Database, device: DeviceSelector): Promise<void> {
  return database
    .transaction()
    .execute((transaction) =>
      deleteDevices(transaction, device.subscriptionId, sql`device_id = ${device.deviceId}`),
    );
}

/** The most recently used device comes first. */
export function listDevices(database: Database, subscriptionId: string): Promise<DeviceSummary[]> {
  return database
    .selectFrom('devices')
    .select(['device_id as deviceId', 'created_at as createdAt', 'last_used_at as lastUsedAt'])
    .where('subscription_ref', '=', subscriptionId)
    .orderBy('last_used_at', 'desc')
    .execute();
}

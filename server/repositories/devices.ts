import { sql } from 'kysely';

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
}

export class DeviceReplacedError extends Error {
  constructor() {
    super('deviceId was replaced by another device; verify the purchase token again');
  }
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
export async function registerDevice(database: Database, device: DeviceSelector): Promise<void> {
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

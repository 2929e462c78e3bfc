// The queries behind the admin commands that answer a subscriber's support request.
import { sql } from 'kysely';

import { deleteDevices, type DeviceSummary, listDevices } from './devices';
import { listPayments, type Payment } from './payments';
import { generatePurchaseToken, hashPurchaseToken } from './purchase-token';
import { getSubscription, type Subscription, type SubscriptionSelector } from './subscriptions';
import type { Database, SubscriptionStatus } from '../database/tables';

export interface SubscriptionFilter {
  status?: SubscriptionStatus;
  reference?: string;
}

/** The newest subscription comes first. */
export function listSubscriptions(
  database: Database,
  { status, reference }: SubscriptionFilter,
): Promise<(Subscription & { createdAt: Date })[]> {
  let query = database
    .selectFrom('subscription_states as state')
    .innerJoin('subscriptions', 'subscriptions.id', 'state.id')
    .select(['state.id', 'status', 'state.expires_at as expiresAt', 'created_at as createdAt'])
    .orderBy('created_at', 'desc');
  if (status) {
    query = query.where('status', '=', status);
  }
  if (reference) {
    query = query.where(
      sql<boolean>`state.id = (select subscription_ref from payments where reference = ${reference})`,
    );
  }
  return query.execute();
}

export async function describeSubscription(
  database: Database,
  selector: SubscriptionSelector,
): Promise<Subscription & { devices: DeviceSummary[]; payments: Payment[] }> {
  const subscription = await getSubscription(database, selector);
  return {
    ...subscription,
    devices: await listDevices(database, subscription.id),
    payments: await listPayments(database, subscription.id),
  };
}

/** Also deletes every device, because one that used a leaked token would keep its tunnel. */
export function replacePurchaseToken(
  database: Database,
  selector: SubscriptionSelector,
): Promise<Subscription & { purchaseToken: string }> {
  return database.transaction().execute(async (transaction) => {
    const subscription = await getSubscription(transaction, selector);
    if (subscription.status === 'revoked') {
      throw new Error(`Subscription ${subscription.id} is revoked, so no token would work`);
    }
    const purchaseToken = generatePurchaseToken();
    await transaction
      .updateTable('subscriptions')
      .set({ purchase_token_hash: hashPurchaseToken(purchaseToken) })
      .where('id', '=', subscription.id)
      .execute();
    await deleteDevices(transaction, subscription.id);
    return { ...subscription, purchaseToken };
  });
}

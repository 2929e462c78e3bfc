import { type RawBuilder, sql } from 'kysely';

import { generatePurchaseToken, hashPurchaseToken } from './purchase-token';
import type { Database, SubscriptionStatus } from '../database/tables';

export interface Subscription {
  id: string;
  status: SubscriptionStatus;
  expiresAt: Date | null;
}

export type SubscriptionSelector = { id: string } | { purchaseToken: string };

export type PaidPeriod = { days: number } | { until: Date };

/** Days count from the later of `currentExpiry` and now. A date never shortens the period. */
function buildExpiry(currentExpiry: RawBuilder<unknown>, period: PaidPeriod): RawBuilder<Date> {
  return 'days' in period
    ? sql`greatest(${currentExpiry}, now()) + ${period.days} * interval '24 hours'`
    : sql`greatest(${currentExpiry}, ${period.until}::timestamptz)`;
}

export function matchSubscription(selector: SubscriptionSelector): RawBuilder<boolean> {
  return 'id' in selector
    ? sql`id = ${selector.id}`
    : sql`purchase_token_hash = ${hashPurchaseToken(selector.purchaseToken)}`;
}

export function findSubscription(
  database: Database,
  selector: SubscriptionSelector,
): Promise<Subscription | undefined> {
  return database
    .selectFrom('subscription_states')
    .select(['id', 'status', 'expires_at as expiresAt'])
    .where(matchSubscription(selector))
    .executeTakeFirst();
}

export async function getSubscription(
  database: Database,
  selector: SubscriptionSelector,
): Promise<Subscription> {
  const subscription = await findSubscription(database, selector);
  if (!subscription) {
    throw new Error(
      `No subscription has ${'id' in selector ? `id ${selector.id}` : 'this purchase token'}`,
    );
  }
  return subscription;
}

/** With a null `period`, the subscription is pending until it is extended. */
export async function issueSubscription(
  database: Database,
  period: PaidPeriod | null,
): Promise<Subscription & { purchaseToken: string }> {
  const purchaseToken = generatePurchaseToken();
  const { id } = await database
    .insertInto('subscriptions')
    .values({
      purchase_token_hash: hashPurchaseToken(purchaseToken),
      expires_at: period && buildExpiry(sql`null`, period),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...(await getSubscription(database, { id })), purchaseToken };
}

export async function extendSubscription(
  database: Database,
  selector: SubscriptionSelector,
  period: PaidPeriod,
): Promise<Subscription> {
  const { id } = await getSubscription(database, selector);
  await database
    .updateTable('subscriptions')
    .set({ expires_at: buildExpiry(sql`expires_at`, period) })
    .where('id', '=', id)
    .where('revoked_at', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error(`Subscription ${id} is revoked and cannot be extended`),
    );
  return getSubscription(database, { id });
}

export async function revokeSubscription(
  database: Database,
  selector: SubscriptionSelector,
): Promise<Subscription> {
  const { id } = await getSubscription(database, selector);
  await database
    .updateTable('subscriptions')
    .set({ revoked_at: sql`coalesce(revoked_at, now())` })
    .where('id', '=', id)
    .execute();
  return getSubscription(database, { id });
}

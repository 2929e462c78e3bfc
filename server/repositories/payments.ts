// A payment reference issues at most one subscription and adds at most one paid period, however
// often and in whichever order a payment provider repeats its webhooks.
import { sql } from 'kysely';

import {
  extendSubscription,
  getSubscription,
  issueSubscription,
  type PaidPeriod,
  type Subscription,
  type SubscriptionSelector,
} from './subscriptions';
import type { Database } from '../database/tables';

export interface Payment {
  reference: string;
  creditedAt: Date | null;
}

/** Serializes the commands for `reference`, and returns the id of its subscription, if it has one. */
async function lockReference(
  transaction: Database,
  reference: string,
): Promise<string | undefined> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${reference}, 0))`.execute(transaction);
  const payment = await transaction
    .selectFrom('payments')
    .select('subscription_ref')
    .where('reference', '=', reference)
    .executeTakeFirst();
  return payment?.subscription_ref;
}

async function insertPayment(transaction: Database, reference: string, id: string): Promise<void> {
  await transaction.insertInto('payments').values({ reference, subscription_ref: id }).execute();
}

/** Adds `period` to the payment's subscription, unless the payment has been credited before. */
async function creditPayment(
  transaction: Database,
  reference: string,
  period: PaidPeriod,
): Promise<void> {
  const payment = await transaction
    .updateTable('payments')
    .set({ credited_at: sql`now()` })
    .where('reference', '=', reference)
    .where('credited_at', 'is', null)
    .returning('subscription_ref')
    .executeTakeFirst();
  if (payment) {
    await extendSubscription(transaction, { id: payment.subscription_ref }, period);
  }
}

/** A repeat returns the same subscription with a null `purchaseToken`: only its hash is stored. */
export function issuePaidSubscription(
  database: Database,
  period: PaidPeriod | null,
  reference: string,
): Promise<Subscription & { purchaseToken: string | null }> {
  return database.transaction().execute(async (transaction) => {
    let id = await lockReference(transaction, reference);
    let purchaseToken: string | null = null;
    if (!id) {
      ({ id, purchaseToken } = await issueSubscription(transaction, null));
      await insertPayment(transaction, reference, id);
    }
    if (period) {
      await creditPayment(transaction, reference, period);
    }
    return { ...(await getSubscription(transaction, { id })), purchaseToken };
  });
}

export function extendPaidSubscription(
  database: Database,
  selector: SubscriptionSelector,
  period: PaidPeriod,
  reference: string,
): Promise<Subscription> {
  return database.transaction().execute(async (transaction) => {
    const { id } = await getSubscription(transaction, selector);
    const referencedId = await lockReference(transaction, reference);
    if (!referencedId) {
      await insertPayment(transaction, reference, id);
    } else if (referencedId !== id) {
      throw new Error(`Reference ${reference} belongs to subscription ${referencedId}`);
    }
    await creditPayment(transaction, reference, period);
    return getSubscription(transaction, { id });
  });
}

export function listPayments(database: Database, subscriptionId: string): Promise<Payment[]> {
  return database
    .selectFrom('payments')
    .select(['reference', 'credited_at as creditedAt'])
    .where('subscription_ref', '=', subscriptionId)
    .orderBy('credited_at')
    .execute();
}

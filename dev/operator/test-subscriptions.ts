import type { FastifyInstance } from 'fastify';

import { normalizePurchaseToken, releaseRequestSchema } from '@/api/operator-schemas';

import { TEST_PURCHASE_TOKENS } from './test-purchase-tokens';
import type { Database } from '../../server/database/tables';
import { deleteDevices } from '../../server/repositories/devices';
import { issuePaidSubscription } from '../../server/repositories/payments';
import { listSubscriptions } from '../../server/repositories/subscription-support';
import type { PaidPeriod } from '../../server/repositories/subscriptions';

const DAY_MS = 24 * 60 * 60 * 1_000;

/** Deletes the subscription of an earlier run, and returns the purchase token of a new one. */
async function reissueSubscription(
  database: Database,
  period: PaidPeriod | null,
  reference: string,
): Promise<string | null> {
  for (const { id } of await listSubscriptions(database, { reference })) {
    await deleteDevices(database, id);
    await database.deleteFrom('subscriptions').where('id', '=', id).execute();
  }
  return (await issuePaidSubscription(database, period, reference)).purchaseToken;
}

/**
 * Makes `api` accept the test purchase tokens as aliases of random ones. The database never holds a
 * test token, so a production API on the same database refuses them.
 */
export async function addTestSubscriptions(
  api: FastifyInstance,
  database: Database,
): Promise<void> {
  const periodsByAlias: Record<string, PaidPeriod | null> = {
    [TEST_PURCHASE_TOKENS.active]: { days: 30 },
    [TEST_PURCHASE_TOKENS.expired]: { until: new Date(Date.now() - DAY_MS) },
    [TEST_PURCHASE_TOKENS.pending]: null,
  };
  const tokensByAlias = new Map<string, string | null>();
  for (const [alias, period] of Object.entries(periodsByAlias)) {
    tokensByAlias.set(
      normalizePurchaseToken(alias),
      await reissueSubscription(database, period, alias),
    );
  }

  api.addHook('preHandler', async (request) => {
    const body = releaseRequestSchema.passthrough().safeParse(request.body).data;
    const purchaseToken = body && tokensByAlias.get(body.purchaseToken);
    if (purchaseToken) {
      request.body = { ...body, purchaseToken };
    }
  });
}

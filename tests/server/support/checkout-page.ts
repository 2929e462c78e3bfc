import { randomUUID } from 'node:crypto';

import { fastify } from 'fastify';

import type { Database } from '../../../server/database/tables';
import {
  extendPaidSubscription,
  issuePaidSubscription,
} from '../../../server/repositories/payments';

export const PAID_PERIOD = { days: 30 };

interface CheckoutQuery {
  returnUrl: string;
  state: string;
  renewalReference?: string;
}

interface Payment {
  id: string;
  renewalReference?: string;
}

/** An operator's checkout page and payment webhook, as docs/operator.md describes them. */
export async function startCheckoutPage(database: Database) {
  const server = fastify();
  const payments: Payment[] = [];
  const behavior = { settlesImmediately: true };

  function settlePayment({ id, renewalReference }: Payment) {
    return renewalReference
      ? extendPaidSubscription(database, { id: renewalReference }, PAID_PERIOD, id)
      : issuePaidSubscription(database, PAID_PERIOD, id);
  }

  server.get<{ Querystring: CheckoutQuery }>('/checkout', async ({ query }, reply) => {
    const payment = { id: randomUUID(), renewalReference: query.renewalReference };
    payments.push(payment);
    const returnLink = new URL(query.returnUrl);
    returnLink.searchParams.set('state', query.state);
    if (!payment.renewalReference) {
      const { purchaseToken } = await issuePaidSubscription(database, null, payment.id);
      returnLink.searchParams.set('purchaseToken', purchaseToken!);
    }
    if (behavior.settlesImmediately) {
      await settlePayment(payment);
    }
    return reply.redirect(returnLink.href);
  });

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    checkoutUrl: `${origin}/checkout`,
    behavior,
    /** Runs the webhook of every payment so far, also of those that have settled. */
    async deliverWebhooks() {
      await Promise.all(payments.map(settlePayment));
    },
    close: () => server.close(),
  };
}

import type { PremiumConfig } from '@/config/app-config';

export type Plan = PremiumConfig['plan'];

/** Sells the subscription and stores its purchase token, which the operator API verifies. */
export interface Billing {
  getPlan(): Promise<Plan>;
  /**
   * Resolves to the paid token once it is saved, or to null when the user left the checkout. With a
   * `renewalReference`, the payment extends that subscription and the token stays the same.
   */
  purchase(renewalReference?: string): Promise<string | null>;
  /** Resolves to the stored token. On a new phone, `activationCode` becomes that token. */
  restore(activationCode?: string): Promise<string | null>;
  /** Null means that there is no token. A token that cannot be read rejects. */
  currentPurchaseToken(): Promise<string | null>;
  deletePurchaseToken(): Promise<void>;
}

/** No browser could show the checkout. Any other `Billing` rejection is a storage failure. */
export class CheckoutUnavailableError extends Error {
  constructor(options?: ErrorOptions) {
    super('The checkout page could not be opened', options);
  }
}

import type { OperatorApi } from '@/api/operator-api';
import type { VerifyResponse } from '@/api/operator-schemas';

import type { Billing } from './billing';
import type { SubscriptionStatus, SubscriptionStore } from './subscription';

/** `none`: there is no purchase token. `refused`: the operator does not know it or has revoked it. */
export type VerificationResult = SubscriptionStatus | 'refused' | 'unreachable';

interface Dependencies {
  billing: Billing;
  operatorApi: OperatorApi;
}

const NO_ENTITLEMENT = { expiresAt: null, entitlementToken: null };
const STATUS_RANKS: Record<SubscriptionStatus, number> = {
  none: 0,
  expired: 1,
  pending: 2,
  active: 3,
};

/** The only writer of the subscription. Its methods reject only when `Billing` does. */
export class SubscriptionVerifier {
  private readonly verificationsByToken = new Map<string, Promise<VerificationResult>>();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly store: SubscriptionStore,
  ) {}

  /** Makes the subscription describe `Billing`'s current token, with no request. */
  async syncPurchaseToken(): Promise<void> {
    this.adoptToken(await this.dependencies.billing.currentPurchaseToken());
  }

  async verifyCurrentToken(): Promise<VerificationResult> {
    return this.verifyToken(await this.dependencies.billing.currentPurchaseToken());
  }

  /** Verifies a token that `Billing` has saved. Concurrent calls share one request. */
  async verifyToken(purchaseToken: string | null): Promise<VerificationResult> {
    this.adoptToken(purchaseToken);
    if (purchaseToken === null) {
      return 'none';
    }
    const verification =
      this.verificationsByToken.get(purchaseToken) ??
      this.updateStatus(purchaseToken).finally(() =>
        this.verificationsByToken.delete(purchaseToken),
      );
    this.verificationsByToken.set(purchaseToken, verification);
    return verification;
  }

  /** Verifies a typed token first, and saves it unless its status ranks below the current one. */
  async activateToken(purchaseToken: string): Promise<VerificationResult> {
    const response = await this.requestVerification(purchaseToken);
    if (response === 'refused' || response === 'unreachable') {
      return response;
    }
    if (response.status !== 'active') {
      // Rejects while the current token is unreadable, because its status could rank higher.
      await this.syncPurchaseToken();
    }
    if (STATUS_RANKS[response.status] >= STATUS_RANKS[this.store.getState().status]) {
      await this.dependencies.billing.restore(purchaseToken);
      this.store.update({ ...response, purchaseToken });
    }
    return response.status;
  }

  /** Ends the subscription after the operator has forbidden a request with `entitlementToken`. */
  recordForbiddenRequest(entitlementToken: string): void {
    if (entitlementToken === this.store.getState().entitlementToken) {
      this.store.update({ ...NO_ENTITLEMENT, status: 'expired' });
    }
  }

  private adoptToken(purchaseToken: string | null): void {
    const { status, purchaseToken: previousToken } = this.store.getState();
    if (purchaseToken === null) {
      if (status !== 'none' || previousToken !== null) {
        this.store.update({ ...NO_ENTITLEMENT, status: 'none', purchaseToken });
      }
    } else if (status === 'active' && purchaseToken !== previousToken) {
      // Only the operator's response ends an active subscription.
      this.store.update({ entitlementToken: null, purchaseToken });
    } else if (status === 'none' || purchaseToken !== previousToken) {
      this.store.update({ ...NO_ENTITLEMENT, status: 'pending', purchaseToken });
    }
  }

  private async updateStatus(purchaseToken: string): Promise<VerificationResult> {
    const response = await this.requestVerification(purchaseToken);
    const subscription = this.store.getState();
    if (purchaseToken !== subscription.purchaseToken) {
      // A purchase or an activation replaced the token during the request.
      return subscription.status;
    }
    if (response === 'unreachable') {
      return response;
    }
    if (response === 'refused') {
      this.store.update({ ...NO_ENTITLEMENT, status: 'expired' });
      return response;
    }
    this.store.update(response);
    return response.status;
  }

  private async requestVerification(
    purchaseToken: string,
  ): Promise<VerifyResponse | 'refused' | 'unreachable'> {
    const { deviceId } = this.store.getState();
    const result = await this.dependencies.operatorApi.verifySubscription({
      deviceId,
      purchaseToken,
    });
    if (result.ok) {
      return result.body;
    }
    const isRefused = result.reason === 'unauthorized' || result.reason === 'forbidden';
    return isRefused ? 'refused' : 'unreachable';
  }
}

import type { OperatorApi } from '@/api/operator-api';
import { getIsoTime, type Clock } from '@/time/clock';

import type { Billing } from './billing';
import {
  getSubscriptionPhase,
  UNVERIFIED_FIELDS,
  type Subscription,
  type SubscriptionPhase,
} from './subscription';
import type { SubscriptionStore } from './subscription-store';
import { parseVerification, type Verification, type VerificationResult } from './verification';

interface VerifyOptions {
  /** Replaces a phone if every slot is in use. Only for a tap, or phones would evict each other. */
  claimSlot: boolean;
}

interface Dependencies {
  billing: Billing;
  operatorApi: OperatorApi;
  clock: Clock;
}

/** A typed code never replaces one of a higher rank, which has paid time left or may get some. */
const PHASE_RANKS: Record<SubscriptionPhase, number> = {
  none: 0,
  refused: 0,
  revoked: 0,
  expired: 1,
  pending: 2,
  replaced: 3,
  active: 3,
};

/** Keeps the subscription in step with the operator. Its methods reject only when storage does. */
export class SubscriptionVerifier {
  private readonly pendingRequests = new Map<string, Promise<VerificationResult>>();
  private sentRequestCount = 0;
  private lastAppliedRequestNumber = 0;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly store: SubscriptionStore,
  ) {}

  /** Makes the subscription describe `Billing`'s token, with no request, and returns that token. */
  async syncPurchaseToken(): Promise<string | null> {
    await this.store.requireStatusRecord();
    const purchaseToken = await this.dependencies.billing.currentPurchaseToken();
    this.adoptToken(purchaseToken);
    return purchaseToken;
  }

  /** Concurrent calls with equal options share one request. */
  async verifyCurrentToken(options: VerifyOptions): Promise<VerificationResult> {
    const purchaseToken = await this.syncPurchaseToken();
    if (purchaseToken === null) {
      return 'none';
    }
    const key = `${purchaseToken}/${options.claimSlot}`;
    const request =
      this.pendingRequests.get(key) ??
      this.updateStatus(purchaseToken, options).finally(() => this.pendingRequests.delete(key));
    this.pendingRequests.set(key, request);
    return request;
  }

  /** Verifies a typed token before it saves it. Once `signal` is aborted, nothing is saved. */
  async activateToken(
    purchaseToken: string,
    signal?: AbortSignal,
  ): Promise<VerificationResult | 'cancelled'> {
    await this.store.requireStatusRecord();
    // No other phone loses its slot to a code that the user discards during the first request.
    let verification = await this.requestVerification(purchaseToken, { claimSlot: false });
    if (verification.result === 'replaced' && !signal?.aborted) {
      verification = await this.requestVerification(purchaseToken, { claimSlot: true });
    }
    const { result, fields } = verification;
    if (signal?.aborted) {
      if (result === 'active' && purchaseToken !== this.store.getState().purchaseToken) {
        await this.releaseSlot(purchaseToken);
      }
      return 'cancelled';
    }
    if (fields === null || fields.refusal !== null) {
      return result;
    }

    if (result !== 'active') {
      // Rejects while the current token is unreadable, because it could rank higher.
      await this.syncPurchaseToken();
    }
    if (PHASE_RANKS[result] >= PHASE_RANKS[getSubscriptionPhase(this.store.getState())]) {
      await this.dependencies.billing.restore(purchaseToken);
      this.applyResponse({ ...fields, purchaseToken }, ++this.sentRequestCount);
    }
    return result;
  }

  /** Deletes the token from this phone. Resolves to whether the phone's slot is free. */
  async removeToken(): Promise<boolean> {
    const purchaseToken = await this.syncPurchaseToken();
    const mayHoldSlot = this.store.getState().refusal === null;
    await this.dependencies.billing.deletePurchaseToken();
    this.adoptToken(null);
    // A verify that arrived after the release would take the slot again.
    await Promise.all(this.pendingRequests.values());
    return purchaseToken !== null && mayHoldSlot ? this.releaseSlot(purchaseToken) : true;
  }

  private async releaseSlot(purchaseToken: string): Promise<boolean> {
    const { deviceId } = this.store.getState();
    return (await this.dependencies.operatorApi.releaseDevice({ deviceId, purchaseToken })).ok;
  }

  private adoptToken(purchaseToken: string | null): void {
    const { status, purchaseToken: previousToken } = this.store.getState();
    if (purchaseToken === null) {
      if (status !== 'none' || previousToken !== null) {
        this.store.update({ ...UNVERIFIED_FIELDS, status: 'none', purchaseToken });
      }
    } else if (status === 'active' && purchaseToken !== previousToken) {
      // Only the operator's response ends an active subscription.
      this.store.update({ entitlementToken: null, renewalReference: null, purchaseToken });
    } else if (status === 'none' || purchaseToken !== previousToken) {
      this.store.update({ ...UNVERIFIED_FIELDS, status: 'pending', purchaseToken });
    }
  }

  private async updateStatus(
    purchaseToken: string,
    options: VerifyOptions,
  ): Promise<VerificationResult> {
    const requestNumber = ++this.sentRequestCount;
    const { result, fields } = await this.requestVerification(purchaseToken, options);
    const subscription = this.store.getState();
    const isOutdated =
      purchaseToken !== subscription.purchaseToken || requestNumber < this.lastAppliedRequestNumber;
    if (isOutdated) {
      return getSubscriptionPhase(subscription);
    }
    if (fields) {
      this.applyResponse(fields, requestNumber);
    }
    return result;
  }

  private applyResponse(fields: Partial<Subscription>, requestNumber: number): void {
    this.lastAppliedRequestNumber = requestNumber;
    this.store.update(fields);
  }

  private async requestVerification(
    purchaseToken: string,
    { claimSlot }: VerifyOptions,
  ): Promise<Verification> {
    const { operatorApi, clock } = this.dependencies;
    const { deviceId } = this.store.getState();
    const response = await operatorApi.verifySubscription({ deviceId, purchaseToken, claimSlot });
    return parseVerification(response, getIsoTime(clock));
  }
}

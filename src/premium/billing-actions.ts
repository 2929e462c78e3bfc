import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/storage/persistent-store';

import { CheckoutUnavailableError } from './billing';
import type { VerificationResult } from './verification';

export type BillingAction = 'purchase' | 'restore' | 'claimSlot' | 'remove';

export type BillingActionResult =
  | VerificationResult
  | 'cancelled'
  | 'checkoutUnavailable'
  | 'malformedCode'
  | 'storageFailure'
  /** The checkout has ended, and the operator has not extended the subscription yet. */
  | 'renewalPending'
  /** The subscription is off this phone, and the operator still counts the phone. */
  | 'slotNotReleased';

export interface BillingActionState {
  runningActions: BillingAction[];
  /** Cleared when an action starts. */
  lastResult: BillingActionResult | null;
}

export class BillingActionRunner {
  private readonly writableStore: StoreApi<BillingActionState> = createStore<BillingActionState>(
    () => ({ runningActions: [], lastResult: null }),
  );
  readonly store: ReadonlyStore<BillingActionState> = this.writableStore;

  private readonly runsByAction = new Map<BillingAction, Promise<BillingActionResult>>();

  /** Joins the run in progress, so that a double tap opens one checkout. Never rejects. */
  runAction(
    action: BillingAction,
    performAction: () => Promise<BillingActionResult>,
  ): Promise<BillingActionResult> {
    const run = this.runsByAction.get(action) ?? this.finishRun(action, performAction());
    this.runsByAction.set(action, run);
    this.writableStore.setState({
      runningActions: [...this.runsByAction.keys()],
      lastResult: null,
    });
    return run;
  }

  clearResult(): void {
    this.writableStore.setState({ lastResult: null });
  }

  private async finishRun(
    action: BillingAction,
    run: Promise<BillingActionResult>,
  ): Promise<BillingActionResult> {
    const result = await run.catch(reportBillingError);
    this.runsByAction.delete(action);
    this.writableStore.setState({
      runningActions: [...this.runsByAction.keys()],
      lastResult: result,
    });
    return result;
  }
}

export function reportBillingError(error: unknown): BillingActionResult {
  console.warn('A Billing call failed', error);
  return error instanceof CheckoutUnavailableError ? 'checkoutUnavailable' : 'storageFailure';
}

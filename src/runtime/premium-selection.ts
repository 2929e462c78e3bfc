import type { BillingActionResult } from '@/premium/billing-actions';
import type { PremiumService } from '@/premium/premium-service';
import {
  FASTEST_FREE,
  FASTEST_PREMIUM,
  isSameLocation,
  type LocationSelection,
} from '@/settings/location-selection';
import type { SettingsStore } from '@/settings/settings-store';
import { waitForState } from '@/storage/wait-for-state';
import type { ConnectionController } from '@/vpn/connection-controller';

interface Dependencies {
  premium: PremiumService | null;
  settings: SettingsStore;
  connection: ConnectionController;
}

/** Keeps the selected location in step with the subscription. Call once `connection` is initialized. */
export function startPremiumSelection({ premium, settings, connection }: Dependencies): void {
  const settingsLoad = waitForState(settings.readStatus, (status) => status === 'loaded');

  function selectFastestPremiumIf(predicate: (selection: LocationSelection) => boolean): void {
    settingsLoad
      .then(async () => {
        if (predicate(settings.getState())) {
          await connection.selectLocation(FASTEST_PREMIUM);
        }
      })
      .catch((error: unknown) => console.warn('Failed to select the fastest paid location', error));
  }

  if (!premium) {
    // A paid session of an earlier build moves to a volunteer's relay only on a tap.
    const sessionEnd = waitForState(connection.machine, ({ state }) => state.name === 'idle');
    void Promise.all([settingsLoad, sessionEnd]).then(() => clearPaidSelection(settings));
    return;
  }

  premium.subscribeToAccess((isActive) =>
    selectFastestPremiumIf(({ selectedSource }) => isActive && selectedSource === 'free'),
  );
  // Release 1.0.0 has no `verifiedAt` and no paid Fastest, so its free Fastest was not a choice.
  const { status, verifiedAt } = premium.store.getState();
  if (status === 'active' && verifiedAt === null) {
    selectFastestPremiumIf((selection) => isSameLocation(selection, FASTEST_FREE));
  }
}

/** True also while a purchase token waits for its verification. */
export function isSubscriber(premium: PremiumService): boolean {
  const { status, purchaseToken } = premium.store.getState();
  return status === 'active' || (purchaseToken !== null && status !== 'expired');
}

export async function removePremium({
  premium,
  settings,
  connection,
}: Dependencies & { premium: PremiumService }): Promise<BillingActionResult> {
  // A released phone loses its peer immediately, so the response could not cross a paid tunnel.
  if (settings.getState().selectedSource === 'premium') {
    connection.disconnect();
    await waitForState(connection.store, ({ status }) => status === 'idle');
  }
  const result = await premium.removeFromPhone();
  if (premium.store.getState().status === 'none') {
    clearPaidSelection(settings);
  }
  return result;
}

function clearPaidSelection(settings: SettingsStore): void {
  if (settings.getState().selectedSource === 'premium') {
    settings.updateInBackground({ ...FASTEST_FREE, volunteerNoticeDismissed: false });
  }
}

import type { SystemAlert, SystemIntegration } from '@/native/system-integration';
import type { ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';
import { isStable, type ConnectionState } from '@/vpn/connection-state';

import { createChangeSender } from './change-sender';
import { ALERT_DELAYS_MS, getAlert, getAlertReason, type AlertReason } from './connection-alert';
import type { StatusContext } from './status-context';

interface Dependencies {
  system: SystemIntegration;
  clock: Clock;
  isInForeground: ReadonlyStore<boolean>;
  connectionStore: ReadonlyStore<ConnectionState>;
  statusContext: ReadonlyStore<StatusContext>;
}

/** An unbroken period with one `AlertReason`. It causes at most one alert. */
interface Incident {
  reason: AlertReason;
  /** `seen`: the app was in front when or after the delay ended, so the user knows. */
  phase: 'delayed' | 'due' | 'seen';
  cancelDelay?: () => void;
}

/** Posts and clears the background alert for the life of the runtime. */
export function startAlertPublisher({
  system,
  clock,
  isInForeground,
  connectionStore,
  statusContext,
}: Dependencies): void {
  let incident: Incident | null = null;
  // Native code alerts when it cannot restore a session, and a network change can start this runtime.
  let keepsEarlierAlert = true;
  const sendAlert = createChangeSender('alert', (alert: SystemAlert | null) =>
    alert ? system.showAlert(alert) : system.clearAlert(),
  );

  function startIncident(reason: AlertReason): Incident {
    if (ALERT_DELAYS_MS[reason] === 0) {
      return { reason, phase: 'due' };
    }
    const cancelDelay = clock.setTimer(() => {
      incident = { reason, phase: 'due' };
      updateAlert();
    }, ALERT_DELAYS_MS[reason]);
    return { reason, phase: 'delayed', cancelDelay };
  }

  function updateAlert(): void {
    const state = connectionStore.getState();
    keepsEarlierAlert &&=
      state.status === 'idle' && state.errorCode === null && !isInForeground.getState();
    if (keepsEarlierAlert) {
      return;
    }

    // Auto-connect's retries continue the incident that its first failure began.
    const isRetrying =
      incident?.reason === 'stopped' &&
      state.isAutoConnected &&
      !isStable(state) &&
      !state.isTrafficBlocked;
    const reason = isRetrying ? 'stopped' : getAlertReason(state);
    if (reason !== incident?.reason) {
      incident?.cancelDelay?.();
      incident = reason && startIncident(reason);
    }
    if (incident?.phase === 'due' && isInForeground.getState()) {
      incident.phase = 'seen';
    }

    if (incident?.phase !== 'due') {
      sendAlert(null);
    } else if (!isRetrying) {
      sendAlert(getAlert(state, statusContext.getState()));
    }
  }

  connectionStore.subscribe(updateAlert);
  statusContext.subscribe(updateAlert);
  isInForeground.subscribe(updateAlert);
  updateAlert();
}

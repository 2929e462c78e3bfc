import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { getConnectionPresentation } from '@/connection-status/connection-presentation';
import { playResultHaptic } from '@/native/haptics';

import { useRuntime } from './use-runtime';

/** Announces each state change to TalkBack, and marks the end of an attempt with a haptic. */
export function useConnectionFeedback(): void {
  const { connection, statusContext } = useRuntime();

  useEffect(
    () =>
      connection.store.subscribe((state, previousState) => {
        if (AppState.currentState === 'background') {
          return;
        }
        const { tone, summary } = getConnectionPresentation(state, statusContext.getState());
        const previous = getConnectionPresentation(previousState, statusContext.getState());
        if (summary !== previous.summary) {
          AccessibilityInfo.announceForAccessibility(summary);
        }
        if (tone !== previous.tone && (tone === 'connected' || tone === 'error')) {
          playResultHaptic();
        }
      }),
    [connection, statusContext],
  );
}

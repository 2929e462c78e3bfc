import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { getConnectionPresentation } from '@/connection-status/connection-presentation';
import { playResultHaptic } from '@/native/haptics';

import { useRuntime } from './use-runtime';

/** Announces each state change to TalkBack, and marks the end of an attempt with a haptic. */
export function useConnectionFeedback(): void {
  const { connection, i18n } = useRuntime();

  useEffect(
    () =>
      connection.store.subscribe((state, previousState) => {
        if (AppState.currentState === 'background') {
          return;
        }
        const { tone, summary } = getConnectionPresentation(state, i18n.t);
        const previous = getConnectionPresentation(previousState, i18n.t);
        if (summary !== previous.summary) {
          AccessibilityInfo.announceForAccessibility(summary);
        }
        if (tone !== previous.tone && (tone === 'connected' || tone === 'error')) {
          playResultHaptic();
        }
      }),
    [connection, i18n],
  );
}

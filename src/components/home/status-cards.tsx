import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { shouldOfferAutoConnect } from '@/connection-status/auto-connect-offer';
import { getProgressStep } from '@/connection-status/connection-presentation';
import { useConnectionNotice } from '@/hooks/use-connection-notice';
import { useRuntime } from '@/hooks/use-runtime';
import { useIsExpiring } from '@/hooks/use-subscription';
import { Stat, StatStrip } from '@/ui/stat-strip';
import { sizes, spacing } from '@/ui/theme';
import { useCompactWindow } from '@/ui/window-size';
import type { ConnectionState } from '@/vpn/connection-state';

import { AutoConnectOffer } from './auto-connect-offer';
import { IdleStats, SessionStats } from './connection-stats';
import { LocationCard } from './location-card';
import { VolunteerNotice } from './volunteer-notice';
import { ConnectionBanner } from '../common/connection-banner';
import { ExpiryCard } from '../premium/expiry-card';

interface StatusCardsProps {
  /** A country code or `FASTEST`. */
  country: string;
  state: ConnectionState;
}

/** Home's notice, IP address or progress, and location. */
export function StatusCards({ country, state }: StatusCardsProps): ReactElement {
  const notice = useHomeNotice(state);
  const isSingleLine = useCompactWindow() && notice !== null;
  const { status, errorCode, resumeAt, network } = state;
  const isOffAndOnline =
    status === 'idle' && !errorCode && !resumeAt && network.status === 'online';
  return (
    <View style={styles.cards}>
      {notice}
      {isOffAndOnline && <IdleStats state={state} isSingleLine={isSingleLine} />}
      {status === 'connected' && <SessionStats state={state} isSingleLine={isSingleLine} />}
      {errorCode === null && <ProgressCard state={state} />}
      <LocationCard country={country} state={state} />
    </View>
  );
}

/** Home shows one notice at a time: the most urgent. */
function useHomeNotice(state: ConnectionState): ReactElement | null {
  const settings = useStore(useRuntime().settings);
  const connectionNotice = useConnectionNotice();
  const isExpiring = useIsExpiring();
  if (connectionNotice) {
    return <ConnectionBanner notice={connectionNotice} />;
  }
  if (!settings.volunteerNoticeDismissed && settings.selectedSource === 'free') {
    return <VolunteerNotice />;
  }
  if (isExpiring) {
    return <ExpiryCard />;
  }
  return shouldOfferAutoConnect(state, settings) ? <AutoConnectOffer /> : null;
}

function ProgressCard({ state }: { state: ConnectionState }): ReactElement | null {
  const { t } = useTranslation();
  const step = getProgressStep(state, t);
  if (step === null) {
    return null;
  }
  const trafficKey = state.isTrafficBlocked ? 'pausedWhileConnecting' : 'notProtectedYet';
  return (
    <StatStrip>
      <Stat label={t(`connection.${trafficKey}`)} value={step} />
    </StatStrip>
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the stats, so that the power button does not move while they are hidden.
  cards: { minHeight: 2 * sizes.row + spacing.xs, justifyContent: 'flex-end', gap: spacing.xs },
});

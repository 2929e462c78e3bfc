import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getConnectionNotice } from '@/connection-status/connection-notice';
import { useIsSubscribed } from '@/hooks/use-is-subscribed';
import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/hooks/use-runtime';
import { sizes, spacing } from '@/ui/theme';
import { useCompactWindow } from '@/ui/window-size';
import type { ConnectionState } from '@/vpn/connection-state';

import { IdleStats, SessionStats } from './connection-stats';
import { LocationCard } from './location-card';
import { VolunteerNotice } from './volunteer-notice';
import { ConnectionBanner } from '../common/connection-banner';

interface StatusCardsProps {
  /** A country code or `FASTEST`. */
  country: string;
  state: ConnectionState;
}

/** Home's notice, IP address and location. */
export function StatusCards({ country, state }: StatusCardsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactWindow();
  const { selectedSource, volunteerNoticeDismissed } = useStore(useRuntime().settings);
  const isSubscribed = useIsSubscribed();

  const notice = getConnectionNotice(state, { t, language, selectedSource, isSubscribed });
  const hasVolunteerNotice = !notice && !volunteerNoticeDismissed && selectedSource === 'free';
  const canFitStats = !isCompact || (!notice && !hasVolunteerNotice);

  return (
    <View style={styles.cards}>
      {notice && <ConnectionBanner notice={notice} />}
      {hasVolunteerNotice && <VolunteerNotice />}
      {canFitStats && state.status === 'idle' && <IdleStats network={state.network} />}
      {canFitStats && state.status === 'connected' && <SessionStats state={state} />}
      <LocationCard country={country} state={state} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the stats, so that the power button does not move while they are hidden.
  cards: { minHeight: 2 * sizes.row + spacing.xs, justifyContent: 'flex-end', gap: spacing.xs },
});

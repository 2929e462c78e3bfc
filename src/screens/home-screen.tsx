import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IdleStats, SessionStats } from '@/components/home/connection-stats';
import { LocationCard } from '@/components/home/location-card';
import { PowerButton } from '@/components/home/power-button';
import { VolunteerNotice } from '@/components/home/volunteer-notice';
import { ConnectionBanner } from '@/components/shared/connection-banner';
import { MapBackdrop } from '@/components/shared/map-backdrop';
import { Wordmark } from '@/components/shared/wordmark';
import { useLanguage } from '@/i18n/use-language';
import { useIsSubscribed } from '@/premium/use-is-subscribed';
import { useRuntime } from '@/runtime/runtime-context';
import { FASTEST } from '@/settings/settings-store';
import { CONTENT_PADDING_TOP, Screen } from '@/ui/screen';
import { spacing, type ColorName } from '@/ui/theme';
import { useCompactWindow } from '@/ui/use-compact-window';
import { getConnectionNotice } from '@/vpn/connection-notice';
import {
  getConnectionPresentation,
  getDisplayedCountry,
  type ConnectionTone,
} from '@/vpn/connection-presentation';
import { isStable } from '@/vpn/connection-state';
import { useConnectionFeedback } from '@/vpn/use-connection-feedback';

const TABLET_WINDOW_HEIGHT = 1_000;

const TONE_COLORS: Record<ConnectionTone, ColorName> = {
  idle: 'accent',
  busy: 'accent',
  connected: 'success',
  recovering: 'warning',
  error: 'error',
};

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isCompact = useCompactWindow();
  const { connection, settings } = useRuntime();
  const state = useStore(connection.store);
  const { selectedCountry, selectedSource, volunteerNoticeDismissed } = useStore(settings);
  const isSubscribed = useIsSubscribed();
  const [mapArea, setMapArea] = useState<LayoutRectangle | null>(null);
  useConnectionFeedback();

  const { tone, title, detail } = getConnectionPresentation(state, t);
  const notice = getConnectionNotice(state, { t, language, selectedSource, isSubscribed });
  const country = getDisplayedCountry(state, selectedCountry);
  const hasVolunteerNotice = !notice && !volunteerNoticeDismissed && selectedSource === 'free';
  const canFitStats = !isCompact || (!notice && !hasVolunteerNotice);

  const backdrop = mapArea && (
    <MapBackdrop
      countryCode={country === FASTEST ? null : country}
      color={TONE_COLORS[tone]}
      focus={{ top: insets.top + CONTENT_PADDING_TOP + mapArea.y, height: mapArea.height }}
    />
  );

  return (
    <Screen variant="tab" backdrop={backdrop}>
      <View style={[styles.content, !isCompact && styles.regularContent]}>
        <Wordmark />
        <View
          testID="map-area"
          style={[styles.mapArea, { maxHeight: getMaxMapHeight(windowHeight) }]}
          onLayout={(event) => setMapArea(event.nativeEvent.layout)}
        />
        <PowerButton
          title={title}
          detail={detail}
          color={TONE_COLORS[tone]}
          isFilled={tone === 'connected'}
          isBusy={!isStable(state)}
          isCompact={isCompact}
          onPress={() => connection.handleTap()}
        />
      </View>
      <View style={styles.cards}>
        {notice && <ConnectionBanner notice={notice} />}
        {hasVolunteerNotice && <VolunteerNotice />}
        {canFitStats && state.status === 'idle' && <IdleStats network={state.network} />}
        {canFitStats && state.status === 'connected' && <SessionStats state={state} />}
        <LocationCard country={country} state={state} />
      </View>
    </Screen>
  );
}

/** Caps the space above the power button, so that the button does not move when the cards change. */
function getMaxMapHeight(windowHeight: number): number {
  return windowHeight * (windowHeight < TABLET_WINDOW_HEIGHT ? 0.25 : 0.32);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm },
  regularContent: { paddingTop: spacing.xl },
  mapArea: { flexGrow: 1, minHeight: spacing.xs },
  cards: { gap: spacing.xs },
});

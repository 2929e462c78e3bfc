import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MapBackdrop } from '@/components/common/map-backdrop';
import { Wordmark } from '@/components/common/wordmark';
import { PowerButton } from '@/components/home/power-button';
import { StatusCards } from '@/components/home/status-cards';
import {
  getConnectionPresentation,
  getDisplayedCountry,
  type ConnectionTone,
} from '@/connection-status/connection-presentation';
import { useConnectionFeedback } from '@/hooks/use-connection-feedback';
import { useRuntime } from '@/hooks/use-runtime';
import { FASTEST } from '@/settings/settings-store';
import { CONTENT_PADDING_TOP, Screen } from '@/ui/screen';
import { spacing, type ColorName } from '@/ui/theme';
import { useCompactWindow, useLandscapePhone } from '@/ui/window-size';
import { isStable } from '@/vpn/connection-state';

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
  const insets = useSafeAreaInsets();
  const isCompact = useCompactWindow();
  const isLandscapePhone = useLandscapePhone();
  const maxMapHeight = useMaxMapHeight();
  const { connection, settings } = useRuntime();
  const state = useStore(connection.store);
  const selectedCountry = useStore(settings, (current) => current.selectedCountry);
  const [mapArea, setMapArea] = useState<LayoutRectangle | null>(null);
  useConnectionFeedback();

  const { tone, title, detail } = getConnectionPresentation(state, t);
  const country = getDisplayedCountry(state, selectedCountry);

  const backdrop = mapArea && (
    <MapBackdrop
      countryCode={country === FASTEST ? null : country}
      color={TONE_COLORS[tone]}
      focus={{ top: insets.top + CONTENT_PADDING_TOP + mapArea.y, height: mapArea.height }}
    />
  );
  const powerButton = (
    <PowerButton
      title={title}
      detail={detail}
      color={TONE_COLORS[tone]}
      isFilled={tone === 'connected'}
      isBusy={!isStable(state)}
      isCompact={isCompact}
      onPress={() => connection.handleTap()}
    />
  );
  const cards = <StatusCards country={country} state={state} />;

  return (
    <Screen variant="tab" backdrop={backdrop}>
      <View style={[styles.content, !isCompact && styles.regularContent]}>
        <Wordmark />
        <View
          testID="map-area"
          style={[styles.mapArea, { maxHeight: maxMapHeight }]}
          onLayout={(event) => setMapArea(event.nativeEvent.layout)}
        />
        {isLandscapePhone ? (
          <View style={styles.columns}>
            {powerButton}
            <View style={styles.cardColumn}>{cards}</View>
          </View>
        ) : (
          powerButton
        )}
      </View>
      {!isLandscapePhone && cards}
    </Screen>
  );
}

/** Caps the space above the power button, so that the button does not move when the cards change. */
function useMaxMapHeight(): number {
  const windowHeight = useWindowDimensions().height;
  if (useLandscapePhone()) {
    return spacing.xxl;
  }
  return windowHeight * (windowHeight < TABLET_WINDOW_HEIGHT ? 0.25 : 0.32);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm },
  regularContent: { paddingTop: spacing.xl },
  mapArea: { flexGrow: 1, minHeight: spacing.xs },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cardColumn: { flex: 1 },
});

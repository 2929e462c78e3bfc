import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MapBackdrop } from '@/components/common/map-backdrop';
import { SessionActions } from '@/components/common/session-actions';
import { TONE_FILL_COLORS } from '@/components/common/tone-colors';
import { Wordmark } from '@/components/common/wordmark';
import { ConnectionRing } from '@/components/home/connection-ring';
import { StatusCards } from '@/components/home/status-cards';
import { StatusChips } from '@/components/home/status-chips';
import {
  getConnectionPresentation,
  getDisplayedCountry,
} from '@/connection-status/connection-presentation';
import { useConnectionFeedback } from '@/hooks/use-connection-feedback';
import { useRingLayout } from '@/hooks/use-ring-layout';
import { useRuntime } from '@/hooks/use-runtime';
import { FASTEST } from '@/settings/settings-store';
import { CONTENT_PADDING_TOP, Screen } from '@/ui/screen';
import { spacing } from '@/ui/theme';
import { useMeasuredHeight } from '@/ui/use-measured-height';
import { useCompactWindow, useLandscapePhone } from '@/ui/window-size';

const TABLET_WINDOW_HEIGHT = 1_000;
const CHIP_ROW_HEIGHT = 40;

export function HomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useCompactWindow();
  const isLandscapePhone = useLandscapePhone();
  const maxMapHeight = useMaxMapHeight();
  const { connection, statusContext } = useRuntime();
  const state = useStore(connection.store);
  const context = useStore(statusContext);
  const [mapArea, setMapArea] = useState<LayoutRectangle | null>(null);
  const [chipsHeight, onChipsLayout] = useMeasuredHeight();
  const [actionsHeight, onActionsLayout] = useMeasuredHeight();
  const [cardsHeight, onCardsLayout] = useMeasuredHeight();
  const ringLayout = useRingLayout(chipsHeight + actionsHeight + cardsHeight);
  useConnectionFeedback();

  const { tone } = getConnectionPresentation(state, context);
  const country = getDisplayedCountry(state, context.settings.selectedCountry);

  const backdrop = mapArea && (
    <MapBackdrop
      countryCode={country === FASTEST ? null : country}
      color={TONE_FILL_COLORS[tone]}
      focus={getMapFocus(mapArea, insets.top + CONTENT_PADDING_TOP)}
    />
  );
  const powerButton = <ConnectionRing state={state} layout={ringLayout} />;
  const cards = (
    <View onLayout={onCardsLayout}>
      <StatusCards country={country} state={state} />
    </View>
  );

  return (
    <Screen variant="tab" backdrop={backdrop}>
      <View style={[styles.content, !isCompact && styles.regularContent]}>
        <Wordmark />
        <View
          testID="map-area"
          style={[styles.mapArea, { maxHeight: maxMapHeight }]}
          onLayout={(event) => setMapArea(event.nativeEvent.layout)}
        >
          <View onLayout={onChipsLayout}>
            <StatusChips state={state} />
          </View>
        </View>
        {isLandscapePhone ? (
          <View style={styles.columns}>
            {powerButton}
            <View style={styles.cardColumn}>{cards}</View>
          </View>
        ) : (
          powerButton
        )}
        <View onLayout={onActionsLayout}>
          {!isCompact && <SessionActions style={styles.sessionActions} />}
        </View>
        {!isLandscapePhone && <View style={styles.bottomCards}>{cards}</View>}
      </View>
    </Screen>
  );
}

/** Leaves a row for chips also when there is none, so that a new chip does not move the map. */
function getMapFocus(
  { y, height }: LayoutRectangle,
  contentTop: number,
): { top: number; height: number } {
  const reservedHeight = Math.min(CHIP_ROW_HEIGHT, height / 4);
  return { top: contentTop + y + reservedHeight, height: height - reservedHeight };
}

/** Caps the space above the power button, so that the button does not move when the cards change. */
function useMaxMapHeight(): number {
  const windowHeight = useWindowDimensions().height;
  if (useLandscapePhone()) {
    return CHIP_ROW_HEIGHT + spacing.xs;
  }
  return windowHeight * (windowHeight < TABLET_WINDOW_HEIGHT ? 0.28 : 0.32);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xxs },
  regularContent: { paddingTop: spacing.xl },
  mapArea: { flexGrow: 1, paddingBottom: spacing.xs },
  sessionActions: { paddingTop: spacing.lg },
  bottomCards: { marginTop: 'auto', paddingTop: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cardColumn: { flex: 1 },
});

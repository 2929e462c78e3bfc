import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { SpeedHistory } from '@/components/speed-test/speed-history';
import { SpeedReadings } from '@/components/speed-test/speed-readings';
import { SpeedTestButton } from '@/components/speed-test/speed-test-button';
import { SpeedTestNotices } from '@/components/speed-test/speed-test-notices';
import { useRuntime } from '@/hooks/use-runtime';
import { Screen } from '@/ui/screen';
import { spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';
import { useCompactWindow } from '@/ui/window-size';

export function SpeedTestScreen(): ReactElement {
  const { t } = useTranslation();
  const { speedTest } = useRuntime();
  const scrollViewRef = useRef<ScrollView>(null);
  const isLargeText = useLargeText();
  // Below the gauge, the button and the notices would be out of view.
  const isCompact = useCompactWindow() || isLargeText;

  // Leaving the screen cancels the run, so that no transfer continues in the background.
  useFocusEffect(useCallback(() => speedTest.resetTest, [speedTest]));

  function scrollToGauge(): void {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      variant="stack"
      title={t('speedTest.title')}
      scrollViewRef={scrollViewRef}
      footer={isCompact && <SpeedTestButton onStart={scrollToGauge} />}
    >
      <View style={styles.currentTest}>
        {isCompact && <SpeedTestNotices />}
        <SpeedReadings />
        {!isCompact && (
          <>
            <SpeedTestButton />
            <SpeedTestNotices />
          </>
        )}
      </View>
      <SpeedHistory />
    </Screen>
  );
}

const styles = StyleSheet.create({
  currentTest: { gap: spacing.sm },
});

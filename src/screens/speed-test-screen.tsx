import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeedHistory } from '@/components/speed-test/speed-history';
import { SpeedReadings } from '@/components/speed-test/speed-readings';
import { SpeedTestControls } from '@/components/speed-test/speed-test-controls';
import { useRuntime } from '@/hooks/use-runtime';
import { Screen } from '@/ui/screen';
import { spacing } from '@/ui/theme';

export function SpeedTestScreen(): ReactElement {
  const { t } = useTranslation();
  const { speedTest } = useRuntime();

  // Leaving the screen cancels the run, so that no transfer continues in the background.
  useFocusEffect(useCallback(() => speedTest.resetTest, [speedTest]));

  return (
    <Screen variant="stack" title={t('speedTest.title')}>
      <View style={styles.currentTest}>
        <SpeedReadings />
        <SpeedTestControls />
      </View>
      <SpeedHistory />
    </Screen>
  );
}

const styles = StyleSheet.create({
  currentTest: { gap: spacing.sm },
});

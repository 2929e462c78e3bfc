import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { getUnavailableReason } from '@/connection-status/traffic-path';
import { useLocale } from '@/hooks/use-locale';
import { useRuntime } from '@/hooks/use-runtime';
import { playPressHaptic, playResultHaptic } from '@/native/haptics';
import { formatMeasurement } from '@/speed-test/format-speed';
import type { SpeedMeasurement } from '@/speed-test/measure-speed';
import { isRunning } from '@/speed-test/speed-test-service';
import { Button } from '@/ui/button';
import { useSaveFailureToast } from '@/ui/toast';

/** Starts a test, or cancels the running one. */
export function SpeedTestButton({ onStart }: { onStart?: () => void }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { speedTest, connection } = useRuntime();
  const status = useStore(speedTest.store, (state) => state.status);
  const unavailableReason = useStore(connection.store, getUnavailableReason);
  const reportSaveFailure = useSaveFailureToast();

  function announceResult(measurement: SpeedMeasurement | null): void {
    if (measurement) {
      playResultHaptic();
      AccessibilityInfo.announceForAccessibility(formatMeasurement(measurement, locale, t));
    }
  }

  function startTest(): void {
    playPressHaptic();
    onStart?.();
    speedTest.runTest().then(announceResult, reportSaveFailure);
  }

  return isRunning(status) ? (
    <Button variant="secondary" label={t('common.cancel')} onPress={speedTest.cancelTest} />
  ) : (
    <Button
      label={t(status === 'idle' ? 'speedTest.start' : 'speedTest.restart')}
      disabled={unavailableReason !== null}
      onPress={startTest}
    />
  );
}

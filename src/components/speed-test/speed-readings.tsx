import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { formatNumber } from '@/i18n/format';
import { formatMbps, formatResultTime } from '@/speed-test/format-speed';
import { getSpeedRating } from '@/speed-test/speed-rating';
import type { SpeedTestResult } from '@/speed-test/speed-test-history';
import { isRunning, type SpeedTestState } from '@/speed-test/speed-test-service';
import { MeasuredStat, StatStrip } from '@/ui/stat-strip';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';

import { PhaseProgress } from './phase-progress';
import { SERIES_COLORS } from './series-colors';
import { MAX_GAUGE_FONT_SCALE, SpeedGauge } from './speed-gauge';

const NO_READING = '–';

/** The gauge, the three figures and their rating. Nothing else renders on each live reading. */
export function SpeedReadings(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { speedTest } = useRuntime();
  const state = useStore(speedTest.store);
  const lastResult = useStore(speedTest.history, (history) => history.results[0]);
  const savedResult = state.status === 'idle' ? lastResult : undefined;
  const { downMbps, upMbps, latencyMs } = savedResult ?? state.readings;

  const formatSpeed = (mbps: number | undefined): string =>
    mbps === undefined ? NO_READING : formatMbps(mbps, locale);

  // Every state has a line here, so that the button below does not move.
  function getSummary(): string {
    const isComplete = downMbps !== undefined && upMbps !== undefined && latencyMs !== undefined;
    return isComplete && !isRunning(state.status)
      ? t(`speedTest.ratings.${getSpeedRating({ downMbps, upMbps, latencyMs })}`)
      : t('speedTest.duration');
  }

  return (
    <>
      {savedResult ? <SavedResultGauge result={savedResult} /> : <PhaseGauge {...state} />}
      <StatStrip>
        <MeasuredStat
          label={t('speedTest.download')}
          value={formatSpeed(downMbps)}
          unit={t('speedTest.speedUnit')}
        />
        <MeasuredStat
          label={t('speedTest.upload')}
          value={formatSpeed(upMbps)}
          unit={t('speedTest.speedUnit')}
        />
        <MeasuredStat
          label={t('speedTest.latency')}
          value={latencyMs === undefined ? NO_READING : formatNumber(latencyMs, locale)}
          unit={t('speedTest.latencyUnit')}
        />
      </StatStrip>
      <Text color="textSecondary" isCentered>
        {getSummary()}
      </Text>
    </>
  );
}

/** Shows the time of `result`, so that it is not mistaken for the current speed. */
function SavedResultGauge({ result }: { result: SpeedTestResult }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const nowMs = useNow(60_000);
  return (
    <SpeedGauge
      mbps={result.downMbps}
      caption={t('speedTest.gauge.download')}
      color={SERIES_COLORS.download}
    >
      <Text variant="smallLabel" color="textTertiary" maxFontSizeMultiplier={MAX_GAUGE_FONT_SCALE}>
        {formatResultTime(result.at, nowMs, locale, t)}
      </Text>
    </SpeedGauge>
  );
}

function PhaseGauge({ status, readings }: SpeedTestState): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const direction = status === 'upload' ? 'upload' : 'download';
  const mbps = direction === 'upload' ? readings.upMbps : readings.downMbps;
  const color = SERIES_COLORS[direction];

  if (status === 'latency') {
    return (
      <SpeedGauge mbps={undefined} caption={t('speedTest.gauge.latency')} color={color}>
        {!isMotionReduced && <ActivityIndicator aria-hidden color={colors[color]} />}
      </SpeedGauge>
    );
  }
  const caption = t(mbps === undefined ? 'speedTest.speedUnit' : `speedTest.gauge.${direction}`);
  return (
    <SpeedGauge mbps={mbps} caption={caption} color={color}>
      {isRunning(status) && !isMotionReduced && <PhaseProgress key={status} color={color} />}
    </SpeedGauge>
  );
}

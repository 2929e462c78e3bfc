import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { formatNumber } from '@/i18n/format';
import { useLanguage } from '@/i18n/use-language';
import { useRuntime } from '@/runtime/runtime-context';
import { formatMbps } from '@/speed-test/format-speed';
import { isRunning, type SpeedTestState } from '@/speed-test/speed-test-service';
import { MeasuredStat, StatStrip } from '@/ui/stat-strip';
import { useColors } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';

import { PhaseProgress } from './phase-progress';
import { SERIES_COLORS } from './series-colors';
import { SpeedGauge } from './speed-gauge';

const NO_READING = '–';

/** The gauge and the three figures. Nothing else renders on each live reading. */
export function SpeedReadings(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const state = useStore(useRuntime().speedTest.store);
  const { downMbps, upMbps, latencyMs } = state.readings;

  const formatSpeed = (mbps: number | undefined): string =>
    mbps === undefined ? NO_READING : formatMbps(mbps, language);

  return (
    <>
      <PhaseGauge {...state} />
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
          value={latencyMs === undefined ? NO_READING : formatNumber(latencyMs, language)}
          unit={t('speedTest.latencyUnit')}
        />
      </StatStrip>
    </>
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useLanguage } from '@/i18n/use-language';
import { useRuntime } from '@/runtime/runtime-context';
import { formatMbps } from '@/speed-test/format-speed';
import { isRunning, type SpeedTestState } from '@/speed-test/speed-test-service';
import { Stat, StatStrip } from '@/ui/stat-strip';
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
    mbps === undefined ? NO_READING : t('speedTest.speed', { speed: formatMbps(mbps, language) });

  return (
    <>
      <PhaseGauge {...state} />
      <StatStrip>
        <Stat weight={4} label={t('speedTest.download')} value={formatSpeed(downMbps)} />
        <Stat weight={4} label={t('speedTest.upload')} value={formatSpeed(upMbps)} />
        <Stat
          weight={3}
          label={t('speedTest.latency')}
          value={
            latencyMs === undefined ? NO_READING : t('common.milliseconds', { value: latencyMs })
          }
        />
      </StatStrip>
    </>
  );
}

function PhaseGauge({ status, readings }: SpeedTestState): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const direction = status === 'upload' ? 'upload' : 'download';
  const mbps = direction === 'upload' ? readings.upMbps : readings.downMbps;
  const color = SERIES_COLORS[direction];

  if (mbps === undefined) {
    const caption = t(status === 'latency' ? 'speedTest.gauge.latency' : 'speedTest.gauge.ready');
    return <SpeedGauge mbps={undefined} caption={caption} color={color} />;
  }
  return (
    <SpeedGauge mbps={mbps} caption={t(`speedTest.gauge.${direction}`)} color={color}>
      {isRunning(status) && !isMotionReduced && <PhaseProgress key={status} color={color} />}
    </SpeedGauge>
  );
}

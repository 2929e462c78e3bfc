import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatByteCount } from '@/connection-status/format-byte-count';
import { MAX_RATE_COUNT } from '@/connection-status/traffic-history';
import { useLocale } from '@/hooks/use-locale';
import { useTrafficHistory } from '@/hooks/use-traffic-history';
import { formatMbps } from '@/speed-test/format-speed';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';
import { useNarrowWindow } from '@/ui/window-size';

import { TrafficChart } from './traffic-chart';
import { SERIES_COLORS } from '../speed-test/series-colors';

const DIRECTION_ICONS = { download: ArrowDown, upload: ArrowUp };

/** Polls the counters itself, so that a new sample renders nothing else. */
export function TrafficCard(): ReactElement {
  const { t } = useTranslation();
  const flexDirection = useLargeText() ? 'column' : 'row';
  const { lastSample, rates } = useTrafficHistory();
  const { downloadMbps = 0, uploadMbps = 0 } = rates.at(-1) ?? {};
  const { receivedBytes = 0, sentBytes = 0 } = lastSample ?? {};
  const hasNoTraffic = lastSample !== null && receivedBytes + sentBytes === 0;
  // Polling starts with the screen, so the chart's span takes a minute to reach its full length.
  const spanSeconds = Math.max(1, rates.length);
  const spanLabel =
    spanSeconds < MAX_RATE_COUNT
      ? t('connectionDetails.lastSeconds', { seconds: spanSeconds })
      : t('connectionDetails.lastMinute');
  return (
    <Card>
      <View style={[styles.readings, { flexDirection }]}>
        <Reading direction="download" mbps={downloadMbps} totalBytes={receivedBytes} />
        <Reading direction="upload" mbps={uploadMbps} totalBytes={sentBytes} />
      </View>
      <Text variant="smallLabel" color="textTertiary" isTabular style={styles.chartLabel}>
        {hasNoTraffic ? t('connectionDetails.noTraffic') : spanLabel}
      </Text>
      <TrafficChart rates={rates} />
    </Card>
  );
}

interface ReadingProps {
  direction: 'download' | 'upload';
  mbps: number;
  totalBytes: number;
}

function Reading({ direction, mbps, totalBytes }: ReadingProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const isNarrow = useNarrowWindow();
  return (
    <View accessible style={styles.reading}>
      <View style={styles.heading}>
        <Icon icon={DIRECTION_ICONS[direction]} color={SERIES_COLORS[direction]} size={16} />
        <Text variant="caption" color="textTertiary">
          {t(`speedTest.${direction}`)}
        </Text>
      </View>
      <Text variant={isNarrow ? 'headline' : 'screenTitle'} isTabular maxFontSizeMultiplier={1.5}>
        {formatMbps(mbps, locale)}{' '}
        <Text variant="caption" color="textTertiary">
          {t('speedTest.speedUnit')}
        </Text>
      </Text>
      <Text variant="caption" color="textTertiary" isTabular>
        {t('connectionDetails.total', { amount: formatByteCount(totalBytes, { t, locale }) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readings: {
    columnGap: spacing.xs,
    rowGap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  reading: { width: '100%', flexShrink: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  chartLabel: { paddingHorizontal: spacing.md, paddingTop: spacing.xxs },
});

import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { useLocale } from '@/hooks/use-locale';
import { useRuntime } from '@/hooks/use-runtime';
import { getCountryName } from '@/i18n/countries';
import { joinDetails } from '@/i18n/format';
import { playToggleHaptic } from '@/native/haptics';
import { formatMbps, formatMeasurement, formatResultTime } from '@/speed-test/format-speed';
import type { SpeedTestResult } from '@/speed-test/speed-test-history';
import { FlagBadge, IconBadge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { spacing } from '@/ui/theme';
import { useSaveFailureToast, useToast } from '@/ui/toast';
import { useLargeText } from '@/ui/use-large-text';
import { useNarrowWindow } from '@/ui/window-size';

import { SwipeToDelete } from './swipe-to-delete';

interface ResultRowProps {
  result: SpeedTestResult;
  index: number;
  nowMs: number;
}

export function ResultRow({ result, index, nowMs }: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const locale = useLocale();
  const isLargeText = useLargeText();
  const isNarrow = useNarrowWindow();
  const { history } = useRuntime().speedTest;
  const showToast = useToast();
  const reportSaveFailure = useSaveFailureToast();

  const { countryCode } = result;
  const time = formatResultTime(result.at, nowMs, locale, t);
  const location = countryCode ? getCountryName(countryCode, language) : t('speedTest.withoutVpn');
  const latency = t('common.milliseconds', { value: result.latencyMs });
  const badge = countryCode ? (
    <FlagBadge countryCode={countryCode} />
  ) : (
    <IconBadge icon={ShieldOff} color="textTertiary" />
  );

  function offerUndo(): void {
    showToast(t('speedTest.history.deleted'), 'info', {
      label: t('common.undo'),
      onPress: () => void history.restoreResult(result, index).catch(reportSaveFailure),
    });
  }

  function deleteResult(): void {
    playToggleHaptic();
    history.deleteResult(result.id).then(offerUndo, reportSaveFailure);
  }

  return (
    <SwipeToDelete gestureTestId={`swipe-${result.id}`} onDelete={deleteResult}>
      {/* The button is the row's sibling, so that TalkBack focuses each of them. */}
      <View style={styles.container}>
        <View style={styles.summary}>
          <Row
            aria-label={joinDetails([time, location, formatMeasurement(result, locale, t)])}
            leading={!isLargeText && !isNarrow && badge}
            title={t('speedTest.history.speeds', {
              download: formatMbps(result.downMbps, locale),
              upload: formatMbps(result.upMbps, locale),
            })}
            description={`${joinDetails([location, latency])}\n${time}`}
          />
        </View>
        <IconButton
          icon={Trash}
          size={18}
          label={t('speedTest.history.delete', { time })}
          onPress={deleteResult}
        />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  summary: { flex: 1, marginRight: -spacing.md },
});

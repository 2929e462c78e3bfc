import Timer from 'lucide-react-native/icons/timer';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SNOOZE_MINUTE_OPTIONS } from '@/connection-status/snooze';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { useCanSnooze } from '@/hooks/use-session-actions';
import { formatTime } from '@/i18n/format';
import { BottomSheet } from '@/ui/bottom-sheet';
import { goHome } from '@/ui/go-back';
import { Icon } from '@/ui/icon';
import { RowGroup } from '@/ui/row';
import { ValueRow } from '@/ui/value-row';

export function SnoozeScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useRuntime();
  const locale = useLocale();
  const nowMs = useNow(60_000);
  const canSnooze = useCanSnooze();

  // The sheet closes when the snooze has begun, and when the session ends in another way.
  useEffect(() => {
    if (!canSnooze) {
      goHome();
    }
  }, [canSnooze]);

  function formatEndTime(minuteCount: number): string {
    return formatTime(new Date(nowMs + minuteCount * 60_000).toISOString(), locale);
  }

  return (
    <BottomSheet title={t('snooze.title')} message={t('snooze.description')}>
      <RowGroup>
        {SNOOZE_MINUTE_OPTIONS.map((minuteCount) => (
          <ValueRow
            key={minuteCount}
            leading={<Icon icon={Timer} color="accent" />}
            label={t('snooze.minutes', { count: minuteCount })}
            value={t('snooze.endTime', { time: formatEndTime(minuteCount) })}
            onPress={() => connection.snooze(minuteCount)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

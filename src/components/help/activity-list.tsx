import dayjs from 'dayjs';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Signal from 'lucide-react-native/icons/signal';
import Timer from 'lucide-react-native/icons/timer';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getRecentActivity, type Activity, type ActivityKind } from '@/diagnostics/recent-activity';
import { useLanguage } from '@/hooks/use-language';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { getCountryName } from '@/i18n/countries';
import { formatDate, formatTime } from '@/i18n/format';
import { Icon, type IconProps } from '@/ui/icon';
import { Row, RowGroup } from '@/ui/row';
import { Text } from '@/ui/text';
import { useLargeText } from '@/ui/use-large-text';
import { ValueRow } from '@/ui/value-row';

const DATE_REFRESH_INTERVAL_MS = 15 * 60_000;

const FAILURE_ICON: IconProps = { icon: CircleAlert, color: 'error' };

const ICONS: Record<ActivityKind, IconProps> = {
  connected: { icon: CircleCheck, color: 'success' },
  disconnected: { icon: Power },
  snoozed: { icon: Timer, color: 'warning' },
  weak: { icon: Signal, color: 'warning' },
  recovered: { icon: CircleCheck, color: 'success' },
  serverLost: { icon: RefreshCw, color: 'warning' },
  switchFailed: { icon: CircleAlert, color: 'warning' },
  connectFailed: FAILURE_ICON,
  listUnavailable: FAILURE_ICON,
  noServerAnswered: FAILURE_ICON,
  blocked: { icon: ShieldBan, color: 'warning' },
  otherVpn: { icon: ShieldOff, color: 'warning' },
  permissionMissing: { icon: ShieldOff, color: 'warning' },
  publicWifi: { icon: Wifi },
  privateWifi: { icon: Wifi },
  mobileData: { icon: Signal },
  captivePortal: { icon: Wifi, color: 'warning' },
  offline: { icon: WifiOff },
  storageFailed: FAILURE_ICON,
  crashed: FAILURE_ICON,
};

export function ActivityList(): ReactElement {
  const { t } = useTranslation();
  const entries = useStore(useRuntime().eventLog.store, (state) => state.entries);
  const nowMs = useNow(DATE_REFRESH_INTERVAL_MS);
  const activities = getRecentActivity(entries);
  return (
    <RowGroup>
      {activities.length === 0 && (
        <Row title={t('help.noActivity.title')} description={t('help.noActivity.message')} />
      )}
      {activities.map((activity, index) => (
        <ActivityRow key={index} activity={activity} nowMs={nowMs} />
      ))}
    </RowGroup>
  );
}

function ActivityRow({ activity, nowMs }: { activity: Activity; nowMs: number }): ReactElement {
  const { at, kind, countryCode } = activity;
  const { t } = useTranslation();
  const language = useLanguage();
  const locale = useLocale();
  const isLargeText = useLargeText();
  const country = countryCode && getCountryName(countryCode, language);
  const time = dayjs(nowMs).isSame(at, 'day')
    ? formatTime(at, locale)
    : formatDate(at, locale, { month: 'short', day: 'numeric' });
  return (
    <ValueRow
      leading={!isLargeText && <Icon {...ICONS[kind]} size={20} />}
      label={t(`help.activity.${kind}`, { country })}
      accessory={
        <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={1.3}>
          {time}
        </Text>
      }
    />
  );
}

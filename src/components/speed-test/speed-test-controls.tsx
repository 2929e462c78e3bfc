import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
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
import { Notice } from '@/ui/notice';
import type { ColorName } from '@/ui/theme';
import { useSaveFailureToast } from '@/ui/toast';

const NOTICE_APPEARANCES = {
  metered: { color: 'warning', icon: Signal },
  offline: { color: 'warning', icon: WifiOff },
  captivePortal: { color: 'warning', icon: Wifi },
  trafficBlocked: { color: 'warning', icon: ShieldBan },
  tunnelChanging: { color: 'accent', icon: RefreshCw },
  cancelled: { color: 'accent', icon: Info },
  interrupted: { color: 'warning', icon: RefreshCw },
  failed: { color: 'error', icon: CircleAlert },
} satisfies Record<string, { color: ColorName; icon: LucideIcon }>;

/** The start or cancel button, with the reason why a test cannot start or did not finish. */
export function SpeedTestControls(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { speedTest, connection } = useRuntime();
  const status = useStore(speedTest.store, (state) => state.status);
  const unavailableReason = useStore(connection.store, getUnavailableReason);
  const isMetered = useStore(connection.store, (state) => state.network.isMetered);
  const reportSaveFailure = useSaveFailureToast();

  const hasStopped = status === 'cancelled' || status === 'interrupted' || status === 'failed';
  const noticeKind = unavailableReason ?? (hasStopped ? status : null);

  function announceResult(measurement: SpeedMeasurement | null): void {
    if (measurement) {
      playResultHaptic();
      AccessibilityInfo.announceForAccessibility(formatMeasurement(measurement, locale, t));
    }
  }

  function startTest(): void {
    playPressHaptic();
    speedTest.runTest().then(announceResult, reportSaveFailure);
  }

  return (
    <>
      {isMetered && !unavailableReason && <SpeedTestNotice kind="metered" />}
      {isRunning(status) ? (
        <Button variant="secondary" label={t('common.cancel')} onPress={speedTest.cancelTest} />
      ) : (
        <Button
          label={t(status === 'idle' ? 'speedTest.start' : 'speedTest.restart')}
          disabled={unavailableReason !== null}
          onPress={startTest}
        />
      )}
      {noticeKind && <SpeedTestNotice kind={noticeKind} />}
    </>
  );
}

function SpeedTestNotice({ kind }: { kind: keyof typeof NOTICE_APPEARANCES }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...NOTICE_APPEARANCES[kind]}
      title={t(`speedTest.notices.${kind}.title`)}
      message={t(`speedTest.notices.${kind}.message`)}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getUnavailableReason } from '@/connection-status/traffic-path';
import { useRuntime } from '@/hooks/use-runtime';
import { useChangeServerAction } from '@/hooks/use-session-actions';
import { isSlow } from '@/speed-test/speed-rating';
import type { SpeedTestState } from '@/speed-test/speed-test-service';
import type { Action } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { ColorName } from '@/ui/theme';

const NOTICE_APPEARANCES = {
  metered: { color: 'warning', icon: Signal },
  offline: { color: 'warning', icon: WifiOff },
  captivePortal: { color: 'warning', icon: Wifi },
  trafficBlocked: { color: 'warning', icon: ShieldBan },
  tunnelChanging: { color: 'accent', icon: RefreshCw },
  cancelled: { color: 'accent', icon: Info },
  interrupted: { color: 'warning', icon: RefreshCw },
  failed: { color: 'error', icon: CircleAlert },
  failedWithoutVpn: { color: 'error', icon: CircleAlert },
  slow: { color: 'warning', icon: Gauge },
  noOtherServer: { color: 'warning', icon: Info },
} satisfies Record<string, { color: ColorName; icon: LucideIcon }>;

type Outcome = 'cancelled' | 'interrupted' | 'failed' | 'slow';

function getOutcome({ status, readings: { downMbps = 0 } }: SpeedTestState): Outcome | null {
  if (status === 'cancelled' || status === 'interrupted' || status === 'failed') {
    return status;
  }
  return status === 'finished' && isSlow(downMbps) ? 'slow' : null;
}

/** Says why a test cannot start, what it costs, and what to do after a bad outcome. */
export function SpeedTestNotices(): ReactElement {
  const { speedTest, connection } = useRuntime();
  const outcome = useStore(speedTest.store, getOutcome);
  const unavailableReason = useStore(connection.store, getUnavailableReason);
  const isMetered = useStore(connection.store, (state) => state.network.isMetered);

  if (unavailableReason) {
    return <SpeedTestNotice kind={unavailableReason} />;
  }
  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {isMetered && <SpeedTestNotice kind="metered" />}
    </>
  );
}

function OutcomeNotice({ outcome }: { outcome: Outcome }): ReactElement | null {
  const { store } = useRuntime().connection;
  const hasNoOtherServer = useStore(store, (state) => state.errorCode === 'noOtherServer');
  const changeServerAction = useChangeServerAction();

  if (outcome === 'cancelled' || outcome === 'interrupted') {
    return <SpeedTestNotice kind={outcome} />;
  }
  if (!changeServerAction) {
    return outcome === 'failed' ? <SpeedTestNotice kind="failedWithoutVpn" /> : null;
  }
  return hasNoOtherServer ? (
    <SpeedTestNotice kind="noOtherServer" />
  ) : (
    <SpeedTestNotice kind={outcome} actions={[changeServerAction]} />
  );
}

interface SpeedTestNoticeProps {
  kind: keyof typeof NOTICE_APPEARANCES;
  actions?: Action[];
}

function SpeedTestNotice({ kind, actions }: SpeedTestNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...NOTICE_APPEARANCES[kind]}
      title={t(`speedTest.notices.${kind}.title`)}
      message={t(`speedTest.notices.${kind}.message`)}
      actions={actions}
    />
  );
}

import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { ConnectionNotice } from '@/connection-status/notice';
import { useLostAccess } from '@/hooks/use-lost-access';
import { useNoticeActions } from '@/hooks/use-notice-actions';
import { useRuntime } from '@/hooks/use-runtime';
import type { IconProps } from '@/ui/icon';
import { Notice } from '@/ui/notice';

const APPEARANCES = {
  paused: { icon: ShieldBan, color: 'warning' },
  offline: { icon: WifiOff, color: 'warning' },
  wifiSignIn: { icon: Wifi, color: 'warning' },
  unprotected: { icon: ShieldOff, color: 'warning' },
  subscription: { icon: Crown, color: 'premium' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'error' },
} satisfies Record<ConnectionNotice['kind'], IconProps>;

const KINDS_WITH_HELP: ConnectionNotice['kind'][] = ['error', 'paused', 'wifiSignIn'];

export function ConnectionBanner({ notice }: { notice: ConnectionNotice }): ReactElement {
  const { connection } = useRuntime();
  // `restoreAccess` is null in a build without Premium.
  const actions = { ...useNoticeActions(), restoreAccess: useLostAccess().action };
  return (
    <Notice
      {...APPEARANCES[notice.kind]}
      title={notice.title}
      message={notice.message}
      actions={notice.actions.flatMap((name) => actions[name] ?? [])}
      onDismiss={notice.isDismissible ? () => connection.dismissError() : undefined}
      onHelp={KINDS_WITH_HELP.includes(notice.kind) ? () => router.navigate('/help') : undefined}
    />
  );
}

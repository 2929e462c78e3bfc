import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { formatDuration } from '@/i18n/format';
import { Stat, StatStrip } from '@/ui/stat-strip';
import type { ConnectionState } from '@/vpn/connection-state';
import type { NetworkState } from '@/vpn/engine/vpn-engine';

/** The address that websites see without the tunnel. Mount it only while idle. */
export function IdleStats({ network }: { network: NetworkState }): ReactElement {
  const { t } = useTranslation();
  const { ipLookup } = useRuntime().services;
  // A key per mount, so that no answer or request from before a session is reused after it.
  const mountId = useId();
  const query = useQuery({
    queryKey: ['deviceIp', mountId, network.networkId, network.status],
    queryFn: () => ipLookup.getPublicIp(),
    gcTime: 0,
  });
  const ip = query.isSuccess ? query.data : null;
  return (
    <StatStrip>
      <IpStat label={t('home.yourIp')} ip={ip} isPending={query.isPending} />
    </StatStrip>
  );
}

export function SessionStats({ state }: { state: ConnectionState }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatStrip>
      <IpStat label={t('home.publicIp')} ip={state.publicIp} isPending={state.isPublicIpPending} />
      {state.since !== null && <SessionTimer since={state.since} />}
    </StatStrip>
  );
}

interface IpStatProps {
  label: string;
  ip: string | null;
  isPending: boolean;
}

function IpStat({ label, ip, isPending }: IpStatProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stat label={label} value={ip ?? t(isPending ? 'home.ipPending' : 'home.ipUnavailable')} />
  );
}

/** Holds the current time itself, so that a tick renders nothing else. */
function SessionTimer({ since }: { since: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(1_000);
  return <Stat label={t('home.session')} value={formatDuration(nowMs - Date.parse(since))} />;
}

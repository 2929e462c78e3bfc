import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeIp, getLocationName } from '@/connection-status/connection-presentation';
import { useLanguage } from '@/hooks/use-language';
import { useServerLatencyMs } from '@/hooks/use-server-latency';
import { Icon } from '@/ui/icon';
import { Row, RowGroup } from '@/ui/row';
import { Section } from '@/ui/section';
import { useToast } from '@/ui/toast';
import { ValueRow } from '@/ui/value-row';
import type { ConnectionState } from '@/vpn/connection-state';

import { LocationBadge } from '../common/location-badge';

export function ServerSection({ state }: { state: ConnectionState }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const latencyMs = useServerLatencyMs(state);
  const { serverSource, countryCode } = state;
  if (serverSource === null || countryCode === null) {
    return null;
  }
  return (
    <Section title={t('connectionDetails.server')}>
      <RowGroup>
        <Row
          leading={<LocationBadge country={countryCode} />}
          title={getLocationName(countryCode, language, t)}
          description={t(`connectionDetails.operators.${serverSource}`)}
        />
        <PublicIpRow state={state} />
        {latencyMs !== null && (
          <ValueRow
            label={t('connectionDetails.ping')}
            value={t('common.milliseconds', { value: Math.ceil(latencyMs) })}
          />
        )}
        <ValueRow
          label={t('connectionDetails.protocol')}
          value={t(`connectionDetails.protocols.${serverSource}`)}
        />
      </RowGroup>
    </Section>
  );
}

function PublicIpRow({
  state: { status, publicIp, isPublicIpPending },
}: {
  state: ConnectionState;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();

  function copyIp(ip: string): void {
    setStringAsync(ip).then(
      () => showToast(t('connectionDetails.ipCopied'), 'success'),
      () => showToast(t('appError.title'), 'error'),
    );
  }

  if (publicIp === null) {
    const isPending = isPublicIpPending || status !== 'connected';
    return <ValueRow label={t('home.publicIp')} value={describeIp(null, isPending, t)} />;
  }
  return (
    <ValueRow
      label={t('home.publicIp')}
      value={publicIp}
      accessory={<Icon icon={Copy} size={18} />}
      accessibilityHint={t('connectionDetails.copyIp')}
      onPress={() => copyIp(publicIp)}
    />
  );
}

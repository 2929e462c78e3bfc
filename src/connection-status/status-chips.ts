import type { TFunction } from 'i18next';

import type { ConnectionState } from '@/vpn/connection-state';
import { isOnPublicWifi } from '@/vpn/public-wifi';

import { listExceptions, type ProtectionSettings, type ProtectionTopic } from './protection';

export interface StatusChip {
  kind: ProtectionTopic | 'publicWifi' | 'offline' | 'weak' | 'exceptionCount';
  label: string;
}

/**
 * Returns Home's chips, each for an exception to what the power button implies. More than
 * `maxExceptionCount` exceptions share one chip.
 */
export function listStatusChips(
  { status, isWeak, network }: ConnectionState,
  settings: ProtectionSettings,
  maxExceptionCount: number,
  t: TFunction,
): StatusChip[] {
  if (status === 'idle' && network.status === 'offline') {
    return [{ kind: 'offline', label: t('home.chips.offline') }];
  }
  if (status === 'idle' && isOnPublicWifi(network)) {
    return [{ kind: 'publicWifi', label: t('home.chips.publicWifi') }];
  }
  if (status !== 'connected') {
    return [];
  }
  if (isWeak) {
    return [{ kind: 'weak', label: t('connection.weak') }];
  }

  const exceptions = listExceptions(settings);
  if (exceptions.length > maxExceptionCount) {
    const label = t('protection.exceptionCount', { count: exceptions.length });
    return [{ kind: 'exceptionCount', label }];
  }
  const count = settings.excludedAppCount;
  return exceptions.map((kind) => ({ kind, label: t(`protection.${kind}.chip`, { count }) }));
}

import type { TFunction } from 'i18next';

import type { Settings } from '@/settings/settings-store';

export type ProtectionTopic = 'killSwitch' | 'ipv6' | 'localNetwork' | 'excludedApps';

export interface ProtectionItem {
  topic: ProtectionTopic;
  /** Some traffic can leave outside the tunnel. */
  isException: boolean;
  text: string;
}

export interface ProtectionSettings extends Pick<
  Settings,
  'killSwitch' | 'blockIPv6' | 'allowLocalNetwork'
> {
  excludedAppCount: number;
}

const TOPICS: ProtectionTopic[] = ['killSwitch', 'ipv6', 'localNetwork', 'excludedApps'];

export function listExceptions(settings: ProtectionSettings): ProtectionTopic[] {
  const isException: Record<ProtectionTopic, boolean> = {
    killSwitch: !settings.killSwitch,
    ipv6: !settings.blockIPv6,
    localNetwork: settings.allowLocalNetwork,
    excludedApps: settings.excludedAppCount > 0,
  };
  return TOPICS.filter((topic) => isException[topic]);
}

/** Says what a session does and does not protect. */
export function listProtectionItems(settings: ProtectionSettings, t: TFunction): ProtectionItem[] {
  const exceptions = listExceptions(settings);
  return TOPICS.flatMap((topic): ProtectionItem[] => {
    if (exceptions.includes(topic)) {
      const text = t(`protection.${topic}.exception`, { count: settings.excludedAppCount });
      return [{ topic, isException: true, text }];
    }
    // The line about apps covers local traffic too.
    return topic === 'localNetwork'
      ? []
      : [{ topic, isException: false, text: t(`protection.${topic}.protected`) }];
  });
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import { SwitchRow } from '@/ui/row';
import { useSaveFailureToast } from '@/ui/toast';

interface SettingSwitchProps {
  name: 'killSwitch' | 'autoReconnect' | 'blockAds' | 'blockIPv6' | 'allowLocalNetwork';
  icon: LucideIcon;
  note?: string;
}

export function SettingSwitch({ name, icon, note }: SettingSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const isEnabled = useStore(settings, (state) => state[name]);
  const reportSaveFailure = useSaveFailureToast();
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      description={t(`settings.${name}.description`)}
      note={note}
      value={isEnabled}
      onValueChange={(value) => settings.update({ [name]: value }).catch(reportSaveFailure)}
    />
  );
}

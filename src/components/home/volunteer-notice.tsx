import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/use-runtime';
import { Notice } from '@/ui/notice';
import { useSaveFailureToast } from '@/ui/toast';

export function VolunteerNotice(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const reportSaveFailure = useSaveFailureToast();
  return (
    <Notice
      icon={Info}
      color="accent"
      title={t('notices.volunteers.title')}
      message={t('notices.volunteers.message')}
      onDismiss={() => settings.update({ volunteerNoticeDismissed: true }).catch(reportSaveFailure)}
    />
  );
}

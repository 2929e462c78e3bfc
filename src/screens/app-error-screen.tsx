import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/use-runtime';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** Replaces the root layout, so it renders outside that layout's providers. */
export function AppErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { i18n } = useRuntime();
  const { t } = useTranslation('translation', { i18n });
  return (
    <Screen variant="plain" footer={<Button label={t('common.retry')} onPress={retry} />}>
      <EmptyState
        isLarge
        icon={TriangleAlert}
        color="error"
        title={t('appError.title')}
        message={t('appError.message')}
      />
    </Screen>
  );
}

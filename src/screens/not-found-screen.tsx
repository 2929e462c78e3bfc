import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      variant="plain"
      footer={<Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        isLarge
        icon={Compass}
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </Screen>
  );
}

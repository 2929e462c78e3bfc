import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremium } from '@/hooks/use-premium';
import { useRuntime } from '@/hooks/use-runtime';
import { removePremium } from '@/runtime/premium-selection';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Row } from '@/ui/row';
import { useToast } from '@/ui/toast';

export function RemovePremiumCard(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const premium = usePremium();
  const showToast = useToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const removal = useMutation({
    mutationFn: () => removePremium({ ...runtime, premium }),
    onMutate: () => setIsDialogVisible(false),
    onSuccess(result) {
      if (result === 'none') {
        showToast(t('premium.remove.done'), 'success');
      } else if (result === 'slotNotReleased') {
        showToast(t('premium.remove.slotNotReleased'));
      }
    },
  });

  return (
    <Card>
      <Row
        icon={LogOut}
        iconColor="error"
        title={t('premium.remove.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('premium.remove.title')}
        message={t('premium.remove.message')}
        confirmLabel={t('premium.remove.confirm')}
        isDestructive
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Card>
  );
}

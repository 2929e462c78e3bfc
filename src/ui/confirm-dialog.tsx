import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, type DialogProps } from './dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: t('common.cancel'), onPress: dialogProps.onCancel },
        { label: confirmLabel, color: isDestructive ? 'error' : 'accent', onPress: onConfirm },
      ]}
    />
  );
}

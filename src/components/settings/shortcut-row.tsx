import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AddShortcutResult } from '@/native/system-integration';
import { Dialog } from '@/ui/dialog';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { useToast } from '@/ui/toast';

const TOAST_KINDS = {
  added: 'success',
  alreadyAdded: 'info',
  requested: 'info',
  declined: 'info',
  failed: 'error',
} as const;

interface ShortcutRowProps {
  kind: 'tile' | 'widget';
  icon: LucideIcon;
  requestShortcut: () => Promise<AddShortcutResult>;
}

/** Asks Android to add the tile or the widget. Where it cannot, a dialog gives the manual steps. */
export function ShortcutRow({ kind, icon, requestShortcut }: ShortcutRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isShowingSteps, setIsShowingSteps] = useState(false);
  const closeSteps = (): void => setIsShowingSteps(false);

  function showResult(result: AddShortcutResult): void {
    if (result === 'unsupported') {
      setIsShowingSteps(true);
    } else {
      showToast(t(`settings.shortcutResults.${result}`), TOAST_KINDS[result]);
    }
  }

  return (
    <>
      <Row
        icon={icon}
        title={t(`settings.${kind}.title`)}
        description={t(`settings.${kind}.description`)}
        accessory={<Icon icon={Plus} size={20} />}
        onPress={() => requestShortcut().then(showResult, () => showResult('failed'))}
      />
      <Dialog
        isVisible={isShowingSteps}
        title={t(`settings.${kind}.title`)}
        message={t(`settings.${kind}.manualSteps`)}
        actions={[{ label: t('common.gotIt'), onPress: closeSteps }]}
        onCancel={closeSteps}
      />
    </>
  );
}

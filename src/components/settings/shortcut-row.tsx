import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { AddShortcutResult } from '@/native/system-integration';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { useToast } from '@/ui/toast';

interface ShortcutRowProps {
  kind: 'tile' | 'widget';
  icon: LucideIcon;
  requestShortcut: () => Promise<AddShortcutResult>;
}

/** Asks Android to add the tile or the widget. Where it cannot, the row gives the manual steps. */
export function ShortcutRow({ kind, icon, requestShortcut }: ShortcutRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isUnsupported, setIsUnsupported] = useState(false);
  const manualSteps = t(`settings.${kind}.manualSteps`);

  function showResult(result: AddShortcutResult): void {
    setIsUnsupported(result === 'unsupported');
    if (result === 'unsupported') {
      AccessibilityInfo.announceForAccessibility(manualSteps);
    } else {
      showToast(t(`settings.shortcutResults.${result}`), result === 'added' ? 'success' : 'info');
    }
  }

  return (
    <Row
      icon={icon}
      title={t(`settings.${kind}.title`)}
      description={t(`settings.${kind}.description`)}
      note={isUnsupported ? manualSteps : undefined}
      accessory={<Icon icon={Plus} size={20} />}
      onPress={() => requestShortcut().then(showResult, () => showResult('unsupported'))}
    />
  );
}

import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useColors } from './theme';
import { useToast } from './toast';

/** Returns a function that opens `url` in a browser tab, and shows a toast when it cannot. */
export function useWebPageOpener(): (url: string) => void {
  const { t } = useTranslation();
  const colors = useColors();
  const showToast = useToast();
  return (url) => {
    openBrowserAsync(url, { toolbarColor: colors.background }).catch(() =>
      showToast(t('about.help.openFailed'), 'error'),
    );
  };
}

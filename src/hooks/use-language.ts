import { useTranslation } from 'react-i18next';

import { resolveLanguage, type Language } from '@/i18n/languages';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage([i18n.language]);
}

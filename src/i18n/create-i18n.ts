// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type LanguageDetectorModule } from 'i18next';

import type { ReadonlyStore } from '@/storage/persistent-store';

import { FALLBACK_LANGUAGE, resolveLanguage, SYSTEM_LANGUAGE } from './languages';
import { getLocaleTag } from './locale';
import { resources } from './resources';

interface Dependencies {
  settings: ReadonlyStore<{ language: string }>;
  getDeviceLanguageTags(): string[];
}

/**
 * Returns an initialized instance that follows `settings.language`. Its `language` includes the
 * phone's region, which formats interpolated numbers. Calling `changeLanguage()` with no argument
 * reads the device's languages again.
 */
export function createI18n({ settings, getDeviceLanguageTags }: Dependencies): I18n {
  const languageDetector: LanguageDetectorModule = {
    type: 'languageDetector',
    detect() {
      const { language } = settings.getState();
      const deviceTags = getDeviceLanguageTags();
      const preferredTags = language === SYSTEM_LANGUAGE ? deviceTags : [language];
      return getLocaleTag(resolveLanguage(preferredTags), deviceTags);
    },
  };

  const i18n = createInstance().use(languageDetector);
  void i18n.init({
    resources,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // Translations are never parsed as HTML.
    interpolation: { escapeValue: false },
  });

  settings.subscribe((current, previous) => {
    if (current.language !== previous.language) {
      void i18n.changeLanguage();
    }
  });
  return i18n;
}

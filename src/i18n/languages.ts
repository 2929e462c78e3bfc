export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'ru', 'ja', 'ko', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The value of the language setting that follows the phone. */
export const SYSTEM_LANGUAGE = 'system';
export const FALLBACK_LANGUAGE = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
};

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  const languageCodes = languageTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  return languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}

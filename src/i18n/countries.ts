import { getName, isValid, registerLocale } from 'i18n-iso-countries';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import ko from 'i18n-iso-countries/langs/ko.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import zh from 'i18n-iso-countries/langs/zh.json';

import { COMMON_COUNTRY_NAMES } from './common-country-names';
import type { Language } from './languages';

[en, es, pt, fr, de, ru, ja, ko, zh].forEach((locale) => registerLocale(locale));

/** From the letter A to REGIONAL INDICATOR SYMBOL LETTER A. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

/** False for codes such as ZZ and EU, which the relay list also uses. */
export function isCountryCode(code: string): boolean {
  return code.length === 2 && isValid(code);
}

/** Returns every known name of the country, the display name first. */
export function getCountryNames(countryCode: string, language: Language): string[] {
  const commonName = COMMON_COUNTRY_NAMES[language][countryCode] ?? [];
  const isoNames = getName(countryCode, language, { select: 'all' }) ?? [];
  return [commonName, isoNames].flat();
}

/** Returns null when `countryCode` is not a country. */
export function getCountryName(countryCode: string, language: Language): string | null {
  return getCountryNames(countryCode, language)[0] ?? null;
}

export function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

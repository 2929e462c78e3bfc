import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/storage/persistent-store';

import type { Language } from './languages';

/** The region of a BCP 47 tag follows the language and an optional four-letter script. */
const REGION_SUBTAG = /^[a-z]+(?:-[a-z]{4})?-([a-z]{2}|\d{3})\b/i;

/** How dates, times and numbers are written. */
export interface Locale {
  /** The app's language with the phone's region, such as `en-GB`. */
  tag: string;
  /** Null when the phone does not report its setting, which leaves the choice to the region. */
  uses24HourClock: boolean | null;
}

export function getLocaleTag(language: Language, deviceLanguageTags: string[]): string {
  const region = deviceLanguageTags[0]?.match(REGION_SUBTAG)?.[1];
  return region ? `${language}-${region.toUpperCase()}` : language;
}

interface Dependencies {
  i18n: I18n;
  uses24HourClock(): boolean | null;
}

/** The store reads the phone's clock setting again at each `i18n.changeLanguage()`. */
export function createLocaleStore({ i18n, uses24HourClock }: Dependencies): ReadonlyStore<Locale> {
  const readLocale = (): Locale => ({ tag: i18n.language, uses24HourClock: uses24HourClock() });
  const store = createStore(readLocale);
  i18n.on('languageChanged', () => store.setState(readLocale()));
  return store;
}

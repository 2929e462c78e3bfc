import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}

export function uses24HourClock(): boolean | null {
  return getCalendars()[0].uses24hourClock;
}

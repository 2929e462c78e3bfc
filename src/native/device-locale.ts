import { getLocales } from 'expo-localization';

export function getDeviceLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}

import { createI18n } from '@/i18n/create-i18n';
import { SYSTEM_LANGUAGE } from '@/i18n/languages';
import { createSettingsStore } from '@/settings/settings-store';

import { MemoryStorage } from '../../../dev/fakes/memory-storage';
import { runtimeClock } from '../../../dev/fakes/runtime-clock';

function startI18n(languageTags: string[]) {
  const settings = createSettingsStore({ storage: new MemoryStorage(), clock: runtimeClock });
  return { settings, i18n: createI18n({ settings, getDeviceLanguageTags: () => languageTags }) };
}

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['DE_at'], 'de'],
  [['sv-SE', 'fr-CA', 'de-DE'], 'fr'],
  [['sv-SE'], 'en'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('resolves device languages %j to %s', (languageTags, expectedLanguage) => {
  expect(startI18n(languageTags).i18n.resolvedLanguage).toBe(expectedLanguage);
});

test('prefers the language setting to the device language', async () => {
  const { settings, i18n } = startI18n(['de-DE']);

  await settings.update({ language: 'ja' });

  expect(i18n.resolvedLanguage).toBe('ja');
});

test('returns to the device language when the setting is reset', async () => {
  const { settings, i18n } = startI18n(['de-DE']);
  await settings.update({ language: 'ja' });

  await settings.update({ language: SYSTEM_LANGUAGE });

  expect(i18n.resolvedLanguage).toBe('de');
});

test.each([
  ['es-MX', '1,234.5 ms'],
  ['de-DE', '1.234,5 ms'],
])('inserts a number with the separators of %s', (languageTag, expectedText) => {
  const { i18n } = startI18n([languageTag]);

  expect(i18n.t('common.milliseconds', { value: 1234.5 }).replace(/\s/, ' ')).toBe(expectedText);
});

test('inserts a value without HTML escaping', () => {
  const { i18n } = startI18n(['en']);

  const label = i18n.t('locations.addFavorite', { country: "Côte d'Ivoire" });

  expect(label).toBe("Add Côte d'Ivoire to favorites");
});

test('installs plural rules on a runtime that has none, as Hermes does', () => {
  const nativePluralRules = Intl.PluralRules;
  Reflect.deleteProperty(Intl, 'PluralRules');
  try {
    jest.isolateModules(() => jest.requireActual('@/i18n/create-i18n'));

    const categories = [1, 3, 5, 21].map((count) => new Intl.PluralRules('ru').select(count));

    expect(categories).toEqual(['one', 'few', 'many', 'one']);
  } finally {
    Object.assign(Intl, { PluralRules: nativePluralRules });
  }
});

import { LANGUAGES, type Language } from '@/i18n/languages';
import { resources } from '@/i18n/resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(section: object, keyPrefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

function getMessages(language: Language) {
  return new Map(listEntries(resources[language].translation));
}

/** English's keys, with each plural key in every form that `language` has. */
function listExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...getMessages('en').keys()].flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)];
}

function listVariables(message: string) {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

describe.each(LANGUAGES)('locale %s', (language) => {
  const messages = getMessages(language);
  const expectedKeys = listExpectedKeys(language);

  test('has text for every key and plural form', () => {
    const missingKeys = expectedKeys.filter((key) => !messages.get(key)?.trim());

    expect(missingKeys).toEqual([]);
  });

  test('has no key that English lacks', () => {
    const unexpectedKeys = [...messages.keys()].filter((key) => !expectedKeys.includes(key));

    expect(unexpectedKeys).toEqual([]);
  });

  test('uses the interpolation variables of the English text', () => {
    const englishMessages = getMessages('en');

    const mismatchedEntries = [...messages].filter(([key, message]) => {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return listVariables(message).join() !== listVariables(englishMessage).join();
    });

    expect(mismatchedEntries).toEqual([]);
  });
});

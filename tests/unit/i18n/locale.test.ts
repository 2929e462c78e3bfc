import { createStore } from 'zustand/vanilla';

import { createI18n } from '@/i18n/create-i18n';
import { createLocaleStore, getLocaleTag } from '@/i18n/locale';

test.each([
  ['en', ['en-GB'], 'en-GB'],
  ['es', ['es-419'], 'es-419'],
  ['zh', ['zh-Hans-SG'], 'zh-SG'],
  ['de', ['de-CH-u-fw-mon'], 'de-CH'],
  ['en', ['sv-SE', 'en-US'], 'en-SE'],
  ['zh', ['zh-Hans'], 'zh'],
  ['en', [], 'en'],
] as const)('combines %s with the region of %j', (language, deviceTags, expectedTag) => {
  expect(getLocaleTag(language, [...deviceTags])).toBe(expectedTag);
});

test('reads the clock setting again when the language is detected again', async () => {
  const settings = createStore(() => ({ language: 'en' }));
  const i18n = createI18n({ settings, getDeviceLanguageTags: () => ['en-GB'] });
  const uses24HourClock = jest.fn(() => false);
  const locale = createLocaleStore({ i18n, uses24HourClock });

  uses24HourClock.mockReturnValue(true);
  await i18n.changeLanguage();

  expect(locale.getState()).toEqual({ tag: 'en-GB', uses24HourClock: true });
});

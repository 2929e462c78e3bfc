import { useStore } from 'zustand';

import type { Locale } from '@/i18n/locale';

import { useRuntime } from './use-runtime';

export function useLocale(): Locale {
  return useStore(useRuntime().locale);
}

import type { i18n as I18n, TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { resolveLanguage, type Language } from '@/i18n/languages';
import type { Locale } from '@/i18n/locale';
import type { SystemIntegration } from '@/native/system-integration';
import type { Subscription } from '@/premium/subscription';
import type { Settings } from '@/settings/settings-store';
import type { ReadonlyStore } from '@/storage/persistent-store';
import type { ConnectionState } from '@/vpn/connection-state';

export interface TextContext {
  t: TFunction;
  locale: Locale;
}

/** What the wording of a `ConnectionState` depends on, besides that state. */
export interface StatusContext extends TextContext {
  language: Language;
  settings: Settings;
  /** Null in a build without Premium. */
  subscription: Subscription | null;
  isLockdownEnabled: boolean;
}

interface Dependencies {
  system: SystemIntegration;
  isInForeground: ReadonlyStore<boolean>;
  connectionStore: ReadonlyStore<ConnectionState>;
  i18n: I18n;
  /** Also notifies when the language changes. */
  locale: ReadonlyStore<Locale>;
  settings: ReadonlyStore<Settings>;
  premium: { store: ReadonlyStore<Subscription> } | null;
}

/** Screens and native surfaces read this one store, so they word a state alike. */
export function createStatusContextStore(dependencies: Dependencies): ReadonlyStore<StatusContext> {
  const { i18n, locale, settings, premium } = dependencies;
  const lockdown = createLockdownStore(dependencies);
  const readContext = (): StatusContext => ({
    t: i18n.getFixedT(i18n.language),
    locale: locale.getState(),
    language: resolveLanguage([i18n.language]),
    settings: settings.getState(),
    subscription: premium?.store.getState() ?? null,
    isLockdownEnabled: lockdown.getState(),
  });

  const store = createStore(readContext);
  for (const source of [locale, settings, premium?.store, lockdown]) {
    source?.subscribe(() => store.setState(readContext()));
  }
  return store;
}

/** Android has no event for lockdown, and reports it only while the service runs. */
function createLockdownStore({
  system,
  isInForeground,
  connectionStore,
}: Dependencies): ReadonlyStore<boolean> {
  const store = createStore(() => false);

  function readLockdown(): void {
    system
      .getOverrides()
      .then((overrides) => store.setState(overrides.isLockdownEnabled))
      .catch((error: unknown) => console.warn('Failed to read isLockdownEnabled', error));
  }

  connectionStore.subscribe(readLockdown);
  isInForeground.subscribe(readLockdown);
  return store;
}

import { z } from 'zod/v3';

import { SYSTEM_LANGUAGE } from '@/i18n/languages';
import {
  createPersistentStore,
  type KeyValueStorage,
  type PersistentStore,
} from '@/storage/persistent-store';

export const FASTEST = 'FASTEST';

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

const settingsSchema = z.object({
  blockAds: z.boolean(),
  killSwitch: z.boolean(),
  autoReconnect: z.boolean(),
  blockIPv6: z.boolean(),
  allowLocalNetwork: z.boolean(),
  selectedCountry: countryCodeSchema.or(z.literal(FASTEST)),
  selectedSource: z.enum(['free', 'premium']),
  favoriteCountries: z.array(countryCodeSchema),
  /** A language code, or `SYSTEM_LANGUAGE`. */
  language: z.string(),
  vpnPermissionGranted: z.boolean(),
  /** Set by dismissing the notice on Home, or by the first connection. */
  volunteerNoticeDismissed: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = PersistentStore<Settings>;

export const DEFAULT_SETTINGS: Settings = {
  blockAds: false,
  killSwitch: true,
  autoReconnect: true,
  blockIPv6: true,
  allowLocalNetwork: false,
  selectedCountry: FASTEST,
  selectedSource: 'free',
  favoriteCountries: [],
  language: SYSTEM_LANGUAGE,
  vpnPermissionGranted: false,
  volunteerNoticeDismissed: false,
};

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createPersistentStore(storage, {
    key: 'tern.settings',
    version: 1,
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });
}

import { z } from 'zod/v3';

import { SYSTEM_LANGUAGE } from '@/i18n/languages';
import {
  createPersistentStore,
  type PersistentStore,
  type StorageServices,
} from '@/storage/persistent-store';
import { createLenientArraySchema } from '@/storage/record-format';

export const FASTEST = 'FASTEST';

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

const settingsSchema = z.object({
  blockAds: z.boolean(),
  killSwitch: z.boolean(),
  autoReconnect: z.boolean(),
  blockIPv6: z.boolean(),
  allowLocalNetwork: z.boolean(),
  autoConnect: z.enum(['off', 'publicWifi', 'anyWifi']),
  /** Set once Home has offered auto-connect and the user has answered. */
  autoConnectOfferDismissed: z.boolean(),
  selectedCountry: countryCodeSchema.or(z.literal(FASTEST)),
  selectedSource: z.enum(['free', 'premium']),
  favoriteCountries: createLenientArraySchema(countryCodeSchema),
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
  autoConnect: 'off',
  autoConnectOfferDismissed: false,
  selectedCountry: FASTEST,
  selectedSource: 'free',
  favoriteCountries: [],
  language: SYSTEM_LANGUAGE,
  vpnPermissionGranted: false,
  volunteerNoticeDismissed: false,
};

export function createSettingsStore(
  services: StorageServices,
  isSubscriber?: () => boolean,
): SettingsStore {
  return createPersistentStore(services, {
    key: 'tern.settings',
    version: 1,
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
    // A corrupt record or a reset must not move a subscriber to a volunteer's relay.
    getDefaultOverrides: () => (isSubscriber?.() ? { selectedSource: 'premium' } : {}),
  });
}

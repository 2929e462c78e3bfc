import { createInstance } from 'i18next';

import type { StatusContext } from '@/connection-status/status-context';
import { resources } from '@/i18n/resources';
import { DEFAULT_SETTINGS, type Settings } from '@/settings/settings-store';
import { IDLE_STATE, type ConnectionState } from '@/vpn/connection-state';

import { NETWORKS } from '../../../dev/fakes/sample-networks';

const i18n = createInstance();
void i18n.init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });

export const SNOOZED = { snoozedAt: '2027-01-01T12:00:00Z', resumeAt: '2027-01-01T12:05:00Z' };

export function createState(fields: Partial<ConnectionState>): ConnectionState {
  return { ...IDLE_STATE, network: NETWORKS.wifi, ...fields };
}

export function createContext(settings: Partial<Settings> = {}): StatusContext {
  return {
    t: i18n.t,
    language: 'en',
    locale: { tag: 'en-US', uses24HourClock: true },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    subscription: null,
    isLockdownEnabled: false,
  };
}

import type { IpLookup } from '@/api/ip-lookup';
import type { RelayListClient } from '@/api/relay-list-client';
import type { AppConfig } from '@/config/app-config';
import type { SystemIntegration } from '@/native/system-integration';
import type { PremiumServices } from '@/premium/premium-service';
import type { SpeedTestServices } from '@/speed-test/speed-test-service';
import type { KeyValueStorage, ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';
import type { VpnEngine } from '@/vpn/engine/vpn-engine';

/** Everything that reaches outside the app. An entry point creates it and hands it in. */
export interface Services extends SpeedTestServices {
  config: AppConfig;
  appVersion: string | null;
  engine: VpnEngine;
  system: SystemIntegration;
  clock: Clock;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  /** Null in a build without Premium. */
  premiumServices: PremiumServices | null;
  relayListClient: RelayListClient;
  ipLookup: IpLookup;
  isInForeground: ReadonlyStore<boolean>;
  /** BCP 47 tags, most preferred first. */
  getDeviceLanguageTags(): string[];
  /** Null when the phone does not report its clock setting. */
  uses24HourClock(): boolean | null;
}

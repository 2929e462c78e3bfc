import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { AppRegistry } from 'react-native';

import { createIpLookup } from '@/api/ip-lookup';
import { createRelayListClient } from '@/api/relay-list-client';
import { parseAppConfig } from '@/config/app-config';
import { createForegroundStore } from '@/native/app-foreground';
import { getDeviceLanguageTags, uses24HourClock } from '@/native/device-locale';
import { secureStorage } from '@/native/secure-storage';
import { HEADLESS_TASK_NAME, type HeadlessTaskData } from '@/native/system-integration';
import { createDevicePremiumServices } from '@/premium/device-premium-services';
import { runHeadlessTask } from '@/runtime/headless-task';
import { registerApp } from '@/screens/register-app';
import { createDeviceSpeedTestServices } from '@/speed-test/device-speed-test-services';

import { nativeClock, nativeSystemIntegration, nativeVpnEngine } from './modules/vpn-engine';

const config = parseAppConfig(Constants.expoConfig?.extra?.variables ?? {});

const runtime = registerApp({
  config,
  appVersion: nativeApplicationVersion,
  engine: nativeVpnEngine,
  system: nativeSystemIntegration,
  clock: nativeClock,
  storage: AsyncStorage,
  secureStorage,
  relayListClient: createRelayListClient(nativeVpnEngine),
  ipLookup: createIpLookup(config.ipLookupUrl),
  isInForeground: createForegroundStore(),
  getDeviceLanguageTags,
  uses24HourClock,
  premiumServices: config.premium && createDevicePremiumServices(config.premium, nativeVpnEngine),
  ...createDeviceSpeedTestServices(config.speedTest),
});

AppRegistry.registerHeadlessTask(
  HEADLESS_TASK_NAME,
  () => (data: HeadlessTaskData) => runHeadlessTask(runtime, data),
);

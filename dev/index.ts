import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getLinkingURL, parse } from 'expo-linking';
import { Platform } from 'react-native';

import { getDeviceLanguageTags, uses24HourClock } from '@/native/device-locale';
import { registerApp } from '@/screens/register-app';

import { applyBrowserAdjustments } from './browser-adjustments';
import { createFakeServices } from './fakes/fake-services';
import { removeOptionalGroups } from './fakes/free-build';
import { createScenarioControl } from './scenario-control';
import { runScenario } from './scenarios/run-scenario';

/** The real operator API runs on the dev server's host, when dev/start.ts has started it. */
function getOperatorApiUrl(): string | undefined {
  const port = process.env.EXPO_PUBLIC_DEV_OPERATOR_PORT;
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return port ? `http://${host}:${port}` : undefined;
}

if (Platform.OS === 'web') {
  applyBrowserAdjustments();
}

const launchUrl = getLinkingURL();
const queryParams = launchUrl ? parse(launchUrl).queryParams : null;
const scenarioName = queryParams?.scenario;

const fakes = createFakeServices({
  storage: AsyncStorage,
  getDeviceLanguageTags,
  uses24HourClock,
  operatorApiUrl: getOperatorApiUrl(),
});
if (queryParams?.build === 'free') {
  removeOptionalGroups(fakes);
}
const runtime = registerApp(fakes, createScenarioControl(fakes));

if (typeof scenarioName === 'string') {
  void runScenario(scenarioName, { fakes, runtime });
}

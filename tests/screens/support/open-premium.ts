import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, renderApp } from './render-app';

export async function openPremium(scenarioName = 'premium-offer') {
  const app = await renderApp();
  await app.startScenario(scenarioName);
  act(() => router.navigate('/premium'));
  await advanceTime(1_000);
  return app;
}

import type { Settings } from '@/settings/settings-store';

import { HOUR_MS, startRuntime } from '../support/test-runtime';

export const SUBSCRIPTION_DURATION_MS = 24 * HOUR_MS;
export const ZURICH_IP = '192.0.2.11';
export const FRANKFURT_IP = '192.0.2.12';
export const BERLIN_IP = '192.0.2.13';

/** The production runtime with an active subscription and paid Germany selected. */
export async function startSubscribedRuntime(settings: Partial<Settings> = {}) {
  const app = await startRuntime({ selectedCountry: 'DE', selectedSource: 'premium', ...settings });
  app.fakes.operator.behavior.expiresAtMs = app.clock.now() + SUBSCRIPTION_DURATION_MS;
  void app.premium.purchase();
  await app.clock.advanceUntil(() => app.premium.store.getState().status === 'active');
  return { ...app, operator: app.fakes.operator };
}

export async function startPaidConnection(settings: Partial<Settings> = {}) {
  const app = await startSubscribedRuntime(settings);
  await app.connect();
  return app;
}

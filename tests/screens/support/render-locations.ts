import { advanceTime, renderApp } from './render-app';

/** Opens Locations and lets the first relay list request finish. */
export async function renderLocations(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: '/locations', ...options });
  await advanceTime(1_000);
  return app;
}

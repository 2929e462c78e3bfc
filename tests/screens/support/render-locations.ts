import { advanceTime, renderApp } from './render-app';

const LIST_DURATION_MS = 1_000;
const PROBE_DURATION_MS = 1_000;

/** Opens Locations and lets the first list download finish, and then the probes. */
export async function renderLocations(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: '/locations', ...options });
  await advanceTime(LIST_DURATION_MS);
  await advanceTime(PROBE_DURATION_MS);
  return app;
}

import { renderApp } from './render-app';

const SCENARIO_DURATION_MS = 10_000;

/** Renders the app, and runs a scenario of the dev entry point until its state is reached. */
export async function renderScenario(name: string, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.startScenario(name, SCENARIO_DURATION_MS);
  return app;
}

import { screen } from '@testing-library/react-native';

import { pressButton } from './support/press-button';
import { advanceTime, renderApp } from './support/render-app';

const IDLE_LATENCY_MS = 250;
const LOADED_LATENCY_MS = 480;

describe("after a connect whose probe waited behind the list's download", () => {
  beforeEach(async () => {
    await renderApp({
      prepare({ engine, relayListClient }) {
        relayListClient.behavior.lineIntervalMs = 100;
        engine.behavior.getServerBehavior = () => ({
          latencyMs: relayListClient.isSending ? LOADED_LATENCY_MS : IDLE_LATENCY_MS,
        });
      },
    });
    await pressButton('Connect, Not protected');
    await advanceTime(30_000);
  });

  test('Home shows the ping of the idle link', () => {
    expect(screen.getByText(`JP · Volunteer server · ${IDLE_LATENCY_MS} ms`)).toBeVisible();
  });

  test('Connection shows the ping of the idle link', async () => {
    await pressButton(/^Public IP/);

    expect(screen.getByText(`${IDLE_LATENCY_MS} ms`)).toBeVisible();
  });
});

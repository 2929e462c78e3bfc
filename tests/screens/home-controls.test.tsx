import { act, screen } from '@testing-library/react-native';

import { pressButton } from './support/press-button';
import { advanceTime } from './support/render-app';
import { renderScenario } from './support/render-scenario';

const SMALL_PHONE = { window: { width: 320, height: 568 } };

describe('chips', () => {
  test.each([
    ['idle-public-wifi', 'Public Wi-Fi · not protected'],
    ['idle-offline', "You're offline"],
    ['weak-connection', 'Weak connection'],
    ['apps-bypass', '2 apps bypass'],
  ])('scenario %s shows "%s"', async (scenario, expectedLabel) => {
    await renderScenario(scenario);

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  test.each([
    ['connected', 0],
    ['all-exceptions', 4],
  ])('scenario %s shows %i exceptions', async (scenario, expectedCount) => {
    await renderScenario(scenario);

    expect(screen.queryAllByText(/Kill switch|bypass|Local network/)).toHaveLength(expectedCount);
  });

  test('several exceptions share one chip on a small phone', async () => {
    await renderScenario('all-exceptions', SMALL_PHONE);

    expect(screen.getByText('4 exceptions to protection')).toBeVisible();
  });
});

describe('Snooze', () => {
  test.each([5, 15, 60])('counts down from %i minutes on Home', async (minuteCount) => {
    await renderScenario('connected');
    await pressButton('Snooze');

    await pressButton(new RegExp(`^${minuteCount} minutes`));

    expect(screen.getByText(new RegExp(`^Back on in ${minuteCount - 1}:5\\d$`))).toBeVisible();
  });

  test('Cancel keeps the connection', async () => {
    await renderScenario('connected');
    await pressButton('Snooze');

    await pressButton('Cancel');

    expect(screen.getByText('Connected')).toBeVisible();
  });

  test('the sheet closes when the session ends', async () => {
    const { runtime, getPathname } = await renderScenario('connected');
    await pressButton('Snooze');

    act(() => runtime.connection.disconnect());
    await advanceTime(1_000);

    expect(getPathname()).toBe('/');
  });

  test('a tap on the ring resumes', async () => {
    await renderScenario('snoozed');

    await pressButton(/^Snoozed until .+, Tap to resume$/);

    expect(screen.getByText('Connected')).toBeVisible();
  });

  test('Add 5 minutes extends the countdown', async () => {
    await renderScenario('snoozed');

    await pressButton('Add 5 minutes');

    expect(screen.getByText(/^Back on in 9:\d\d$/)).toBeVisible();
  });

  test('Stay off ends it without connecting', async () => {
    await renderScenario('snoozed');

    await pressButton('Stay off', 6 * 60_000);

    expect(screen.getByRole('button', { name: 'Connect, Not protected' })).toBeVisible();
  });

  test('is not offered under lockdown', async () => {
    await renderScenario('system-overrides');

    expect(screen.getByRole('button', { name: 'Change server' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Snooze' })).toBeNull();
  });
});

describe('Change server', () => {
  test('shows another public IP', async () => {
    const { fakes } = await renderScenario('connected');
    const previousIp = fakes.engine.tunnel!.ip;

    await pressButton('Change server');

    expect(screen.getByText(/^203\.0\.113\./)).not.toHaveTextContent(previousIp);
  });

  test('is shown as a switch', async () => {
    await renderScenario('connected');

    await pressButton('Change server', 400);

    expect(screen.getByRole('button', { name: 'Switching, Tap to disconnect' })).toBeVisible();
  });

  test('says so when there is no other server', async () => {
    await renderScenario('no-other-server');

    expect(screen.getByText('No other server is available')).toBeVisible();
    expect(screen.getByText('Connected')).toBeVisible();
  });
});

test('a small phone has Snooze on the Connection screen instead', async () => {
  await renderScenario('connected', SMALL_PHONE);
  expect(screen.queryByRole('button', { name: 'Snooze' })).toBeNull();

  await pressButton(/^Public IP/);

  expect(screen.getByRole('button', { name: 'Snooze' })).toBeVisible();
});

import { getIsoTime } from '@/time/clock';

import {
  connectAndWait,
  SLOW_DELAY_MS,
  type Scenario,
  type ScenarioContext,
  type ScenarioGroup,
} from './scenario';
import type { SystemBehavior } from '../fakes/fake-system-integration';
import { createSampleApps } from '../fakes/sample-apps';

function createSystemScenario(behavior: Partial<SystemBehavior>): Scenario {
  return ({ fakes }) => fakes.system.resetBehavior(behavior);
}

export function excludeApps({ fakes, runtime }: ScenarioContext, labels: string[]): Promise<void> {
  const addedAt = getIsoTime(fakes.clock);
  const apps = labels.map((label) => ({
    packageName: `com.example.${label.toLowerCase()}`,
    label,
    addedAt,
  }));
  return runtime.excludedApps.update({ apps });
}

export const settingsScenarios: ScenarioGroup = {
  title: 'Settings and split tunnel',

  async reset(context) {
    context.fakes.system.resetBehavior();
    await context.runtime.settings.update({ blockAds: false });
    await excludeApps(context, []);
  },

  scenarios: {
    'settings-restarting': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.behavior.tunnelStartDelayMs = SLOW_DELAY_MS;
      await context.runtime.settings.update({ blockAds: true });
    },

    'settings-restart-failed': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.behavior.getServerBehavior = () => ({ probeFailure: 'unreachable' });
      await context.runtime.settings.update({ blockAds: true });
    },

    'always-on-enabled': (context) => {
      context.fakes.system.behavior.overrides = { isAlwaysOnEnabled: true };
      return connectAndWait(context);
    },

    'system-overrides': (context) => {
      context.fakes.system.behavior.overrides = {
        isPrivateDnsStrict: true,
        isLockdownEnabled: true,
      };
      return connectAndWait(context);
    },

    'shortcuts-unsupported': createSystemScenario({
      tileResult: 'unsupported',
      widgetResult: 'unsupported',
    }),
    'tile-already-added': createSystemScenario({ tileResult: 'alreadyAdded' }),
    'tile-failed': createSystemScenario({ tileResult: 'failed' }),
    'tile-declined': createSystemScenario({ tileResult: 'declined' }),
    'vpn-settings-missing': createSystemScenario({ canOpenVpnSettings: false }),

    'apps-excluded': (context) => excludeApps(context, ['Bank', 'Taxi']),
    'apps-uninstalled': (context) => excludeApps(context, ['Bank', 'Podcasts']),
    'apps-500': createSystemScenario({ installedApps: createSampleApps(500) }),
    'apps-none': createSystemScenario({ installedApps: [] }),
    'apps-loading': createSystemScenario({ appListDelayMs: SLOW_DELAY_MS }),
    'apps-failure': createSystemScenario({ canListApps: false }),
  },
};

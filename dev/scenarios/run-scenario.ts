import { connectionScenarios } from './connection-scenarios';
import { premiumScenarios } from './premium-scenarios';
import { recoveryScenarios } from './recovery-scenarios';
import type { ScenarioContext, ScenarioGroup } from './scenario';
import { serverListScenarios } from './server-list-scenarios';
import { settingsScenarios } from './settings-scenarios';
import { speedTestScenarios } from './speed-test-scenarios';

export const SCENARIO_GROUPS: ScenarioGroup[] = [
  connectionScenarios,
  recoveryScenarios,
  serverListScenarios,
  settingsScenarios,
  speedTestScenarios,
  premiumScenarios,
];

export async function runScenario(name: string, context: ScenarioContext): Promise<void> {
  const scenarios = new Map(SCENARIO_GROUPS.flatMap((group) => Object.entries(group.scenarios)));
  const scenario = scenarios.get(name);
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of ${[...scenarios.keys()].join(', ')}`,
    );
  }

  await context.runtime.ready;
  for (const group of SCENARIO_GROUPS) {
    await group.reset(context);
  }
  await scenario(context);
}

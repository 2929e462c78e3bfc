import { connectionScenarios } from './connection-scenarios';
import { everydayScenarios } from './everyday-scenarios';
import { helpScenarios } from './help-scenarios';
import { premiumScenarios } from './premium-scenarios';
import { recoveryScenarios } from './recovery-scenarios';
import type { ScenarioContext, ScenarioGroup } from './scenario';
import { serverListScenarios } from './server-list-scenarios';
import { settingsScenarios } from './settings-scenarios';
import { speedTestScenarios } from './speed-test-scenarios';
import { storageScenarios } from './storage-scenarios';

export const SCENARIO_GROUPS: ScenarioGroup[] = [
  // First, so that auto-connect is off before the next group resets the network.
  everydayScenarios,
  connectionScenarios,
  recoveryScenarios,
  serverListScenarios,
  settingsScenarios,
  speedTestScenarios,
  premiumScenarios,
  helpScenarios,
  storageScenarios,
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
  // The other groups' resets write to storage.
  await storageScenarios.reset(context);
  for (const group of SCENARIO_GROUPS) {
    await group.reset(context);
  }
  await scenario(context);
}

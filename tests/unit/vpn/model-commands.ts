import * as fc from 'fast-check';

import { FASTEST } from '@/settings/settings-store';
import { isSessionActive } from '@/vpn/connection-state';

import { NETWORKS, type ServerBehavior } from '../../../dev/fakes/fake-vpn-engine';
import { failCountry } from '../../../dev/fakes/server-behaviors';
import type { TestRuntime } from '../support/test-runtime';

export interface ControllerModel {
  /** Traffic has been protected under the kill switch, and no later command has released it. */
  mustHoldInterface: boolean;
}

type Execute = (app: TestRuntime, model: ControllerModel) => Promise<void> | void;

function createCommand(name: string, execute: Execute) {
  return { execute, toString: () => name };
}

const userCommands = [
  createCommand('tap', (app, model) => {
    model.mustHoldInterface &&= !isSessionActive(app.getState());
    app.connection.handleTap();
  }),
  createCommand('retry', (app) => app.connection.connect()),
  createCommand('dismissError', (app) => app.connection.dismissError()),
  createCommand('allowWifiSignIn', (app, model) => {
    model.mustHoldInterface &&= app.getState().errorCode !== 'captivePortal';
    app.connection.allowWifiSignIn();
  }),
];

const dropCommand = createCommand('drop', (app) => app.engine.dropTunnel());

const systemCommands = [
  createCommand('revoke', (app, model) => {
    model.mustHoldInterface = false;
    app.engine.revokePermission();
  }),
  createCommand('alwaysOnStart', (app) => {
    app.engine.permission = 'granted';
    app.connection.restoreSession();
  }),
];

const settingCommands = (['killSwitch', 'autoReconnect', 'blockAds', 'blockIPv6'] as const).map(
  (name) =>
    createCommand(`toggle(${name})`, (app, model) => {
      model.mustHoldInterface &&= name !== 'killSwitch';
      return app.settings.update({ [name]: !app.settings.getState()[name] });
    }),
);

const locationCommands = [FASTEST, 'KR', 'TH', 'IS'].map((selectedCountry) =>
  createCommand(`selectLocation(${selectedCountry})`, (app) =>
    app.connection.selectLocation({ selectedCountry, selectedSource: 'free' }),
  ),
);

const networkCommands = Object.entries(NETWORKS).map(([name, network]) =>
  createCommand(`setNetwork(${name})`, (app) => app.engine.setNetwork(network)),
);

const serverBehaviors: Record<string, (ip: string) => ServerBehavior> = {
  working: () => ({}),
  timingOut: () => ({ probeFailure: 'timeout' }),
  rejectingLogins: () => ({ tunnelFailure: 'loginRejected' }),
  thailandUnreachable: failCountry('TH'),
  koreaRejectingLogins: failCountry('KR', { tunnelFailure: 'loginRejected' }),
};

const serverCommands = Object.entries(serverBehaviors).map(([name, getServerBehavior]) =>
  createCommand(`setServers(${name})`, (app) => {
    app.engine.behavior.getServerBehavior = getServerBehavior;
  }),
);

const clockCommands = [0, 30, 300, 700, 2_500, 20_000, 200_000].map((durationMs) =>
  createCommand(`advanceBy(${durationMs})`, (app) => app.clock.advanceBy(durationMs)),
);

export const commandsArbitrary = fc.array(
  fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...clockCommands) },
    { weight: 5, arbitrary: fc.constantFrom(...userCommands) },
    { weight: 3, arbitrary: fc.constant(dropCommand) },
    { weight: 3, arbitrary: fc.constantFrom(...settingCommands) },
    { weight: 3, arbitrary: fc.constantFrom(...locationCommands) },
    { weight: 3, arbitrary: fc.constantFrom(...networkCommands) },
    { weight: 2, arbitrary: fc.constantFrom(...serverCommands) },
    { weight: 1, arbitrary: fc.constantFrom(...systemCommands) },
  ),
  { maxLength: 50, size: 'max' },
);

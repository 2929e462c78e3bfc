import * as fc from 'fast-check';

import { FASTEST, type Settings } from '@/settings/settings-store';

import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { failCountry, type ServerBehavior } from '../../../dev/fakes/server-behaviors';
import { createWifiWithRouter } from '../support/colliding-wifi';
import { HOUR_MS, restartProcess, restartRuntime, type TestRuntime } from '../support/test-runtime';

export interface Command {
  /** Resolves to a new runtime if it replaced `app`. */
  execute(app: TestRuntime): Promise<TestRuntime | void> | void;
  /** The command asks for traffic to flow outside the tunnel, or takes the interface away. */
  mayRelease: boolean;
  toString(): string;
}

function createCommand(name: string, execute: Command['execute']): Command {
  return { execute, mayRelease: false, toString: () => name };
}

function createReleasingCommand(name: string, execute: Command['execute']): Command {
  return { ...createCommand(name, execute), mayRelease: true };
}

/** A save fails while the storage does. */
async function settleSave(save: Promise<void>) {
  await Promise.allSettled([save]);
}

export function renewSubscription({ fakes, clock }: TestRuntime) {
  fakes.operator.behavior.expiresAtMs = clock.now() + 24 * HOUR_MS;
}

const userCommands = [
  createReleasingCommand('tap', (app) => app.connection.handleTap()),
  createReleasingCommand('snooze', (app) => app.connection.snooze(5)),
  createCommand('connect', (app) => app.connection.connect()),
  createCommand('changeServer', (app) => app.connection.changeServer()),
  createCommand('dismissError', (app) => app.connection.dismissError()),
  createCommand('toggleForeground', (app) => app.fakes.isInForeground.setState((value) => !value)),
];

const tunnelCommands = [
  createCommand('drop', (app) => app.engine.dropTunnel()),
  createCommand('serverClose', (app) => app.engine.dropTunnel('connectionClosed')),
  createCommand('stall', (app) => app.engine.setTunnelStalled(true)),
  createCommand('resume', (app) => app.engine.setTunnelStalled(false)),
];

const systemCommands = [
  createReleasingCommand('revoke', (app) => app.engine.revokePermission()),
  createReleasingCommand('restartProcess', restartProcess),
  createCommand('restartRuntime', restartRuntime),
  createCommand('screenOn', (app) => app.engine.emitEvent({ type: 'deviceWoke' })),
  createCommand('alwaysOnStart', (app) => {
    app.engine.permission = 'granted';
    app.connection.restoreSession();
  }),
  createReleasingCommand('startOtherVpn', (app) => {
    app.engine.revokePermission();
    app.engine.hasOtherVpn = true;
  }),
  createCommand('rejectNextLogin', (app) => {
    jest.spyOn(app.engine, 'startSstpTunnel').mockRejectedValueOnce(new Error('Out of memory'));
  }),
];

const subscriptionCommands = [
  createCommand('expire', (app) => app.clock.shiftDate(25 * HOUR_MS)),
  createCommand('renew', renewSubscription),
  createCommand('toggleOperator', ({ fakes: { operator } }) => {
    operator.behavior.isReachable = !operator.behavior.isReachable;
  }),
];

const storageCommands = [
  createCommand('toggleFullDisk', ({ storage }) => {
    storage.isFull = !storage.isFull;
  }),
  createCommand('repairReads', ({ storage }) => storage.unreadableKeys.clear()),
  ...['tern.settings', 'tern.excludedApps', 'tern.tunnel', 'tern.serverList'].map((key) =>
    createCommand(`restartUnreadable(${key})`, (app) => {
      app.storage.unreadableKeys.add(key);
      return restartRuntime(app);
    }),
  ),
];

function createSettingCommand(changes: Partial<Settings>): Command {
  const name = `update(${JSON.stringify(changes)})`;
  const command = createCommand(name, (app) => settleSave(app.settings.update(changes)));
  return { ...command, mayRelease: 'killSwitch' in changes };
}

const BANK_APP = {
  packageName: 'com.example.bank',
  label: 'Bank',
  addedAt: '2027-01-01T00:00:00Z',
};

const settingCommands = [
  ...['killSwitch', 'autoReconnect', 'blockAds', 'blockIPv6'].flatMap((name) =>
    [true, false].map((value) => createSettingCommand({ [name]: value })),
  ),
  ...(['off', 'publicWifi', 'anyWifi'] as const).map((autoConnect) =>
    createSettingCommand({ autoConnect }),
  ),
  createCommand('toggleExcludedApp', (app) =>
    settleSave(app.excludedApps.update(({ apps }) => ({ apps: apps.length ? [] : [BANK_APP] }))),
  ),
];

const locationCommands = (
  [
    ['free', FASTEST],
    ['free', 'JP'],
    ['free', 'KR'],
    ['free', 'TH'],
    ['free', 'IS'],
    ['premium', FASTEST],
    ['premium', 'DE'],
  ] as const
).map(([selectedSource, selectedCountry]) =>
  createCommand(`selectLocation(${selectedSource} ${selectedCountry})`, (app) =>
    settleSave(app.connection.selectLocation({ selectedCountry, selectedSource })),
  ),
);

const networks = {
  ...NETWORKS,
  sstpCollision: createWifiWithRouter('192.0.0.83'),
  wireGuardCollision: createWifiWithRouter('100.80.0.2'),
};

const networkCommands = Object.entries(networks).map(([name, network]) =>
  createCommand(`setNetwork(${name})`, (app) => app.engine.setNetwork(network)),
);

const serverBehaviors: Record<string, (ip: string) => ServerBehavior> = {
  working: () => ({}),
  timingOut: () => ({ probeFailure: 'timeout' }),
  rejectingLogins: () => ({ tunnelFailure: 'loginRejected' }),
  thailandUnreachable: failCountry('TH'),
  koreaStallingLogins: failCountry('KR', { tunnelFailure: 'timeout' }),
};

const serverCommands = Object.entries(serverBehaviors).map(([name, getServerBehavior]) =>
  createCommand(`setServers(${name})`, (app) => {
    app.engine.behavior.getServerBehavior = getServerBehavior;
  }),
);

const clockCommands = [30, 300, 700, 2_500, 20_000, 310_000].map((durationMs) =>
  createCommand(`advanceBy(${durationMs})`, (app) => app.clock.advanceBy(durationMs)),
);

export const commandsArbitrary = fc.array(
  fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...clockCommands) },
    { weight: 4, arbitrary: fc.constantFrom(...userCommands) },
    { weight: 4, arbitrary: fc.constantFrom(...tunnelCommands) },
    { weight: 4, arbitrary: fc.constantFrom(...settingCommands) },
    { weight: 3, arbitrary: fc.constantFrom(...locationCommands) },
    { weight: 3, arbitrary: fc.constantFrom(...networkCommands) },
    { weight: 2, arbitrary: fc.constantFrom(...serverCommands) },
    { weight: 2, arbitrary: fc.constantFrom(...systemCommands) },
    { weight: 1, arbitrary: fc.constantFrom(...subscriptionCommands) },
    { weight: 1, arbitrary: fc.constantFrom(...storageCommands) },
  ),
  { maxLength: 50, size: 'max' },
);

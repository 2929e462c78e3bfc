import type { SystemOverrides } from '@/native/system-integration';
import type { Settings } from '@/settings/settings-store';
import type { NetworkState } from '@/vpn/engine/vpn-engine';

import {
  connectAndWait,
  SLOW_DELAY_MS,
  type Scenario,
  type ScenarioContext,
  type ScenarioGroup,
} from './scenario';
import { excludeApps } from './settings-scenarios';
import { NETWORKS } from '../fakes/sample-networks';

function createIdleScenario(network: NetworkState): Scenario {
  return ({ fakes, runtime }) => {
    fakes.engine.setNetwork(network);
    return runtime.settings.update({ volunteerNoticeDismissed: true });
  };
}

function enableAutoConnect(
  { fakes, runtime }: ScenarioContext,
  autoConnect: Settings['autoConnect'] = 'publicWifi',
): Promise<void> {
  fakes.engine.permission = 'granted';
  return runtime.settings.update({ autoConnect, vpnPermissionGranted: true });
}

function createAutoConnectScenario(overrides: Partial<SystemOverrides>): Scenario {
  return (context) => {
    context.fakes.system.behavior.overrides = overrides;
    // Screens read the overrides again on another network.
    context.fakes.engine.setNetwork(NETWORKS.mobile);
    return enableAutoConnect(context);
  };
}

export const everydayScenarios: ScenarioGroup = {
  title: 'Everyday protection',

  reset: ({ runtime }) =>
    runtime.settings.update({
      autoConnect: 'off',
      autoConnectOfferDismissed: false,
      blockIPv6: true,
      allowLocalNetwork: false,
    }),

  scenarios: {
    'idle-public-wifi': createIdleScenario(NETWORKS.openWifi),
    'idle-offline': createIdleScenario(NETWORKS.none),
    'idle-wifi-sign-in': createIdleScenario(NETWORKS.captiveWifi),

    'apps-bypass': async (context) => {
      await excludeApps(context, ['Bank', 'Taxi']);
      await connectAndWait(context);
    },

    'all-exceptions': async (context) => {
      const exceptions = { killSwitch: false, blockIPv6: false, allowLocalNetwork: true };
      await context.runtime.settings.update(exceptions);
      await excludeApps(context, ['Bank', 'Taxi']);
      await connectAndWait(context);
    },

    'no-traffic': (context) => {
      context.fakes.engine.traffic.isIdle = true;
      return connectAndWait(context);
    },

    snoozed: async (context) => {
      await connectAndWait(context);
      context.runtime.connection.snooze(5);
    },

    'switching-server': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.behavior.tunnelStartDelayMs = SLOW_DELAY_MS / 2;
      context.runtime.connection.changeServer();
    },

    'no-other-server': async (context) => {
      await connectAndWait(context);
      const { engine } = context.fakes;
      const currentIp = engine.tunnel?.ip;
      engine.behavior.getServerBehavior = (ip) =>
        ip === currentIp ? {} : { probeFailure: 'unreachable' };
      context.runtime.connection.changeServer();
    },

    'auto-connect-offer': (context) => {
      context.fakes.engine.setNetwork(NETWORKS.openWifi);
      return connectAndWait(context);
    },

    'auto-connect-public-wifi': createAutoConnectScenario({}),
    'auto-connect-any-wifi': (context) => enableAutoConnect(context, 'anyWifi'),
    'auto-connect-no-notifications': createAutoConnectScenario({ areNotificationsEnabled: false }),
    'auto-connect-android-11': createAutoConnectScenario({ canDetectOpenWifi: false }),

    'auto-connect-no-consent': ({ fakes, runtime }) => {
      fakes.engine.setNetwork(NETWORKS.openWifi);
      return runtime.settings.update({ autoConnect: 'publicWifi', vpnPermissionGranted: false });
    },

    'auto-connect-other-vpn': (context) => {
      context.fakes.engine.hasOtherVpn = true;
      context.fakes.engine.setNetwork(NETWORKS.openWifi);
      return enableAutoConnect(context);
    },
  },
};

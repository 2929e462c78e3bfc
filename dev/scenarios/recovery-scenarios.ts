import {
  connectAndWait,
  SLOW_DELAY_MS,
  type ScenarioContext,
  type ScenarioGroup,
} from './scenario';
import { NETWORKS } from '../fakes/sample-networks';
import { failCountry } from '../fakes/server-behaviors';

async function dropAllRelays(context: ScenarioContext): Promise<void> {
  await connectAndWait(context);
  context.fakes.engine.behavior.getServerBehavior = () => ({ probeFailure: 'unreachable' });
  context.fakes.engine.dropTunnel();
}

export const recoveryScenarios: ScenarioGroup = {
  title: 'Staying protected',

  reset: ({ runtime }) => runtime.settings.update({ killSwitch: true, autoReconnect: true }),

  scenarios: {
    'relay-drop': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.dropTunnel();
    },

    'all-relays-drop': dropAllRelays,

    'drop-without-kill-switch': async (context) => {
      await context.runtime.settings.update({ killSwitch: false });
      await dropAllRelays(context);
    },

    'drop-without-auto-reconnect': async (context) => {
      await context.runtime.settings.update({ autoReconnect: false });
      await connectAndWait(context);
      context.fakes.engine.dropTunnel();
    },

    'network-lost': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.setNetwork(NETWORKS.none);
    },

    handover: async (context) => {
      await connectAndWait(context);
      context.fakes.engine.setNetwork(NETWORKS.mobile);
    },

    'wifi-sign-in': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.setNetwork(NETWORKS.captiveWifi);
    },

    'wifi-sign-in-on-mobile-data': async (context) => {
      context.fakes.engine.setNetwork(NETWORKS.mobile);
      await connectAndWait(context);
      context.fakes.engine.setNetwork(NETWORKS.mobileWithCaptiveWifi);
    },

    'wifi-sign-in-under-lockdown': async (context) => {
      context.fakes.system.behavior.overrides = { isLockdownEnabled: true };
      await connectAndWait(context);
      context.fakes.engine.setNetwork(NETWORKS.captiveWifi);
    },

    'weak-connection': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.behavior.getServerBehavior = () => ({ probeFailure: 'timeout' });
      context.fakes.engine.setTunnelStalled(true);
    },

    'failed-country-change': async (context) => {
      const { fakes, runtime } = context;
      await connectAndWait(context);
      fakes.engine.behavior.getServerBehavior = failCountry('TH');
      await runtime.connection.selectLocation({ selectedCountry: 'TH', selectedSource: 'free' });
    },

    'always-on-start': ({ fakes, runtime }) => {
      fakes.engine.permission = 'granted';
      fakes.engine.behavior.tunnelStartDelayMs = SLOW_DELAY_MS;
      runtime.connection.restoreSession();
    },

    'another-vpn': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.revokePermission();
    },
  },
};

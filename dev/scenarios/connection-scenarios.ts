import { FASTEST_FREE } from '@/settings/location-selection';
import { waitForState } from '@/storage/wait-for-state';
import { isStable } from '@/vpn/connection-state';

import { premiumScenarios } from './premium-scenarios';
import {
  connectAndWait,
  SLOW_DELAY_MS,
  type ScenarioContext,
  type ScenarioGroup,
} from './scenario';
import { NETWORKS } from '../fakes/sample-networks';
import { failCountry, type ServerBehavior } from '../fakes/server-behaviors';
import { SAMPLE_GATEWAYS } from '../premium/sample-gateways';

function connectToServers(context: ScenarioContext, behavior: ServerBehavior): Promise<void> {
  context.fakes.engine.behavior.getServerBehavior = () => behavior;
  return connectAndWait(context);
}

export const connectionScenarios: ScenarioGroup = {
  title: 'Connecting',

  async reset({ fakes, runtime }) {
    runtime.connection.disconnect();
    fakes.engine.resetBehavior();
    fakes.ipLookup.isAvailable = true;
    await waitForState(runtime.connection.store, isStable);
    await runtime.connection.selectLocation(FASTEST_FREE);
  },

  scenarios: {
    idle: ({ runtime }) => runtime.settings.update({ volunteerNoticeDismissed: true }),

    'first-run': ({ runtime }) => runtime.settings.update({ volunteerNoticeDismissed: false }),

    connected: connectAndWait,

    'slow-probes': (context) => connectToServers(context, { latencyMs: SLOW_DELAY_MS }),

    'awaiting-permission': (context) => {
      context.fakes.engine.behavior.permissionDelayMs = SLOW_DELAY_MS;
      return connectAndWait(context);
    },

    'slow-login': (context) => {
      context.fakes.engine.behavior.tunnelStartDelayMs = SLOW_DELAY_MS;
      return connectAndWait(context);
    },

    'slow-disconnect': async (context) => {
      await connectAndWait(context);
      context.fakes.engine.behavior.endSessionDelayMs = SLOW_DELAY_MS;
      context.runtime.connection.disconnect();
    },

    'permission-denied': (context) => {
      context.fakes.engine.behavior.permissionAnswer = 'notGranted';
      return connectAndWait(context);
    },

    'other-vpn-always-on': (context) => {
      context.fakes.engine.permission = 'otherVpnAlwaysOn';
      return connectAndWait(context);
    },

    'ip-unavailable': (context) => {
      context.fakes.ipLookup.isAvailable = false;
      return connectAndWait(context);
    },

    'no-servers': (context) => connectToServers(context, { probeFailure: 'unreachable' }),

    'no-servers-in-country': async (context) => {
      const { fakes, runtime } = context;
      fakes.engine.behavior.getServerBehavior = failCountry('TH');
      await runtime.connection.selectLocation({ selectedCountry: 'TH', selectedSource: 'free' });
      await connectAndWait(context);
    },

    'invalid-certificates': (context) =>
      connectToServers(context, { probeFailure: 'certificateInvalid' }),

    'no-internet': (context) => {
      context.fakes.engine.setNetwork(NETWORKS.wifiWithoutInternet);
      return connectToServers(context, { probeFailure: 'unreachable' });
    },

    'udp-blocked': async (context) => {
      await premiumScenarios.scenarios['premium-active']?.(context);
      context.fakes.engine.behavior.getServerBehavior = (ip) =>
        SAMPLE_GATEWAYS.some(({ endpoint }) => endpoint.startsWith(`${ip}:`))
          ? { tunnelFailure: 'noTraffic' }
          : {};
      await connectAndWait(context);
    },

    'dns-unreachable': (context) => connectToServers(context, { tunnelFailure: 'noTraffic' }),

    'filtering-dns-unreachable': async (context) => {
      const { fakes, runtime } = context;
      await runtime.settings.update({ blockAds: true });
      fakes.engine.behavior.getServerBehavior = () =>
        runtime.settings.getState().blockAds ? { tunnelFailure: 'noTraffic' } : {};
      await connectAndWait(context);
    },

    'engine-failure': (context) => {
      context.fakes.engine.behavior.canOpenInterface = false;
      return connectAndWait(context);
    },
  },
};

import { waitForState } from '@/storage/wait-for-state';

import { connectAndWait, type ScenarioGroup } from './scenario';
import { NETWORKS } from '../fakes/sample-networks';

export const helpScenarios: ScenarioGroup = {
  title: 'Help',

  // The connection group resets the network and the session.
  reset: () => Promise.resolve(),

  scenarios: {
    'help-activity': async (context) => {
      const { engine } = context.fakes;
      engine.setNetwork(NETWORKS.openWifi);
      await connectAndWait(context);
      await waitForState(context.runtime.connection.store, (state) => !state.isPublicIpPending);
      engine.dropTunnel();
    },
  },
};

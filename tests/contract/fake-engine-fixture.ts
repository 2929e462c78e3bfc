import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import type { EngineFixture, FixtureOptions, RelayFault } from './engine-fixture';
import { FakeVpnEngine } from '../../dev/fakes/fake-vpn-engine';
import { NETWORKS } from '../../dev/fakes/sample-networks';
import type { ServerBehavior } from '../../dev/fakes/server-behaviors';

const RELAY_BEHAVIORS: Record<RelayFault, ServerBehavior> = {
  wrongName: { probeFailure: 'certificateMismatch' },
  expired: { probeFailure: 'certificateInvalid' },
  rejectsLogin: { tunnelFailure: 'loginRejected' },
  assignsNoAddress: { tunnelFailure: 'noAddress' },
  forwardsNothing: { tunnelFailure: 'noTraffic' },
};

export function createFakeEngineFixture(
  clock: Clock,
  { hasConsent = true, isAppInFront = true }: FixtureOptions = {},
): EngineFixture {
  const engine = new FakeVpnEngine(
    clock,
    createStore(() => isAppInFront),
  );
  const behaviorsByIp = new Map<string, ServerBehavior>();
  engine.permission = hasConsent ? 'granted' : 'notGranted';
  engine.behavior.getServerBehavior = (ip) => behaviorsByIp.get(ip)!;

  function addServer(behavior: ServerBehavior) {
    const ip = `198.18.0.${behaviorsByIp.size + 1}`;
    behaviorsByIp.set(ip, behavior);
    return { ip, port: 443 };
  }

  return {
    engine,
    addRelay: async (fault) => ({
      ...addServer(fault ? RELAY_BEHAVIORS[fault] : {}),
      tlsServerName: 'relay.opengw.net',
    }),
    addGateway: async (fault) => ({
      ...addServer(fault ? { tunnelFailure: 'dnsUnanswered' } : {}),
      peer: { privateKey: 'unused', peerPublicKey: 'unused' },
    }),
    async setServerSilent({ ip }, isSilent) {
      behaviorsByIp.set(ip, isSilent ? { probeFailure: 'timeout' } : {});
      engine.setTunnelStalled(isSilent);
    },
    async filterTls({ ip }) {
      behaviorsByIp.set(ip, { probeFailure: 'tlsTimeout' });
    },
    stopRelay: async () => engine.dropTunnel('connectionClosed'),
    sendTraffic: () => sleep(clock, 1_000),
    moveToNetwork: async (name) => engine.setNetwork(NETWORKS[name]),
    async startOtherVpn() {
      engine.hasOtherVpn = true;
      engine.revokePermission();
    },
  };
}

import type { FixtureOptions } from '../../contract/engine-fixture';
import { describeEstablishedTunnelContract } from '../../contract/established-tunnel-contract';
import { createFakeEngineFixture } from '../../contract/fake-engine-fixture';
import { describeSessionContract } from '../../contract/session-contract';
import { describeTunnelStartContract } from '../../contract/tunnel-start-contract';
import { ManualClock } from '../support/manual-clock';

const clock = new ManualClock();
let isClockRunning = true;

/** The contract only awaits results, so time must pass by itself. */
async function runClock() {
  while (isClockRunning) {
    await clock.advanceBy(100);
  }
}

async function createFixture(options?: FixtureOptions) {
  return createFakeEngineFixture(clock, options);
}

beforeAll(() => {
  void runClock();
});

afterAll(() => {
  isClockRunning = false;
});

describeSessionContract(createFixture);
describeTunnelStartContract(createFixture);
describeEstablishedTunnelContract(createFixture);

import { describeEstablishedTunnelContract } from '../contract/established-tunnel-contract';
import { createLinuxEngineFixture } from '../contract/linux-engine-fixture';
import { describeSessionContract } from '../contract/session-contract';
import { describeTunnelStartContract } from '../contract/tunnel-start-contract';

describeSessionContract(createLinuxEngineFixture);
describeTunnelStartContract(createLinuxEngineFixture);
describeEstablishedTunnelContract(createLinuxEngineFixture);

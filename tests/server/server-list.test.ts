import { sql } from 'kysely';

import { generatePublicKey } from './support/api-client';
import { SERVER_ID, setUpOperator } from './support/operator-fixture';
import { recordHeartbeat, removeServer } from '../../server/repositories/servers';
import { waitUntil } from '../network/testbed/wait-until';

const operator = setUpOperator();

async function fetchOfferedServers() {
  const api = await operator.startApi();
  return (await api.listServers(await api.createSubscriber())).body.servers;
}

test('offers the location and probe address of an online server, without its key', async () => {
  await operator.startGateway();

  expect(await fetchOfferedServers()).toEqual([
    {
      id: SERVER_ID,
      countryCode: 'DE',
      city: 'Frankfurt',
      address: '203.0.113.7',
      probePort: 51_820,
    },
  ]);
});

test('omits a server whose agent has never run', async () => {
  await operator.registerServer();

  expect(await fetchOfferedServers()).toEqual([]);
});

test('omits a server whose last heartbeat is 15 s old', async () => {
  const { publicKey } = await operator.registerServer();
  await recordHeartbeat(operator.database, SERVER_ID, publicKey);

  await sql`update servers set online_until = online_until - interval '15 s'`.execute(
    operator.database,
  );

  expect(await fetchOfferedServers()).toEqual([]);
});

test('omits a server as soon as its agent has stopped', async () => {
  const { agent } = await operator.startGateway();

  await agent.stop();

  expect(await fetchOfferedServers()).toEqual([]);
});

test('omits a server whose interface is down', async () => {
  const { wireGuard } = await operator.startGateway();

  wireGuard.isUp = false;
  await waitUntil('the server is offline', async () => !(await operator.isServerOnline()));

  expect(await fetchOfferedServers()).toEqual([]);
});

test('omits a server whose interface has a key other than the registered one', async () => {
  const wireGuard = await operator.registerServer();
  wireGuard.publicKey = generatePublicKey();

  operator.startAgent({ wireGuard });
  await operator.waitForLogLine(`public key ${wireGuard.publicKey}`);

  expect(await fetchOfferedServers()).toEqual([]);
});

test('omits a removed server whose agent still runs', async () => {
  await operator.startGateway();

  await removeServer(operator.database, SERVER_ID);
  await operator.waitForLogLine('No server is registered');

  expect(await fetchOfferedServers()).toEqual([]);
});

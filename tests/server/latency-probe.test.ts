import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import { setUpOperator } from './support/operator-fixture';
import { waitUntil } from '../network/testbed/wait-until';

const operator = setUpOperator();

async function reservePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const releasePort = () => once(server.close(), 'close');
  operator.cleanups.push(releasePort);
  return { port: (server.address() as AddressInfo).port, releasePort };
}

async function findFreePort() {
  const { port, releasePort } = await reservePort();
  await releasePort();
  return port;
}

async function startGatewayOnPort(port: number) {
  const wireGuard = await operator.registerServer();
  wireGuard.listenPort = port;
  const agent = operator.startAgent({ wireGuard, reconcileIntervalMs: 100 });
  await operator.waitForLogLine('is online');
  return { wireGuard, agent };
}

/** Resolves to the received text once the other side closes, or to the error code. */
function probePort(port: number) {
  return text(connect(port, '127.0.0.1')).catch(({ code }) => code);
}

test("accepts and closes a TCP connection on the number of WireGuard's port", async () => {
  const port = await findFreePort();

  await startGatewayOnPort(port);

  expect(await probePort(port)).toBe('');
});

test('stops answering when the agent stops', async () => {
  const port = await findFreePort();
  const { agent } = await startGatewayOnPort(port);

  await agent.stop();

  expect(await probePort(port)).toBe('ECONNREFUSED');
});

test("follows a change of WireGuard's port", async () => {
  const { wireGuard } = await startGatewayOnPort(await findFreePort());

  wireGuard.listenPort = await findFreePort();

  await waitUntil(
    'the new port answers',
    async () => (await probePort(wireGuard.listenPort)) === '',
  );
});

test('warns and stays online when another program has the port', async () => {
  const { port } = await reservePort();

  await startGatewayOnPort(port);

  expect(operator.logLines).toEqual([
    expect.stringContaining('Latency probes are not answered: listen EADDRINUSE'),
    expect.stringContaining('is online'),
  ]);
});

test('starts answering once the other program has released the port', async () => {
  const { port, releasePort } = await reservePort();
  await startGatewayOnPort(port);

  await releasePort();

  await waitUntil('the port answers', async () => (await probePort(port)) === '');
});

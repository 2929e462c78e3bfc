import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { matchError } from './support/api-client';
import { setUpOperator, type TestApi } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';
import { waitUntil } from '../network/testbed/wait-until';

const MAX_SATURATED_REQUESTS_PER_SECOND = 10;
const EXCESS_REQUEST_COUNT = 10 * MAX_SATURATED_REQUESTS_PER_SECOND;

const operator = setUpOperator();

/** Blocks the event loop for several of the API's utilization samples, then sends the requests. */
async function sendSaturatedRequests(api: TestApi, requestCount: number) {
  for (let sampleIndex = 0; sampleIndex < 4; sampleIndex += 1) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 120);
    await yieldToEventLoop();
  }
  return runConcurrently(requestCount, () => api.sendRequest({ url: '/health' }));
}

describe('with the event loop saturated', () => {
  let api: TestApi;

  beforeEach(async () => {
    api = await operator.startApi({
      maxSaturatedRequestsPerSecond: MAX_SATURATED_REQUESTS_PER_SECOND,
    });
  });

  test('answers excess requests with 503', async () => {
    const responses = await sendSaturatedRequests(api, EXCESS_REQUEST_COUNT);

    expect(responses).toContainEqual(matchError(503, 'overloaded'));
  });

  test('serves ordinary traffic', async () => {
    const responses = await sendSaturatedRequests(api, MAX_SATURATED_REQUESTS_PER_SECOND);

    expect(responses.filter(({ statusCode }) => statusCode !== 200)).toEqual([]);
  });

  test('logs the overload', async () => {
    await sendSaturatedRequests(api, EXCESS_REQUEST_COUNT);

    expect(operator.logLines).toContainEqual(expect.stringContaining('saturated'));
  });

  test('serves requests again after the load has ended', async () => {
    await sendSaturatedRequests(api, EXCESS_REQUEST_COUNT);

    await waitUntil(
      '/health returns 200',
      async () => (await api.sendRequest({ url: '/health' })).statusCode === 200,
    );
  });
});

// Node's defaults take 60 to 90 s, and so exceed this test's timeout.
test.each([
  ['before its first byte', ''],
  ['in its headers', 'POST /v1/subscription/verify HTTP/1.1\r\nHost: api\r\n'],
  [
    'in its body',
    'POST /v1/subscription/verify HTTP/1.1\r\nHost: api\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
  ],
])(
  'ends a request that stalls %s with 408',
  async (_description, partialRequest) => {
    const api = await operator.startApi({ requestTimeoutMs: 300 });
    const { hostname, port } = new URL(await api.listenOnLoopback());
    const socket = connect(Number(port), hostname);

    socket.write(partialRequest);

    expect(await text(socket)).toMatch(/^HTTP\/1.1 408 /);
  },
  25_000,
);

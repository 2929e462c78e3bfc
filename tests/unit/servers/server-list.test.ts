import { createServerList } from '@/servers/server-list';
import { getUsableServers } from '@/servers/server-list-cache';

import { MemoryStorage } from '../../../dev/fakes/memory-storage';
import { formatRelayList } from '../../../dev/fakes/relay-list-csv';
import { ManualClock } from '../support/manual-clock';
import { createRelayRow, createServer } from '../support/relay-fixtures';

const SERVER = createServer();

async function createFetchedList() {
  const fetchCsv = jest.fn(async () => formatRelayList([createRelayRow()]));
  const dependencies = {
    relayListClient: { fetchCsv },
    storage: new MemoryStorage(),
    clock: new ManualClock(),
  };
  const serverList = createServerList(dependencies);
  await serverList.refresh();
  return { serverList, fetchCsv, dependencies };
}

test('the list survives a restart', async () => {
  const { dependencies } = await createFetchedList();
  const restartedList = createServerList(dependencies);

  await restartedList.load();

  expect(restartedList.cache.getState().servers).toEqual([SERVER]);
});

test.each([
  ['an HTML page', '<html>Service Unavailable</html>'],
  ['an error text', 'Please retry later'],
  ['a list with no relays', formatRelayList([])],
])('%s is a failed fetch that keeps the cache', async (_description, responseText) => {
  const { serverList, fetchCsv } = await createFetchedList();
  const previousCache = serverList.cache.getState();
  fetchCsv.mockResolvedValue(responseText);

  await serverList.refresh();

  expect(serverList.refreshState.getState().hasRefreshFailed).toBe(true);
  expect(serverList.cache.getState()).toBe(previousCache);
});

test('concurrent refreshes share one fetch', async () => {
  const { serverList, fetchCsv } = await createFetchedList();
  fetchCsv.mockClear();

  await Promise.all([serverList.refresh(), serverList.refresh()]);

  expect(fetchCsv).toHaveBeenCalledTimes(1);
});

test('a failure sets failedUntil 30 minutes ahead', async () => {
  const { serverList } = await createFetchedList();

  serverList.recordFailure(SERVER.id);

  expect(serverList.cache.getState().servers[0]?.failedUntil).toBe('2027-01-01T00:30:00.000Z');
});

test('failedUntil survives a refresh', async () => {
  const { serverList } = await createFetchedList();
  serverList.recordFailure(SERVER.id);

  await serverList.refresh();

  expect(serverList.cache.getState().servers[0]?.failedUntil).toBe('2027-01-01T00:30:00.000Z');
});

test('a list dated days ahead of the clock is not usable', () => {
  const cache = { fetchedAt: '2027-01-05T00:00:00Z', servers: [SERVER] };

  expect(getUsableServers(cache, Date.parse('2027-01-01T00:00:00Z'))).toEqual([]);
});

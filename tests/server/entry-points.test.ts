import { spawnSync } from 'node:child_process';

import { startApiProcess } from './support/api-process';
import { runConcurrently } from './support/run-concurrently';
import { createEmptyDatabase, type TemporaryDatabase } from './support/temporary-database';
import { withDatabase } from '../../server/database/connection';
import { migrateDatabase } from '../../server/database/migrate';
import { listServers } from '../../server/repositories/servers';

jest.setTimeout(90_000);

function runEntryPoint(commandLine: string, variables: Record<string, string> = {}) {
  const [name, ...args] = commandLine.split(' ');
  return spawnSync(process.execPath, ['--import', 'tsx', `server/${name}/main.ts`, ...args], {
    env: { NODE_ENV: 'production', ...variables },
    encoding: 'utf8',
    timeout: 60_000,
  });
}

test.each([
  ['api', 'DATABASE_URL is not set; TERN_ENTITLEMENT_SECRET is not set'],
  ['gateway', 'DATABASE_URL is not set; TERN_SERVER_ID is not set'],
  ['admin server list', 'DATABASE_URL is not set'],
])('%s exits and names its missing variables', (commandLine, expectedMessage) => {
  expect(runEntryPoint(commandLine)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('gateway refuses an interface that the nftables rules do not match', () => {
  const { stderr } = runEntryPoint('gateway', { TERN_WIREGUARD_INTERFACE: 'wg0' });

  expect(stderr).toContain('TERN_WIREGUARD_INTERFACE');
});

describe('on an empty database', () => {
  let database: TemporaryDatabase;

  beforeEach(async () => {
    database = await createEmptyDatabase();
  });

  afterEach(() => database.drop());

  test('admin prints only JSON', () => {
    const { stdout } = runEntryPoint('admin subscription issue --days 30', {
      DATABASE_URL: database.url,
    });

    expect(JSON.parse(stdout)).toMatchObject({ status: 'active' });
  });

  test('api creates the tables', async () => {
    await (await startApiProcess(database.url)).stop();

    expect(await withDatabase(database.url, listServers)).toEqual([]);
  });

  test('api exits with status 0 on SIGTERM', async () => {
    const api = await startApiProcess(database.url);

    expect(await api.stop()).toBe(0);
  });

  test('concurrent migrations all succeed', async () => {
    await runConcurrently(5, () => migrateDatabase(database.url));

    expect(await withDatabase(database.url, listServers)).toEqual([]);
  });
});

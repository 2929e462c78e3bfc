import { getRemainingDays, runAdminCommand } from './support/admin-client';
import { generatePublicKey } from './support/api-client';
import { SERVER_ID, setUpOperator } from './support/operator-fixture';

const PUBLIC_KEY = generatePublicKey();

const operator = setUpOperator();
const runAdmin = (...args: string[]) => runAdminCommand(operator.database, args);

describe('subscription', () => {
  const runCommand = (...args: string[]) => runAdmin('subscription', ...args);

  test('issue prints a grouped activation code without ambiguous characters', async () => {
    const { purchaseToken } = await runCommand('issue');

    expect(purchaseToken).toMatch(/^[2-9A-HJKMNP-TV-Z]{4}(-[2-9A-HJKMNP-TV-Z]{4}){4}$/);
  });

  test('issue without a period creates a pending subscription', async () => {
    expect(await runCommand('issue')).toMatchObject({ status: 'pending', expiresAt: null });
  });

  test('issue --days counts from now', async () => {
    expect(getRemainingDays(await runCommand('issue', '--days', '30'))).toBeCloseTo(30);
  });

  test('extend --days adds to the remaining period', async () => {
    const { id } = await runCommand('issue', '--days', '30');

    expect(getRemainingDays(await runCommand('extend', id, '--days', '7'))).toBeCloseTo(37);
  });

  test('extend --days counts from now after expiry', async () => {
    const { id } = await runCommand('issue', '--days', '30');
    await operator.expireSubscriptions();

    expect(getRemainingDays(await runCommand('extend', id, '--days', '7'))).toBeCloseTo(7);
  });

  test('extend --until honors the time zone offset', async () => {
    const { id } = await runCommand('issue');

    const { expiresAt } = await runCommand('extend', id, '--until', '2099-01-01T09:00:00+09:00');

    expect(expiresAt).toBe('2099-01-01T00:00:00.000Z');
  });

  test('extend --until never shortens the period', async () => {
    const { id, expiresAt } = await runCommand('issue', '--until', '2099-01-01T00:00:00Z');

    expect(await runCommand('extend', id, '--until', '2098-01-01T00:00:00Z')).toMatchObject({
      expiresAt,
    });
  });

  test('extend refuses a revoked subscription', async () => {
    const { id } = await runCommand('issue');
    await runCommand('revoke', id);

    await expect(runCommand('extend', id, '--days', '7')).rejects.toThrow('is revoked');
  });

  test('revoke accepts an activation code as a subscriber types it', async () => {
    const { id, purchaseToken } = await runCommand('issue', '--days', '30');

    await runCommand('revoke', purchaseToken.toLowerCase().replaceAll('-', ' '));

    expect(await runCommand('show', id)).toMatchObject({ status: 'revoked' });
  });

  test.each([
    ['issue --days 0', 'must be an integer'],
    ['issue --days 1.5', 'must be an integer'],
    ['issue --days 99999999', 'must be an integer'],
    ['issue --until tomorrow', 'must be an ISO 8601 time'],
    ['issue --until 2099-02-30T00:00:00Z', 'must be an ISO 8601 time'],
    ['issue --until 2020-01-01T00:00:00Z', 'must be in the future'],
    ['issue --days 1 --until 2099-01-01T00:00:00Z', 'cannot be used with'],
    ['extend UNKNOWN-TOKEN', '--days or --until'],
    ['revoke UNKNOWN-TOKEN', 'No subscription has this purchase token'],
    ['issue --reference=', 'must be one line'],
    ['list --status paid', 'must be one of pending, active, expired, revoked'],
    ['revoke 42', 'a subscription id or a purchase token'],
  ])('%s fails with "%s"', async (commandLine, expectedMessage) => {
    await expect(runCommand(...commandLine.split(' '))).rejects.toThrow(expectedMessage);
  });
});

describe('server', () => {
  function runAddCommand(id: string, ...overrides: string[]) {
    const options = `--country DE --city Frankfurt --endpoint 203.0.113.7:51820 --public-key ${PUBLIC_KEY}`;
    return runAdmin('server', 'add', id, ...options.split(' '), ...overrides);
  }

  test('add stores the server with its input normalized', async () => {
    await runAddCommand(
      'BR-SAO-1',
      '--country',
      'br',
      '--city',
      ' Sa\u0303o Paulo ',
      '--public-key',
      `${PUBLIC_KEY}\r\n`,
    );

    expect(await runAdmin('server', 'list')).toEqual([
      {
        id: 'br-sao-1',
        countryCode: 'BR',
        city: 'São Paulo',
        endpoint: '203.0.113.7:51820',
        publicKey: PUBLIC_KEY,
        isOnline: false,
      },
    ]);
  });

  test('add refuses an existing id', async () => {
    await runAddCommand(SERVER_ID);

    await expect(runAddCommand(SERVER_ID)).rejects.toThrow('already exists');
  });

  test.each([
    ['--country', 'UK'],
    ['--city', ' '],
    ['--endpoint', 'vpn.example.com:51820'],
    ['--endpoint', '203.0.113.256:51820'],
    ['--endpoint', '203.0.113.7:65536'],
    ['--endpoint', '203.0.113.7'],
    ['--public-key', 'c2hvcnQ='],
  ])('add refuses %s %j', async (optionName, value) => {
    await expect(runAddCommand(SERVER_ID, optionName, value)).rejects.toThrow(optionName);
  });

  test('list shows a server with a running agent as online', async () => {
    await operator.startGateway();

    expect(await runAdmin('server', 'list')).toMatchObject([{ id: SERVER_ID, isOnline: true }]);
  });

  test('remove deletes only the named server', async () => {
    await runAddCommand('de-fra-1');
    await runAddCommand('de-fra-2');

    await runAdmin('server', 'remove', 'de-fra-1');

    expect(await runAdmin('server', 'list')).toMatchObject([{ id: 'de-fra-2' }]);
  });

  test('remove refuses an unknown id', async () => {
    await expect(runAdmin('server', 'remove', 'at-vie-1')).rejects.toThrow('at-vie-1');
  });
});

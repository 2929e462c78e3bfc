import { getRemainingDays, runAdminCommand } from './support/admin-client';
import { setUpOperator } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';

const operator = setUpOperator();

function runCommand(commandLine: string) {
  return runAdminCommand(operator.database, ['subscription', ...commandLine.split(' ')]);
}

test('a repeated issue prints the same subscription without its token', async () => {
  const subscription = await runCommand('issue --days 30 --reference pi_1');

  expect(await runCommand('issue --days 30 --reference pi_1')).toEqual({
    ...subscription,
    purchaseToken: null,
  });
});

test('concurrent issues with one reference create one subscription', async () => {
  await runConcurrently(8, () => runCommand('issue --days 30 --reference pi_1'));

  expect(await runCommand('list')).toHaveLength(1);
});

test('concurrent extends with one reference add the period once', async () => {
  const { id } = await runCommand('issue --days 30');

  await runConcurrently(8, () => runCommand(`extend ${id} --days 7 --reference pi_1`));

  expect(getRemainingDays(await runCommand(`show ${id}`))).toBeCloseTo(37);
});

test('concurrent extends with different references add every period', async () => {
  const { id } = await runCommand('issue --days 30');

  await runConcurrently(8, (index) => runCommand(`extend ${id} --days 1 --reference pi_${index}`));

  expect(getRemainingDays(await runCommand(`show ${id}`))).toBeCloseTo(38);
});

test('the reference that issued a pending subscription activates it on settlement', async () => {
  const { id } = await runCommand('issue --reference pi_1');

  const subscription = await runCommand(`extend ${id} --days 30 --reference pi_1`);

  expect(getRemainingDays(subscription)).toBeCloseTo(30);
});

test('the reference that paid for the issue adds no second period', async () => {
  const { id } = await runCommand('issue --days 30 --reference pi_1');

  const subscription = await runCommand(`extend ${id} --days 30 --reference pi_1`);

  expect(getRemainingDays(subscription)).toBeCloseTo(30);
});

test("extend refuses another subscription's reference", async () => {
  const paidSubscription = await runCommand('issue --days 30 --reference pi_1');
  const { id } = await runCommand('issue');

  await expect(runCommand(`extend ${id} --days 30 --reference pi_1`)).rejects.toThrow(
    `belongs to subscription ${paidSubscription.id}`,
  );
});

test('a reference stays usable after a failed extend', async () => {
  const { id } = await runCommand('issue');
  await runCommand(`revoke ${id}`);
  await expect(runCommand(`extend ${id} --days 30 --reference pi_1`)).rejects.toThrow('is revoked');

  expect(await runCommand('issue --days 30 --reference pi_1')).toMatchObject({ status: 'active' });
});

test("extend with the app's renewal reference renews the same purchase token", async () => {
  const api = await operator.startApi();
  const device = await api.createSubscriber();
  await operator.expireSubscriptions();
  const { renewalReference } = (await api.verifyPurchase(device)).body;

  await runCommand(`extend ${renewalReference} --days 30 --reference pi_1`);

  expect((await api.verifyPurchase(device)).body.status).toBe('active');
});

test('the renewal reference is not accepted as a purchase token', async () => {
  const api = await operator.startApi();
  const { body } = await api.verifyPurchase(await api.createSubscriber());

  const response = await api.verifyPurchase({ purchaseToken: body.renewalReference });

  expect(response.statusCode).toBe(403);
});

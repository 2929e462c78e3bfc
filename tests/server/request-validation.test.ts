import { matchError } from './support/api-client';
import { setUpOperator } from './support/operator-fixture';

const operator = setUpOperator();

test.each(['{"deviceId":', '', 'null', '[]', '{"__proto__":{}}'])(
  'rejects the body %j',
  async (payload) => {
    const api = await operator.startApi();

    const response = await api.verifyPurchase(
      {},
      { payload, headers: { 'content-type': 'application/json' } },
    );

    expect(response).toEqual(matchError(400, 'invalidRequest'));
  },
);

test.each([
  ['deviceId', { deviceId: 'phone', purchaseToken: '7K2M-9QXD' }],
  ['purchaseToken', { purchaseToken: undefined }],
  ['purchaseToken', { purchaseToken: "7K2M'...\u0000" }],
])('names the invalid field %s in %j', async (fieldName, device) => {
  const api = await operator.startApi();

  expect(await api.verifyPurchase(device)).toEqual(matchError(400, 'invalidRequest', fieldName));
});

test.each([
  ['31 bytes', Buffer.alloc(31, 1).toString('base64')],
  ['hexadecimal', Buffer.alloc(32, 1).toString('hex')],
  ['non-canonical base64', `${'B'.repeat(43)}=`],
])('rejects a public key that is %s', async (_description, publicKey) => {
  const api = await operator.startApi();
  const device = await api.createSubscriber({ publicKey });

  expect(await api.requestPeer(device)).toEqual(matchError(400, 'invalidRequest', 'publicKey'));
});

test('rejects an oversized body', async () => {
  const api = await operator.startApi();

  const response = await api.verifyPurchase({ purchaseToken: 'A'.repeat(5_000) });

  expect(response).toEqual(matchError(413, 'bodyTooLarge'));
});

test('rejects a content type other than JSON', async () => {
  const api = await operator.startApi();

  const response = await api.verifyPurchase(
    {},
    { payload: '{}', headers: { 'content-type': 'text/plain' } },
  );

  expect(response).toEqual(matchError(415, 'unsupportedMediaType'));
});

test('responds to an unknown route with the shared error body', async () => {
  const api = await operator.startApi();

  expect(await api.sendRequest({ url: '/v2/servers' })).toEqual(matchError(404, 'routeNotFound'));
});

test('responds to a malformed URL with the shared error body', async () => {
  const api = await operator.startApi();

  expect(await api.sendRequest({ url: '/v1/%E0' })).toEqual(matchError(400, 'invalidRequest'));
});

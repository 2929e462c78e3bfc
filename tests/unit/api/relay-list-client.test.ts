import { create, type AxiosProgressEvent } from 'axios';

import { createRelayListClient, MAX_RELAY_LIST_BYTES } from '@/api/relay-list-client';

function fetchListWithProgress(progress: Pick<AxiosProgressEvent, 'loaded' | 'total'>) {
  const httpClient = create({
    async adapter(config) {
      config.onDownloadProgress?.({ ...progress, bytes: 1, lengthComputable: 'total' in progress });
      return { status: 200, statusText: 'OK', data: 'list', headers: {}, config };
    },
  });
  return createRelayListClient(httpClient, 'https://relays.tern.example').fetchCsv();
}

test('returns a list of up to 16 MB', async () => {
  await expect(fetchListWithProgress({ loaded: MAX_RELAY_LIST_BYTES })).resolves.toBe('list');
});

test.each([{ loaded: MAX_RELAY_LIST_BYTES + 1 }, { loaded: 1, total: MAX_RELAY_LIST_BYTES + 1 }])(
  'aborts a download at progress %j',
  async (progress) => {
    await expect(fetchListWithProgress(progress)).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  },
);

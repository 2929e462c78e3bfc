import { create } from 'axios';

import { createIpLookup } from '@/api/ip-lookup';

function getPublicIpFromReply(data: string) {
  const httpClient = create({
    adapter: async (config) => ({ status: 200, statusText: 'OK', data, headers: {}, config }),
  });
  return createIpLookup('https://ip.tern.example', httpClient).getPublicIp();
}

test.each(['203.0.113.7', '203.0.113.7\r\n', ' 203.0.113.7 '])('reads %j', async (reply) => {
  await expect(getPublicIpFromReply(reply)).resolves.toBe('203.0.113.7');
});

test.each(['', '<html>Sign in to Wi-Fi</html>', '203.0.113'])('rejects %j', async (reply) => {
  await expect(getPublicIpFromReply(reply)).rejects.toThrow('Invalid ip');
});

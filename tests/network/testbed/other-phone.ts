import { AppProcess } from './app-process';
import { Client } from './client';
import { Host } from './host';
import { Router } from './router';
import type { Testbed } from './testbed';

/** Starts the app on another phone. Every phone has the same addresses, so it gets its own NAT. */
export async function addPhone(testbed: Testbed): Promise<{ app: AppProcess; client: Client }> {
  const { host } = await testbed.addServerHost();
  const router = await Router.create(host);
  await host.runScript(`
    # This router reaches the testbed's backbone through eth0.
    ip link delete backbone
    nft 'table ip nat {
      chain postrouting { type nat hook postrouting priority srcnat; oifname eth0 masquerade; }
    }'
  `);
  const client = await Client.create(
    await Host.create(),
    router,
    testbed.authority.rootCertificate,
  );
  const app = new AppProcess(client);
  app.start();
  return { app, client };
}

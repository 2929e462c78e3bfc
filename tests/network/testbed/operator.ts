import { randomBytes } from 'node:crypto';

import { OPERATOR_API_PORT, STANDARD_DNS_IP } from './addresses';
import { registerCleanup } from './cleanups';
import type { Host } from './host';
import { getNodeCommand, killChild, readOutput, REPOSITORY_ROOT, spawnChild } from './processes';
import type { Testbed } from './testbed';
import { waitUntil } from './wait-until';
import { startWireGuardDevice, WIREGUARD_DEVICE, WIREGUARD_PORT } from './wireguard-device';
import { withDatabase } from '../../../server/database/connection';
import { listServers } from '../../../server/repositories/servers';
import { startDatabaseProxy } from '../../server/support/database-proxy';
import { createTemporaryDatabase } from '../../server/support/temporary-database';

/** The production API, admin CLI and gateway agents, on a temporary database. */
export class Operator {
  private constructor(
    private readonly testbed: Testbed,
    readonly databaseUrl: string,
  ) {}

  static async start(testbed: Testbed): Promise<Operator> {
    const database = await createTemporaryDatabase();
    registerCleanup(database.drop);
    const operator = new Operator(testbed, database.url);
    await operator.startService(testbed.services.host, 'server/api/main.ts', {
      PORT: String(OPERATOR_API_PORT),
      TERN_ENTITLEMENT_SECRET: randomBytes(32).toString('hex'),
      TERN_TUNNEL_DNS: STANDARD_DNS_IP,
    });
    await testbed.services.host.waitForListener(OPERATOR_API_PORT);
    return operator;
  }

  /** Returns the purchase token. */
  async issueSubscription(): Promise<string> {
    return JSON.parse(await this.runAdminCli('subscription', 'issue', '--days=30')).purchaseToken;
  }

  async extendSubscription(purchaseToken: string): Promise<void> {
    await this.runAdminCli('subscription', 'extend', purchaseToken, '--days=30');
  }

  /** The admin CLI cannot shorten a subscription. */
  async expireSubscriptions(): Promise<void> {
    await withDatabase(this.databaseUrl, (database) =>
      database.updateTable('subscriptions').set({ expires_at: new Date() }).execute(),
    );
  }

  async revokeSubscription(purchaseToken: string): Promise<void> {
    await this.runAdminCli('subscription', 'revoke', purchaseToken);
  }

  /** Sets up a gateway in Germany as docs/operator.md describes. */
  async addGateway(serverId: string): Promise<{ host: Host; ip: string }> {
    const { host, ip } = await this.testbed.addServerHost();
    const publicKey = await startWireGuardDevice(host);
    await host.runScript(`
      ip address add 100.80.0.1/12 dev ${WIREGUARD_DEVICE}
      sysctl -q net.ipv4.ip_forward=1
      nft -f server/gateway/nftables.conf
    `);
    await this.runAdminCli(
      ...['server', 'add', serverId, '--country=DE', '--city=Frankfurt'],
      ...[`--endpoint=${ip}:${WIREGUARD_PORT}`, `--public-key=${publicKey}`],
    );
    await this.startService(host, 'server/gateway/main.ts', { TERN_SERVER_ID: serverId });
    await withDatabase(this.databaseUrl, (database) =>
      waitUntil(`gateway ${serverId} is online`, async () =>
        (await listServers(database)).some((server) => server.id === serverId && server.isOnline),
      ),
    );
    return { host, ip };
  }

  private runAdminCli(...args: string[]): Promise<string> {
    const env = { ...process.env, DATABASE_URL: this.databaseUrl };
    const command = getNodeCommand('server/admin/main.ts', ...args);
    return readOutput(spawnChild(command, { cwd: REPOSITORY_ROOT, env }));
  }

  /** A host has no route to PostgreSQL, so the service reaches it through a Unix socket. */
  private async startService(host: Host, scriptPath: string, variables: Record<string, string>) {
    await host.runScript('mkdir /run/postgresql');
    const socketDirectory = host.getExternalPath('/run/postgresql');
    const proxy = await startDatabaseProxy(this.databaseUrl, socketDirectory);
    registerCleanup(proxy.close);
    const command = getNodeCommand(scriptPath);
    const service = host.startDaemon(command, { ...variables, DATABASE_URL: proxy.url });
    registerCleanup(() => killChild(service));
  }
}

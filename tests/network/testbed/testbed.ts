import type { Settings } from '@/settings/settings-store';

import { getVpnServerIp, RELAY_LIST_HOST_NAME, RELAY_LIST_IP } from './addresses';
import { AppProcess } from './app-process';
import { CertificateAuthority, type RelayCertificateKind } from './certificates';
import { Client } from './client';
import { Host } from './host';
import { InternetServices } from './internet-services';
import { Relay, type RelayFault, type RelayListing } from './relay';
import { Router } from './router';
import type { RelayMode } from './softether-config';
import { WAIT_TIMEOUT_MS } from './wait-until';
import type { PhoneState } from '../app/phone-state';

export interface TestbedOptions {
  phone?: Partial<PhoneState>;
  settings?: Partial<Settings>;
}

interface RelayOptions {
  countryCode?: string;
  port?: number;
  certificate?: RelayCertificateKind;
  mode?: RelayMode;
  fault?: RelayFault;
}

/** Android preloads them. On a busy machine, a JVM's first handshake can outlast the probe timeout. */
export async function preloadTlsClasses(app: AppProcess): Promise<void> {
  const webServer = { ip: RELAY_LIST_IP, port: 443, tlsServerName: RELAY_LIST_HOST_NAME };
  await app.sendCommand('probeRelay', webServer, WAIT_TIMEOUT_MS);
}

/**
 * A closed network with the app on its client. `runCleanups` removes it.
 *
 *     client ── wifi ──────┐          ┌── services: DNS, relay list, IP echo, operator API
 *                          ├─ router ─┼── relays
 *     client ── cellular ──┘          └── gateways
 */
export class Testbed {
  private readonly listings: RelayListing[] = [];
  private serverCount = 0;

  private constructor(
    readonly router: Router,
    readonly authority: CertificateAuthority,
    readonly services: InternetServices,
    readonly client: Client,
    readonly app: AppProcess,
  ) {}

  /** Builds the network, and leaves the app's process stopped. */
  static async create(): Promise<Testbed> {
    const router = await Router.create(await Host.create());
    const authority = await CertificateAuthority.create(router.host);
    const client = await Client.create(await Host.create(), router, authority.rootCertificate);
    const services = await InternetServices.create(await Host.create(), router, authority);
    return new Testbed(router, authority, services, client, new AppProcess(client));
  }

  static async start({ settings = {}, phone = {} }: TestbedOptions = {}): Promise<Testbed> {
    const testbed = await Testbed.create();
    const { app, client } = testbed;
    await client.updateState(phone);
    app.start();
    await app.sendCommand('updateSettings', settings);
    await preloadTlsClasses(app);
    return testbed;
  }

  async addServerHost(): Promise<{ host: Host; ip: string }> {
    const ip = getVpnServerIp(this.serverCount++);
    const host = await Host.create();
    await this.router.attachServer(host, ip);
    return { host, ip };
  }

  /** Starts a relay and appends it to the relay list. */
  async addRelay(options: RelayOptions = {}): Promise<Relay> {
    const { certificate = 'valid', mode = 'bridged', fault } = options;
    const { host, ip } = await this.addServerHost();
    const relay = new Relay(host, await this.addListing(ip, options));
    await relay.configure(await this.authority.issueRelayCredentials(certificate), mode, fault);
    await relay.start();
    return relay;
  }

  /** Appends relays to the list whose addresses never answer. */
  async addDeadRelays(relayCount: number): Promise<void> {
    for (let index = 0; index < relayCount; index += 1) {
      const ip = getVpnServerIp(this.serverCount++);
      await this.router.addBlackHole(ip);
      await this.addListing(ip, {});
    }
  }

  /** Starts two relays and connects. The app chooses whichever answers its probe first. */
  async connectWithSpareRelay(): Promise<{ activeRelay: Relay; spareRelay: Relay }> {
    const firstRelay = await this.addRelay();
    const secondRelay = await this.addRelay();
    const { publicIp } = await this.app.connect();
    return publicIp === firstRelay.ip
      ? { activeRelay: firstRelay, spareRelay: secondRelay }
      : { activeRelay: secondRelay, spareRelay: firstRelay };
  }

  private async addListing(ip: string, { countryCode = 'JP', port = 443 }): Promise<RelayListing> {
    const listing = { hostName: `relay-${this.listings.length}`, ip, port, countryCode };
    this.listings.push(listing);
    await this.services.publishRelayList(this.listings);
    return listing;
  }
}

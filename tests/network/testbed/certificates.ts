import { X509Certificate } from 'node:crypto';

import type { Host } from './host';
import { waitUntil } from './wait-until';

const RELAY_NAME_PATTERN = '*.opengw.net';

export type RelayCertificateKind = 'valid' | 'wrongName' | 'expired' | 'selfSigned';

/** Both values are PEM text. */
export interface Credentials {
  certificate: string;
  privateKey: string;
}

/** A test CA whose files live in the /run of `host`. All its leaf certificates share one key. */
export class CertificateAuthority {
  private constructor(
    private readonly host: Host,
    readonly rootCertificate: string,
    private readonly leafPrivateKey: string,
  ) {}

  static async create(host: Host): Promise<CertificateAuthority> {
    const [rootCertificate, leafPrivateKey] = await Promise.all([
      host.runScript(`
        openssl req -x509 -newkey rsa:2048 -noenc -subj '/CN=Tern test CA' -days 2 \
          -keyout /run/ca.key -out /run/ca.pem
        cat /run/ca.pem
      `),
      host.runScript('openssl genrsa -out /run/leaf.key 2048; cat /run/leaf.key'),
    ]);
    return new CertificateAuthority(host, rootCertificate, leafPrivateKey);
  }

  async issueCredentials(
    dnsName: string,
    { validityDays = 2, isSelfSigned = false } = {},
  ): Promise<Credentials> {
    const signer = isSelfSigned ? '-key /run/leaf.key' : '-CA /run/ca.pem -CAkey /run/ca.key';
    const certificate = await this.host.runScript(`
      openssl req -new -key /run/leaf.key -subj '/CN=${dnsName}' \
        -addext 'subjectAltName=DNS:${dnsName}' |
        openssl x509 -req -copy_extensions copy -days ${validityDays} ${signer}
    `);
    return { certificate, privateKey: this.leafPrivateKey };
  }

  async issueRelayCredentials(kind: RelayCertificateKind): Promise<Credentials> {
    switch (kind) {
      case 'valid':
        return this.issueCredentials(RELAY_NAME_PATTERN);
      case 'wrongName':
        return this.issueCredentials('relay.example.test');
      case 'selfSigned':
        return this.issueCredentials(RELAY_NAME_PATTERN, { isSelfSigned: true });
      case 'expired': {
        const credentials = await this.issueCredentials(RELAY_NAME_PATTERN, { validityDays: 0 });
        const lastValidSecondMs = Date.parse(new X509Certificate(credentials.certificate).validTo);
        await waitUntil('the certificate has expired', () => Date.now() > lastValidSecondMs + 1000);
        return credentials;
      }
    }
  }
}

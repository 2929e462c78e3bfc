import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import type { Host } from './host';
import { waitUntil } from './wait-until';

const RELAY_NAME_PATTERN = '*.opengw.net';

function generatePrivateKey(): string {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

// The testbeds of one process share their keys, because generating one is slow.
const ROOT_PRIVATE_KEY = generatePrivateKey();
const LEAF_PRIVATE_KEY = generatePrivateKey();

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
  ) {}

  static async create(host: Host): Promise<CertificateAuthority> {
    await host.writeFile('/run/ca.key', ROOT_PRIVATE_KEY);
    await host.writeFile('/run/leaf.key', LEAF_PRIVATE_KEY);
    const rootCertificate = await host.runScript(
      `openssl req -x509 -key /run/ca.key -subj '/CN=Tern test CA' -days 2 | tee /run/ca.pem`,
    );
    return new CertificateAuthority(host, rootCertificate);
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
    return { certificate, privateKey: LEAF_PRIVATE_KEY };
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

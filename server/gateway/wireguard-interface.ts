import { execFile } from 'node:child_process';

/** Allowed IPs by public key. Null removes the peer. */
export type PeerChanges = Map<string, string | null>;

/** Allowed IPs by public key. */
export type InterfacePeers = Map<string, string>;

export interface InterfaceConfig {
  publicKey: string;
  listenPort: number;
  peers: InterfacePeers;
}

export interface WireGuardInterface {
  /** The index changes when the interface is recreated. Fails while it is missing or down. */
  readIndex(): Promise<number>;
  /** Takes time in proportion to the peer count, as every `wg show` does. */
  readConfig(): Promise<InterfaceConfig>;
  applyChanges(changes: PeerChanges): Promise<void>;
}

export const WIREGUARD_GO_MAX_PEER_COUNT = 65_536;

const COMMAND_TIMEOUT_MS = 30_000;
// Keeps the arguments of one command near 100 kB, well below ARG_MAX.
const PEERS_PER_COMMAND = 1_000;

function runCommand(command: string, args: string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    const options = { timeout: COMMAND_TIMEOUT_MS, maxBuffer: Infinity };
    execFile(command, args, options, (error, stdout, stderr) => {
      if (error) {
        // error.message repeats the arguments, which would put subscribers' keys in the log.
        reject(new Error(`${command} failed: ${stderr.trim() || error.code || error.signal}`));
      } else {
        resolve(stdout.trim());
      }
    });
  });
}

/** wg(8), "show dump": a line for the interface, then one for each peer, with tab-separated fields. */
function parseDump(dump: string): InterfaceConfig {
  const [interfaceLine = '', ...peerLines] = dump.split('\n');
  const [, publicKey = '', listenPort] = interfaceLine.split('\t');
  const peers: InterfacePeers = new Map();
  for (const line of peerLines) {
    const [peerPublicKey = '', , , allowedIps = ''] = line.split('\t');
    peers.set(peerPublicKey, allowedIps);
  }
  return { publicKey, listenPort: Number(listenPort), peers };
}

/** Drives a kernel or wireguard-go interface through wg(8) and ip(8). */
export function createWireGuardInterface(name: string): WireGuardInterface {
  return {
    readIndex: async () => {
      const linkJson = await runCommand('ip', ['-json', 'link', 'show', 'dev', name]);
      const [link] = JSON.parse(linkJson) as [{ ifindex: number; flags: string[] }];
      if (!link.flags.includes('UP')) {
        throw new Error(`Interface ${name} is down`);
      }
      return link.ifindex;
    },

    readConfig: async () => parseDump(await runCommand('wg', ['show', name, 'dump'])),

    applyChanges: async (changes) => {
      const peerArguments = [...changes].map(([publicKey, allowedIps]) =>
        allowedIps === null
          ? ['peer', publicKey, 'remove']
          : ['peer', publicKey, 'allowed-ips', allowedIps],
      );
      for (let offset = 0; offset < peerArguments.length; offset += PEERS_PER_COMMAND) {
        const batch = peerArguments.slice(offset, offset + PEERS_PER_COMMAND);
        await runCommand('wg', ['set', name, ...batch.flat()]);
      }
    },
  };
}

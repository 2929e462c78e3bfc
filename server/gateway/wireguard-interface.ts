import { execFile } from 'node:child_process';

/** Allowed IPs by public key. Null removes the peer. */
export type PeerChanges = Map<string, string | null>;

export interface InterfaceStatus {
  /** The kernel's interface index, which changes when the interface is recreated. */
  index: number;
  publicKey: string;
}

export interface WireGuardInterface {
  /** Fails when the interface is missing or down. */
  readStatus(): Promise<InterfaceStatus>;
  /** Returns allowed IPs by public key. */
  readPeers(): Promise<Map<string, string>>;
  applyChanges(changes: PeerChanges): Promise<void>;
}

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

/** Drives a kernel or wireguard-go interface through wg(8) and ip(8). */
export function createWireGuardInterface(name: string): WireGuardInterface {
  return {
    readStatus: async () => {
      const linkJson = await runCommand('ip', ['-json', 'link', 'show', 'dev', name]);
      const [link] = JSON.parse(linkJson) as [{ ifindex: number; flags: string[] }];
      if (!link.flags.includes('UP')) {
        throw new Error(`Interface ${name} is down`);
      }
      return {
        index: link.ifindex,
        publicKey: await runCommand('wg', ['show', name, 'public-key']),
      };
    },

    readPeers: async () => {
      const output = await runCommand('wg', ['show', name, 'allowed-ips']);
      const lines = output.split('\n').filter(Boolean);
      return new Map(lines.map((line) => line.split('\t') as [string, string]));
    },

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

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { getNodeCommand, REPOSITORY_ROOT } from './processes';
import { SOFTETHER_RESOURCES_PATH, SOFTETHER_SERVER_PATH } from './relay';

/** The Debian package that holds each command. */
const PACKAGES_BY_COMMAND = {
  curl: 'curl',
  dig: 'bind9-dnsutils',
  dnsmasq: 'dnsmasq-base',
  ip: 'iproute2',
  nft: 'nftables',
  openssl: 'openssl',
  ping: 'iputils-ping',
  setpriv: 'util-linux',
  sysctl: 'procps',
  vde_switch: 'vde-switch',
  wg: 'wireguard-tools',
  wirefilter: 'vde-wirefilter',
  'wireguard-go': 'wireguard-go',
};

function requirePrerequisite(isPresent: boolean, description: string): void {
  if (!isPresent) {
    console.error(`Missing prerequisite: ${description}.`);
    process.exit(1);
  }
}

function canRun(script: string): boolean {
  return spawnSync('/bin/sh', ['-c', script]).status === 0;
}

/** Runs the named checks of scripts/check-prerequisites.ts, and exits when one fails. */
export function checkSharedPrerequisites(...names: string[]): void {
  const [nodePath, ...args] = getNodeCommand('scripts/check-prerequisites.ts', ...names);
  if (spawnSync(nodePath!, args, { cwd: REPOSITORY_ROOT, stdio: 'inherit' }).status !== 0) {
    process.exit(1);
  }
}

/** Exits with one line that names the first missing prerequisite. */
export function checkTestbedPrerequisites(
  extraPackagesByCommand: Record<string, string> = {},
): void {
  requirePrerequisite(canRun('unshare --net --mount true'), 'root on Linux, to create namespaces');
  requirePrerequisite(existsSync('/dev/net/tun'), 'the TUN driver (/dev/net/tun)');

  const packagesByCommand = { ...PACKAGES_BY_COMMAND, ...extraPackagesByCommand };
  for (const [command, packageName] of Object.entries(packagesByCommand)) {
    requirePrerequisite(canRun(`command -v ${command}`), `${command} (package ${packageName})`);
  }
  for (const filePath of [SOFTETHER_SERVER_PATH, SOFTETHER_RESOURCES_PATH]) {
    requirePrerequisite(
      existsSync(filePath),
      `SoftEther's ${filePath} (run .ci/build-softether, or set SOFTETHER_SERVER_PATH)`,
    );
  }
  checkSharedPrerequisites('java', 'maven');
}

// Builds the app and installs it on the attached phone. Arguments go to `expo run:android`.
import { spawnSync } from 'node:child_process';

const environment = {
  ...process.env,
  // Expo forwards this address over USB. The computer's LAN address would enter the tunnel.
  REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1',
  // Read by modules/vpn-engine/plugin/release.gradle.
  ORG_GRADLE_PROJECT_ternAllowDebugSigning: 'true',
};

function runNode(args: string[]): void {
  const { status } = spawnSync(process.execPath, args, { env: environment, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

runNode(['--import', 'tsx', 'scripts/check-config.ts']);
runNode([require.resolve('expo/bin/cli'), 'run:android', ...process.argv.slice(2)]);

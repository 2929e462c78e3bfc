import { readFileSync } from 'node:fs';
import path from 'node:path';

import { INSTALLED_APPS } from './installed-apps';
import { APP_DATA_DIRECTORY, ROOT_CERTIFICATE_PATH } from './phone-paths';
import type { PhoneState } from './phone-state';
import { UPLINK_DNS_IP } from '../testbed/addresses';
import { readOutput, REPOSITORY_ROOT, spawnChild } from '../testbed/processes';

const CORE_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules/vpn-engine/core');
const JAR_PATH = 'target/linux-host.jar';
const SOURCE_PATHS = 'pom.xml src/main src/test/kotlin/app/tern/vpn/linux';

// The jar is replaced by a rename, so a rebuild does not disturb a run that has it open.
const BUILD_SCRIPT = `
  if [ ! -f ${JAR_PATH} ] || [ -n "$(find ${SOURCE_PATHS} -newer ${JAR_PATH})" ]; then
    mvn --batch-mode --quiet test-compile
    jar --create --file ${JAR_PATH}.new -C target/classes . -C target/test-classes app/tern/vpn/linux
    mv ${JAR_PATH}.new ${JAR_PATH}
  fi
`;

/** Compiles the Kotlin core and its Linux host, unless the last build is current. */
export async function buildLinuxHost(): Promise<void> {
  const command = ['flock', 'pom.xml', 'sh', '-ec', BUILD_SCRIPT];
  await readOutput(spawnChild(command, { cwd: CORE_DIRECTORY }));
}

/** The JVM that runs the native side. It changes the routing of its network namespace. */
export function getLinuxHostCommand(phoneState: PhoneState): string[] {
  const libraryPaths = readFileSync(path.join(CORE_DIRECTORY, 'target/test-classpath.txt'), 'utf8');
  const hostConfig = {
    rootCertificatePath: ROOT_CERTIFICATE_PATH,
    // The host writes the interface's DNS servers to this file.
    resolvConfPath: '/run/resolv.conf',
    storageDirectory: `${APP_DATA_DIRECTORY}/native`,
    uplinkDnsServer: UPLINK_DNS_IP,
    installedApps: INSTALLED_APPS,
    phoneState,
  };
  return [
    'java',
    '-Xmx32m',
    '-XX:+UseSerialGC',
    '-XX:+ExitOnOutOfMemoryError',
    '-XX:-UsePerfData',
    '-Dfile.encoding=UTF-8',
    '-Djava.util.logging.SimpleFormatter.format=%1$tT.%1$tL %5$s%n',
    '--add-opens=java.base/java.net=ALL-UNNAMED',
    '--add-opens=java.base/java.io=ALL-UNNAMED',
    `--class-path=${path.join(CORE_DIRECTORY, JAR_PATH)}:${libraryPaths}`,
    'app.tern.vpn.linux.LinuxHost',
    JSON.stringify(hostConfig),
  ];
}

import type { ChildProcess } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readOutput, REPOSITORY_ROOT, spawnChild } from '../testbed/processes';

const CORE_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules/vpn-engine/core');
const JAR_PATH = 'target/linux-host.jar';

// The jar is replaced by a rename, so a rebuild does not disturb a run that has it open.
const BUILD_SCRIPT = `
  if [ ! -f ${JAR_PATH} ] || [ -n "$(find pom.xml src -newer ${JAR_PATH})" ]; then
    mvn --batch-mode --quiet test-compile
    jar --create --file ${JAR_PATH}.new -C target/classes . -C target/test-classes app/tern/vpn/linux
    mv ${JAR_PATH}.new ${JAR_PATH}
  fi
`;

interface LinuxHostConfig {
  rootCertificatePath: string;
  /** The host writes the interface's DNS servers to this file. */
  resolvConfPath: string;
  uplinkDnsServer: string;
  /** The Linux user that stands in for each installed package. */
  uidsByPackage: Record<string, number>;
}

/** Compiles the Kotlin core and its Linux host, unless the last build is current. */
export async function buildLinuxHost(): Promise<void> {
  const command = ['flock', 'pom.xml', 'sh', '-ec', BUILD_SCRIPT];
  await readOutput(spawnChild(command, { cwd: CORE_DIRECTORY }));
}

/** Starts the JVM that runs the core. It changes the routing of the caller's network namespace. */
export function spawnLinuxHost(config: LinuxHostConfig): ChildProcess {
  const libraryPaths = readFileSync(path.join(CORE_DIRECTORY, 'target/test-classpath.txt'), 'utf8');
  return spawnChild(
    [
      'java',
      '-Xmx32m',
      '-XX:+UseSerialGC',
      '-XX:+ExitOnOutOfMemoryError',
      '-XX:-UsePerfData',
      '--add-opens=java.base/java.net=ALL-UNNAMED',
      '--add-opens=java.base/java.io=ALL-UNNAMED',
      `--class-path=${JAR_PATH}:${libraryPaths}`,
      'app.tern.vpn.linux.LinuxHost',
      JSON.stringify(config),
    ],
    { cwd: CORE_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit'] },
  );
}

// Usage: check-prerequisites.ts NAME...  Exits with one line that names the first missing one.
import { spawnSync } from 'node:child_process';

import { Client } from 'pg';

function requireCommand(command: string, args: string[], description: string): void {
  if (spawnSync(command, args).status !== 0) {
    throw new Error(`${description} (could not run "${command}")`);
  }
}

async function requireDatabase(): Promise<void> {
  if (!process.env.DATABASE_URL) {
    throw new Error('PostgreSQL (DATABASE_URL is not set)');
  }
  const client = new Client({
    connectionString: process.env.DATABASE_URL,
    connectionTimeoutMillis: 5_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`PostgreSQL at DATABASE_URL (${error.message || error.code})`);
  });
  await client.end();
}

async function requirePrerequisite(name: string): Promise<void> {
  switch (name) {
    case 'postgresql':
      return requireDatabase();
    case 'chromium':
      return requireCommand(
        process.env.CHROMIUM_PATH ?? 'chromium',
        ['--version'],
        'Chromium, on PATH or at CHROMIUM_PATH',
      );
    case 'java':
      return requireCommand('javac', ['-version'], 'JDK 17 or later');
    case 'maven':
      return requireCommand('mvn', ['--version'], 'Maven');
    default:
      throw new Error(`no check is defined for "${name}"`);
  }
}

Promise.all(process.argv.slice(2).map(requirePrerequisite)).catch((error: Error) => {
  console.error(`Missing prerequisite: ${error.message}.`);
  process.exit(1);
});

import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import lockfile from '../../package-lock.json';
import appManifest from '../../package.json';
import serverManifest from '../../server/package.json';

test('a production install of the server has at most 150 packages', () => {
  const selector = '.workspace *:not(.optional)';
  const output = execFileSync('npm', ['query', '--package-lock-only', selector]);

  const packageNames = JSON.parse(output.toString()).map(({ name }: { name: string }) => name);

  expect(packageNames).toContain('fastify');
  expect(packageNames.length).toBeLessThanOrEqual(150);
});

describe("in a checkout with only the server's dependencies", () => {
  let checkoutDirectory: string;

  beforeAll(() => {
    checkoutDirectory = mkdtempSync(join(tmpdir(), 'tern-workspace-'));
    for (const path of ['package.json', 'tsconfig.json', 'server', 'src']) {
      cpSync(path, join(checkoutDirectory, path), { recursive: true });
    }
    for (const packageName of Object.keys(serverManifest.dependencies)) {
      const linkPath = join(checkoutDirectory, 'node_modules', packageName);
      mkdirSync(dirname(linkPath), { recursive: true });
      symlinkSync(resolve('node_modules', packageName), linkPath);
    }
  });

  afterAll(() => rmSync(checkoutDirectory, { recursive: true }));

  test.each(['server', 'gateway', 'admin server list'])(
    'npm run %s loads and reads its settings',
    (commandLine) => {
      const { stderr } = spawnSync('npm', ['run', ...commandLine.split(' ')], {
        cwd: checkoutDirectory,
        env: {
          NODE_ENV: 'production',
          PATH: process.env.PATH,
          npm_config_update_notifier: 'false',
        },
        encoding: 'utf8',
      });

      expect(stderr).toContain('DATABASE_URL is not set');
    },
  );
});

// Two copies of zod would make the server miss the errors of the schemas that it shares with the app.
test('the server and the app require the same version of each package that both use', () => {
  expect({ ...serverManifest.dependencies, ...appManifest.dependencies }).toMatchObject(
    serverManifest.dependencies,
  );
});

test('the lockfile names no registry', () => {
  expect(JSON.stringify(lockfile)).not.toContain('"resolved":"http');
});

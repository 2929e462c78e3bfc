import { execFileSync } from 'node:child_process';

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

// Two copies of zod would make the server miss the errors of the schemas that it shares with the app.
test('the server and the app require the same version of each package that both use', () => {
  expect({ ...serverManifest.dependencies, ...appManifest.dependencies }).toMatchObject(
    serverManifest.dependencies,
  );
});

test('the lockfile names no registry', () => {
  expect(JSON.stringify(lockfile)).not.toContain('"resolved":"http');
});

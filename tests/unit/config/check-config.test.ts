import { spawnSync } from 'node:child_process';

function runCheck(variables: Record<string, string>) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/check-config.ts'], {
    env: { NODE_ENV: 'production', EXPO_NO_DOTENV: '1', ...variables },
    encoding: 'utf8',
  });
}

test('passes, and says which groups are left out', () => {
  const result = runCheck({ TERN_HELP_URL: 'https://tern.internal/help' });

  expect(result.status).toBe(0);
  expect(result.stdout.trim().split('\n')).toEqual([
    'Premium: left out, because its variables are not set',
    'Speed test: left out, because its variables are not set',
    'Help site: included',
  ]);
});

test('fails on a partial group, and names the missing variable', () => {
  const result = runCheck({ TERN_SPEED_TEST_DOWNLOAD_URL: 'https://tern.internal/garbage.php' });

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('TERN_SPEED_TEST_UPLOAD_URL is not set');
});

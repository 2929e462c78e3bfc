// Runs before a device build. Lists the optional parts, and fails on a partial or invalid group.
import { resolve } from 'node:path';

import { loadProjectEnv } from '@expo/env';

import { parseAppConfig } from '../src/config/app-config';

loadProjectEnv(resolve(__dirname, '..'), {
  mode: process.env.NODE_ENV ?? 'production',
  silent: true,
});

try {
  const { premium, speedTest, helpUrl } = parseAppConfig(process.env);
  const groups = { Premium: premium, 'Speed test': speedTest, 'Help site': helpUrl };
  for (const [name, group] of Object.entries(groups)) {
    console.log(`${name}: ${group ? 'included' : 'left out, because its variables are not set'}`);
  }
} catch (error) {
  console.error(error instanceof Error ? `${error.message}. See .env.example.` : error);
  process.exit(1);
}

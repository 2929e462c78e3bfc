// Runs before a device build, which it stops when a TERN_* variable is missing or invalid.
import { resolve } from 'node:path';

import { loadProjectEnv } from '@expo/env';

import { parseAppConfig } from '../src/config/app-config';

loadProjectEnv(resolve(__dirname, '..'), {
  mode: process.env.NODE_ENV ?? 'production',
  silent: true,
});

try {
  parseAppConfig(process.env);
} catch (error) {
  console.error(error instanceof Error ? `${error.message}. See .env.example.` : error);
  process.exit(1);
}

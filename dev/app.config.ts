import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Tern (simulated)',
  slug: 'tern',
  scheme: 'tern',
  version,
  platforms: ['android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;

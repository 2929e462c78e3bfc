import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLORS = { light: '#F3F7F8', dark: '#0E1417' };

// Not validated here, so that prebuild and export work without them. A release build runs
// scripts/check-config.ts first.
const variables = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('TERN_')),
);

const config: ExpoConfig = {
  name: 'Tern VPN',
  slug: 'tern',
  scheme: 'tern',
  version,
  platforms: ['android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'app.tern.vpn',
    versionCode: 1,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-localization',
      { supportedLocales: ['en', 'es', 'pt', 'fr', 'de', 'ru', 'ja', 'ko', 'zh'] },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 152,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 26,
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
        },
      },
    ],
    './modules/vpn-engine/plugin/with-vpn-engine.ts',
  ],
  experiments: { reactCompiler: true },
  extra: { variables },
};

export default config;

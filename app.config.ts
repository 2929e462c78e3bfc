import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLORS = { light: '#F3F7F8', dark: '#0E1417' };

// Listed by name, because the app is public and the server's secrets have the same prefix.
const APP_VARIABLE_NAMES = [
  'TERN_RELAY_LIST_URL',
  'TERN_IP_LOOKUP_URL',
  'TERN_STANDARD_DNS',
  'TERN_FILTERING_DNS',
  'TERN_OPERATOR_API_URL',
  'TERN_CHECKOUT_URL',
  'TERN_PLAN_PRICE',
  'TERN_PLAN_CURRENCY',
  'TERN_PLAN_PERIOD',
  'TERN_SPEED_TEST_DOWNLOAD_URL',
  'TERN_SPEED_TEST_UPLOAD_URL',
  'TERN_HELP_URL',
];

// Not validated here, so that prebuild and export work without them. A release build runs
// scripts/check-config.ts first.
const variables = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => APP_VARIABLE_NAMES.includes(name)),
);

const config: ExpoConfig = {
  name: 'Tern VPN',
  slug: 'tern',
  scheme: 'tern',
  version,
  platforms: ['android'],
  userInterfaceStyle: 'automatic',
  primaryColor: '#06717F',
  icon: './assets/icon.png',
  android: {
    package: 'app.tern.vpn',
    versionCode: 3,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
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

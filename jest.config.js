const esModulePackages = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  '@noble',
  'd3-',
  'internmap',
  'jose',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/android/', '/target/', '<rootDir>/(dev/)?dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages.join('|')}))`],
};

const androidConfig = {
  ...sharedConfig,
  preset: 'jest-expo/android',
  transform: {
    '\\.([jt]sx?|mjs)$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'android' } },
    ],
  },
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: { '\\.([jt]sx?|mjs)$': 'babel-jest' },
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    { ...androidConfig, displayName: 'unit', testMatch: ['<rootDir>/tests/unit/**/*.test.ts'] },
    {
      ...androidConfig,
      displayName: 'screens',
      testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/tests/screens/support/setup.ts'],
    },
    { ...nodeConfig, displayName: 'server', testMatch: ['<rootDir>/tests/server/**/*.test.ts'] },
  ],
};

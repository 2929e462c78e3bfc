const { availableParallelism } = require('node:os');
const path = require('node:path');

const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'server'),
  displayName: 'network',
  rootDir: path.resolve(__dirname, '../..'),
  testMatch: ['<rootDir>/tests/network/**/*.test.ts'],
  globalSetup: '<rootDir>/tests/network/testbed/jest-global-setup.ts',
  setupFilesAfterEnv: ['<rootDir>/tests/network/testbed/jest-setup.ts'],
  // The tests mostly wait for timeouts and round trips, so no core needs to stay free.
  maxWorkers: availableParallelism(),
  testTimeout: 300_000,
  verbose: true,
};

const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    // React Native ships its renderer compiled.
    transformIgnorePatterns: [...transformIgnorePatterns, '/react-native/Libraries/Renderer/implementations/'],
    setupFiles: ['<rootDir>/test/support/library-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/console-check.ts', '<rootDir>/test/support/timer-cleanup.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/start-api.ts',
  globalTeardown: '<rootDir>/test/support/stop-api.ts',
  maxWorkers: Math.min(availableParallelism(), 3),
  testSequencer: '<rootDir>/jest.sequencer.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('android', ['<rootDir>/test/**/*.test.ts?(x)']),
    // The acceptance checks and the native adapters run on both platforms; the other tests have no platform branch.
    createProject('ios', ['<rootDir>/test/acceptance.test.tsx', '<rootDir>/test/device/*.test.ts?(x)']),
  ],
};

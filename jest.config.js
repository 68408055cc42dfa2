// Dates are formatted in the device locale; the expected strings are US English.
process.env.LC_ALL = 'en_US.UTF-8';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  };
}

const UNIT_TESTS = '<rootDir>/src/**/*.test.ts';
const PLATFORM_TESTS = '<rootDir>/test/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', [UNIT_TESTS, PLATFORM_TESTS]),
    createProject('android', [PLATFORM_TESTS]),
  ],
};

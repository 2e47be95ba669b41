// Everything from play/ down is plain ES modules, and runs several times faster untransformed.
const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  transform: {},
  testMatch: ['<rootDir>/{engine,puzzles,play,stores,cli,locales,scripts,bench}/**/__tests__/**/*.test.js'],
  sandboxInjectedGlobals: ['Math'],
};

// The checks that take minutes, such as those over every bundled puzzle.
const sweeps = { ...logic, displayName: 'sweeps', testMatch: ['<rootDir>/**/__tests__/**/*.sweep.js'] };

const server = {
  ...logic,
  displayName: 'server',
  testMatch: ['<rootDir>/server/__tests__/*.test.js'],
  globalSetup: '<rootDir>/server/testing/startPostgres.js',
  globalTeardown: '<rootDir>/server/testing/stopPostgres.js',
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/{screens,components,hooks,theme,i18n,services}/**/__tests__/**/*.test.js'],
  setupFiles: ['<rootDir>/testing/setup.js'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|out)/'],
});

module.exports = {
  projects: [logic, sweeps, server, phone('ios'), phone('android')],
  testTimeout: 120000,
  maxWorkers: '100%',
};

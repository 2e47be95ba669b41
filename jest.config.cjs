// Everything from play/ down is plain ES modules, and runs several times faster untransformed.
const logic = {
  displayName: 'logic',
  testEnvironment: '<rootDir>/testing/nodeEnvironment.cjs',
  transform: {},
  testMatch: ['<rootDir>/{engine,puzzles,play,stores,locales,scripts}/**/__tests__/**/*.test.js'],
};

// The checks that take minutes: those over every bundled puzzle, those that start other programs, and at full depth the tests that use testing/depth.js.
const sweeps = {
  ...logic,
  displayName: 'sweeps',
  globals: { IS_SWEEP: true },
  testMatch: [
    '<rootDir>/**/__tests__/**/*.sweep.js',
    '<rootDir>/puzzles/*/__tests__/*.test.js',
    '<rootDir>/**/__tests__/{cli,hermes,loops,positions,properties,randomPlay,rule,stuck}.test.js',
  ],
};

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

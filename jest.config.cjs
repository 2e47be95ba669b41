// Everything from play/ down is plain ES modules, and runs several times faster untransformed.
const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  transform: {},
  testMatch: ['<rootDir>/{engine,puzzles,play,cli,locales,scripts,bench}/**/__tests__/**/*.test.js'],
  sandboxInjectedGlobals: ['Math'],
};

module.exports = { projects: [logic], testTimeout: 120000 };

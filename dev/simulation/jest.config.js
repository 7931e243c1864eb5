// The long run uses Jest for its React Native preset, under which the app takes the phone's code path.
const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'app'),
  displayName: 'simulation',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/simulation/longRun.test.ts'],
  // Jest's sandbox makes each lookup of a global slow.
  sandboxInjectedGlobals: ['Array', 'Date', 'Map', 'Math', 'Object', 'Symbol'],
  testTimeout: 30 * 60_000,
};

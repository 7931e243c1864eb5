// SEED=any-text npm run simulate
import { testSimulation } from '../../__tests__/support/testSimulation';

const options = {
  seed: process.env.SEED ?? 'long',
  siteCount: 6,
  recordCount: 10_000,
  maxRecordsPerStep: 24,
  dayCount: 21,
  eventCounts: {
    changeConnectivity: 300,
    crashApp: 150,
    changeUser: 40,
    publishTemplate: 20,
    killServer: 10,
    terminateConnections: 20,
  },
};
const report = testSimulation(options);

afterAll(() => {
  process.stdout.write(`${JSON.stringify({ options, ...report }, null, 2)}\n`);
});

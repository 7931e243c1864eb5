import { testSimulation } from '../../support/testSimulation';

const report = testSimulation({
  seed: 'short',
  siteCount: 2,
  recordCount: 300,
  maxRecordsPerStep: 12,
  dayCount: 3,
  eventCounts: {
    changeConnectivity: 15,
    crashApp: 15,
    changeUser: 5,
    publishTemplate: 3,
  },
});

it('causes no error on the server', () => {
  expect(report.serverErrors).toEqual({});
});

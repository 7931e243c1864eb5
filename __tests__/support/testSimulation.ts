import {
  runSimulation,
  type SimulationOptions,
} from '../../dev/simulation/runSimulation';

type Report = Awaited<ReturnType<typeof runSimulation>>;

/** Runs one simulation and declares the tests of its report, which is usable in later hooks. */
export function testSimulation(options: SimulationOptions): Report {
  const report = {} as Report;

  beforeAll(async () => {
    Object.assign(report, await runSimulation(options));
  });

  it('stores every saved record exactly once', () => {
    expect(report).toMatchObject({
      totals: { storedCount: options.recordCount },
      defects: { lostCount: 0, duplicatedCount: 0 },
    });
  });

  it("keeps each record's reading, outcome, author and photo", () => {
    expect(report.defects.alteredCount).toBe(0);
  });

  it('stores each record with its audit entry and corrective action', () => {
    expect(report.defects.incompleteCount).toBe(0);
  });

  it('raises one alert for each fail', () => {
    expect(report.totals.failCount).toBeGreaterThan(0);
    expect(report.defects.alertMismatchCount).toBe(0);
  });

  it('leaves every device with the same rows as the server', () => {
    expect(report.defects.outOfSyncDeviceCount).toBe(0);
  });

  it('causes no unexpected error in the app', () => {
    expect(report.appErrors).toEqual([]);
  });

  return report;
}

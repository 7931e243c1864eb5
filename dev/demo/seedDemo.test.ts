import { signIn } from '../../__tests__/support/factories';
import { pullChanges } from '../../__tests__/support/recordingKitchen';
import { startTestServer } from '../../__tests__/support/startTestServer';
import { DEMO_ACCOUNTS } from './accounts';
import { seedDemo } from './seedDemo';

const HISTORY_DAY_COUNT = 3;
const ALL_GROUPS = new Set(['overdue', 'due', 'upcoming', 'completed']);

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function seedDemoAt(time) {
  await server.setTime(time);
  await seedDemo(server.dependencies, HISTORY_DAY_COUNT);
}

async function getCookStatuses(localDate) {
  const { instances } = await pullChanges(
    await signIn(server, DEMO_ACCOUNTS.cook.email),
  );
  return new Set(
    instances
      .filter(
        instance => instance.localDate === localDate && !instance.cancelledAt,
      )
      .map(({ status }) => status),
  );
}

describe('seedDemo', () => {
  it.each([
    '2027-01-09T00:02:00Z',
    '2027-06-15T12:20:00Z',
    '2027-01-13T23:30:00Z',
  ])('fills all four groups of the cook’s Today at %s', async time => {
    await seedDemoAt(time);

    expect(await getCookStatuses(time.slice(0, 10))).toEqual(ALL_GROUPS);
  });

  it('records the dates since it last ran', async () => {
    await seedDemoAt('2027-01-09T00:40:00Z');

    await seedDemoAt('2027-01-13T09:00:00Z');

    expect(await getCookStatuses('2027-01-11')).toContain('completed');
    expect(await getCookStatuses('2027-01-13')).toEqual(ALL_GROUPS);
  });

  it('changes nothing when it runs again at once', async () => {
    await seedDemoAt('2027-01-11T09:00:00Z');
    const admin = await signIn(server, DEMO_ACCOUNTS.admin.email);
    const { cursor } = await pullChanges(admin);

    await seedDemoAt('2027-01-11T09:00:00Z');

    expect((await pullChanges(admin, { since: cursor })).instances).toEqual([]);
  });

  it('leaves the cook no missed check when it runs again hours later', async () => {
    await seedDemoAt('2027-01-11T09:00:00Z');

    await seedDemoAt('2027-01-11T14:30:00Z');

    expect(await getCookStatuses('2027-01-11')).not.toContain('missed');
  });

  it('includes an edited record with a photo, and a voided record', async () => {
    await seedDemoAt('2027-01-11T09:00:00Z');

    const { records } = await pullChanges(
      await signIn(server, DEMO_ACCOUNTS.cook.email),
    );

    expect(records).toContainEqual(
      expect.objectContaining({
        note: 'Door seal has split. Engineer booked.',
        photoUri: expect.any(String),
      }),
    );
    expect(records.filter(({ voidedAt }) => voidedAt)).toHaveLength(1);
  });
});

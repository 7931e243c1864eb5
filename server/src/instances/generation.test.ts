import { createTestKitchen } from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listDueTimes } from '../../../__tests__/support/storedRows';

const server = setUpTestServer();

describe('generateInstances', () => {
  it.each([
    ['Europe/London', '2027-01-13 10:00'],
    ['Pacific/Auckland', '2027-01-14 10:00'],
  ])('reaches tomorrow in %s', async (timezone, expected) => {
    const { site } = await createTestKitchen(server, { site: { timezone } });
    await server.setTime('2027-01-12T12:00:00.000Z');

    await server.runJob('generateInstances');

    expect((await listDueTimes(server, site.id)).at(-1)).toBe(expected);
  });

  it('generates every scheduled date that downtime skipped', async () => {
    const { site } = await createTestKitchen(server, {
      schedule: { frequency: 'weekdays', weekdays: [1, 4] },
    });
    await server.setTime('2027-01-20T08:00:00.000Z');

    await server.runJob('generateInstances');

    expect(await listDueTimes(server, site.id)).toEqual([
      '2027-01-11 10:00',
      '2027-01-14 10:00',
      '2027-01-18 10:00',
      '2027-01-21 10:00',
    ]);
  });

  it('stores each instance once when two runs overlap', async () => {
    const { site } = await createTestKitchen(server);
    await server.setTime('2027-01-12T00:01:00.000Z');

    await Promise.all([
      server.runJob('generateInstances'),
      server.runJob('generateInstances'),
    ]);

    expect(await listDueTimes(server, site.id)).toHaveLength(3);
  });
});

import {
  createTestOrganisation,
  createTestUser,
} from '../../../__tests__/support/factories';
import { FAILED_READING } from '../../../__tests__/support/recordingKitchen';
import { createReportingKitchen } from '../../../__tests__/support/reportingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();

describe('GET /reports', () => {
  it.each([
    ['pdf', 'application/pdf', 'report.pdf'],
    ['summary', 'application/pdf', 'summary.pdf'],
    ['csv', 'text/csv; charset=utf-8', 'records.csv'],
  ])(
    'sends format %s as an attachment of type %s',
    async (format, contentType, suffix) => {
      const kitchen = await createReportingKitchen(server);

      const { headers } = await kitchen.requestReport({ format });

      expect(headers.get('Content-Type')).toBe(contentType);
      expect(headers.get('Content-Disposition')).toContain(
        `2027-01-11-to-2027-01-11-${suffix}`,
      );
    },
  );

  it.each([
    [{ to: '2027-01-10' }, { to: 'end_before_start' }],
    [{ to: '2028-02-15' }, { to: 'range_too_long' }],
    [{ from: '2027-02-30' }, { from: 'invalid_date' }],
    [{ format: 'docx' }, { format: 'invalid' }],
  ])('refuses %j with 422', async (query, fieldErrors) => {
    const kitchen = await createReportingKitchen(server);

    expect(await kitchen.requestReport(query)).toMatchObject({
      status: 422,
      body: { error: { fieldErrors } },
    });
  });

  it('responds to staff with 403', async () => {
    const { admin, site, requestReport } = await createReportingKitchen(server);
    const staff = await createTestUser(server, admin, { siteIds: [site.id] });

    expect((await requestReport({}, staff)).status).toBe(403);
  });

  it('responds to a manager without the site with 404', async () => {
    const { admin, requestReport } = await createReportingKitchen(server);
    const manager = await createTestUser(server, admin, { role: 'manager' });

    expect((await requestReport({}, manager)).status).toBe(404);
  });

  it("responds to another organisation's admin with 404", async () => {
    const { requestReport } = await createReportingKitchen(server);
    const otherAdmin = await createTestOrganisation(server);

    expect((await requestReport({}, otherAdmin)).status).toBe(404);
  });

  it('aborts the connection when a query fails after the first page was sent', async () => {
    const kitchen = await createReportingKitchen(server);
    await kitchen.uploadRecord({ ...FAILED_READING, photoBase64: '/9j/AAAA' });
    await server.queryRows('alter table photos rename to unavailable_photos');
    // The test server prints the cause of each failed request.
    const stderrSpy = jest.spyOn(process.stderr, 'write').mockReturnValue(true);

    try {
      await expect(kitchen.requestReport()).rejects.toThrow('terminated');
    } finally {
      stderrSpy.mockRestore();
      await server.queryRows('alter table unavailable_photos rename to photos');
    }
  });
});

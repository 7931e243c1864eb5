import type { ReportQuery, ReportSubscription } from '@trivet/domain';
import { type ApiClient, requireStatus } from './apiClient';
import { DEFAULT_DATE } from './builders';
import { createEmailAddress } from './factories';
import { readPdfPages } from './readPdfPages';
import { createRecordingKitchen } from './recordingKitchen';
import type { ServerControls } from './serverControls';

/** By default, daily to an address that is not a user's. */
export async function createTestSubscription(
  client: ApiClient,
  overrides: Partial<ReportSubscription> & Pick<ReportSubscription, 'siteIds'>,
): Promise<ReportSubscription> {
  const body = {
    email: createEmailAddress(),
    frequency: 'daily',
    ...overrides,
  };
  return requireStatus(await client.post('/report-subscriptions', body), 201);
}

/** Newest first. */
export async function listReportEmails(
  server: ServerControls,
  address: string,
) {
  const emails = await server.listEmails(address);
  return emails.filter(({ subject }) => /^(Daily|Weekly) report/.test(subject));
}

export async function sendDueReportsAt(server: ServerControls, time: string) {
  await server.setTime(time);
  await server.runJob('sendDueReports');
}

/** A recording kitchen that also requests reports, by default for the date of `START_TIME`. */
export async function createReportingKitchen(
  ...parameters: Parameters<typeof createRecordingKitchen>
) {
  const kitchen = await createRecordingKitchen(...parameters);
  const { admin, site } = kitchen;

  function requestReport(
    query: Partial<ReportQuery> = {},
    client: ApiClient = admin,
  ) {
    const defaults = { siteId: site.id, from: DEFAULT_DATE, to: DEFAULT_DATE };
    return client.get(
      `/reports?${new URLSearchParams({ ...defaults, ...query })}`,
    );
  }

  async function readReportPages(query?: Partial<ReportQuery>) {
    return readPdfPages(requireStatus(await requestReport(query), 200));
  }

  return {
    ...kitchen,
    requestReport,
    readReportPages,
    readReportText: async (query?: Partial<ReportQuery>) =>
      (await readReportPages(query)).join(' '),
    createSubscription: (overrides?: Partial<ReportSubscription>) =>
      createTestSubscription(admin, { siteIds: [site.id], ...overrides }),
  };
}

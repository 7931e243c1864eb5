import { screen } from '@testing-library/react-native';
import { addMinutes } from '@trivet/domain';
import { readFakeFileBase64 } from '../../dev/fakes/createFakeFiles';
import { requireStatus } from '../support/apiClient';
import { buildRecordUpload } from '../support/builders';
import { createTestKitchen } from '../support/factories';
import { readPdfPages } from '../support/readPdfPages';
import { FAILED_READING } from '../support/recordingKitchen';
import { renderApp } from '../support/renderApp';
import { createTestSubscription } from '../support/reportingKitchen';
import { setUpAppTest } from '../support/setUpAppTest';
import { listStoredInstances } from '../support/storedRows';
import { openTab, pressButton, pressControl } from '../support/userActions';

const NEXT_MONDAY = '2027-01-18T07:00:00.000Z';
const EXPECTED_TOTALS = { Completed: 4, Missed: 2, Overdue: 1, Fails: 3 };

const { server, setTime, createSignedInDevice } = setUpAppTest();

/** Four checks on time, one late, one missed, and Sunday's still within its grace period. */
async function createKitchenWithLastWeek() {
  const { admin, site } = await createTestKitchen(server, {
    schedule: { graceMins: 1440 },
  });
  const subscription = await createTestSubscription(admin, {
    siteIds: [site.id],
    frequency: 'weekly',
  });
  await setTime(NEXT_MONDAY);
  await server.runJob('generateInstances');

  const instances = await listStoredInstances(server, site.id);
  const lateReading = { deviceTime: addMinutes(instances[4].missedAfter, 1) };
  const records = [
    {},
    FAILED_READING,
    FAILED_READING,
    FAILED_READING,
    lateReading,
  ].map((fields, index) =>
    buildRecordUpload({
      ...fields,
      instance: instances[index],
      userId: admin.user.id,
    }),
  );
  requireStatus(
    await admin.post('/records', {
      deviceId: 'tablet',
      sentAt: NEXT_MONDAY,
      records,
    }),
    200,
  );
  return { admin, subscription };
}

async function openLastWeekInHistory() {
  await openTab('History');
  await pressButton(/^Dates/);
  await pressControl('radio', /^Last week/);
  await screen.findByRole('button', { name: 'Completed, 4' });
}

/** `findMatch` returns a match whose first group is the count for `label`. */
function collectTotals(findMatch: (label: string) => RegExpMatchArray | null) {
  return Object.fromEntries(
    Object.keys(EXPECTED_TOTALS).map(label => [
      label,
      Number(findMatch(label)?.[1]),
    ]),
  );
}

function readHistoryTotals() {
  return collectTotals(label => {
    const pattern = new RegExp(`^${label}, (\\d+)$`);
    return screen
      .getByLabelText(pattern)
      .props.accessibilityLabel.match(pattern);
  });
}

it('makes a PDF of last week whose totals match History', async () => {
  const { admin } = await createKitchenWithLastWeek();
  const device = await createSignedInDevice(admin);
  await renderApp(device);
  await openLastWeekInHistory();
  const historyTotals = readHistoryTotals();

  await pressButton('Create a report');
  await pressButton('Make report');
  await pressButton('Share or print');

  const [file] = device.sharing.sharedFiles;
  const [firstPage] = readPdfPages(
    Buffer.from(readFakeFileBase64(file), 'base64'),
  );
  expect(historyTotals).toEqual(EXPECTED_TOTALS);
  expect(collectTotals(label => firstPage.match(`(\\d+) ${label}`))).toEqual(
    historyTotals,
  );
});

it('sends a weekly email whose totals match History', async () => {
  const { admin, subscription } = await createKitchenWithLastWeek();
  await renderApp(await createSignedInDevice(admin));
  await openLastWeekInHistory();

  await server.runJob('sendDueReports');

  const { text } = await server.waitForEmail(subscription.email);
  expect(
    collectTotals(label => text.match(`(\\d+) ${label.toLowerCase()}`)),
  ).toEqual(readHistoryTotals());
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  respondWithError,
  respondWithHtml,
  stallRequest,
  timeOutRequest,
} from '../../dev/fakes/networkFaults';
import { createTestKitchen } from '../support/factories';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { createTestSubscription } from '../support/reportingKitchen';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  openTab,
  pressAndConfirm,
  pressButton,
  pressControl,
  pressRow,
  recordTemperature,
} from '../support/userActions';

const PDF_NAME = 'Oakfield-Primary-2026-12-15-to-2027-01-11-report.pdf';
const EMAIL = 'head@school.example';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen;
let device;

beforeEach(async () => {
  kitchen = await createTestKitchen(server);
  await setTime('2027-01-11T10:00:00Z');
  device = await createSignedInDevice(kitchen.admin);
  await renderApp(device);
});

async function openReports() {
  await openTab('More');
  await pressRow('Reports');
}

describe('making a report', () => {
  it('shares a spreadsheet of the chosen dates', async () => {
    await openReports();
    await pressButton(/^Dates/);
    await pressControl('radio', /^Last 12 months/);
    await pressControl('radio', /^Spreadsheet/);

    await pressButton('Make report');

    await waitFor(() =>
      expect(device.sharing.sharedFiles).toMatchObject([
        { name: 'Oakfield-Primary-2026-01-12-to-2027-01-11-records.csv' },
      ]),
    );
  });

  it('opens the last report offline after a restart', async () => {
    await openReports();
    await pressButton('Make report');
    await screen.findByText(PDF_NAME);
    await setOnline(device, false);
    await restartApp(device);
    await openReports();

    await pressRow('Open the last report');

    expect(await screen.findByText(PDF_NAME)).toBeOnTheScreen();
  });

  it('refreshes the access token after a 401', async () => {
    await openReports();
    device.network.injectFaultOnce(
      'GET /reports',
      respondWithError(401, 'invalid_access_token'),
    );

    await pressButton('Make report');

    expect(await screen.findByText(PDF_NAME)).toBeOnTheScreen();
  });

  it('makes another report after one is cancelled', async () => {
    await openReports();
    device.network.injectFaultOnce('GET /reports', stallRequest);
    // pressButton would wait for the stalled download.
    fireEvent.press(await screen.findByRole('button', { name: 'Make report' }));
    await waitFor(() =>
      expect(device.network.requestLog.join()).toContain('GET /reports'),
    );

    await pressButton('Cancel');
    await pressButton('Make report');

    expect(await screen.findByText(PDF_NAME)).toBeOnTheScreen();
  });

  it.each([
    [/took too long/, timeOutRequest],
    [/can’t reach Trivet/, respondWithHtml(200)],
    [/no longer have permission/, respondWithError(403, 'forbidden')],
  ])('shows %s when the download fails', async (expectedMessage, fault) => {
    await openReports();
    device.network.injectFaultOnce('GET /reports', fault);

    await pressButton('Make report');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('warns that an unsynced record will be missing', async () => {
    await setOnline(device, false);
    await recordTemperature('Fridge temperature', '3');

    await openReports();

    expect(
      await screen.findByText(/1 check on this device hasn’t synced/),
    ).toBeOnTheScreen();
  });
});

describe('email recipients', () => {
  async function openRecipient() {
    await createTestSubscription(kitchen.admin, {
      email: EMAIL,
      siteIds: [kitchen.site.id],
    });
    await openReports();
    await openTab('Emails');
    await pressRow(EMAIL);
  }

  it('lists an added recipient', async () => {
    await openReports();
    await openTab('Emails');
    await pressButton('Add a recipient');
    await fillField('Email address', EMAIL);

    await pressButton('Add recipient');

    expect(
      await screen.findByLabelText(`${EMAIL}, Oakfield Primary, Weekly`),
    ).toBeOnTheScreen();
  });

  it('pauses a recipient', async () => {
    await openRecipient();

    await pressControl('switch', /^Send these emails/);
    await pressButton('Save changes');

    expect(await screen.findByLabelText(/Daily, Paused$/)).toBeOnTheScreen();
  });

  it('sends a report now', async () => {
    await openRecipient();

    await pressRow('Send one now');

    await screen.findByText(`Report on its way to ${EMAIL}`);
    expect((await server.waitForEmail(EMAIL)).subject).toMatch(/^Daily report/);
  });

  it('removes a recipient after confirmation', async () => {
    await openRecipient();

    await pressAndConfirm('Remove recipient', 'Remove');

    expect(await screen.findByText('No recipients yet')).toBeOnTheScreen();
  });
});

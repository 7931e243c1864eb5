import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { buildExampleFile } from '../../src/imports/exampleFiles';
import { buildCalendar } from '../support/buildCalendar';
import { createTestKitchen, type TestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { openTab, pressButton, pressRow } from '../support/userActions';

const { server, createSignedInDevice } = setUpAppTest();
let admin: TestKitchen['admin'];
let device: FakeServices;

async function chooseFile(content: string | Buffer) {
  device.documentPicker.queueDocument('upload', Buffer.from(content));
  await pressButton('Choose a file');
}

async function openMenuRow(title: string) {
  device = await createSignedInDevice(admin);
  await renderApp(device);
  await openTab('More');
  await pressRow(title);
}

beforeEach(async () => {
  ({ admin } = await createTestKitchen(server));
});

it('has example files that import in order', async () => {
  const postExample = async (path, kind) =>
    (
      await admin.post(
        path,
        Buffer.from(buildExampleFile(kind, '2027-01-11').text),
      )
    ).body;

  expect((await postExample('/imports/sites', 'sites')).rows).toHaveLength(2);
  expect((await postExample('/imports/users', 'users')).createdCount).toBe(2);
  expect(
    (await postExample('/imports/site-closures', 'closures')).items,
  ).toHaveLength(1);
});

describe('a sites file', () => {
  beforeEach(async () => {
    await openMenuRow('Users & sites');
    await openTab('Sites');
    await pressButton('Import sites');
  });

  it('adds its sites to the list after confirmation', async () => {
    await chooseFile('name;reference\nElm Juniors;2');
    await pressButton('Import');
    await pressButton('Done');

    expect(await screen.findByText('Elm Juniors')).toBeOnTheScreen();
  });

  it('names the row and column to fix, and offers no import', async () => {
    await chooseFile('name,timezone\nElm Juniors,\nAsh Infants,Mars');

    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('Time zone: Mars')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it.each([
    [/That’s a workbook/, 'PK\x03\x04'],
    [/can’t find these headings: name/, 'title\nOak'],
    [/larger than 10 MB/, 'a'.repeat(10 * 1024 * 1024 + 1)],
  ])('is refused with %s', async (expectedMessage, content) => {
    await chooseFile(content);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('has an example to share', async () => {
    await pressButton('Get an example file');

    await waitFor(() =>
      expect(device.sharing.sharedFiles).toMatchObject([
        { name: 'example-sites.csv' },
      ]),
    );
  });
});

it('imports the future events of a calendar, except one longer than eight weeks', async () => {
  await openMenuRow('Closed days');
  await pressButton('Import term dates');
  await chooseFile(
    buildCalendar(
      ['SUMMARY:Last summer', 'DTSTART;VALUE=DATE:20260801'],
      [
        'SUMMARY:Christmas',
        'DTSTART;VALUE=DATE:20261219',
        'DTEND;VALUE=DATE:20270412',
      ],
      [
        'SUMMARY:Half term',
        'DTSTART;VALUE=DATE:20270215',
        'DTEND;VALUE=DATE:20270220',
      ],
    ),
  );

  await pressButton('Import 1 event');
  await screen.findByText('Import finished');

  expect((await admin.get('/site-closures')).body.items).toMatchObject([
    { name: 'Half term', endDate: '2027-02-19' },
  ]);
});

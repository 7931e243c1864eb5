import { screen } from '@testing-library/react-native';
import { dropRequest } from '../../dev/fakes/networkFaults';
import {
  createFridgeRound,
  publishTestTemplate,
  type TestKitchen,
} from '../support/factories';
import { FAILED_READING } from '../support/recordingKitchen';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { listStoredInstances } from '../support/storedRows';
import { uploadTestRecord } from '../support/uploadTestRecord';
import {
  enterTemperature,
  fillField,
  pressButton,
  pressControl,
  pressRow,
  typeOnKeypad,
} from '../support/userActions';

const JPEG_BASE64 = '/9j/4AAQ';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;

beforeEach(async () => {
  kitchen = await createFridgeRound(server, ['Dairy fridge']);
  await setTime('2027-01-11T10:05:00Z');
});

async function openApp({ isOnline = true } = {}) {
  const device = await createSignedInDevice(kitchen.admin);
  device.network.setOnline(isOnline);
  await renderApp(device);
  return device;
}

function openRecordFromToday() {
  return pressButton(/^Dairy fridge · /);
}

async function voidOpenRecord() {
  await pressButton('Record options');
  await pressRow('Void this record');
  await fillField('Why is it wrong?', 'Wrong fridge');
  await pressButton('Void record');
}

async function getFullSizePhotoUri() {
  await pressButton('View the photo at full size');
  return screen.getByLabelText('The photo for this check').props.source.uri;
}

it('shows a cached record offline, and says that its audit trail needs a connection', async () => {
  await uploadTestRecord(server, kitchen, FAILED_READING);
  await openApp({ isOnline: false });

  await openRecordFromToday();

  expect(
    await screen.findByText('The audit trail needs a connection.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Should be between 0 and 5 °C · version 1'),
  ).toBeOnTheScreen();
});

it('shows both records of a conflict', async () => {
  await uploadTestRecord(server, kitchen, FAILED_READING);
  await uploadTestRecord(server, kitchen, { valueC: 3 });
  await openApp();

  await openRecordFromToday();

  expect(await screen.findByText('7.2 °C')).toBeOnTheScreen();
  expect(screen.getByText('3.0 °C')).toBeOnTheScreen();
});

it('never shows Pass for a reading that fails the newer limits', async () => {
  const [, instance] = await listStoredInstances(server, kitchen.site.id);
  await publishTestTemplate(kitchen.admin, kitchen.template.id, { maxC: 4 });
  await setTime(instance.dueAt);
  await uploadTestRecord(server, kitchen, { instance, valueC: 4.5 });
  await openApp();

  await pressButton(/Review, Fails newer limits$/);

  expect(
    await screen.findByText(/it should be between 0 and 4 °C/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Pass')).toBeNull();
});

it('loads the server’s photo after the access token has expired', async () => {
  await uploadTestRecord(server, kitchen, { photoBase64: JPEG_BASE64 });
  await openApp();
  await setTime('2027-01-11T11:00:00Z');

  await openRecordFromToday();

  expect(await getFullSizePhotoUri()).toBe(
    `data:image/jpeg;base64,${JPEG_BASE64}`,
  );
});

it('shows a pending record’s photo from the device', async () => {
  const { photos } = await openApp({ isOnline: false });
  await enterTemperature('Dairy fridge', '3.0');
  await pressButton('Photo');
  await screen.findByText('Photo added');
  await pressButton('Save check');

  await openRecordFromToday();

  const [photoName] = await photos.listPhotoNames();
  expect(await getFullSizePhotoUri()).toBe(photos.getUri(photoName));
});

it('lists a further corrective action', async () => {
  await uploadTestRecord(server, kitchen, FAILED_READING);
  await openApp();
  await openRecordFromToday();

  await pressButton('Record options');
  await pressRow('Add a corrective action');
  await pressControl('radio', 'Something else…');
  await fillField('Describe what you did', 'Replaced the door seal');
  await pressControl('radio', 'Not needed');
  await fillField('Person responsible', 'Dee Campbell');
  await pressButton('Save action');

  expect(
    await screen.findByText('Dee Campbell is responsible'),
  ).toBeOnTheScreen();
});

it('shows the new reading beside a voided record once the check is recorded again', async () => {
  await uploadTestRecord(server, kitchen, FAILED_READING);
  await openApp();
  await openRecordFromToday();
  await voidOpenRecord();

  await pressButton('Record this check again');
  await typeOnKeypad('3.5');
  await pressButton('Save check');

  expect(await screen.findByText('3.5 °C')).toBeOnTheScreen();
  expect(screen.getByText('Voided, and not counted.')).toBeOnTheScreen();
});

it('shows a synced void when reloading the record fails', async () => {
  const recordId = await uploadTestRecord(server, kitchen);
  const device = await openApp();
  await openRecordFromToday();
  await screen.findByText('Record received');
  device.network.setFault((config, send) =>
    config.url === `/records/${recordId}`
      ? dropRequest(config, send)
      : send(config),
  );

  await voidOpenRecord();

  expect(await screen.findByText('Voided, and not counted.')).toBeOnTheScreen();
});

it('acknowledges a fail from its record', async () => {
  await uploadTestRecord(server, kitchen, FAILED_READING);
  await openApp();
  await openRecordFromToday();

  await pressButton('Acknowledge this fail');

  expect(await screen.findByText('Alert acknowledged')).toBeOnTheScreen();
  expect(screen.queryByText('Acknowledge this fail')).toBeNull();
});

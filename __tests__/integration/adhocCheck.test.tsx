import { screen } from '@testing-library/react-native';
import { addMinutes } from '@trivet/domain';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import {
  saveDecidingReading,
  submitBatchStart,
} from '../support/coolingActions';
import {
  createTestKitchen,
  createTestTemplate,
  createTestUser,
  type TestKitchen,
} from '../support/factories';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { START_TIME } from '../support/serverControls';
import { setUpAppTest } from '../support/setUpAppTest';
import { listStoredInstances } from '../support/storedRows';
import {
  fillField,
  pressButton,
  pressControl,
  pressRow,
  typeOnKeypad,
} from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

beforeEach(async () => {
  kitchen = await createTestKitchen(server, {
    schedule: { unitLabel: 'Dairy fridge' },
  });
  const cook = await createTestUser(server, kitchen.admin, {
    siteIds: [kitchen.site.id],
  });
  device = await createSignedInDevice(cook);
  await renderApp(device);
  await pressButton('Add check');
});

async function describeMilkDelivery() {
  await pressRow('Custom pass/fail');
  await fillField('What are you checking?', 'Milk delivery');
  await fillField('Reason', 'delivery refused');
}

it('uploads a custom check recorded offline with its reason and location', async () => {
  await setOnline(device, false);
  await describeMilkDelivery();
  await pressControl('radio', 'Back door');
  await pressButton('Start check');
  await pressControl('radio', 'Milk delivery, Pass');
  await pressButton('Save check');
  await screen.findByLabelText(/^Milk delivery.*Pass, Ad-hoc, Unsynced/);

  await setOnline(device, true);

  const { instanceId } = await waitForStoredRecord(server, kitchen.site.id);
  expect(await listStoredInstances(server, kitchen.site.id)).toContainEqual(
    expect.objectContaining({
      id: instanceId,
      name: 'Milk delivery',
      adhocReason: 'delivery refused',
      location: 'Back door',
    }),
  );
});

it('fails a custom check when one of its own items fails', async () => {
  await describeMilkDelivery();
  await fillField('Item 1', 'Cartons are sealed');
  await pressButton('Add another item');
  await fillField('Item 2', 'Within its date');
  await pressButton('Start check');
  await pressControl('radio', 'Cartons are sealed, Pass');
  await pressControl('radio', 'Within its date, Fail');
  await pressButton('Record corrective action');
  await fillField('What did you do?', 'Sent it back');

  await pressButton('Save check');

  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
    outcome: 'fail',
    itemResults: [
      { item: 'Cartons are sealed', result: 'pass' },
      { item: 'Within its date', result: 'fail' },
    ],
  });
});

it('records a template without completing its scheduled check', async () => {
  await pressRow('Fridge temperature');
  await pressControl('radio', 'Power cut');
  await pressButton('Start check');
  await typeOnKeypad('4.0');

  await pressButton('Save check');

  expect(
    await screen.findByLabelText(/^Fridge temperature · 4.0 °C.*Ad-hoc/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Dairy fridge.*Upcoming/)).toBeOnTheScreen();
});

it('requires a reason', async () => {
  await pressRow('Fridge temperature');

  await pressButton('Start check');

  expect(
    await screen.findByText('Fill this in to continue.'),
  ).toBeOnTheScreen();
});

it('refuses a repeated item', async () => {
  await describeMilkDelivery();
  await fillField('Item 1', 'Sealed');
  await pressButton('Add another item');
  await fillField('Item 2', 'Sealed ');

  await pressButton('Start check');

  expect(await screen.findByText('That’s already in use.')).toBeOnTheScreen();
});

it('restores the items of a half-filled custom check after a restart', async () => {
  await describeMilkDelivery();
  await fillField('Item 1', 'Cartons are sealed');
  await pressButton('Start check');
  await pressControl('radio', 'Cartons are sealed, Pass');

  await restartApp(device);

  expect(
    await screen.findByRole('radio', { name: 'Cartons are sealed, Pass' }),
  ).toBeChecked();
});

it('offers the same items when a voided custom check is recorded again', async () => {
  await describeMilkDelivery();
  await fillField('Item 1', 'Cartons are sealed');
  await pressButton('Start check');
  await pressControl('radio', 'Cartons are sealed, Pass');
  await pressButton('Save check');
  await waitForStoredRecord(server, kitchen.site.id);
  await restartApp(await createSignedInDevice(kitchen.admin));
  await pressRow('Milk delivery');
  await pressButton('Record options');
  await pressRow('Void this record');
  await fillField('Why is it wrong?', 'Wrong delivery');
  await pressButton('Void record');

  await pressButton('Record this check again');

  expect(
    await screen.findByRole('radio', { name: 'Cartons are sealed, Pass' }),
  ).not.toBeChecked();
});

describe('cooling', () => {
  beforeEach(async () => {
    await createTestTemplate(kitchen.admin, {
      name: 'Cooling',
      type: 'cooling',
    });
    await restartApp(device);
    await pressButton('Add check');
    await pressRow('Cooling');
    await pressControl('radio', 'Extra batch');
    await pressButton('Start check');
    await screen.findByText('Ad-hoc');
  });

  it('stores the finished batch', async () => {
    await submitBatchStart('Rice');
    await setTime(addMinutes(START_TIME, 60));

    await saveDecidingReading('4');

    expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
      outcome: 'pass',
      dishOrSupplier: 'Rice',
    });
  });

  it('goes back to Today', async () => {
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Add check' }),
    ).toBeOnTheScreen();
  });
});

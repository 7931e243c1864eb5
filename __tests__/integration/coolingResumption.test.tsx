import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { signOutUser } from '../../src/auth/sessionThunks';
import {
  readCoolingDrafts,
  writeCoolingDraft,
} from '../../src/cooling/coolingStorage';
import type { SessionClient } from '../support/apiClient';
import { createCoolingKitchen } from '../support/cooling';
import {
  saveDecidingReading,
  startScheduledBatch,
  submitBatchStart,
} from '../support/coolingActions';
import {
  createTestKitchen,
  createTestUser,
  type TestKitchen,
} from '../support/factories';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { listStoredInstances } from '../support/storedRows';
import { openTab, pressButton, pressRow } from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice, startStore } = setUpAppTest();
let kitchen: TestKitchen;
let otherUser: SessionClient;
let device: FakeServices;

async function changeUser(client: SessionClient) {
  await screen.unmountAsync();
  await (await startStore(device)).dispatch(signOutUser());
  device.network.setOnline(true);
  await renderApp(await createSignedInDevice(client, device));
}

beforeEach(async () => {
  kitchen = await createCoolingKitchen(server);
  otherUser = await createTestUser(server, kitchen.admin, {
    siteIds: [kitchen.site.id],
  });
  await setTime('2027-01-11T10:00:00Z');
  device = await createSignedInDevice(kitchen.admin);
  device.network.setOnline(false);
  await renderApp(device);
  await startScheduledBatch();
});

it('lists the batch with its next deadline after a restart', async () => {
  await setTime('2027-01-11T11:20:00Z');
  await saveDecidingReading('20');

  await restartApp(device);

  expect(
    await screen.findByLabelText('Beef chilli, 5 °C by 14:00, 2 h 40 min'),
  ).toBeOnTheScreen();
});

it('accepts no further reading after a failing one and a restart', async () => {
  await setTime('2027-01-11T11:30:00Z');
  await saveDecidingReading('24');

  await restartApp(device);
  await pressRow('Beef chilli');

  expect(await screen.findByText('Record corrective action')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /a reading$/ })).toBeNull();
});

it('still lists the batch after midnight', async () => {
  await setTime('2027-01-12T07:00:00Z');

  await restartApp(device);

  expect(
    await screen.findByLabelText(
      'Beef chilli, 21 °C by yesterday 11:30, Overdue',
    ),
  ).toBeOnTheScreen();
});

it('lists each of several batches with its own deadline', async () => {
  await setTime('2027-01-11T10:20:00Z');
  await pressButton('Another batch');
  await submitBatchStart('Rice');
  await pressButton('Back');

  expect(
    await screen.findByLabelText('Beef chilli, 21 °C by 11:30, 70 min'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Rice, 21 °C by 11:50, 90 min'),
  ).toBeOnTheScreen();
});

it('opens the batch from its reminder', async () => {
  await pressButton('Back');
  const [{ data }] = device.notifications.getReminders();

  await act(async () => device.notifications.pressNotification(data));

  expect(await screen.findByText('Cooling: Beef chilli')).toBeOnTheScreen();
});

it('warns about the batch before signing out', async () => {
  await pressButton('Back');
  await openTab('More');
  await pressRow('Settings');

  fireEvent.press(await screen.findByLabelText(/^Sign out/));

  expect(
    await screen.findByText(/^1 batch is still cooling/),
  ).toBeOnTheScreen();
});

it('uploads a photo that was added before a restart', async () => {
  await pressButton('Photo');
  await setTime('2027-01-11T11:20:00Z');
  await restartApp(device);
  await pressRow('Beef chilli');
  await saveDecidingReading('4');

  await setOnline(device, true);

  const { id } = await waitForStoredRecord(server, kitchen.site.id);
  await waitFor(async () =>
    expect(
      await server.queryRows('select 1 from photos where record_id = $1', [id]),
    ).toHaveLength(1),
  );
});

it('keeps the author when another user finishes the batch', async () => {
  await setTime('2027-01-11T11:20:00Z');
  await changeUser(otherUser);
  await pressRow('Beef chilli');
  await saveDecidingReading('4');

  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
    userId: kitchen.admin.user.id,
    uploadedBy: otherUser.user.id,
  });
});

it('hides the batch from a user without access to its site', async () => {
  await changeUser((await createTestKitchen(server)).admin);

  await screen.findByText('Fridge temperature');
  expect(screen.queryByText('Beef chilli')).toBeNull();
  expect(await readCoolingDrafts(device.storage)).toHaveLength(1);
});

it('stores one record when the app stops between queueing it and deleting the draft', async () => {
  const [draft] = await readCoolingDrafts(device.storage);
  await setTime('2027-01-11T11:20:00Z');
  await saveDecidingReading('4');
  await screen.findByText('Beef chilli saved');
  await screen.unmountAsync();
  await writeCoolingDraft(device.storage, draft);

  device.network.setOnline(true);
  await renderApp(device);

  await waitForStoredRecord(server, kitchen.site.id);
  expect(screen.queryByText('Cooling now')).toBeNull();
  expect(await readCoolingDrafts(device.storage)).toEqual([]);
});

it('shows the check as in progress on another device once the start has synced', async () => {
  await setTime('2027-01-11T11:00:00Z');
  await setOnline(device, true);
  await waitFor(async () => {
    const [instance] = await listStoredInstances(server, kitchen.site.id);
    expect(instance.startedAt).not.toBeNull();
  });

  await restartApp(await createSignedInDevice(otherUser));

  expect(
    await screen.findByLabelText(/^Cooling cooked food.*In progress$/),
  ).toBeOnTheScreen();
});

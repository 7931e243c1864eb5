import { screen } from '@testing-library/react-native';
import { createTestKitchen, type TestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  pressButton,
  pressControl,
  pressRow,
} from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;

beforeEach(async () => {
  kitchen = await createTestKitchen(server, {
    template: {
      name: 'Delivery check',
      type: 'passfail',
      category: 'delivery',
      items: ['Sealed', 'In date'],
    },
  });
  await setTime('2027-01-11T09:55:00Z');
  await renderApp(await createSignedInDevice(kitchen.admin));
  await pressRow('Delivery check');
});

async function answerItems(labels: string[]) {
  for (const label of labels) {
    await pressControl('radio', label);
  }
}

it.each([
  [['Sealed, Pass'], '1 left to answer'],
  [['Sealed, N/A', 'In date, N/A'], 'One item needs a Pass or a Fail'],
  [['Sealed, Pass', 'In date, Fail'], 'Record corrective action'],
])('replaces Save after the answers %j with "%s"', async (labels, name) => {
  await answerItems(labels);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save check' })).toBeNull();
});

it('stores a pass with its supplier and note', async () => {
  await pressButton('Supplier');
  await fillField('Name of the supplier', 'Hill Farm Dairy');
  await pressButton('Done');
  await pressButton('Note');
  await fillField('Anything worth recording', 'Two crates short');
  await pressButton('Done');
  await answerItems(['Sealed, Pass', 'In date, N/A']);

  await pressButton('Save check');

  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
    outcome: 'pass',
    dishOrSupplier: 'Hill Farm Dairy',
    note: 'Two crates short',
  });
});

it('stores "Not needed today" as a skip with its reason', async () => {
  await pressButton('Not needed today');

  await pressButton('No delivery today');

  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
    outcome: 'skipped',
    skipReason: 'No delivery today',
  });
});

it('requires a reason for a skip', async () => {
  await pressButton('Not needed today');

  await pressButton('Save as not needed');

  expect(
    await screen.findByText('Fill this in to continue.'),
  ).toBeOnTheScreen();
});

it('offers no skip once an item has failed', async () => {
  await answerItems(['Sealed, Fail']);

  expect(screen.queryByText('Not needed today')).toBeNull();
});

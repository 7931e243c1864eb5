import { screen } from '@testing-library/react-native';
import { createTestOrganisation, createTestSite } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  pressRow,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();

async function openKitchenSetup() {
  const admin = await createTestOrganisation(server);
  await createTestSite(admin);
  await renderApp(await createSignedInDevice(admin));
  await pressButton('Set up this kitchen');
}

async function acceptProposals() {
  await pressButton('See the proposed checks');
  await pressButton(/^Create \d+ schedules$/);
  await screen.findByText('Oakfield Primary is set up');
}

it('puts three fridges, a freezer and the daily checks on Today', async () => {
  await openKitchenSetup();
  await pressButton('One more, Fridges');

  await acceptProposals();

  const rows = await screen.findAllByLabelText(/, (Due now|Upcoming)$/);
  expect(rows.map(row => row.props.accessibilityLabel.split(',')[0])).toEqual([
    'Freezer 1',
    'Fridge 1',
    'Fridge 2',
    'Fridge 3',
    'Opening checks',
    'Cooking temperature',
    'Hot holding',
    'Closing checks',
    'Fridge 1',
    'Fridge 2',
    'Fridge 3',
  ]);
});

describe.each([
  ['Friday evening', '2027-01-15T19:00:00Z'],
  ['Saturday morning', '2027-01-16T07:00:00Z'],
])('a setup on %s', (_name, time) => {
  beforeEach(async () => {
    await setTime(time);
    await openKitchenSetup();
    await acceptProposals();
  });

  it("names the time of Monday's first check", async () => {
    expect(
      await screen.findByText(/next check is on Monday 18 January at 08:00/),
    ).toBeOnTheScreen();
  });

  it("lists Monday's checks", async () => {
    expect(
      await screen.findByText('Cooking temperature, Hot holding'),
    ).toBeOnTheScreen();
  });
});

it('leaves out a proposal that the user clears', async () => {
  await openKitchenSetup();
  await pressButton('See the proposed checks');
  await pressControl('checkbox', /^Hot holding/);

  await pressButton('Create 6 schedules');

  await screen.findByText(/^0 of 8/);
  expect(screen.queryByText('Hot holding')).toBeNull();
});

it('proposes nothing when it is repeated', async () => {
  await openKitchenSetup();
  await acceptProposals();
  await openTab('More');
  await pressRow('Schedules');
  await pressRow('Set up this kitchen');

  await pressButton('See the proposed checks');

  expect(
    await screen.findByRole('button', { name: 'Nothing to add' }),
  ).toBeDisabled();
});

it('rejects a closing time before the opening time', async () => {
  await openKitchenSetup();
  await pickDateTime('Closes at', '07:00');

  await pressButton('See the proposed checks');

  expect(
    await screen.findByText('Closing must be later than opening.'),
  ).toBeOnTheScreen();
});

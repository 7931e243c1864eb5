import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import {
  createEmailAddress,
  createTestOrganisation,
  inviteTestUser,
} from '../support/factories';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { fillField, pressButton, pressControl } from '../support/userActions';

const { server, setTime, createDevice } = setUpAppTest();
let device: FakeServices;
let email: string;

beforeEach(async () => {
  device = createDevice();
  email = createEmailAddress();
  await renderApp(device);
  await fillField('Work email', email);
});

async function requestCode(): Promise<string> {
  await pressButton('Send my code');
  await screen.findByText('Check your email');
  return server.getSignInCode(email);
}

async function createInvitingOrganisation(organisationName: string) {
  await inviteTestUser(
    await createTestOrganisation(server, { organisationName }),
    { email },
  );
}

it('says that a code is wrong and clears it', async () => {
  const code = await requestCode();

  await fillField('Six-digit code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('joins the organisation chosen from several invitations', async () => {
  await createInvitingOrganisation('Larkspur Meals');
  await createInvitingOrganisation('Wrenfield Catering');
  await fillField('Six-digit code', await requestCode());

  await pressControl('radio', 'Wrenfield Catering');

  expect(
    await screen.findByRole('heading', { name: /^Wrenfield Catering/ }),
  ).toBeOnTheScreen();
});

it('keeps the address when a code is requested offline', async () => {
  await setOnline(device, false);

  await pressButton('Send my code');

  expect(await screen.findByText(/We can’t reach Trivet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(email);
});

it('accepts a code typed offline after reconnecting', async () => {
  await createInvitingOrganisation('Wrenfield Catering');
  const code = await requestCode();
  await setOnline(device, false);
  await fillField('Six-digit code', code);
  await screen.findByText(/We can’t reach Trivet/);

  await setOnline(device, true);
  await pressButton('Continue');

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

it('keeps the sign-up details when the code expires on the organisation form', async () => {
  await fillField('Six-digit code', await requestCode());
  await fillField('Organisation name', 'Larkspur Meals');
  await fillField('Your name', 'Alex Morgan');
  await setTime('2027-01-11T08:11:00Z');
  await pressButton('Create organisation');
  await screen.findByText(/Your code has expired/);

  await fillField('Six-digit code', await server.getSignInCode(email));

  expect(
    await screen.findByRole('heading', { name: /^Larkspur Meals/ }),
  ).toBeOnTheScreen();
});

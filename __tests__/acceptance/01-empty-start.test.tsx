import { screen } from '@testing-library/react-native';
import { createEmailAddress } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { fillField, pressButton } from '../support/userActions';

const { server, createDevice } = setUpAppTest();

beforeEach(async () => {
  const email = createEmailAddress();
  await renderApp(createDevice());
  await fillField('Work email', email);
  await pressButton('Send my code');
  await screen.findByText('Check your email');
  await fillField('Six-digit code', await server.getSignInCode(email));
  await fillField('Organisation name', 'Wrenfield Catering');
  await fillField('Your name', 'Alex Morgan');
  await pressButton('Create organisation');
});

it('shows "No sites yet" to the admin of a new organisation', async () => {
  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

it('opens Today at the site that the admin adds from the empty state', async () => {
  await pressButton('Add a site');
  await fillField('Site name', 'Oakfield Primary');
  await pressButton('Add site');

  expect(
    await screen.findByRole('heading', {
      name: /^Oakfield Primary, Monday 11 January/,
    }),
  ).toBeOnTheScreen();
});

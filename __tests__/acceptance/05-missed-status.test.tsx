import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';

const { server, setTime, createSignedInDevice } = setUpAppTest();

it('changes an unrecorded 10:00 check to Missed at 10:31 while Today is open', async () => {
  const { admin } = await createTestKitchen(server);
  await setTime('2027-01-11T10:30:00Z');
  await renderApp(await createSignedInDevice(admin));
  await screen.findByLabelText(/^Fridge temperature.*Overdue$/);

  await setTime('2027-01-11T10:31:00Z');

  expect(
    await screen.findByLabelText(/^Fridge temperature.*Missed$/),
  ).toBeOnTheScreen();
});

it('has a missed alert for an unrecorded 10:00 check at 10:31', async () => {
  const { site } = await createTestKitchen(server);
  await setTime('2027-01-11T10:31:00Z');

  await server.runJob('raiseAlerts');

  expect(
    await server.queryRows(
      'select kind from alerts where site_id = $1 and resolved_at is null',
      [site.id],
    ),
  ).toEqual([{ kind: 'missed' }]);
});

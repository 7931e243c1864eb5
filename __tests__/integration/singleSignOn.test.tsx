import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createTestOrganisation } from '../support/factories';
import {
  createSsoOrganisation,
  logInAtProvider,
  setUpOpenIdProvider,
  type SsoOrganisation,
} from '../support/openIdProvider';
import { renderApp, restartApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressRow,
} from '../support/userActions';

const { server, createDevice, createSignedInDevice } = setUpAppTest();
const sso = setUpOpenIdProvider(server);
let organisation: SsoOrganisation;

beforeEach(async () => {
  organisation = await createSsoOrganisation(server, sso);
});

describe('signing in', () => {
  let device: FakeServices;

  beforeEach(async () => {
    device = createDevice();
    await renderApp(device);
  });

  function setProviderLogin(email: string, alterUrl = (url: string) => url) {
    device.signInBrowser.setSessionHandler(async startUrl => ({
      status: 'redirected',
      callbackUrl: alterUrl(await logInAtProvider(startUrl, { email })),
    }));
  }

  async function startSignIn(email: string) {
    await fillField('Work email', email);
    await pressButton('Use single sign-on');
  }

  it('opens Today for an invited user', async () => {
    setProviderLogin(organisation.user.email);

    await startSignIn(organisation.user.email);

    expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  });

  it('tells an uninvited person to ask their admin', async () => {
    const email = `unknown@${organisation.domain}`;
    setProviderLogin(email);

    await startSignIn(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /doesn’t match an invitation/,
    );
  });

  it('refuses a redirect with a wrong state', async () => {
    setProviderLogin(organisation.user.email, url =>
      url.replace('state=', 'state=x'),
    );

    await startSignIn(organisation.user.email);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Single sign-on didn’t finish/,
    );
  });

  it('suggests a code for an address without single sign-on', async () => {
    await startSignIn('sam@unconfigured.example');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /isn’t set up for this address/,
    );
  });

  it('shows no error when the user closes the browser', async () => {
    await startSignIn(organisation.user.email);

    await screen.findByRole('button', {
      name: 'Use single sign-on',
      busy: false,
    });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('finishes when the redirect relaunches the app', async () => {
    const { email } = organisation.user;
    const openSession = jest.fn().mockReturnValue(new Promise(() => {}));
    device.signInBrowser.setSessionHandler(openSession);
    await startSignIn(email);
    await waitFor(() => expect(openSession).toHaveBeenCalled());
    const deepLink = await logInAtProvider(openSession.mock.calls[0][0], {
      email,
    });
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(deepLink);

    await restartApp(device);

    expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  });
});

describe('organisation settings', () => {
  async function openSettings(admin = organisation.admin) {
    await renderApp(await createSignedInDevice(admin));
    await openTab('More');
    await pressRow('Organisation settings');
  }

  it('renames the organisation', async () => {
    await openSettings();

    await pressButton(/^Wrenfield Catering, Shown/);
    await fillField('Organisation name', 'Larkspur Meals');
    await pressButton('Save name');

    expect(
      await screen.findByLabelText(/^Larkspur Meals, Shown/),
    ).toBeOnTheScreen();
  });

  it('turns single sign-on on', async () => {
    await openSettings(await createTestOrganisation(server));

    await pressRow('Single sign-on');
    await pressControl('radio', 'Other');
    await fillField('Issuer URL', sso.issuer);
    await fillField('Client ID', sso.clientId);
    await fillField('Client secret', sso.clientSecret);
    await pressButton('Turn on single sign-on');

    expect(
      await screen.findByLabelText('Single sign-on, OpenID Connect, On'),
    ).toBeOnTheScreen();
  });

  it('shows a refused issuer beside its field', async () => {
    await openSettings();

    await pressRow('Single sign-on');
    await fillField('Issuer URL', sso.issuer.replace('127.0.0.1', 'localhost'));
    await pressButton('Save changes');

    expect(
      await screen.findByRole('alert', {
        name: /doesn’t accept this provider/,
      }),
    ).toBeOnTheScreen();
  });

  it('turns single sign-on off', async () => {
    await openSettings();

    await pressButton('Turn off single sign-on');
    await pressButton('Turn off');

    expect(
      await screen.findByLabelText(/^Single sign-on, .*, Off$/),
    ).toBeOnTheScreen();
  });
});

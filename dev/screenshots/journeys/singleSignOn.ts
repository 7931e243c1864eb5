import { DEMO_ACCOUNTS } from '../../demo/accounts';
import type { Journey } from '../Journey';

const captureSingleSignOn: Journey = async (device, captureScreen) => {
  const providerButton = device.page
    .frameLocator('dialog iframe')
    .getByRole('button', { name: 'Sign in' });

  await device.openApp();
  await device.fillField('Work email', 'sam@northshire.example');
  await device.pressButton('Use single sign-on');
  await device.waitForText('isn’t set up for this address');
  await captureScreen('not-configured');

  await device.fillField('Work email', 'unknown@hartwell.example');
  await device.pressButton('Use single sign-on');
  await providerButton.click();
  await device.waitForText('doesn’t match an invitation');
  await captureScreen('not-invited');

  await device.fillField('Work email', DEMO_ACCOUNTS.admin.email);
  await device.pressButton('Use single sign-on');
  await providerButton.waitFor();
  await captureScreen('provider');
  await providerButton.click();

  await device.openTab('More');
  await device.pressRow('Organisation settings');
  await device.waitForText('OpenID Connect');
  await captureScreen('organisation');
  await device.pressRow('Hartwell');
  await captureScreen('rename');
  await device.pressButton('Close');

  await device.pressButton('Turn off single sign-on');
  await device.pressButton('Turn off');
  await device.pressButton(/^Single sign-on, .*Off$/);
  await captureScreen('microsoft');
  await device.pressControl('radio', 'Google');
  await device.pressButton('Turn on single sign-on');
  await captureScreen('google-invalid');
};

export default captureSingleSignOn;

import type { Device } from './openDevice';

/** Goes through the sign-in screens with the code from the local inbox. */
export async function enterSignInCode(device: Device, email: string) {
  await device.openApp();
  await device.fillField('Work email', email);
  await device.pressButton('Send my code');
  await device.waitForText('Check your email');
  const message = device.deployment.server.inbox.findNewestMessage(email);
  await device.fillField('Six-digit code', message?.code ?? '');
}

/** Creates an organisation and its first site, and ends on Today. */
export async function signUpWithSite(device: Device, email: string) {
  await enterSignInCode(device, email);
  await device.fillField('Organisation name', 'Northshire School Catering');
  await device.fillField('Your name', 'Alex Reid');
  await device.pressButton('Create organisation');
  await device.pressButton('Add a site');
  await device.fillField('Site name', 'Oakfield Primary');
  await device.pressButton('Add site');
  await device.waitForText('Now add its checks');
}

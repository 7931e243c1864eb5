import {
  publishTemplate,
  updateTemplate,
} from '../../../server/src/templates/service';
import { loadCaterer } from '../../demo/loadCaterer';
import type { Journey } from '../Journey';

const captureNewerLimits: Journey = async (device, captureScreen) => {
  await device.signInAs('cook');
  await device.waitForText('Dairy fridge');
  await device.setOnline(false);

  const caterer = await loadCaterer(device.deployment.server.dependencies);
  const templateId = caterer.findTemplateId('fridge') ?? '';
  await updateTemplate(caterer.adminContext, templateId, { maxC: 4 });
  await publishTemplate(caterer.adminContext, templateId);

  await device.setTime('2027-01-13T10:15:00.000Z');
  await device.waitForText('Wednesday 13 January');
  await device.pressRow('Dairy fridge');
  await device.pressButton('Priya Shah');
  await device.typeOnKeypad('4.6');
  await device.pressButton('Save check');
  await device.waitForText('1 unsynced');
  await device.setOnline(true);
  await device.openTab('History');
  await device.waitForText('Fails newer limits');
  await captureScreen('history');

  await device.pressButton(/Fails newer limits/);
  await device.waitForText('Record received');
  await captureScreen('record');
};

export default captureNewerLimits;

import { updateTemplate } from '../../../server/src/templates/service';
import type { Device } from '../../browser/openDevice';
import { loadCaterer } from '../../demo/loadCaterer';
import type { Journey } from '../Journey';

async function editClosingTemplateOnServer({ deployment }: Device) {
  const { adminContext, findTemplateId } = await loadCaterer(
    deployment.server.dependencies,
  );
  await updateTemplate(adminContext, findTemplateId('closing') ?? '', {
    name: 'End of day clean',
  });
}

const captureTemplates: Journey = async (device, captureScreen) => {
  const closeDetail = async () => {
    if (device.size !== 'tablet') {
      await device.pressButton('Back');
    }
  };

  await device.signInAs('admin');
  await device.openTab('More');
  await device.pressRow('Templates');
  await device.waitForText('Closing clean');
  await captureScreen('list');

  await device.pressRow('Fridge temperature');
  await device.waitForText('Version history');
  await captureScreen('detail');

  await device.pressButton('Edit');
  await device.fillField('Lowest', '6');
  await device.pressButton('Publish');
  await captureScreen('invalid-limits');

  await device.fillField('Lowest', '1');
  await device.pressButton('Remove, Called the engineer');
  await device.pressButton('Publish');
  await captureScreen('publish');

  await device.pressButton('Close');
  await device.pressButton('Save draft');
  await device.waitForText('This is your draft');
  await captureScreen('draft');

  await device.pressRow('Retire template');
  await captureScreen('retire');
  await device.pressButton('Cancel');
  await closeDetail();

  await device.pressRow('Closing clean');
  await device.pressButton('Edit');
  await device.pressControl('checkbox', 'Reorder, Checklist');
  await captureScreen('checklist');

  await device.pressButton('Add an item');
  await device.fillField('What to check', 'Bins emptied');
  await device.pressButton('Done');
  await captureScreen('duplicate-item');

  await device.fillField('What to check', 'Windows locked');
  await device.pressButton('Done');
  await editClosingTemplateOnServer(device);
  await device.pressButton('Save draft');
  await device.waitForText('Their changes');
  await captureScreen('conflict');

  await device.pressButton('Discard mine and use theirs');
  await device.pressButton('Back');
  await closeDetail();
  await device.pressButton('New template');
  await device.pressControl('radio', 'Cooling');
  await captureScreen('cooling');

  await device.pressButton('Back');
  await device.pressButton('Discard');
  await device.pressButton('Starter library');
  await device.pressControl('checkbox', /^Salad bar/);
  await captureScreen('library');
  await device.pressButton('Preview, Salad bar');
  await captureScreen('starter-preview');

  await device.pressButton('Close');
  await device.pressButton('Add and publish 1 template');
  await device.pressControl('alert', '1 template added');
  await device.pressRow('Status');
  await device.pressControl('radio', 'Retired');
  await captureScreen('no-matches');

  await device.pressButton('Show all templates');
  await device.setOnline(false);
  await device.pressRow('Cooling cooked food');
  await captureScreen('offline');
};

export default captureTemplates;

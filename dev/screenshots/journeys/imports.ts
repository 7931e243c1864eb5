import type { Journey } from '../Journey';

const SITES_FILE = `URN,EstablishmentName,EstablishmentStatus (name)
HW-101,Oakfield Academy,Open
900001,St Mary's Catholic Primary,Open
900002,St Mary's Catholic Primary,Open
900003,The Federation of Saint Bartholomew and All Saints Church of England Primary Schools,Open
900004,Old Town Infants,Closed`;

const USERS_FILE = `name,email,role,sites
Jo Nowak,jo@hartwell.example,staff,St Mary's Catholic Primary
Ravi Menon,ravi@hartwell,chef,900002`;

const captureImports: Journey = async (device, captureScreen) => {
  await device.signInAs('admin');
  await device.openTab('More');
  await device.pressRow('Users & sites');
  await device.openTab('Sites');
  await device.pressButton('Import sites');
  await captureScreen('file');

  await device.chooseFile('Choose a file', 'schools.xlsx', 'PK\x03\x04');
  await device.waitForText('workbook');
  await captureScreen('file-error');

  await device.chooseFile('Choose a file', 'results.csv', SITES_FILE);
  await device.waitForText('Nothing changes until');
  await captureScreen('preview');
  await device.pressControl('radio', /^Changed/);
  await captureScreen('preview-changes');

  await device.pressButton('Import');
  await device.waitForText('Import finished');
  await captureScreen('result');

  await device.pressButton('Done');
  await device.page.getByRole('tab').first().click();
  await device.pressButton('Import people');
  await device.chooseFile('Choose a file', 'staff.csv', USERS_FILE);
  await device.waitForText('need fixing');
  await captureScreen('refused');
};

export default captureImports;

import type { Journey } from '../Journey';

const CALENDAR_EVENTS = [
  ['Christmas holiday', '20261219', '20270412'],
  ['February half term', '20270215', '20270220'],
  ['Spring term 2', '20270222', '20270326'],
  ['Easter holiday', '20270326', '20270410'],
  ['May bank holiday', '20270503', '20270504'],
].map(
  ([name, start, end]) =>
    `BEGIN:VEVENT\nSUMMARY:${name}\nDTSTART;VALUE=DATE:${start}\nDTEND;VALUE=DATE:${end}\nEND:VEVENT\n`,
);

const captureClosedDays: Journey = async (device, captureScreen) => {
  await device.signInAs('admin');
  await device.pressRow('Oakfield School');
  await device.openTab('More');
  await device.pressRow('Closed days');
  await device.waitForText('No closed days');
  await captureScreen('empty');

  await device.pressButton('Import term dates');
  await device.chooseFile(
    'Choose a file',
    'term-dates.ics',
    `BEGIN:VCALENDAR\n${CALENDAR_EVENTS.join('')}END:VCALENDAR`,
  );
  await device.pressRow('Kitchens');
  await device.pressButton(/^Select all/);
  await captureScreen('kitchens');
  await device.pressButton('Done');
  await captureScreen('calendar-preview');
  await device.pressButton('Import 3 events');
  await device.pressButton('Done');

  await device.pressButton('Add closed days');
  await device.pressButton('Save closed days');
  await captureScreen('field-errors');
  await device.fillField('Reason', 'Boiler repair');
  await device.pressRow('Last day closed');
  await device.fillField(/YYYY/, '2027-01-14');
  await device.pressButton('Confirm');
  await device.pressRow('Kitchens');
  await device.pressControl('checkbox', /^Oakfield/);
  await device.pressButton('Done');
  await device.pressButton('Save closed days');
  await device.waitForText(/^Now$/);
  await device.pressControl('alert', 'Boiler repair saved');
  await captureScreen('list');

  await device.pressRow('February half term');
  await captureScreen('editor');
  await device.pressButton('Back');
  await device.setOnline(false);
  await captureScreen('offline');

  await device.pressButton('Back');
  await device.openTab('Today');
  await captureScreen('today-notice');
  await device.setTime('2027-01-13T09:00:00Z');
  await device.waitForText('Nothing counts as missed');
  await captureScreen('today');
};

export default captureClosedDays;

import Papa from 'papaparse';
import {
  FAILED_READING,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import { createReportingKitchen } from '../../../__tests__/support/reportingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();

async function readRows(kitchen) {
  const { body } = await kitchen.requestReport({ format: 'csv' });
  return Papa.parse(body.toString(), { header: true, skipEmptyLines: true })
    .data;
}

describe('the CSV report', () => {
  it('starts with a byte order mark and the header, even for an empty range', async () => {
    const kitchen = await createReportingKitchen(server);

    const { body } = await kitchen.requestReport({
      format: 'csv',
      from: '2026-01-01',
      to: '2026-01-02',
    });

    expect(body.toString()).toMatch(/^\uFEFFSite,Date,Due,.*Record ID\r\n$/);
  });

  it('gives a record’s reading, action, person and times in site time', async () => {
    const kitchen = await createReportingKitchen(server, {
      site: { timezone: 'Europe/Warsaw' },
    });
    await kitchen.uploadRecord(FAILED_READING);

    expect(await readRows(kitchen)).toMatchObject([
      {
        Status: 'Completed',
        Result: 'Fail',
        'Temperature (°C)': '7.2',
        Limits: '0 to 5 °C',
        'Corrective action': 'Moved food to another fridge',
        'Recorded by': 'Alex Morgan',
        'Device time': '2027-01-11 10:00:00',
        'Server time': '2027-01-11 10:00:00',
      },
    ]);
  });

  it('has a row for an unrecorded check', async () => {
    const kitchen = await createReportingKitchen(server);
    await server.setTime(toTestInstant('11:00'));

    expect(await readRows(kitchen)).toMatchObject([
      { Due: '10:00', Status: 'Missed', Result: '' },
    ]);
  });

  it('has a row for each record of a conflict', async () => {
    const kitchen = await createReportingKitchen(server);
    await kitchen.uploadRecord();
    await kitchen.uploadRecord();

    const expectedRow = {
      'Edits, voids and flags': expect.stringContaining('Recorded twice'),
    };
    expect(await readRows(kitchen)).toMatchObject([expectedRow, expectedRow]);
  });

  it('keeps a negative temperature a number', async () => {
    const kitchen = await createReportingKitchen(server, {
      template: { minC: null, maxC: -18 },
    });
    await kitchen.uploadRecord({ valueC: -19.5 });

    expect(await readRows(kitchen)).toMatchObject([
      { 'Temperature (°C)': '-19.5' },
    ]);
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
    'keeps the note %s from becoming a formula',
    async note => {
      const kitchen = await createReportingKitchen(server);
      await kitchen.uploadRecord({ note });

      expect(await readRows(kitchen)).toMatchObject([{ Note: `'${note}` }]);
    },
  );

  it.each(['Siân said "shut, please" 🙂', 'first\n=1+1', 'first\rsecond'])(
    'keeps the note %j in one cell',
    async note => {
      const kitchen = await createReportingKitchen(server);
      await kitchen.uploadRecord({ note });

      expect(await readRows(kitchen)).toMatchObject([{ Note: note }]);
    },
  );
});

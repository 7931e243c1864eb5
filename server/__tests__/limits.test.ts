import {
  MAX_IMPORT_BYTES,
  MAX_PHOTO_BYTES,
  MAX_REQUEST_BYTES,
} from '@trivet/domain';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import {
  buildCorrectiveActionInput,
  buildRecordUpload,
  buildTemplate,
  createId,
  DEFAULT_DATE,
  DEFAULT_DUE_AT,
} from '../../__tests__/support/builders';
import { createTestKitchen } from '../../__tests__/support/factories';
import { CUSTOM_INSTANCE } from '../../__tests__/support/routes/uploadRequests';
import { setUpServerBuild } from '../../__tests__/support/setUpServerBuild';
import { waitUntil } from '../../__tests__/support/waitUntil';

// The server's heap is capped, so an input that it fails to bound ends the process.
const build = setUpServerBuild();
let server;
let admin;
let siteId;

beforeAll(async () => {
  server = await build.startProcess();
  const kitchen = await createTestKitchen(server);
  admin = kitchen.admin;
  siteId = kitchen.site.id;
});

function uploadFails(fields: object, recordCount = 1) {
  const records = Array.from({ length: recordCount }, () =>
    buildRecordUpload({
      instance: { ...CUSTOM_INSTANCE, id: createId(), siteId },
      userId: admin.user.id,
      valueC: null,
      itemResults: [{ item: 'Sealed', result: 'fail' }],
      correctiveAction: buildCorrectiveActionInput(),
      ...fields,
    }),
  );
  return admin.post('/records', {
    deviceId: 'tablet',
    sentAt: DEFAULT_DUE_AT,
    records,
  });
}

function buildNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    String(index).padEnd(200, 'x'),
  );
}

/** Repeats `unit` after `start` up to the size limit of an import. */
function buildLargestFile(start: string, unit: string): Buffer {
  return Buffer.from(
    start + unit.repeat((MAX_IMPORT_BYTES - start.length) / unit.length),
  );
}

describe.each([
  ['records in an upload', 100, count => uploadFails({}, count)],
  [
    'bytes in a request',
    MAX_REQUEST_BYTES,
    count => admin.post('/sites', Buffer.from('{"name":"Elm"}'.padEnd(count))),
  ],
  [
    'bytes in a decompressed request',
    MAX_REQUEST_BYTES,
    count =>
      admin.post('/sites', gzipSync('{"name":"Elm"}'.padEnd(count)), {
        'Content-Encoding': 'gzip',
      }),
  ],
  [
    'bytes in a photo',
    MAX_PHOTO_BYTES,
    count =>
      uploadFails({
        photoBase64: Buffer.alloc(count, 'ffd8ff', 'hex').toString('base64'),
      }),
  ],
  [
    'characters in a note',
    2000,
    count => uploadFails({ note: 'x'.repeat(count) }),
  ],
  [
    'characters in a name',
    200,
    count => admin.post('/sites', { name: 'x'.repeat(count) }),
  ],
  [
    'items in a template',
    100,
    count =>
      admin.post(
        '/templates',
        buildTemplate({ type: 'passfail', items: buildNames(count) }),
      ),
  ],
  [
    'rows in an import',
    5000,
    count =>
      admin.post(
        '/imports/sites?dryRun=true',
        Buffer.from(['name', ...buildNames(count)].join('\n')),
      ),
  ],
  [
    'bytes in an import',
    MAX_IMPORT_BYTES,
    count =>
      admin.post(
        '/imports/sites?dryRun=true',
        Buffer.from('name\nAsh'.padEnd(count, '\n')),
      ),
  ],
])('%s', (_subject, limit, sendRequest) => {
  it(`accepts ${limit}`, async () => {
    expect((await sendRequest(limit)).status).toBeLessThan(300);
  });

  it('refuses a value just over the limit, and names the limit', async () => {
    const { status, body } = await sendRequest(limit + 1);

    expect([413, 422]).toContain(status);
    expect((body.error ?? body.results[0]).message).toContain(String(limit));
  });
});

it.each([
  ['sites', 'one long line', 'row_too_long', '', 'x,'],
  ['sites', 'short rows', 'too_many_rows', 'name\n', 'x\n'],
  ['sites', 'blank rows', 'empty_file', 'name\n', ',,\r\n'],
  [
    'sites',
    'an unclosed quote',
    'unclosed_quote',
    'name\n"',
    `${'x'.repeat(100)}\n`,
  ],
  [
    'site-closures',
    'properties',
    'too_many_rows',
    'BEGIN:VCALENDAR\n',
    'X:1\n',
  ],
  [
    'site-closures',
    'events',
    'too_many_rows',
    'BEGIN:VCALENDAR\n',
    'BEGIN:VEVENT\nEND:VEVENT\n',
  ],
  [
    'site-closures',
    'one folded line',
    'row_too_long',
    'BEGIN:VCALENDAR\nX',
    `${';a=b'.repeat(18)}\r\n `,
  ],
])(
  'refuses a 10 MB %s import of %s as %s',
  async (kind, _content, code, start, unit) => {
    const response = await admin.post(
      `/imports/${kind}`,
      buildLargestFile(start, unit),
    );

    expect(response.body.error.code).toBe(code);
  },
);

it('reports each of 5,000 refused rows that name 500 unknown sites', async () => {
  const row = `Jo,jo,chef,${[...Array(500).keys()].join(';')}\n`;

  const { body } = await admin.post(
    '/imports/users',
    Buffer.from(`name,email,role,sites\n${row.repeat(5000)}`),
  );

  expect(body.error.result.refusedCount).toBe(5000);
});

it('refuses JSON that is nested a million levels deep', async () => {
  const name = '['.repeat(1_000_000) + ']'.repeat(1_000_000);

  const response = await admin.patch(
    `/sites/${siteId}`,
    Buffer.from(`{"name":${name}}`),
  );

  expect(response.body.error.fieldErrors).toEqual({ name: 'invalid' });
});

it.each([
  ['/reports', 422],
  ['/history', 200],
  ['/overview', 200],
])('responds to GET %s for the widest range with %i', async (path, status) => {
  const response = await admin.get(
    `${path}?siteId=${siteId}&from=1900-01-01&to=2999-12-31`,
  );

  expect(response.status).toBe(status);
});

it('reports 400 days inside the longest closure', async () => {
  await admin.post('/site-closures', {
    siteId,
    name: 'Rebuild',
    startDate: '1900-01-01',
    endDate: '2999-12-31',
  });

  const response = await admin.get(
    `/reports?siteId=${siteId}&from=2027-01-01&to=2028-02-04&format=summary`,
  );

  expect(response.status).toBe(200);
});

it('prints a report without decoding a small photo of 64 megapixels', async () => {
  const photo = await sharp({
    create: { width: 8000, height: 8000, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
  await uploadFails({ photoBase64: photo.toString('base64') });

  const response = await admin.get(
    `/reports?siteId=${siteId}&from=${DEFAULT_DATE}&to=${DEFAULT_DATE}`,
  );

  await waitUntil(() => server.logLines.join().includes('exceeds pixel limit'));
  expect(response.status).toBe(200);
});

import sharp from 'sharp';
import { FAILED_READING } from '../../../../__tests__/support/recordingKitchen';
import { createReportingKitchen } from '../../../../__tests__/support/reportingKitchen';
import { setUpTestServer } from '../../../../__tests__/support/startTestServer';

const server = setUpTestServer();

async function readTextWithNote(note: string) {
  const kitchen = await createReportingKitchen(server);
  await kitchen.uploadRecord({ note });
  return kitchen.readReportText();
}

function createImage(format: 'jpeg' | 'png') {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 1200, height: 300, channels: 4, noise } })
    .toFormat(format)
    .toBuffer();
}

describe('user text in the PDF', () => {
  it.each([
    'Siân Glyndŵr, Łucja Żółć, Ștefan Țăranu',
    '<script>alert(1)</script> =1+1',
    '−18 ≤ x ≥ 63',
    'constructor __proto__',
  ])('prints %s unchanged', async note => {
    expect(await readTextWithNote(note)).toContain(`Note: ${note}`);
  });

  it('prints a replacement for each character that the font lacks', async () => {
    expect(await readTextWithNote('Cold 🥶 冷')).toContain('Note: Cold □ □');
  });

  it.each([
    ['words', 'ŵŵŵŵ '.repeat(400)],
    ['one word', 'ŵ'.repeat(2000)],
    ['more lines than a page holds', 'ŵŵŵŵŵŵŵŵŵ\n'.repeat(200)],
  ])('prints all of a 2,000-character note of %s', async (_, note) => {
    expect((await readTextWithNote(note)).match(/ŵ/g)).toHaveLength(
      note.match(/ŵ/g).length,
    );
  });
});

describe('the pages of a long PDF', () => {
  let pages: string[];

  beforeAll(async () => {
    await server.setTime('2027-01-11T08:00:00Z');
    const kitchen = await createReportingKitchen(server, {
      site: { name: 'Ysgol Glan-y-Môr' },
    });
    await server.setTime('2027-04-01T08:00:00Z');
    await server.runJob('generateInstances');
    pages = await kitchen.readReportPages({ to: '2027-03-31' });
  });

  it('each have the site, the range and a page number', () => {
    expect(pages).toEqual(
      pages.map((_, index) =>
        expect.stringMatching(
          `Ysgol Glan-y-Môr · 11 Jan 2027 to 31 Mar 2027 .* Page ${index + 1} of ${pages.length}$`,
        ),
      ),
    );
  });

  it('repeat the header of a table that continues', () => {
    expect(pages.at(-1)).toMatch(
      /^Full record log, continued DUE CHECK FOUND LIMITS RESULT/,
    );
  });
});

describe.each(['jpeg', 'png'] as const)('a %s photo of a fail', format => {
  it('is embedded at print size', async () => {
    const kitchen = await createReportingKitchen(server);
    const photo = await createImage(format);
    await kitchen.uploadRecord({
      ...FAILED_READING,
      photoBase64: photo.toString('base64'),
    });

    const { body } = await kitchen.requestReport();

    expect(body.toString('latin1').match(/\/Width \d+/g)).toEqual([
      '/Width 880',
    ]);
  });

  it('is replaced by a notice when it is corrupt', async () => {
    const kitchen = await createReportingKitchen(server);
    const photo = (await createImage(format)).subarray(0, 2000);
    await kitchen.uploadRecord({
      ...FAILED_READING,
      photoBase64: photo.toString('base64'),
    });

    expect(await kitchen.readReportText()).toContain(
      'This photo is damaged and cannot be shown.',
    );
  });
});

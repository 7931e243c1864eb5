import {
  mockBlobUtil,
  mockFiles,
  resetMockFileSystem,
} from '../../../__tests__/support/mockBlobUtil';
import { nativeFiles } from './nativeFiles';

jest.mock(
  'react-native-blob-util',
  () => require('../../../__tests__/support/mockBlobUtil').mockBlobUtil,
);

async function saveReport(siteId: string, fileName: string) {
  const file = await nativeFiles.writeTextFile(fileName, 'content');
  return nativeFiles.saveLastReport(siteId, file);
}

beforeEach(resetMockFileSystem);

it.each([
  ['Ysgol Tŷ Coch 2027-01-04.pdf', 'Ysgol-Ty-Coch-2027-01-04.pdf'],
  ["St. Mary's Infants/Juniors #2.csv", 'St-Marys-Infants-Juniors-2.csv'],
])('stores %p as %p', async (fileName, expected) => {
  expect((await nativeFiles.writeTextFile(fileName, '')).name).toBe(expected);
});

it('has no last report for a new site', async () => {
  expect(await nativeFiles.getLastReport('site-a')).toBeNull();
});

it.each(['first.pdf', 'second.pdf'])(
  'replaces the last report with %s',
  async name => {
    await saveReport('site-a', 'first.pdf');

    await saveReport('site-a', name);

    expect(await nativeFiles.getLastReport('site-a')).toEqual({
      name,
      uri: `file:///documents/reports/site-a/${name}`,
    });
  },
);

it("keeps another site's last report", async () => {
  const report = await saveReport('site-a', 'first.pdf');

  await saveReport('site-b', 'second.pdf');

  expect(await nativeFiles.getLastReport('site-a')).toEqual(report);
});

it('deletes the reports of the sites that are not listed', async () => {
  const report = await saveReport('site-a', 'first.pdf');
  await saveReport('site-b', 'second.pdf');

  await nativeFiles.deleteReportsExcept(['site-a']);

  expect(await nativeFiles.getLastReport('site-a')).toEqual(report);
  expect(await nativeFiles.getLastReport('site-b')).toBeNull();
});

it('keeps the previous report when the copy fails', async () => {
  const report = await saveReport('site-a', 'first.pdf');
  mockBlobUtil.fs.cp.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(saveReport('site-a', 'second.pdf')).rejects.toThrow('ENOSPC');

  expect(await nativeFiles.getLastReport('site-a')).toEqual(report);
});

it('deletes reports and downloads but not queued photos', async () => {
  await saveReport('site-a', 'first.pdf');
  mockFiles.set('/documents/photos/a.jpg', Buffer.from('jpeg'));

  await nativeFiles.deleteAllFiles();

  expect([...mockFiles.keys()]).toEqual(['/documents/photos/a.jpg']);
});

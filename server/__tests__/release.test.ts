import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_ACCOUNTS } from '../../dev/demo/accounts';
import { buildDevSettings } from '../../dev/settings';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function readRootFile(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

const releaseSource = ['src', 'server/src', 'domain/src']
  .flatMap(directory =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map(
      name => path.join(directory, name),
    ),
  )
  .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
  .concat('App.tsx', 'index.js')
  .map(readRootFile)
  .join('\n');

describe('the source of the app and the server', () => {
  it('has no demo account or development secret', () => {
    const { tokenSecret } = buildDevSettings({ DATABASE_URL: 'postgres://' });
    const emails = Object.values(DEMO_ACCOUNTS).map(({ email }) => email);

    expect(
      [tokenSecret, ...emails].filter(text => releaseSource.includes(text)),
    ).toEqual([]);
  });

  it('has no fixed URL but the example that a form shows', () => {
    expect(
      new Set(releaseSource.match(/\b(https?|wss?):\/\/[\w.-]*\w/g)),
    ).toEqual(new Set(['https://login.school.org.uk']));
  });

  it('uses Firebase only for crash reports', () => {
    expect(
      new Set(releaseSource.match(/@react-native-firebase\/\w+/g)),
    ).toEqual(new Set(['@react-native-firebase/crashlytics']));
  });
});

const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '__tests__/**'];

const devImports = {
  regex: '^\\.{1,2}/(.*/)?(dev|__tests__)/',
  message: 'Only tests import dev/ and __tests__/.',
};
const serverImports = {
  regex: '^(@trivet/server|\\.{1,2}/(.*/)?server/src/)',
  message: 'Move code that the server shares into domain/.',
};
const appImports = {
  regex: '^((\\.\\./)+(src/|App$)|react$|react-native)',
  message: 'Move code that the app shares into domain/.',
};
const domainInternalImports = {
  regex: '(^@trivet/domain/|/domain/src)',
  message: "Import from '@trivet/domain'.",
};
const impureImports = {
  regex: '^(?!\\.|zod$|uuid$|moment-timezone$)',
  message:
    'domain/ does no I/O: it imports only zod, uuid and moment-timezone.',
};
const nativeImports = {
  group: [
    '@env',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-inappbrowser-reborn',
    'react-native-keychain',
    'react-native-modal-datetime-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
    '**/services/native/*',
  ],
  message: 'Native-only libraries belong in src/services/native/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'server/dist/'] },
  ...reactNativeConfig,
  { rules: { curly: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
    },
  },
  restrictImports(
    ['App.tsx', 'src/**'],
    [devImports, serverImports, domainInternalImports, nativeImports],
  ),
  restrictImports(
    ['index.js', 'src/services/native/**'],
    [devImports, serverImports, domainInternalImports],
  ),
  restrictImports(
    ['server/**'],
    [devImports, appImports, domainInternalImports],
  ),
  restrictImports(
    ['domain/**'],
    [devImports, appImports, serverImports, impureImports],
  ),
];

const { availableParallelism } = require('node:os');

/** Packages that ship only ES modules or JSX, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  '@hookform',
  '@noble',
  '@scure',
  'uuid',
  'jose',
  'openid-client',
  'oauth4webapi',
];

/** The same for pdfkit's dependencies, which only the server loads. */
const TRANSFORMED_PDF_PACKAGES = [
  'fontkit',
  'brotli',
  'dfa',
  'linebreak',
  'unicode-properties',
  'unicode-trie',
];

function transformPackages(names) {
  return { transformIgnorePatterns: [`node_modules/(?!(${names.join('|')}))`] };
}

const commonProject = transformPackages(TRANSFORMED_PACKAGES);

const nodeProject = {
  ...commonProject,
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
};

const reactNativeProject = {
  ...commonProject,
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
};

const templateDatabase = {
  globalSetup: '<rootDir>/__tests__/support/createTemplateDatabase.ts',
  globalTeardown: '<rootDir>/__tests__/support/dropTemplateDatabase.ts',
};

module.exports = {
  // A file's first test also transforms React Native when Jest's cache is cold.
  testTimeout: 120_000,
  // Each test server opens up to 13 of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(availableParallelism(), 5),
  projects: [
    {
      ...nodeProject,
      displayName: 'domain',
      testMatch: ['<rootDir>/domain/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      ...transformPackages([
        ...TRANSFORMED_PACKAGES,
        ...TRANSFORMED_PDF_PACKAGES,
      ]),
      ...templateDatabase,
      testMatch: ['<rootDir>/{server,dev/demo}/**/*.test.ts'],
    },
    {
      ...reactNativeProject,
      displayName: 'app',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    },
    {
      ...reactNativeProject,
      displayName: 'acceptance',
      ...templateDatabase,
      testMatch: [
        '<rootDir>/__tests__/{acceptance,integration}/**/*.test.{ts,tsx}',
      ],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/__tests__/browser/**/*.test.ts'],
    },
  ],
};

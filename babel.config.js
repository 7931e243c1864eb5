module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The allowlist keeps every other variable out of `@env`.
    ['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }],
  ],
};

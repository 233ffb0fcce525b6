module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as name`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // index.js takes the API address from these variables at build time.
    [
      'transform-inline-environment-variables',
      { include: ['PSALMKEY_API_URL', 'API_PORT'] },
    ],
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
};

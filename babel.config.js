const path = require('node:path');
const { readAppConfig } = require('./native/buildSettings');

module.exports = api => {
  // React Native's bundle command sets this from --dev, for Xcode and Gradle alike.
  const isRelease = api.cache.using(
    () => process.env.NODE_ENV === 'production',
  );
  const __APP_CONFIG__ = readAppConfig(process.env, { isRelease });

  return {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which the preset leaves for Metro to choke on.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    overrides: [
      {
        test: file => file === path.join(__dirname, 'index.js'),
        plugins: [['transform-define', { __APP_CONFIG__ }]],
      },
    ],
  };
};

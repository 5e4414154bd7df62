const PRESET = 'module:@react-native/babel-preset';

// Metro puts off named imports until they are used, but runs default ones at
// once, and with them every screen. Here a phone runs each module on first use.
const LAZY_ON_PHONES = {
  test: [
    './App.js',
    './src',
    './node_modules/react-native-svg',
    './node_modules/tonal',
  ],
  presets: [[PRESET, { lazyImportExportTransform: () => true }]],
};

module.exports = (api) => ({
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  overrides: api.caller((caller) => caller?.name === 'metro')
    ? [LAZY_ON_PHONES]
    : [],
});

const { version: runtimeVersion } = require('@babel/runtime/package.json');

const METRO_PRESET_OPTIONS = {
  // Without a version, Babel copies each helper that is newer than 7.0 into every module.
  enableBabelRuntime: runtimeVersion,
  // Hermes runs class syntax natively.
  unstable_transformProfile: 'hermes-stable',
  // Metro converts the imports itself: see experimentalImportSupport in metro.config.js.
  disableImportExportTransform: true,
};

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  const presetOptions = isMetro ? METRO_PRESET_OPTIONS : undefined;
  return {
    presets: [['module:@react-native/babel-preset', presetOptions]],
    plugins: ['react-native-worklets/plugin'],
  };
};

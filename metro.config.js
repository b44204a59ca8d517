const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [/[\\/]\.venv[\\/]/] },
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        // Its output is smaller than Babel's, because it assigns each export once, at the end of
        // the module. ESLint therefore forbids import cycles and reassigned exports in src/.
        experimentalImportSupport: true,
        inlineRequires: true,
      },
    }),
  },
});

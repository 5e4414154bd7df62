const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// VexFlow's ES build has syntax that React Native's Babel preset refuses.
function resolveRequest(context, name, platform) {
  const isESMImport = context.isESMImport && !name.startsWith('vexflow');
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
});

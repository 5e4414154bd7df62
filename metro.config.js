const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function resolveRequest(context, name, platform) {
  // Only its ES build can load each of its parts on first use.
  const file = name === 'tonal' ? 'tonal/dist/index.mjs' : name;
  // VexFlow's ES build has syntax that React Native's Babel preset refuses.
  const isESMImport = context.isESMImport && !name.startsWith('vexflow');
  return context.resolveRequest({ ...context, isESMImport }, file, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
});

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

function replacementFor(name, platform) {
  // Toastify asks for ten icon families, each with its font. It gets one that the app ships anyway.
  if (name.startsWith('react-native-vector-icons/')) {
    return '@expo/vector-icons/Ionicons';
  }
  if (platform === 'web' && name.endsWith('/utils/measureLayout')) {
    return require.resolve('./web/listMeasures.js');
  }
  return name;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, replacementFor(name, platform), platform);

// A module runs when one of its exports is first used, so a start runs only what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;

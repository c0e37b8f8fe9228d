const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Toastify asks for ten icon families, each with its font. It gets one that the app ships anyway.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith('react-native-vector-icons/')
      ? '@expo/vector-icons/Ionicons'
      : name,
    platform,
  );

module.exports = config;

module.exports = {
  presets: ['babel-preset-expo'],
  // Imports each of Paper's components by its path: its index would ship and run them all.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};

const { version } = require('../../package.json');

const VARIANTS = {
  development: { name: 'Finance Habit (Dev)', id: 'app.financehabit.dev' },
  preview: { name: 'Finance Habit (Preview)', id: 'app.financehabit.preview' },
  production: { name: 'Finance Habit', id: 'app.financehabit' },
};

const variant = VARIANTS[process.env.APP_VARIANT ?? 'production'];
if (!variant) {
  throw new Error(
    `APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}`,
  );
}

module.exports = {
  name: variant.name,
  slug: 'finance-habit',
  version,
  scheme: 'financehabit',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: variant.id, supportsTablet: true },
  android: {
    package: variant.id,
    // The cache holds transactions, which must stay out of cloud backups.
    allowBackup: false,
  },
  web: { output: 'single' },
  plugins: [
    'expo-background-task',
    'expo-font',
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    'expo-web-browser',
  ],
  experiments: { reactCompiler: true },
};

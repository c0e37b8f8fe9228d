const { version } = require('../../package.json');

const BRAND = '#22C55E';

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
  icon: './assets/icon.png',
  ios: { bundleIdentifier: variant.id, supportsTablet: true },
  android: {
    package: variant.id,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/foreground.png',
      monochromeImage: './assets/foreground.png',
    },
    // The cache holds transactions, which must stay out of cloud backups.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  plugins: [
    'expo-background-task',
    'expo-font',
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#040908' },
      },
    ],
    'expo-web-browser',
  ],
  experiments: { reactCompiler: true },
};

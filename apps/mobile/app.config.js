const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { version } = require('../../package.json');

const BRAND = '#22C55E';

// Each has its own scheme too, so that the linking page leads back to the app that opened it.
const VARIANTS = {
  development: {
    name: 'Finance Habit (Dev)',
    id: 'app.financehabit.dev',
    scheme: 'financehabit-dev',
  },
  preview: {
    name: 'Finance Habit (Preview)',
    id: 'app.financehabit.preview',
    scheme: 'financehabit-preview',
  },
  production: {
    name: 'Finance Habit',
    id: 'app.financehabit',
    scheme: 'financehabit',
  },
};

const variant = VARIANTS[process.env.APP_VARIANT ?? 'production'];
if (!variant) {
  throw new Error(
    `APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}`,
  );
}

/** Android's release builds refuse all plain HTTP. The app itself still refuses it to a public host. */
function withHomeServer(config) {
  const isPlain = /^http:/.test(process.env.EXPO_PUBLIC_API_URL ?? '');
  return withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      android.modResults,
    );
    application.$['android:usesCleartextTraffic'] = String(isPlain);
    return android;
  });
}

module.exports = {
  name: variant.name,
  slug: 'finance-habit',
  version,
  scheme: variant.scheme,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: variant.id,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
      NSLocalNetworkUsageDescription:
        'Finance Habit connects to your server when it is on this network.',
    },
  },
  android: {
    package: variant.id,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/foreground.png',
      monochromeImage: './assets/foreground.png',
    },
    // The cache holds transactions, which must stay out of cloud backups.
    allowBackup: false,
    // Expo's template asks for these, and the app uses none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  plugins: [
    'expo-background-task',
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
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
    withHomeServer,
  ],
  experiments: { reactCompiler: true },
};

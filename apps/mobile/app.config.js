const statementTypes = require('./statementTypes');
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

// iOS refuses plain HTTP to these unless they are named. `isPrivateHost` is the app's own rule for the same hosts.
const PRIVATE_HOSTS =
  `localhost lan internal home.arpa 127.0.0.0/8 10.0.0.0/8 172.16.0.0/12
  192.168.0.0/16 100.64.0.0/10 fc00::/7`.split(/\s+/);
const PLAIN_HTTP = {
  NSExceptionAllowsInsecureHTTPLoads: true,
  NSIncludesSubdomains: true,
};

const FACE_ID = {
  faceIDPermission: 'Finance Habit uses Face ID for its app lock.',
};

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
      ...statementTypes.infoPlist,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries(
          PRIVATE_HOSTS.map((host) => [host, PLAIN_HTTP]),
        ),
      },
      NSLocalNetworkUsageDescription:
        'Finance Habit connects to your server when it is on this network.',
    },
  },
  android: {
    package: variant.id,
    intentFilters: statementTypes.intentFilters,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/foreground.png',
      monochromeImage: './assets/foreground.png',
    },
    // The cache holds transactions, which must stay out of cloud backups.
    allowBackup: false,
    // Expo's template and its screenshot detector ask for these, and the app uses none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-background-task',
    [
      'expo-build-properties',
      {
        // iOS 27 stops an app at launch unless it has scenes.
        ios: { enableSceneSupport: true },
        // Android cannot allow a range of addresses, so the app itself refuses the public ones.
        android: { usesCleartextTraffic: true },
      },
    ],
    'expo-font',
    ['expo-local-authentication', FACE_ID],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ['expo-secure-store', FACE_ID],
    ['expo-sharing', statementTypes.sharing(variant.id)],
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

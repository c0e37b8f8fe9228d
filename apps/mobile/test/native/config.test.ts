import { isPrivateHost } from '@finance-habit/core/member';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const printed = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { ios, android } = JSON.parse(String(printed))._internal.modResults;

test('the plist has scenes, the background sync and its reasons for asking', () => {
  expect(ios.infoPlist).toMatchObject({
    UIApplicationSceneManifest: {
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    },
    UIBackgroundModes: expect.arrayContaining(['processing']),
    BGTaskSchedulerPermittedIdentifiers: [expect.any(String)],
    NSFaceIDUsageDescription: expect.stringContaining('app lock'),
    NSLocalNetworkUsageDescription: expect.stringContaining('your server'),
  });
});

test('the plist allows plain HTTP to private hosts only', () => {
  const { NSExceptionDomains, ...rules } = ios.infoPlist.NSAppTransportSecurity;
  expect(rules).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  const exceptions = Object.keys(NSExceptionDomains);
  expect(exceptions).toEqual(
    expect.arrayContaining(['lan', 'home.arpa', '100.64.0.0/10']),
  );
  for (const exception of exceptions) {
    const [name, bits] = exception.split('/');
    const host = name.includes(':')
      ? `[${name}1]`
      : bits
        ? name
        : `nas.${name}`;
    expect([host, isPrivateHost(host)]).toEqual([host, true]);
  }
});

test('the manifest reaches a home server, stays out of backups and asks for little', () => {
  const { application, 'uses-permission': permissions } =
    android.manifest.manifest;
  expect(application[0].$).toMatchObject({
    'android:usesCleartextTraffic': 'true',
    'android:allowBackup': 'false',
  });
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('iOS offers the app for statements, under Open with and Share', () => {
  const [{ LSItemContentTypes }] = ios.infoPlist.CFBundleDocumentTypes;
  expect(LSItemContentTypes).toEqual(
    expect.arrayContaining([
      'public.comma-separated-values-text',
      'com.adobe.pdf',
      'org.openxmlformats.spreadsheetml.sheet',
      'app.financehabit.statement',
    ]),
  );
  expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  const [own] = ios.infoPlist.UTImportedTypeDeclarations;
  expect(own.UTTypeTagSpecification['public.filename-extension']).toContain(
    'ofx',
  );
  expect(ios.entitlements['com.apple.security.application-groups']).toEqual([
    'group.app.financehabit',
  ]);
});

test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])(
  'Android offers the app for statements, on %s',
  (name) => {
    const [activity] = android.manifest.manifest.application[0].activity;
    const types = activity['intent-filter']
      .filter(({ action }) => action[0].$['android:name'].endsWith(`.${name}`))
      .flatMap(({ data }) => data.map(({ $ }) => $['android:mimeType']));
    expect(types).toEqual(
      expect.arrayContaining([
        'text/csv',
        'application/pdf',
        'application/x-ofx',
      ]),
    );
  },
);

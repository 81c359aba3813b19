import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** The Info.plist and manifest that a build would get. Expo works them out without either SDK. */
function generated(settings = {}) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const config = JSON.parse(
    execFileSync('node_modules/.bin/expo', ['config', '--type', 'introspect', '--json'], { env }),
  );
  const { ios, android } = config._internal.modResults;
  return {
    config,
    ios,
    android,
    manifest: android.manifest.manifest,
    application: android.manifest.manifest.application[0],
  };
}

let build;
beforeAll(() => {
  build = generated();
});

test('the app has its identifiers, pictures and link scheme, and turns on a tablet', () => {
  const { config, ios, application } = build;
  expect([config.ios.bundleIdentifier, config.android.package, config.ios.supportsTablet]).toEqual([
    'app.productionbook',
    'app.productionbook',
    true,
  ]);
  const splash = config.plugins.find(([name]) => name === 'expo-splash-screen')[1];
  expect(
    [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image].filter(
      (path) => !existsSync(path),
    ),
  ).toEqual([]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('productionbook');
  expect(JSON.stringify(application.activity[0]['intent-filter'])).toContain(
    '"android:scheme":"productionbook"',
  );
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test('iOS asks only for what the app uses', () => {
  const { infoPlist, entitlements } = build.ios;
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'remote-notification']));
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(Object.keys(entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test('Android asks only for what the app uses, and has room for a large book', () => {
  const asked = build.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').pop());
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(build.application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'false',
  });
  expect(build.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '500',
  });
});

test("a build's settings reach the app", () => {
  const { config, application } = generated({
    SERVER_URL: 'http://stage.local:4000/',
    GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
    APP_ID: 'com.example.book',
  });
  expect(config).toMatchObject({
    extra: { serverUrl: 'http://stage.local:4000', hasGoogleMapsKey: true },
    android: { package: 'com.example.book' },
  });
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
  expect(JSON.stringify(application['meta-data'])).toContain('maps-key');
});

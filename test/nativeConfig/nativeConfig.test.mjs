import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

const PROJECT_ROOT = new URL('../..', import.meta.url);
const DEFAULT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '',
};

/** Returns the native files as the config plugins generate them, without the libraries' manifests. */
async function introspectConfig(environment = {}) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...DEFAULT_ENVIRONMENT, ...environment },
    },
  );
  return JSON.parse(stdout)._internal.modResults;
}

const { ios, android } = await introspectConfig();
const { manifest } = android.manifest;

function listAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

function listGoogleUrlSchemes(infoPlist) {
  const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);
  return schemes.filter((scheme) => scheme.includes('google'));
}

test('Android declares exactly the expected permissions', () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: false }), [
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_CONTACTS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE', // The camera needs it below Android 10.
    'health.WRITE_ACTIVE_CALORIES_BURNED',
    'health.WRITE_EXERCISE',
  ]);
});

test('Android removes the unused permissions of the template and the libraries', () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: true }), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CONTACTS',
  ]);
});

test('Android declares no foreground service', () => {
  assert.deepEqual(manifest.application[0].service ?? [], []);
});

test('Android has the minimum SDK version that Health Connect requires', () => {
  const property = android.gradleProperties.find(({ key }) => key === 'android.minSdkVersion');
  assert.equal(property.value, '26');
});

test('iOS has only the Apple sign-in and HealthKit entitlements', () => {
  assert.deepEqual(ios.entitlements, {
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.healthkit': true,
  });
});

test('iOS has exactly the expected purpose strings', () => {
  const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(Object.fromEntries(entries), {
    NSCameraUsageDescription: 'Quickfire uses the camera to take your profile picture.',
    NSContactsUsageDescription:
      'Quickfire finds friends who use the app by sending scrambled codes (hashes) of your contacts’ e-mail addresses and phone numbers. Your contacts are never stored.',
    NSHealthShareUsageDescription:
      'Quickfire only adds your workouts to Apple Health. It never reads your health data.',
    NSHealthUpdateUsageDescription:
      'Quickfire saves your completed workouts and the calories you burned to Apple Health.',
    // A build phase of expo-dev-launcher removes this string from release builds.
    NSLocalNetworkUsageDescription:
      'Expo Dev Launcher uses the local network to discover and connect to development servers running on your computer.',
    NSMicrophoneUsageDescription:
      'Quickfire only plays workout sounds. It never uses the microphone.',
    NSPhotoLibraryUsageDescription: 'Quickfire uses the photo you choose as your profile picture.',
  });
});

test('iOS declares no background mode', () => {
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
});

test('iOS has no Google URL scheme without the client ids', () => {
  assert.deepEqual(listGoogleUrlSchemes(ios.infoPlist), []);
});

test('the Google URL scheme is the reversed iOS client id', async () => {
  const config = await introspectConfig({
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '123-web.apps.googleusercontent.com',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-ios.apps.googleusercontent.com',
  });
  assert.deepEqual(listGoogleUrlSchemes(config.ios.infoPlist), [
    'com.googleusercontent.apps.123-ios',
  ]);
});

test('a production build fails without EXPO_PUBLIC_API_URL', async () => {
  await assert.rejects(
    introspectConfig({ EXPO_PUBLIC_API_URL: '' }),
    /EXPO_PUBLIC_API_URL must be set/,
  );
});

test('Android keeps the activity when the font scale changes', () => {
  const [activity] = manifest.application[0].activity;
  assert.match(activity.$['android:configChanges'], /\|fontScale\|/);
});

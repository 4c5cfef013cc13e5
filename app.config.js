const { version } = require('./package.json');
const withoutPushEntitlement = require('./plugins/withoutPushEntitlement');
const withRetainedActivity = require('./plugins/withRetainedActivity');

const APPLICATION_ID = 'com.quickfire.app';
const BRAND_COLOR = '#0056D2';

const buildProfile = process.env.EAS_BUILD_PROFILE;
if (['preview', 'production'].includes(buildProfile) && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error(`EXPO_PUBLIC_API_URL must be set when EAS_BUILD_PROFILE is "${buildProfile}"`);
}

function listGoogleSignInPlugins() {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || !iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

module.exports = {
  name: 'Quickfire',
  slug: 'quickfire',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
      'android.permission.health.WRITE_EXERCISE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#181A20' },
      },
    ],
    // Health Connect requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
    ...listGoogleSignInPlugins(),
    // The App Store requires a microphone purpose string, because expo-audio links its recorder.
    // This plugin must precede expo-image-picker, which otherwise deletes that string.
    [
      'expo-audio',
      {
        microphonePermission: 'Quickfire only plays workout sounds. It never uses the microphone.',
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Quickfire uses the camera to take your profile picture.',
        photosPermission: 'Quickfire uses the photo you choose as your profile picture.',
        microphonePermission: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Quickfire finds friends who use the app by sending scrambled codes (hashes) of your contacts’ e-mail addresses and phone numbers. Your contacts are never stored.',
      },
    ],
    withoutPushEntitlement,
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Quickfire only adds your workouts to Apple Health. It never reads your health data.',
        NSHealthUpdateUsageDescription:
          'Quickfire saves your completed workouts and the calories you burned to Apple Health.',
      },
    ],
    'react-native-health-connect',
    withRetainedActivity,
  ],
};

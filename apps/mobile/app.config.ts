import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.meanwhile.mobile';

const apiUrl = process.env.API_URL;
const buildNumber = Number(process.env.BUILD_NUMBER || 1);
const googleWebClientId = process.env.GOOGLE_WEB_CLIENT_ID || undefined;
const googleIosClientId = process.env.GOOGLE_IOS_CLIENT_ID || undefined;

/** Share links open the app. The systems verify a host only over HTTPS. */
const linkHosts = apiUrl?.startsWith('https:') ? [new URL(apiUrl).hostname] : [];

/** The plugin also adds pods that the library needs in any build, and it insists on a scheme. */
const googleUrlScheme = `com.googleusercontent.apps.${googleIosClientId?.split('.')[0] ?? 'none'}`;

const config: ExpoConfig = {
  name: 'Meanwhile',
  slug: 'meanwhile',
  version: '0.1.0',
  scheme: 'meanwhile',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // A guest's schedules reach a new phone only through its backup.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['EmailAddress', 'Name', 'UserID', 'OtherUserContent'].map(
        (type) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })
      ),
      NSPrivacyAccessedAPITypes: [
        {
          // For kept taps, and for the layout that the app shares with its Live Activity.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0d1020',
    },
    // Timer apps get the first unasked from Android 13. The second is for Android 12.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
    })),
  },
  plugins: [
    './plugins/without-unused-permissions',
    ['./plugins/with-storage-size', { megabytes: 500 }],
    ['expo-router', { sitemap: false }],
    // The app is in English, and mirroring would move a chart's bars but not its axis and arrows.
    ['expo-localization', { supportsRTL: false }],
    'expo-apple-authentication',
    ['react-native-nitro-google-signin', { iosUrlScheme: googleUrlScheme }],
    // Its own backup rules would leave schedules out. A restored token has no key, and is dropped.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#60a5fa' }],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Meanwhile listens for commands such as “done” while you have voice control on during a run.',
        speechRecognitionPermission:
          'Meanwhile recognises commands such as “done” on this device only. No audio is stored or sent.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#f8fafd',
        dark: { backgroundColor: '#05060f' },
      },
    ],
  ],
  extra: { apiUrl, googleWebClientId, googleIosClientId },
};

export default config;

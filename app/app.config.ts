import type { ExpoConfig } from 'expo/config';

const environment: NodeJS.Dict<string> = process.env;

const { SERVER_URL, APP_ID = 'com.example.familyvault', EXPO_PROJECT_ID, GOOGLE_SERVICES_FILE } = environment;
const server = SERVER_URL ? new URL(SERVER_URL) : undefined;

/** From the protocol's links.ts, which this file cannot import. A test compares the two. */
const LINK_PATHS = ['/join', '/add-phone'];

/** From src/ui/colors.ts, which this file cannot import. */
const COLORS = { lightBackground: '#F6F1E4', darkBackground: '#171B13', primary: '#41622C' };

/** Permissions that Expo's template or a library declares, and that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Family Vault',
  slug: 'family-vault',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: COLORS.primary,
  extra: { serverUrl: server?.origin, eas: { projectId: EXPO_PROJECT_ID } },
  ios: {
    bundleIdentifier: APP_ID,
    // Earlier versions give a passkey different PRF outputs on the phone and across devices.
    deploymentTarget: '18.4',
    supportsTablet: true,
    associatedDomains: server && [`webcredentials:${server.hostname}`, `applinks:${server.hostname}`],
    infoPlist: {
      NSCameraUsageDescription: 'Family Vault uses the camera to scan your documents. They are read on this phone.',
      // The system's picker never shows this text, but the App Store requires it because the library links PhotoKit.
      NSPhotoLibraryUsageDescription: 'Family Vault imports only the photos that you choose.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLORS.lightBackground,
    },
    intentFilters: server && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINK_PATHS.map((path) => ({ scheme: 'https', host: server.hostname, path })),
      },
    ],
  },
  plugins: [
    // Passkeys need Android 9. The iOS 27 SDK needs the scene life cycle.
    ['expo-build-properties', { android: { minSdkVersion: 28 }, ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 192,
        backgroundColor: COLORS.lightBackground,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.darkBackground },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'Family Vault uses the microphone to record voice notes for your time capsule.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: 'Family Vault uses Face ID to unlock your vault.', configureAndroidBackup: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.primary }],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
    'react-native-quick-crypto',
    './plugins/with-android-privacy',
    './plugins/with-required-server-url',
  ],
};

export default config;

import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { INVITE_LINK_PATH } from '@vault/core';
import { DEVICE_LINK_PATH } from '@vault/core/devices';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { APP_DIRECTORY, createScratchDirectory, runExpo } from './expo';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const projectDirectory = createScratchDirectory();
let manifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  manifest = await readAndroidManifestAsync(join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
});

function readIosFile(name: string): string {
  return readFileSync(join(projectDirectory, 'ios/FamilyVault', name), 'utf8');
}

function runAutolinking(command: string, platform: string) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP_DIRECTORY, encoding: 'utf8' }));
}

/** Expo modules and React Native libraries are linked by separate commands. */
function listLinkedModules(platform: 'ios' | 'android'): { name: string; androidDirectory?: string }[] {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [
    ...modules.map(({ packageName, projects }) => ({ name: packageName, androidDirectory: projects?.[0].sourceDir })),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      androidDirectory: platforms.android?.sourceDir,
    })),
  ];
}

const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';

describe('the Android project', () => {
  test('requests only the documented permissions, its libraries’ manifests included', async () => {
    const paths = listLinkedModules('android')
      .map(({ androidDirectory }) => join(androidDirectory, 'src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path));
    const manifests = [manifest, ...(await Promise.all(paths.map((path) => XML.readXMLAsync({ path }))))];
    const elements = manifests.flatMap((document) => document.manifest['uses-permission'] ?? []);
    const removedNames = elements.filter(isRemoved).map(getName);

    const names = new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));

    expect([...names].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECORD_AUDIO',
    ]);
  });

  test('allows neither a backup nor a transfer to another phone', () => {
    expect(getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_data_extraction',
    });
  });

  test('removes the components through which ML Kit uploads metrics', () => {
    const { service, receiver } = getMainApplicationOrThrow(manifest);

    expect([...service, ...receiver].filter(isRemoved).map(getName)).toEqual([
      expect.stringMatching(/datatransport.*TransportBackendDiscovery$/),
      expect.stringMatching(/datatransport.*JobInfoSchedulerService$/),
      expect.stringMatching(/datatransport.*AlarmManagerSchedulerBroadcastReceiver$/),
    ]);
  });

  test('has no widget, and nothing for system search', () => {
    expect(JSON.stringify(manifest)).not.toMatch(/appwidget|searchable|action\.SEARCH|android\.app\.shortcuts/i);
  });

  test('claims only the invite and phone links of the server', () => {
    const filters = getMainActivityOrThrow(manifest)['intent-filter'].filter(({ data }) => data);

    expect(filters).toMatchObject([{ $: { 'android:autoVerify': 'true' } }]);
    expect(filters[0].data.map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:path']}`)).toEqual(
      [`https://vault.example${INVITE_LINK_PATH}`, `https://vault.example${DEVICE_LINK_PATH}`],
    );
  });
});

describe('the iOS project', () => {
  test('has its own text for each of four permissions', () => {
    const entries = Object.entries(plist.parse(readIosFile('Info.plist')));
    const ownText = expect.stringMatching(/^Family Vault /);

    expect(Object.fromEntries(entries.filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
      NSCameraUsageDescription: ownText,
      NSFaceIDUsageDescription: ownText,
      NSMicrophoneUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
    });
  });

  test('has no background mode, file sharing or system search', () => {
    expect(readIosFile('Info.plist')).not.toMatch(/UIBackgroundModes|UIFileSharing|NSUserActivityTypes|CoreSpotlight/);
  });

  test('is entitled only to push and to the server’s domain, so not to iCloud or a widget’s app group', () => {
    expect({ ...plist.parse(readIosFile('FamilyVault.entitlements')) }).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.associated-domains': ['webcredentials:vault.example', 'applinks:vault.example'],
    });
  });

  test('has the storyboard that covers the app switcher', () => {
    expect(readIosFile('SplashScreen.storyboard')).toContain('initialViewController=');
  });
});

test('prebuild refuses a server address without TLS', () => {
  const settings = { SERVER_URL: 'http://vault.example' };

  expect(() => runExpo(APP_DIRECTORY, ['config', '--type', 'introspect'], settings)).toThrow('must be an https://');
});

describe('the linked native modules', () => {
  // Before adding a name, check the module for permissions and telemetry, and update docs/phone.md.
  const SHARED_MODULES = `
    @expo/dom-webview @expo/log-box @nozbe/watermelondb @react-native-community/datetimepicker
    @react-native-community/netinfo app-privacy durable-file expiring-clipboard expo expo-application expo-asset
    expo-audio expo-constants expo-device expo-document-picker expo-file-system expo-font expo-image-manipulator
    expo-keep-awake expo-modules-core expo-notifications expo-print expo-screen-capture expo-secure-store expo-sharing
    expo-splash-screen expo-system-ui pdf-pages react-native-image-picker react-native-nitro-modules
    react-native-passkeys react-native-permissions react-native-quick-base64 react-native-quick-crypto
    react-native-safe-area-context react-native-screens react-native-svg
  `.match(/\S+/g);

  test.each([
    ['ios', ['@nozbe/simdjson', 'expo-modules-jsi', 'vision-text']],
    ['android', ['@react-native-ml-kit/text-recognition', 'expo-image-loader', 'expo-status-bar']],
  ])('on %s are the shared ones and %j', (platform, platformModules) => {
    const names = new Set(listLinkedModules(platform).map(({ name }) => name));

    expect([...names].sort()).toEqual([...SHARED_MODULES, ...platformModules].sort());
  });
});

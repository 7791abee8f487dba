// Stand-ins for the native libraries, written from their sources. They show that the adapters handle each documented
// result, not that a phone returns it.
import { webcrypto } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import { Platform } from 'react-native';
import { createMemoryKeychain, createSoftwarePasskeys } from '../../../dev/stand-ins/software-passkeys';
import { createFileSystem } from './file-system';
import { createImageManipulator } from './image-manipulator';

/** Node's own fetch. jest-expo replaces the global one with Expo's, which needs its native module. */
const nodeFetch = runInThisContext('fetch');

export const RECORDED_BYTES = Uint8Array.of(1, 2, 3);

function createAudio(recordingUri: string, writeFile: (uri: string, bytes: Uint8Array) => Promise<void>) {
  class AudioRecorder {
    uri = recordingUri;
    prepareToRecordAsync = jest.fn();
    record = jest.fn();
    stop = () => writeFile(recordingUri, RECORDED_BYTES);
    release = jest.fn();
  }
  return {
    AudioModule: { AudioRecorder },
    RecordingPresets: { HIGH_QUALITY: {} },
    setAudioModeAsync: jest.fn(),
    getRecordingPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
    requestRecordingPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  };
}

function createSecureStore() {
  const items = new Map<string, string>();
  return {
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 3,
    canUseBiometricAuthentication: jest.fn(() => true),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    deleteItemAsync: async (key) => void items.delete(key),
  };
}

function createScreenCapture() {
  const keys = new Set<string>();
  return {
    isBlocked: () => keys.size > 0,
    preventScreenCaptureAsync: async (key) => void keys.add(key),
    allowScreenCaptureAsync: async (key) => void keys.delete(key),
  };
}

function createNotifications() {
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true, canAskAgain: true })),
    getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: `ExponentPushToken[${crypto.randomUUID()}]` })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
  };
}

export function createLibraries(serverUrl: string, rootDirectory: string) {
  const fileSystem = createFileSystem(rootDirectory);
  const authenticator = createSoftwarePasskeys(serverUrl, createMemoryKeychain());

  async function writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    const file = new fileSystem.File(uri);
    file.parentDirectory.create({ intermediates: true });
    file.write(bytes);
  }

  return {
    audio: createAudio(`${fileSystem.Paths.cache.uri}/Audio/recording.m4a`, writeFile),
    base64: { fromByteArray: (bytes) => Buffer.from(bytes).toString('base64') },
    clipboard: { copyText: jest.fn(async () => undefined), copySecret: jest.fn(async () => undefined) },
    crypto: webcrypto,
    device: { modelName: Platform.select({ ios: 'iPhone 16', android: 'Pixel 9' }) },
    documentPicker: { getDocumentAsync: jest.fn() },
    durableFile: { writeFile },
    fetch: jest.fn((url, request) => nodeFetch(url, request)),
    fileSystem,
    imageManipulator: createImageManipulator(`${fileSystem.Paths.cache.uri}/ImageManipulator`, writeFile),
    imagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
    keepAwake: { activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() },
    mlKit: Platform.OS === 'android' ? { recognize: jest.fn() } : undefined,
    notifications: createNotifications(),
    passkeys: { create: jest.fn(authenticator.createPasskey), get: jest.fn(authenticator.getAssertion) },
    pdfPages: { openDocument: jest.fn(), getPageSize: jest.fn(), renderPage: jest.fn() },
    permissions: { PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } }, request: jest.fn(async () => 'granted') },
    print: { printAsync: jest.fn() },
    screenCapture: createScreenCapture(),
    secureStore: createSecureStore(),
    sharing: { shareAsync: jest.fn() },
    visionText: Platform.OS === 'ios' ? { recognizeLines: jest.fn() } : null,
  };
}

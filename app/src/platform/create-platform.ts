// Hermes has no Array.prototype.toSorted.
import 'core-js/stable/array/to-sorted';
import mlKit from '@react-native-ml-kit/text-recognition';
import { systemClock } from '@vault/core';
import * as audio from 'expo-audio';
import Constants from 'expo-constants';
import * as device from 'expo-device';
import * as documentPicker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as imageManipulator from 'expo-image-manipulator';
import * as keepAwake from 'expo-keep-awake';
import * as notifications from 'expo-notifications';
import * as print from 'expo-print';
import * as screenCapture from 'expo-screen-capture';
import * as secureStore from 'expo-secure-store';
import * as sharing from 'expo-sharing';
import { fetch } from 'expo/fetch';
import * as imagePicker from 'react-native-image-picker';
import * as passkeys from 'react-native-passkeys';
import * as permissions from 'react-native-permissions';
import * as base64 from 'react-native-quick-base64';
import { install as installNativeCrypto } from 'react-native-quick-crypto';
import durableFile from '../../modules/durable-file';
import clipboard from '../../modules/expiring-clipboard';
import pdfPages from '../../modules/pdf-pages';
import visionText from '../../modules/vision-text';
import { createPhonePlatform } from './phone';
import type { Platform } from './ports';

function readServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('The app was built without the SERVER_URL setting');
  return serverUrl;
}

export function createPlatform(): Platform {
  // Hermes has no `crypto`, and the HPKE library reads its randomness from that global.
  installNativeCrypto();
  const libraries = {
    audio,
    base64,
    clipboard,
    crypto,
    device,
    documentPicker,
    durableFile,
    fetch,
    fileSystem,
    imageManipulator,
    imagePicker,
    keepAwake,
    mlKit,
    notifications,
    passkeys,
    pdfPages,
    permissions,
    print,
    screenCapture,
    secureStore,
    sharing,
    visionText,
  };
  return createPhonePlatform({ libraries, serverUrl: readServerUrl(), clock: systemClock });
}

import type mlKit from '@react-native-ml-kit/text-recognition';
import type { ClientPorts, Network } from '@vault/core';
import type * as audio from 'expo-audio';
import type * as device from 'expo-device';
import type * as documentPicker from 'expo-document-picker';
import type * as fileSystem from 'expo-file-system';
import type * as imageManipulator from 'expo-image-manipulator';
import type * as keepAwake from 'expo-keep-awake';
import type * as notifications from 'expo-notifications';
import type * as print from 'expo-print';
import type * as screenCapture from 'expo-screen-capture';
import type * as secureStore from 'expo-secure-store';
import type * as sharing from 'expo-sharing';
import type * as imagePicker from 'react-native-image-picker';
import type * as passkeys from 'react-native-passkeys';
import type * as permissions from 'react-native-permissions';
import type * as base64 from 'react-native-quick-base64';
import type { DurableFileModule } from '../../../modules/durable-file';
import type { ExpiringClipboardModule } from '../../../modules/expiring-clipboard';
import type { PdfPagesModule } from '../../../modules/pdf-pages';
import type { VisionTextModule } from '../../../modules/vision-text';

/** The libraries that have native code. The entry point imports them, and the adapters import only their types. */
export interface PhoneLibraries {
  audio: typeof audio;
  base64: typeof base64;
  clipboard: ExpiringClipboardModule;
  crypto: ClientPorts['crypto'];
  device: typeof device;
  documentPicker: typeof documentPicker;
  durableFile: DurableFileModule;
  fetch: Network['fetch'];
  fileSystem: typeof fileSystem;
  imageManipulator: typeof imageManipulator;
  imagePicker: typeof imagePicker;
  keepAwake: typeof keepAwake;
  /** Linked on Android only. */
  mlKit: typeof mlKit;
  notifications: typeof notifications;
  passkeys: typeof passkeys;
  pdfPages: PdfPagesModule;
  permissions: typeof permissions;
  print: typeof print;
  screenCapture: typeof screenCapture;
  secureStore: typeof secureStore;
  sharing: typeof sharing;
  /** Linked on iOS only. */
  visionText: VisionTextModule | null;
}

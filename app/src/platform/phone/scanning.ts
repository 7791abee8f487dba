import { Platform } from 'react-native';
import type { CaptureResult, ScanningPort } from '../scanning-port';
import { readPickedPhotos } from './file-picker';
import { transformImage } from './image-transform';
import type { PhoneLibraries } from './libraries';
import { recognizeText } from './text-recognition';

async function capturePhoto(libraries: PhoneLibraries): Promise<CaptureResult> {
  const { imagePicker, permissions } = libraries;
  // Android opens the camera app, which needs no permission. On iOS the picker does not check the permission, and
  // shows a black viewfinder without it.
  if (Platform.OS === 'ios') {
    const permission = await permissions.request(permissions.PERMISSIONS.IOS.CAMERA);
    if (permission !== 'granted') return { status: permission === 'unavailable' ? 'unavailable' : 'denied' };
  }
  const response = await imagePicker.launchCamera({
    mediaType: 'photo',
    saveToPhotos: false,
    presentationStyle: 'fullScreen',
  });
  if (response.errorCode === 'camera_unavailable') return { status: 'unavailable' };
  const [file] = readPickedPhotos(libraries, response);
  return file ? { status: 'captured', file } : { status: 'cancelled' };
}

export function createPhoneScanning(libraries: PhoneLibraries): ScanningPort {
  return {
    capturePhoto: () => capturePhoto(libraries),
    transformImage: (image, transform) => transformImage(libraries, image, transform),
    recognizeText: (jpeg) => recognizeText(libraries, jpeg),
  };
}

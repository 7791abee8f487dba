import { Platform } from 'react-native';
import type { ScreenGuard } from '../ports';
import type { PhoneLibraries } from './libraries';

const ANDROID_13_API_LEVEL = 33;

export function createPhoneScreenGuard({ screenCapture }: PhoneLibraries): ScreenGuard {
  // There, the app-privacy module keeps FLAG_SECURE set to cover the app switcher, and a release would clear it.
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL)
    return { blockScreenshots: () => () => undefined };

  let blockCount = 0;
  return {
    blockScreenshots() {
      // The library allows screenshots again when every key has been released.
      const key = String(blockCount++);
      void screenCapture.preventScreenCaptureAsync(key);
      return () => void screenCapture.allowScreenCaptureAsync(key);
    },
  };
}

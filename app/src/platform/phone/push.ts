import { Observable } from '@vault/core';
import type { NotificationPermissionsStatus, NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission, PushPort } from '../push-port';
import type { PhoneLibraries } from './libraries';

/** The `channelId` of every message that the server sends. */
const ANDROID_CHANNEL_ID = 'default';

/** `status` is not used, since Android reports "denied" before the first prompt too. */
function toPushPermission({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function watchTaps({ notifications }: PhoneLibraries): Observable<string | undefined> {
  const tappedReference = new Observable<string | undefined>(undefined);
  function handleTap(response: NotificationResponse | null): void {
    const reference = response?.notification.request.content.data?.reference;
    if (typeof reference !== 'string') return;
    notifications.clearLastNotificationResponse();
    tappedReference.setValue(reference);
  }
  handleTap(notifications.getLastNotificationResponse());
  notifications.addNotificationResponseReceivedListener(handleTap);
  return tappedReference;
}

export function createPhonePush(libraries: PhoneLibraries): PushPort {
  const { notifications } = libraries;
  // Without a handler, a reminder that arrives while the app is open is not shown.
  notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  if (Platform.OS === 'android') {
    void notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Reminders and alerts',
      importance: notifications.AndroidImportance.HIGH,
    });
  }
  return {
    service: 'expo',
    getPermission: async () => toPushPermission(await notifications.getPermissionsAsync()),
    requestPermission: async () => toPushPermission(await notifications.requestPermissionsAsync()),
    getToken: async () => (await notifications.getExpoPushTokenAsync()).data,
    tappedReference: watchTaps(libraries),
  };
}

import { Observable } from '@vault/core';
import { Linking } from 'react-native';
import { assertUrlIsOpenable } from '../external-url';
import type { Links } from '../ports';

export function createPhoneLinks(): Links {
  const latestUrl = new Observable<string | undefined>(undefined);
  Linking.addEventListener('url', ({ url }) => latestUrl.setValue(url));
  void Linking.getInitialURL().then((url) => {
    if (url && !latestUrl.getValue()) latestUrl.setValue(url);
  });
  return {
    latestUrl,
    async openUrl(url) {
      assertUrlIsOpenable(url);
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}

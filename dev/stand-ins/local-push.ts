import { Observable } from '@vault/core';
import type { PushPermission, PushPort } from '../../app/src/platform/push-port';

/** The device's end of `createLocalPushSender`: its notification queue is the messages addressed to `token`. */
export function createLocalPush(token: string, getSystemPermission: () => PushPermission = () => 'granted'): PushPort {
  let hasAcceptedPrompt = false;

  function getPermission(): Promise<PushPermission> {
    const permission = getSystemPermission();
    return Promise.resolve(permission === 'undetermined' && hasAcceptedPrompt ? 'granted' : permission);
  }

  return {
    service: 'expo',
    getPermission,
    requestPermission() {
      hasAcceptedPrompt = true;
      return getPermission();
    },
    getToken: () => Promise.resolve(token),
    tappedReference: new Observable<string | undefined>(undefined),
  };
}

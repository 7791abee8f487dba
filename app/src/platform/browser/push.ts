import { Observable } from '@vault/core';
import type { PushPermission, PushPort } from '../push-port';
import { TAP_PARAMETER, type TapMessage } from './push-tap';

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'undetermined',
};

/** Safari on iOS has push only in an app that was added to the home screen. */
function isPushSupported(): boolean {
  return 'serviceWorker' in navigator && 'PushManager' in window;
}

async function subscribeToPush(applicationServerKey: string | undefined): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey };
  try {
    return await pushManager.subscribe(options);
  } catch (error) {
    // The Push API throws this when the existing subscription was made with another server key.
    if ((error as Error).name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  }
}

function watchTaps(): Observable<string | undefined> {
  const launchReference = new URLSearchParams(location.search).get(TAP_PARAMETER) ?? undefined;
  if (launchReference) history.replaceState(history.state, '', location.pathname);
  const tappedReference = new Observable(launchReference);
  if (isPushSupported()) {
    navigator.serviceWorker.addEventListener('message', ({ data }: MessageEvent<TapMessage>) =>
      tappedReference.setValue(data.tappedReference),
    );
  }
  return tappedReference;
}

export function createBrowserPush(): PushPort {
  return {
    service: 'web',
    getPermission: () => Promise.resolve(isPushSupported() ? PERMISSIONS[Notification.permission] : 'unsupported'),
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    getToken: async ({ webPushPublicKey }) => JSON.stringify(await subscribeToPush(webPushPublicKey)),
    tappedReference: watchTaps(),
  };
}

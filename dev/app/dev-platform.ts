import { createBrowserPlatform } from '../../app/src/platform/browser';
import type { Platform } from '../../app/src/platform/ports';
import { createLocalPush } from '../stand-ins/local-push';
import { createOffsetClock } from '../stand-ins/offset-clock';
import { createSoftwarePasskeys, type Keychain, type SoftwarePasskey } from '../stand-ins/software-passkeys';
import { createSwitchableNetwork } from '../stand-ins/switchable-network';
import { watchTaps } from './notification-taps';
import { readSwitch, writeSwitch } from './switches';

function createStoredKeychain(phoneName: string): Keychain {
  const listPasskeys = () => readSwitch<SoftwarePasskey[]>(`${phoneName}.passkeys`, []);
  return { listPasskeys, addPasskey: (passkey) => writeSwitch(`${phoneName}.passkeys`, [...listPasskeys(), passkey]) };
}

/** The browser platform with storage of its own, a movable clock, an offline switch, a software passkey and local push. */
export function createDevPlatform(phoneName: string): Platform {
  const platform = createBrowserPlatform({
    storageName: phoneName,
    clock: createOffsetClock(() => readSwitch('clockOffsetMs', 0)),
  });
  const network = createSwitchableNetwork(platform.network);
  const applyOfflineSwitch = () => network.isOnline.setValue(!readSwitch(`${phoneName}.isOffline`, false));
  applyOfflineSwitch();
  window.addEventListener('storage', applyOfflineSwitch);
  const passkeys = readSwitch('usesRealPasskeys', false)
    ? platform.passkeys
    : createSoftwarePasskeys(location.origin, createStoredKeychain(phoneName));
  const push = createLocalPush(phoneName, () => (readSwitch(`${phoneName}.allowsPush`, true) ? 'granted' : 'denied'));
  watchTaps(phoneName, (reference) => push.tappedReference.setValue(reference));
  return { ...platform, network, passkeys, push, deviceName: phoneName };
}

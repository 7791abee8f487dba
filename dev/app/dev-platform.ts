import { createBrowserPlatform } from '../../app/src/platform/browser';
import type { Platform } from '../../app/src/platform/ports';
import { createOffsetClock } from '../stand-ins/offset-clock';
import { createSoftwarePasskeys, type Keychain, type SoftwarePasskey } from '../stand-ins/software-passkeys';
import { createSwitchableNetwork } from '../stand-ins/switchable-network';
import { readSwitch, writeSwitch } from './switches';

function createStoredKeychain(phoneName: string): Keychain {
  const listPasskeys = () => readSwitch<SoftwarePasskey[]>(`${phoneName}.passkeys`, []);
  return { listPasskeys, addPasskey: (passkey) => writeSwitch(`${phoneName}.passkeys`, [...listPasskeys(), passkey]) };
}

/** The browser platform with storage of its own, a movable clock, an offline switch and a software passkey. */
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
  return { ...platform, network, passkeys, deviceName: phoneName };
}

// The app under browser tests: every adapter is the real one, except for the clock and push delivery.
import { createBrowserPlatform } from '../../app/src/platform/browser';
import { enableOfflineStart } from '../../app/src/platform/browser/offline';
import { registerApp } from '../../app/src/shell/register-app';
import { createLocalPush } from '../../dev/stand-ins/local-push';
import { createOffsetClock } from '../../dev/stand-ins/offset-clock';
import './registered-screens';

localStorage.testPushToken ??= crypto.randomUUID();
const push = createLocalPush(localStorage.testPushToken, () => localStorage.testPushPermission ?? 'granted');
globalThis.testPush = push;

enableOfflineStart();
registerApp({ ...createBrowserPlatform({ clock: createOffsetClock(() => globalThis.testClockOffsetMs ?? 0) }), push });

import { type NotificationSettings, readNotificationSettings } from '@vault/core/notifications';
import { atom, useStore } from 'jotai';
import { useCallback } from 'react';
import type { PushPermission } from '../../platform/push-port';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';

export const settingsAtom = atom<NotificationSettings>();
export const permissionAtom = atom<PushPermission>();
/** Whether the token could not be obtained or uploaded, although the permission is granted. */
export const hasTokenFailedAtom = atom(false);

/** Returns the function that reads the permission and the member's settings into their atoms. */
export function useRefreshSettings(): (signal: AbortSignal) => Promise<void> {
  const session = useSession();
  const { push } = usePlatform();
  const store = useStore();
  return useCallback(
    async (signal) => {
      const [permission, settings] = await Promise.all([push.getPermission(), readNotificationSettings(session)]);
      if (signal.aborted) return;
      store.set(permissionAtom, permission);
      store.set(settingsAtom, settings);
    },
    [session, push, store],
  );
}

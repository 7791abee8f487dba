import { setPushToken } from '@vault/core/notifications';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';
import { hasTokenFailedAtom, permissionAtom, settingsAtom, useRefreshSettings } from './state';

/**
 * Loads the settings after the first sync, and again after each return to the foreground, since the permission may
 * have changed meanwhile. Waiting for a sync avoids requests while offline, revoked or removed from the family.
 */
export function useSettingsRefresh(): void {
  const session = useSession();
  const { watchForeground } = usePlatform();
  const refreshSettings = useRefreshSettings();
  const setSettings = useSetAtom(settingsAtom);
  useEffect(() => {
    const controller = new AbortController();
    let isStale = true;
    function refreshIfStale(): void {
      if (!isStale || session.isFormerMember()) return;
      isStale = false;
      refreshSettings(controller.signal).catch(() => (isStale = true));
    }
    if (session.sync.status.getValue().syncCount > 0) refreshIfStale();
    const unsubscribe = session.sync.subscribeToSyncs(refreshIfStale);
    const stopWatching = watchForeground((isInForeground) => (isStale ||= isInForeground));
    return () => {
      controller.abort();
      unsubscribe();
      stopWatching();
      setSettings(undefined);
    };
  }, [session, watchForeground, refreshSettings, setSettings]);
}

/** Uploads this device's token whenever the settings load. Without the permission it clears it, so email takes over. */
export function usePushRegistration(): void {
  const session = useSession();
  const { push } = usePlatform();
  const server = useAtomValue(settingsAtom)?.server;
  const isGranted = useAtomValue(permissionAtom) === 'granted';
  const setHasTokenFailed = useSetAtom(hasTokenFailedAtom);
  useEffect(() => {
    if (!server?.pushServices.includes(push.service)) return;
    const registerToken = async () => setPushToken(session, isGranted ? await push.getToken(server) : null);
    registerToken().then(
      () => setHasTokenFailed(false),
      () => setHasTokenFailed(isGranted),
    );
  }, [session, push, server, isGranted, setHasTokenFailed]);
}

import { useAtomValue, useSetAtom } from 'jotai';
import type { PushPermission } from '../../platform/push-port';
import { type Action, useAction } from '../../shared/async-state';
import { usePlatform } from '../../shared/platform';
import { hasTokenFailedAtom, permissionAtom, settingsAtom } from './state';

export type PushStatus = PushPermission | 'not-set-up' | 'token-failed';

/** Undefined until the settings have loaded. */
export function usePushStatus(): PushStatus | undefined {
  const { service } = usePlatform().push;
  const settings = useAtomValue(settingsAtom);
  const permission = useAtomValue(permissionAtom);
  const hasTokenFailed = useAtomValue(hasTokenFailedAtom);
  if (!settings) return undefined;
  if (!settings.server.pushServices.includes(service)) return 'not-set-up';
  return hasTokenFailed ? 'token-failed' : permission;
}

export function useRequestPermission(): Action<[]> {
  const { push } = usePlatform();
  const setPermission = useSetAtom(permissionAtom);
  return useAction(async () => setPermission(await push.requestPermission()));
}

import type { Session } from '@vault/core';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { DraftsContext } from '../shared/drafts';
import { usePlatform } from '../shared/platform';
import { areLoginsUnlockedAtom, SessionContext } from '../shared/session';
import { TabNavigator } from './tab-navigator';

export function SessionRoot({ session }: { session: Session }) {
  const { watchForeground } = usePlatform();
  const setAreLoginsUnlocked = useSetAtom(areLoginsUnlockedAtom);
  const [drafts] = useState(() => new Map<string, unknown>());

  useEffect(
    () => watchForeground((isInForeground) => isInForeground && session.handleAppOpened()),
    [watchForeground, session],
  );
  useEffect(() => {
    const publishLoginsState = () => setAreLoginsUnlocked(session.keys.getValue().logins !== undefined);
    publishLoginsState();
    const unsubscribe = session.keys.subscribe(publishLoginsState);
    return () => {
      unsubscribe();
      setAreLoginsUnlocked(false);
    };
  }, [session, setAreLoginsUnlocked]);

  return (
    <SessionContext value={session}>
      <DraftsContext value={drafts}>
        <TabNavigator />
      </DraftsContext>
    </SessionContext>
  );
}

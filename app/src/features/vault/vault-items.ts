import { useIsFocused } from '@react-navigation/native';
import { compareNewestFirst, type Kind, type Session, type Unsubscribe, type VaultRecord } from '@vault/core';
import { searchRecords } from '@vault/core/search';
import { useCallback, useSyncExternalStore } from 'react';
import { useKindViews } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';

function listRecords(session: Session, kinds: readonly Kind[], query: string, count: number): VaultRecord[] {
  const kindNames = new Set(kinds.map(({ name }) => name));
  const records = query
    ? searchRecords(session, 'vault', query).filter(({ kind }) => kindNames.has(kind))
    : kinds.flatMap((kind) => session.records.list(kind).slice(0, count)).sort(compareNewestFirst);
  return records.slice(0, count);
}

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Follows the records only while the screen has the focus, so a save on another screen costs nothing here. */
export function useVaultItems(query: string, filter: string | undefined): (count: number) => VaultRecord[] {
  const session = useSession();
  const views = useKindViews();
  const { subscribe, getVersion } = session.records;
  const version = useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getVersion);
  return useCallback(
    (count) => {
      // A search without a filter also covers the kinds that the Vault does not list, such as events.
      const kinds = views
        .filter(({ vaultFilter }) => (filter ? vaultFilter === filter : vaultFilter || query))
        .map(({ kind }) => kind);
      return listRecords(session, kinds, query, count);
    },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` stands for the records that `listRecords` reads.
    [session, views, query, filter, version],
  );
}

import { useIsFocused } from '@react-navigation/native';
import { compareNewestFirst, type Kind, type Session, type Unsubscribe } from '@vault/core';
import { searchRecords, type SearchResult } from '@vault/core/search';
import { useMemo, useSyncExternalStore } from 'react';
import { useKindViews } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';

function listItems(session: Session, kinds: readonly Kind[], query: string): SearchResult[] {
  if (query) {
    const kindNames = new Set(kinds.map(({ name }) => name));
    return searchRecords(session, 'vault', query).filter(({ record }) => kindNames.has(record.kind));
  }
  return kinds
    .flatMap((kind) => session.records.list(kind))
    .sort(compareNewestFirst)
    .map((record) => ({ record }));
}

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Follows the records only while the screen has the focus, so a save on another screen costs nothing here. */
export function useVaultItems(query: string, filter: string | undefined): SearchResult[] {
  const session = useSession();
  const views = useKindViews();
  const { subscribe, getVersion } = session.records;
  const version = useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getVersion);
  return useMemo(() => {
    // A search without a filter also covers the kinds that the Vault does not list, such as events.
    const kinds = views
      .filter(({ vaultFilter }) => (filter ? vaultFilter === filter : vaultFilter || query))
      .map(({ kind }) => kind);
    return listItems(session, kinds, query);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` stands for the records that `listItems` reads.
  }, [session, views, query, filter, version]);
}

import { type Login, type LoginCategory, loginKind } from '../kinds/login';
import type { VaultRecord } from '../records/record';
import { searchRecords } from '../search';
import type { Session } from '../session';

export type LoginFilter = 'all' | 'favorites' | `category:${LoginCategory}` | `folder:${string}`;

/** A folder filter also matches the folders below it, as "Home" does "Home/Bills". */
function matchesFilter({ isFavorite, category, folder }: Login, filter: LoginFilter): boolean {
  if (filter === 'all') return true;
  if (filter === 'favorites') return isFavorite;
  return filter === `category:${category}` || `folder:${folder}/`.startsWith(`${filter}/`);
}

/** Compares precomputed keys: on Hermes, each `Intl.Collator` comparison is a native call. */
function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getText(item).normalize('NFD').toLowerCase() }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** Own and shared logins, in search order if there is a query and by title otherwise. Empty while locked. */
export function listLogins(
  session: Session,
  { query = '', filter = 'all' }: { query?: string; filter?: LoginFilter } = {},
): VaultRecord<Login>[] {
  const { records } = session;
  const logins = query
    ? searchRecords(session, 'logins', query).flatMap(({ record }) => records.getOfKind(loginKind, record.id) ?? [])
    : sortByText(records.list(loginKind), ({ data }) => `${data.title}\n${data.username}`);
  return logins.filter(({ data }) => matchesFilter(data, filter));
}

export function listLoginFolders(session: Session): string[] {
  const folders = new Set(session.records.list(loginKind).map(({ data }) => data.folder));
  return sortByText([...folders].filter(Boolean), (folder) => folder);
}

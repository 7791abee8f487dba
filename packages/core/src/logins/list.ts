import { type Login, type LoginCategory, loginKind } from '../kinds/login';
import type { VaultRecord } from '../records/record';
import { searchRecords } from '../search';
import { compareFoldedText } from '../search/words';
import type { Session } from '../session';

export type LoginFilter = 'all' | 'favorites' | `category:${LoginCategory}` | `folder:${string}`;

function isLogin(record: VaultRecord): record is VaultRecord<Login> {
  return record.kind === loginKind.name;
}

/** A folder filter also matches the folders below it, as "Home" does "Home/Bills". */
function matchesFilter({ isFavorite, category, folder }: Login, filter: LoginFilter): boolean {
  if (filter === 'favorites') return isFavorite;
  return filter === `category:${category}` || `folder:${folder}/`.startsWith(`${filter}/`);
}

/** Own and shared logins, in search order if there is a query and by title otherwise. Empty while locked. */
export function listLogins(
  session: Session,
  { query = '', filter = 'all' }: { query?: string; filter?: LoginFilter } = {},
): readonly VaultRecord<Login>[] {
  const { records } = session;
  const logins = query ? searchRecords(session, 'logins', query).filter(isLogin) : records.list(loginKind);
  return filter === 'all' ? logins : logins.filter(({ data }) => matchesFilter(data, filter));
}

export function listLoginFolders(session: Session): string[] {
  const folders = new Set(session.records.list(loginKind).map(({ data }) => data.folder));
  return [...folders].filter(Boolean).sort(compareFoldedText);
}

import type { Cursor } from '@vault/protocol';
import { sql } from 'kysely';

/** How far a family's data has advanced, as one member sees it. */
export interface FamilyPosition extends Cursor {
  logHead: string;
  logLength: number;
  hasMissingWraps: { vault: boolean; logins: boolean };
  hasDeferredWrites: boolean;
}

/** A subquery for the `FamilyPosition` of the row `members`. */
export const selectPosition = sql`(
  select json_build_object(
    'changeNumber', families.change_number, 'token', token, 'logHead', head.hash, 'logLength', head.index + 1,
    'hasMissingWraps', json_build_object(
      'vault', exists (select from missing_wraps where family_id = families.id and side = 'vault'),
      'logins', exists (select from missing_wraps where family_id = families.id and side = 'logins')),
    'hasDeferredWrites', exists (select from deferred_writes where member_id = members.id))
  from families
  join family_changes latest on latest.family_id = families.id and latest.change_number = families.change_number and not is_lost
  cross join lateral (
    select hash, index from log_entries
    where family_id = families.id and change_number <= coalesce(members.departed_change_number, families.change_number)
    order by index desc limit 1) head
  where families.id = members.family_id)`;

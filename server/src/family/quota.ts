import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { ServerSettings } from '../ports';

/** A signed-out device cannot free any space, and cannot sign in again until it has delivered its queue. */
export const SIGN_OUT_ALLOWANCE_BYTES = 500 * 1024 * 1024;

/** The bytes that the family may still store. */
export async function readFreeBytes(
  db: Database,
  { quotaBytes }: ServerSettings,
  familyId: string,
  { isSigningOut }: { isSigningOut?: boolean },
): Promise<number> {
  const { rows } = await sql<{ usedBytes: number }>`
    select (record_bytes + (select coalesce(sum(byte_count), 0) from blobs where family_id = families.id and not is_garbage))::float as used_bytes
    from families where id = ${familyId}`.execute(db);
  return quotaBytes + (isSigningOut ? SIGN_OUT_ALLOWANCE_BYTES : 0) - (rows[0]?.usedBytes ?? 0);
}

/** `byteCount` is negative after a purge. */
export async function addRecordBytes(db: Database, familyId: string, byteCount: number): Promise<void> {
  await sql`update families set record_bytes = record_bytes + ${byteCount} where id = ${familyId}`.execute(db);
}

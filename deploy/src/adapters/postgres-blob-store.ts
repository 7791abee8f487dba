import type { BlobStore } from '@vault/server';
import type { Pool } from 'pg';

/**
 * The statements of one query share a transaction. The lock is needed because concurrent `create table` statements
 * fail, even with `if not exists`. External storage skips compression, which cannot shrink ciphertext.
 */
const CREATE_TABLE_SQL = `
select pg_advisory_xact_lock(hashtext('blob_chunks'));
do $$ begin
  create table blob_chunks (key text primary key, bytes bytea not null);
  alter table blob_chunks alter bytes set storage external;
exception when duplicate_table then null;
end $$`;

/** Keeps files beside the records, so that one dump is a whole backup. */
export async function createPostgresBlobStore(pool: Pool): Promise<BlobStore> {
  await pool.query(CREATE_TABLE_SQL);
  return {
    async putChunk(key, bytes) {
      await pool.query(
        'insert into blob_chunks (key, bytes) values ($1, $2) on conflict (key) do update set bytes = excluded.bytes',
        [key, bytes],
      );
    },
    async getChunk(key) {
      const { rows } = await pool.query<{ bytes: Buffer }>('select bytes from blob_chunks where key = $1', [key]);
      return rows[0]?.bytes;
    },
    async deleteChunks(keys) {
      await pool.query('delete from blob_chunks where key = any($1)', [keys]);
    },
  };
}

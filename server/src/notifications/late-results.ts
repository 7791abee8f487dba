// Expo and WhatsApp accept a message first, and report most delivery failures afterwards.
import { assertRule } from '@vault/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { isAnyOf } from '../database/connection';

export async function deleteUnregisteredTokens({ db, pushSender }: ServerContext): Promise<void> {
  const tokens = (await pushSender?.collectUnregisteredTokens?.()) ?? [];
  if (tokens.length > 0) await db.deleteFrom('pushTokens').where(isAnyOf('token', tokens)).execute();
}

/** Marks the member's number as refused, and queues the job again unless another channel has delivered it. */
export async function handleLateRefusal({ db }: ServerContext, jobId: string): Promise<void> {
  const job = await db.selectFrom('jobs').select(['memberId', 'sentAt']).where('id', '=', jobId).executeTakeFirst();
  if (!job) return;
  assertRule(job.sentAt, 'unavailable', `Job ${jobId} is still being sent`);
  await db
    .updateTable('deliveryAddresses')
    .set({ wasRefused: true })
    .where('memberId', '=', job.memberId)
    .where('channel', '=', 'whatsapp')
    .execute();
  await sql`update jobs set sent_at = null where id = ${jobId} and sent_channels = '{whatsapp}'`.execute(db);
}

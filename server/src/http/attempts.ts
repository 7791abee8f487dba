import { assertRule } from '@vault/protocol';
import { sql } from 'kysely';
import { getNow, type ServerContext } from '../context';

export interface AttemptLimit {
  key: string;
  maxCount: number;
  windowMs: number;
}

/** A fixed-window limit shared by all server processes, for guesses and for messages that cost money. */
export async function countAttempt(context: ServerContext, { key, maxCount, windowMs }: AttemptLimit): Promise<void> {
  const now = getNow(context);
  const resetsAt = new Date(now.getTime() + windowMs);
  const hasReset = sql`attempt_counters.resets_at <= ${now}`;
  const { attemptCount } = await context.db
    .insertInto('attemptCounters')
    .values({ key, attemptCount: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`case when ${hasReset} then 1 else attempt_counters.attempt_count + 1 end`,
        resetsAt: sql`case when ${hasReset} then excluded.resets_at else attempt_counters.resets_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  assertRule(attemptCount <= maxCount, 'rate-limited', `More than ${maxCount} attempts in ${windowMs} ms`);
}

export async function deleteExpiredAttempts(context: ServerContext): Promise<void> {
  await context.db.deleteFrom('attemptCounters').where('resetsAt', '<=', getNow(context)).execute();
}

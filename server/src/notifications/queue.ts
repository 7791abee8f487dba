import { DAY_MS, MINUTE_MS } from '@vault/protocol';
import { sql } from 'kysely';
import { getNow, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import { deliverJob, type DeliveryResult, loadDestinations } from './delivery';
import type { Job } from './tables';

/** The jobs of a batch are sent concurrently. */
const JOBS_PER_BATCH = 25;
/** Longer than the senders' timeouts allow a batch to take, so only a process that has died loses its lease. */
const LEASE_MS = 15 * MINUTE_MS;
/** A run claims no batch after this long, so that a backlog delays neither the other tasks nor a shutdown. */
const RUN_DURATION_MS = 5_000;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
/** With doubling delays, the last attempt is about 17 hours after the first. */
const MAX_ATTEMPT_COUNT = 11;
const FINISHED_JOB_LIFETIME_MS = 7 * DAY_MS;

/** `skip locked` and the lease give each job to one process at a time. */
async function claimDueJobs(context: ServerContext): Promise<Job[]> {
  const now = getNow(context);
  const { rows } = await sql<Job>`
    update jobs set attempt_count = attempt_count + 1, retry_at = ${new Date(now.getTime() + LEASE_MS)}
    where id = any(array(
      select id from jobs
      where sent_at is null and coalesce(retry_at, due_at) <= ${now}
      order by coalesce(retry_at, due_at) limit ${JOBS_PER_BATCH}
      for update skip locked))
    returning *`.execute(context.db);
  return rows;
}

/**
 * Deletes the jobs whose member has left or can no longer read the record, and returns the others.
 * An alert may refer to a request instead of a record, or to a record that is still held.
 */
async function dropUnauthorizedJobs(db: Database, jobs: readonly Job[]): Promise<Job[]> {
  const { rows } = await sql<{ id: string }>`
    delete from jobs where id = any(array(
      select jobs.id from jobs
      join members on members.id = jobs.member_id
      left join records on records.id = jobs.reference
      left join record_access on record_id = jobs.reference and record_access.member_id = jobs.member_id
      where jobs.id = any(${jobs.map(({ id }) => id)}) and (
        departed_change_number is not null or is_purged or state = 'revoked'
        or (type <> 'alert' and state is distinct from 'readable'))))
    returning id`.execute(db);
  const droppedIds = new Set(rows.map(({ id }) => id));
  return jobs.filter(({ id }) => !droppedIds.has(id));
}

function createJobUpdate({ id, attemptCount }: Job, { sentChannels, shouldRetry }: DeliveryResult, now: Date) {
  if (!shouldRetry || attemptCount >= MAX_ATTEMPT_COUNT) return { id, sent_channels: sentChannels, sent_at: now };
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
  return { id, sent_channels: sentChannels, retry_at: new Date(now.getTime() + delayMs) };
}

async function sendBatch(context: ServerContext, claimedJobs: readonly Job[]): Promise<void> {
  const { db } = context;
  const jobs = await dropUnauthorizedJobs(db, claimedJobs);
  const memberIds = jobs.map(({ memberId }) => memberId);
  const destinations = await loadDestinations(db, memberIds);
  const updates = await Promise.all(
    jobs.map(async (job) => createJobUpdate(job, await deliverJob(context, job, destinations), getNow(context))),
  );
  await sql`
    update jobs set sent_channels = updates.sent_channels, sent_at = updates.sent_at, retry_at = updates.retry_at
    from json_populate_recordset(null::jobs, ${JSON.stringify(updates)}) updates
    where jobs.id = updates.id and jobs.id = any(${jobs.map(({ id }) => id)})`.execute(db);
}

export async function sendDueJobs(context: ServerContext): Promise<void> {
  const deadline = context.clock.getTime() + RUN_DURATION_MS;
  while (context.clock.getTime() < deadline) {
    const jobs = await claimDueJobs(context);
    if (jobs.length === 0) return;
    await sendBatch(context, jobs);
  }
}

export async function deleteFinishedJobs({ db, clock }: ServerContext): Promise<void> {
  const threshold = new Date(clock.getTime() - FINISHED_JOB_LIFETIME_MS);
  await db.deleteFrom('jobs').where('sentAt', '<', threshold).execute();
}

-- Run after restoring a backup, before the server starts. The backup lacks recent activity and cancellations, so a
-- wait that has ended since would release keys before any device reports the restore.
update approvals set status = 'cancelled' where status in ('pending', 'approved');

update legacy_plans
set started_at = now(), is_confirmation_requested = false, confirmed_at = null, release_at = null
where not is_released;

import { assertRule, changeAccountRoute, HOUR_MS, lookUpInviteRoute, readLogRoute } from '@vault/protocol';
import { commitAccountChange } from '../accounts/account-change';
import { readVaultEnvelopes } from '../accounts/devices';
import type { ServerContext, Subject } from '../context';
import { countAttempt } from '../http/attempts';
import { changeFamily } from './change';
import { readFamily, readLogEntries } from './log';

const FAILED_LOOKUPS_PER_HOUR = 30;

async function lookUpInvite(context: ServerContext, lookupId: string, address: string) {
  const row = await context.db.selectFrom('invites').selectAll().where('lookupId', '=', lookupId).executeTakeFirst();
  if (!row)
    await countAttempt(context, { key: `invite/${address}`, maxCount: FAILED_LOOKUPS_PER_HOUR, windowMs: HOUR_MS });
  assertRule(row, 'not-found', 'No open invite has this lookup id');
  const family = await readFamily(context.db, row.familyId);
  const serverTime = context.clock.getTime();
  assertRule(
    family.invites.some(({ id, expiresAt }) => id === row.id && serverTime < expiresAt),
    'expired',
    `Invite ${row.id} has expired`,
  );
  return { box: row.box, logEntries: family.entries.map(({ signed }) => signed), serverTime };
}

export const familySubject: Subject = {
  registerRoutes(router, context) {
    router.addRoute(readLogRoute, async ({ logLength }, caller) => ({
      logEntries: await readLogEntries(context.db, caller, logLength),
      envelopes: await readVaultEnvelopes(context.db, caller.memberId),
      serverTime: context.clock.getTime(),
    }));

    router.addRoute(changeAccountRoute, async (accountChange, caller) => {
      await changeFamily(context, caller.familyId, (change) =>
        commitAccountChange(context, change, caller.memberId, accountChange),
      );
      return { envelopes: await readVaultEnvelopes(context.db, caller.memberId) };
    });

    router.addRoute(lookUpInviteRoute, ({ lookupId }, { address }) => lookUpInvite(context, lookupId, address));
  },
};

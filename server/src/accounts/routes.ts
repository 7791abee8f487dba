import {
  assertRule,
  confirmPasskeyRoute,
  createAccountRoute,
  createChallengeRoute,
  getSignUpStatusRoute,
  recordActivityRoute,
  signInRoute,
  signOutRoute,
} from '@vault/protocol';
import { deleteAccountRoute, getFounderActivityRoute } from '@vault/protocol/devices';
import { emitEvent, getNow, type Subject } from '../context';
import { changeFamily } from '../family/change';
import { readFamily, readLogEntries } from '../family/log';
import { deleteExpiredAttempts } from '../http/attempts';
import { areFoundersInactive } from './account-change';
import { assertActionIsApproved } from './approved-action';
import { deleteAccount } from './deletion';
import { admitDevice, readVaultEnvelopes, revokeDevice } from './devices';
import { createAccount, isSignUpOpen } from './sign-up';
import { createChallenge, deleteExpiredChallenges, verifyAssertion } from './webauthn';

export const accountsSubject: Subject = {
  registerRoutes(router, context) {
    const { db, clock } = context;

    router.addRoute(createChallengeRoute, async ({ purpose }) => ({
      challenge: await createChallenge(context, purpose),
      serverTime: clock.getTime(),
    }));

    router.addRoute(getSignUpStatusRoute, async () => ({
      isOpen: await isSignUpOpen(context, db),
      serverTime: clock.getTime(),
    }));

    router.addRoute(createAccountRoute, (request) => createAccount(context, request));

    router.addRoute(signInRoute, async ({ deviceId, assertion }) => {
      const { id: credentialId, memberId } = await verifyAssertion(context, assertion);
      const member = await db.selectFrom('members').selectAll().where('id', '=', memberId).executeTakeFirstOrThrow();
      return changeFamily(context, member.familyId, async (change) => {
        const { tokens, envelopes } = await admitDevice(context, change, { memberId, deviceId }, credentialId);
        const isStillEnrolled = envelopes.some((envelope) => envelope.credentialId === credentialId);
        assertRule(isStillEnrolled, 'passkey-rejected', 'The passkey was retired during the sign-in');
        await emitEvent(context, change, { type: 'signed-in', memberId, deviceId });
        return { memberId, tokens, envelopes, logEntries: await readLogEntries(change.db, member) };
      });
    });

    router.addRoute(signOutRoute, async (_request, caller) => {
      await changeFamily(context, caller.familyId, (change) => revokeDevice(context, change, caller));
      return {};
    });

    router.addRoute(confirmPasskeyRoute, async ({ assertion, logLength }, caller) => {
      const [{ memberId, loginsEnvelope }, logEntries, envelopes] = await Promise.all([
        verifyAssertion(context, assertion),
        readLogEntries(db, caller, logLength),
        readVaultEnvelopes(db, caller.memberId),
      ]);
      assertRule(memberId === caller.memberId, 'passkey-rejected', 'The passkey belongs to another member');
      return { loginsEnvelope, logEntries, envelopes };
    });

    router.addRoute(recordActivityRoute, async (_request, { memberId }) => {
      await db
        .updateTable('members')
        .set({ lastActiveAt: getNow(context) })
        .where('id', '=', memberId)
        .execute();
      return {};
    });

    router.addRoute(getFounderActivityRoute, async (_request, { familyId, departedChangeNumber }) => ({
      canNominateFounder:
        departedChangeNumber === null &&
        (await areFoundersInactive(db, await readFamily(db, familyId), getNow(context))),
    }));

    router.addRoute(deleteAccountRoute, ({ signature }, { familyId, memberId }) =>
      changeFamily(context, familyId, async (change) => {
        await assertActionIsApproved(context, change, memberId, ['delete-account', memberId], signature);
        await deleteAccount(context, change, memberId);
        return {};
      }),
    );
  },

  async runDueTasks(context) {
    await deleteExpiredChallenges(context);
    await deleteExpiredAttempts(context);
  },
};

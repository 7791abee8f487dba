import { assertRule } from '@vault/protocol';
import {
  cancelLegacyReleaseRoute,
  confirmLegacyReleaseRoute,
  listLegacyStatusesRoute,
  proveRehearsalRoute,
  registerLegacyPlanRoute,
  startRehearsalRoute,
} from '@vault/protocol/legacy';
import type { Subject } from '../context';
import { changeFamily, type FamilyChange } from '../family/change';
import { deletePlan, getPlan, registerPlan, registerRehearsal, selectPlans } from './plans';
import { advanceAllPlans, advanceFamilyPlans, confirmRelease, restartPlan } from './release';
import { listStatuses } from './status';

function selectUnreleasedPlans({ db, now, family }: FamilyChange) {
  return selectPlans(db, now).where((eb) => eb.and({ familyId: family.id, isReleased: false }));
}

export const legacySubject: Subject = {
  registerRoutes(router, context) {
    /** Runs `apply`, then whatever step it has made due, so that a rehearsal does not wait for the periodic task. */
    function changePlans(familyId: string, apply: (change: FamilyChange) => Promise<void>) {
      return changeFamily(context, familyId, async (change) => {
        await apply(change);
        await advanceFamilyPlans(change);
        return {};
      });
    }

    router.addRoute(listLegacyStatusesRoute, async (_request, caller) => ({
      statuses: await listStatuses(context, caller),
    }));

    router.addRoute(registerLegacyPlanRoute, (request, { familyId, memberId: ownerId }) =>
      changePlans(familyId, (change) => registerPlan(change, { ...request, ownerId })),
    );

    router.addRoute(confirmLegacyReleaseRoute, ({ id }, { familyId, memberId: trustedMemberId }) =>
      changePlans(familyId, async (change) => confirmRelease(change, await getPlan(change, { id, trustedMemberId }))),
    );

    router.addRoute(cancelLegacyReleaseRoute, ({ id }, { familyId, memberId: ownerId }) =>
      changePlans(familyId, async (change) => restartPlan(change, await getPlan(change, { id, ownerId }))),
    );

    router.addRoute(startRehearsalRoute, ({ id, planId }, { familyId, memberId: ownerId }) =>
      changePlans(familyId, async (change) =>
        registerRehearsal(change, await getPlan(change, { id: planId, ownerId }), id),
      ),
    );

    router.addRoute(proveRehearsalRoute, ({ id, proof }, { familyId, memberId: trustedMemberId }) =>
      changePlans(familyId, async (change) => {
        const { isReleased, rehearsedPlanId } = await getPlan(change, { id, trustedMemberId });
        assertRule(isReleased && rehearsedPlanId !== null, 'too-early', `${id} is not a released rehearsal`);
        await change.db.updateTable('legacyPlans').set({ rehearsalProof: proof }).where('id', '=', id).execute();
      }),
    );
  },

  runDueTasks: advanceAllPlans,

  async handleEvent(change, event) {
    if (event.type === 'database-restored') {
      // The backup lacks the owner's recent activity, and perhaps a cancellation.
      for (const plan of await selectUnreleasedPlans(change).execute()) await restartPlan(change, plan);
    }
    if (event.type === 'member-departed') {
      // A former member can neither report activity nor cancel, so removing an owner must not lead to a release.
      const plans = await selectUnreleasedPlans(change)
        .where((eb) => eb.or({ ownerId: event.memberId, trustedMemberId: event.memberId }))
        .execute();
      for (const plan of plans) await deletePlan(change.db, plan);
    }
  },
};

import type { Generated } from 'kysely';

export interface LegacyTables {
  /** A rehearsal is a row of this table too: it runs through the same code, with both waits set to zero. */
  legacyPlans: {
    /** Also the id of the plan's record and of its hold. */
    id: string;
    familyId: string;
    ownerId: string;
    trustedMemberId: string;
    /** Set in a rehearsal. */
    rehearsedPlanId: string | null;
    inactivityDays: number;
    /** Inactivity counts from this time or from the owner's last activity, whichever is later. */
    startedAt: Date;
    isConfirmationRequested: Generated<boolean>;
    confirmedAt: Date | null;
    releaseAt: Date | null;
    isReleased: Generated<boolean>;
    rehearsalProof: string | null;
  };
}

import * as z from 'zod';
import { bytes32Schema, idSchema, sideSchema, timeSchema } from '../primitives';
import { defineRoute, emptySchema } from '../route';

export const MIN_INACTIVITY_DAYS = 30;
export const MAX_INACTIVITY_DAYS = 365;
export const CANCELLATION_DAYS = 7;

/** waiting: the owner is active. due: the trusted member may confirm. confirmed: the owner may cancel until `releaseAt`. */
const progressSchema = z.discriminatedUnion('stage', [
  z.object({ stage: z.enum(['waiting', 'due']) }),
  z.object({ stage: z.enum(['confirmed', 'released']), releaseAt: timeSchema }),
]);
export type LegacyProgress = z.infer<typeof progressSchema>;

const legacyStatusSchema = z.object({
  /** The id of the plan, of its record and of its hold. */
  id: idSchema,
  inactivityDays: z.int(),
  progress: progressSchema,
  /** Every record under the plan's hold, the plan's own included. */
  records: z.array(z.object({ id: idSchema, side: sideSchema, hasHeldKey: z.boolean() })),
  rehearsal: z.object({ id: idSchema, progress: progressSchema, proof: bytes32Schema.nullable() }).nullable(),
});
export type LegacyStatus = z.infer<typeof legacyStatusSchema>;

/** The plans that the caller owns or is trusted with. */
export const listLegacyStatusesRoute = defineRoute({
  path: '/api/legacy/list',
  auth: 'session',
  request: emptySchema,
  response: z.object({ statuses: z.array(legacyStatusSchema) }),
});

/** Registers the plan of a synced plan record, or changes its period. */
export const registerLegacyPlanRoute = defineRoute({
  path: '/api/legacy/register',
  auth: 'session',
  request: z.object({ id: idSchema, inactivityDays: z.int().min(MIN_INACTIVITY_DAYS).max(MAX_INACTIVITY_DAYS) }),
  response: emptySchema,
});

/** The trusted member's confirmation. `id` names a plan or a rehearsal. */
export const confirmLegacyReleaseRoute = defineRoute({
  path: '/api/legacy/confirm',
  auth: 'session',
  request: z.object({ id: idSchema }),
  response: emptySchema,
});

export const cancelLegacyReleaseRoute = defineRoute({
  path: '/api/legacy/cancel',
  auth: 'session',
  request: z.object({ id: idSchema }),
  response: emptySchema,
});

/** `id` is the id of a synced test note, and of the hold that only that note carries. */
export const startRehearsalRoute = defineRoute({
  path: '/api/legacy/rehearsals/start',
  auth: 'session',
  request: z.object({ id: idSchema, planId: idSchema }),
  response: emptySchema,
});

/** `proof` is the random token inside the test note. Only the owner's device can check it. */
export const proveRehearsalRoute = defineRoute({
  path: '/api/legacy/rehearsals/prove',
  auth: 'session',
  request: z.object({ id: idSchema, proof: bytes32Schema }),
  response: emptySchema,
});

import * as z from 'zod';
import { accountChangeSchema } from '../accounts/routes';
import { approvalStatusSchema } from '../devices/approvals';
import { admittedDeviceSchema } from '../devices/links';
import { DAY_MS, HOUR_MS } from '../limits';
import {
  boxSchema,
  bytes32Schema,
  createPerSideSchema,
  idSchema,
  sealedKeySchema,
  signedSchema,
  timeSchema,
} from '../primitives';
import { defineRoute } from '../route';

export const RECOVERY_WAIT_MS = 48 * HOUR_MS;
export const RECOVERY_LIFETIME_MS = 7 * DAY_MS;

/** `token` is a random secret of the recovering device, so no other holder of the code gains from its wait or approval. */
export const recoveryTokenSchema = z.object({ token: bytes32Schema });

/** A `recoveryTokenSchema` body, signed with the recovery code's key. */
const proofSchema = z.object({ proof: signedSchema });

const recoveryStatusSchema = z.object({
  id: idSchema,
  status: approvalStatusSchema,
  eligibleAt: timeSchema,
  expiresAt: timeSchema,
  serverTime: timeSchema,
});
export type RecoveryStatus = z.infer<typeof recoveryStatusSchema>;

export const startRecoveryRoute = defineRoute({
  path: '/api/recoveries',
  auth: 'none',
  request: proofSchema.extend({ lookupId: bytes32Schema }),
  response: recoveryStatusSchema,
});

export const getRecoveryStatusRoute = defineRoute({
  path: '/api/recoveries/status',
  auth: 'none',
  request: recoveryTokenSchema,
  response: recoveryStatusSchema,
});

/** The only route that returns a recovery code's envelopes. */
export const readRecoveryEnvelopesRoute = defineRoute({
  path: '/api/recoveries/envelopes',
  auth: 'none',
  request: proofSchema,
  response: z.object({
    memberId: idSchema,
    sealed: createPerSideSchema(sealedKeySchema),
    trustAnchor: boxSchema,
    logEntries: z.array(signedSchema),
    serverTime: timeSchema,
  }),
});

export const finishRecoveryRoute = defineRoute({
  path: '/api/recoveries/finish',
  auth: 'none',
  request: proofSchema.extend({
    deviceId: idSchema,
    /** Null for a former member, who can no longer append to the family log. */
    change: accountChangeSchema.nullable(),
  }),
  response: admittedDeviceSchema,
});

import * as z from 'zod';
import { accountChangeSchema, changeAccountRoute } from '../accounts/routes';
import { idSchema, timeSchema } from '../primitives';
import { defineRoute, emptySchema } from '../route';
import { approvalSignatureSchema } from './approval-signature';

const listedDeviceSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  status: z.enum(['active', 'revoked']),
  /** The passkey that last signed the device in. */
  credentialId: idSchema,
  createdAt: timeSchema,
  lastActiveAt: timeSchema,
});
export type ListedDevice = z.infer<typeof listedDeviceSchema>;

/** Most recently active first. A former member gets only their own devices. */
export const listDevicesRoute = defineRoute({
  path: '/api/devices',
  auth: 'session',
  allowsFormerMembers: true,
  request: emptySchema,
  response: z.object({ devices: z.array(listedDeviceSchema) }),
});

export const revokeDeviceRoute = defineRoute({
  path: '/api/devices/revoke',
  auth: 'session',
  allowsFormerMembers: true,
  request: z.object({ deviceId: idSchema, signature: approvalSignatureSchema }),
  response: emptySchema,
});

/** Revokes the device in the transaction that enrolls a passkey, retires others and rotates the keys. */
export const reportLostDeviceRoute = defineRoute({
  path: '/api/devices/report-lost',
  auth: 'session',
  request: z.object({ deviceId: idSchema, change: accountChangeSchema }),
  response: changeAccountRoute.response,
});

export const getFounderActivityRoute = defineRoute({
  path: '/api/family/founder-activity',
  auth: 'session',
  allowsFormerMembers: true,
  request: emptySchema,
  response: z.object({ canNominateFounder: z.boolean() }),
});

/** Only a former member can call it, so an active member leaves first. */
export const deleteAccountRoute = defineRoute({
  path: '/api/accounts/delete',
  auth: 'session',
  allowsFormerMembers: true,
  request: z.object({ signature: approvalSignatureSchema }),
  response: emptySchema,
});

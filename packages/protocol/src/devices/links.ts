import * as z from 'zod';
import { accountChangeSchema, deviceTokensSchema, vaultEnvelopeSchema } from '../accounts/routes';
import { MINUTE_MS } from '../limits';
import { boxSchema, bytes32Schema, idSchema, sealedKeySchema, signedSchema, timeSchema } from '../primitives';
import { defineRoute } from '../route';
import { approvalStatusSchema } from './approvals';

/** The lifetime of an unused link code, and then of the request made with it. */
export const DEVICE_LINK_LIFETIME_MS = 10 * MINUTE_MS;

export const admittedDeviceSchema = z.object({ tokens: deviceTokensSchema, envelopes: z.array(vaultEnvelopeSchema) });
export type AdmittedDevice = z.infer<typeof admittedDeviceSchema>;

/** `deviceId` is secret until the device is admitted, so another holder of the code cannot act on the request. */
const requesterSchema = z.object({ lookupId: bytes32Schema, deviceId: idSchema });
export type LinkRequester = z.infer<typeof requesterSchema>;

export const createDeviceLinkRoute = defineRoute({
  path: '/api/device-links',
  auth: 'session',
  request: z.object({ id: idSchema, memberId: idSchema, lookupId: bytes32Schema, box: boxSchema }),
  response: z.object({ expiresAt: timeSchema }),
});

export const requestDeviceLinkRoute = defineRoute({
  path: '/api/device-links/request',
  auth: 'none',
  request: requesterSchema.extend({ requestBox: boxSchema }),
  response: z.object({ box: boxSchema }),
});

export const getDeviceLinkStatusRoute = defineRoute({
  path: '/api/device-links/status',
  auth: 'none',
  request: requesterSchema,
  response: z.object({ status: approvalStatusSchema }),
});

export const readLinkedKeysRoute = defineRoute({
  path: '/api/device-links/keys',
  auth: 'none',
  request: requesterSchema,
  response: z.object({ sealedKeys: sealedKeySchema, logEntries: z.array(signedSchema), serverTime: timeSchema }),
});

export const finishDeviceLinkRoute = defineRoute({
  path: '/api/device-links/finish',
  auth: 'none',
  request: requesterSchema.extend({ change: accountChangeSchema }),
  response: admittedDeviceSchema,
});

import * as z from 'zod';
import {
  boxSchema,
  bytes32Schema,
  createPerSideSchema,
  idSchema,
  indexSchema,
  sealedKeySchema,
  signedSchema,
  timeSchema,
} from '../primitives';
import { defineRoute, emptySchema } from '../route';
import { assertionSchema, registrationSchema } from './webauthn';

const enrollmentFields = { credentialId: idSchema, trustAnchor: boxSchema };

/** What the server needs to know about a credential, beyond its log entry. */
const enrollmentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('passkey'), ...enrollmentFields, registration: registrationSchema }),
  z.object({ type: z.literal('recovery'), ...enrollmentFields, lookupId: bytes32Schema }),
]);
export type Enrollment = z.infer<typeof enrollmentSchema>;

/** Log entries of one author, with everything that must commit in the same transaction. */
export const accountChangeSchema = z.object({
  entries: z.array(signedSchema).min(1).max(100),
  enrollments: z.array(enrollmentSchema).max(4),
  /** The author's current keys: for each new credential or, after a rotation, for every credential. */
  envelopes: z.array(z.object({ credentialId: idSchema, sealed: createPerSideSchema(sealedKeySchema) })).max(100),
  invites: z.array(z.object({ id: idSchema, lookupId: bytes32Schema, box: boxSchema })).max(1),
});
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const deviceTokensSchema = z.object({ sessionToken: z.string().max(2048), ticket: z.string().max(2048) });
export type DeviceTokens = z.infer<typeof deviceTokensSchema>;

/** The vault key, sealed to one passkey. Devices store these in order to unlock offline. */
export const vaultEnvelopeSchema = z.object({
  credentialId: idSchema,
  generation: indexSchema,
  sealed: sealedKeySchema,
  trustAnchor: boxSchema,
});
export type VaultEnvelope = z.infer<typeof vaultEnvelopeSchema>;

/** New log entries travel with the member's envelopes, so a device never knows of a passkey that it cannot unlock with. */
const logUpdateSchema = z.object({ logEntries: z.array(signedSchema), envelopes: z.array(vaultEnvelopeSchema) });

export const createChallengeRoute = defineRoute({
  path: '/api/challenges',
  auth: 'none',
  request: z.object({ purpose: z.enum(['registration', 'assertion']) }),
  response: z.object({ challenge: bytes32Schema, serverTime: timeSchema }),
});

export const getSignUpStatusRoute = defineRoute({
  path: '/api/accounts/sign-up-status',
  auth: 'none',
  request: emptySchema,
  response: z.object({ isOpen: z.boolean(), serverTime: timeSchema }),
});

/** Creates a family or joins one, depending on the change's only entry. */
export const createAccountRoute = defineRoute({
  path: '/api/accounts',
  auth: 'none',
  request: z.object({ deviceId: idSchema, change: accountChangeSchema }),
  response: deviceTokensSchema,
});

export const signInRoute = defineRoute({
  path: '/api/sessions',
  auth: 'none',
  request: z.object({ deviceId: idSchema, assertion: assertionSchema }),
  response: logUpdateSchema.extend({ memberId: idSchema, tokens: deviceTokensSchema }),
});

export const signOutRoute = defineRoute({
  path: '/api/sessions/revoke',
  auth: 'ticket',
  allowsFormerMembers: true,
  request: emptySchema,
  response: emptySchema,
});

/** Exchanges a fresh assertion for the logins envelope of the asserted passkey. */
export const confirmPasskeyRoute = defineRoute({
  path: '/api/confirmations',
  auth: 'session',
  allowsFormerMembers: true,
  request: z.object({ assertion: assertionSchema, logLength: indexSchema }),
  response: logUpdateSchema.extend({ loginsEnvelope: sealedKeySchema }),
});

export const readLogRoute = defineRoute({
  path: '/api/family/log',
  auth: 'session',
  request: z.object({ logLength: indexSchema }),
  response: logUpdateSchema.extend({ serverTime: timeSchema }),
});

export const changeAccountRoute = defineRoute({
  path: '/api/family/changes',
  auth: 'session',
  request: accountChangeSchema,
  response: logUpdateSchema.pick({ envelopes: true }),
});

export const lookUpInviteRoute = defineRoute({
  path: '/api/invites/lookup',
  auth: 'none',
  request: z.object({ lookupId: bytes32Schema }),
  response: z.object({ box: boxSchema, logEntries: z.array(signedSchema), serverTime: timeSchema }),
});

/** Called when the member opens the app, and never by background sync. */
export const recordActivityRoute = defineRoute({
  path: '/api/activity',
  auth: 'session',
  request: emptySchema,
  response: emptySchema,
});

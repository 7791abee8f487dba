import * as z from 'zod';
import {
  boxSchema,
  bytes32Schema,
  createBase64Schema,
  createPerSideSchema,
  idSchema,
  indexSchema,
  kemPublicKeySchema,
  signedSchema,
  timeSchema,
} from '../primitives';

const publicKeysSchema = createPerSideSchema(z.strictObject({ signing: bytes32Schema, kem: kemPublicKeySchema }));
export type MemberPublicKeys = z.infer<typeof publicKeysSchema>;

/** WebAuthn limits a credential id to 1023 bytes. */
export const webAuthnIdSchema = createBase64Schema(1364);

const credentialFields = { id: idSchema, salt: bytes32Schema, kemPublicKeys: createPerSideSchema(kemPublicKeySchema) };

/** A passkey or a recovery code. The member's two keys are sealed to each of their credentials. */
const credentialSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('passkey'), ...credentialFields, webAuthnId: webAuthnIdSchema }),
  z.strictObject({ type: z.literal('recovery'), ...credentialFields, signingPublicKey: bytes32Schema }),
]);
export type Credential = z.infer<typeof credentialSchema>;

const roleSchema = z.enum(['founder', 'member']);
export type Role = z.infer<typeof roleSchema>;

const newMemberFields = { publicKeys: publicKeysSchema, credentials: z.array(credentialSchema).length(2) };

/** Signed by the invite code's key. The named key signs the whole entry, which binds the newcomer's other keys. */
export const inviteAcceptanceSchema = z.strictObject({
  familyId: idSchema,
  inviteId: idSchema,
  memberId: idSchema,
  signingPublicKey: bytes32Schema,
});
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;

const logActionSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('family-created'), ...newMemberFields }),
  z.strictObject({ type: z.literal('invite-created'), inviteId: idSchema, signingPublicKey: bytes32Schema }),
  z.strictObject({ type: z.literal('invite-revoked'), inviteId: idSchema }),
  z.strictObject({ type: z.literal('member-joined'), ...newMemberFields, acceptance: signedSchema }),
  z.strictObject({ type: z.literal('credential-added'), credential: credentialSchema }),
  z.strictObject({ type: z.literal('credential-retired'), credentialId: idSchema }),
  z.strictObject({
    type: z.literal('keys-rotated'),
    publicKeys: publicKeysSchema,
    encryptedPreviousKeys: createPerSideSchema(boxSchema),
  }),
  z.strictObject({ type: z.literal('role-changed'), memberId: idSchema, role: roleSchema }),
  z.strictObject({ type: z.literal('founder-nominated'), memberId: idSchema }),
  z.strictObject({ type: z.literal('member-left') }),
  z.strictObject({ type: z.literal('member-removed'), memberId: idSchema }),
]);
export type LogAction = z.infer<typeof logActionSchema>;
export type LogActionOf<Type extends LogAction['type']> = Extract<LogAction, { type: Type }>;

export const logEntrySchema = z.strictObject({
  version: z.literal(1),
  familyId: idSchema,
  index: indexSchema,
  previousHash: bytes32Schema.nullable(),
  authorId: idSchema,
  /** The server's time, so that a wrong device clock cannot extend an invite. */
  time: timeSchema,
  action: logActionSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

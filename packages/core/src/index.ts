export { type Bytes, decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@vault/crypto';
export {
  type Access,
  DAY_MS,
  DURATIONS,
  type ErrorCode,
  type FamilyState,
  type Hold,
  HOUR_MS,
  type Invite,
  INVITE_LINK_PATH,
  LIMITS,
  type Member,
  MINUTE_MS,
  ProtocolError,
  type Sharing,
  type Side,
} from '@vault/protocol';
export type { PendingRecoveryCode } from './account/recovery-code-check';
export { rotateKeys } from './account/rotation';
export { reauthenticateSession } from './account/sign-in';
export { startFamily, startJoining } from './account/sign-up';
export * from './client';
export * from './errors';
export { createInvite, type CreatedInvite, type FoundInvite, lookUpInvite, revokeInvite } from './family/invites';
export * from './family/membership';
export * from './family/people';
export * from './files/files';
export * from './kinds/document';
export * from './kinds/family-profile';
export * from './kinds/fields';
export * from './kinds/kind';
export * from './kinds/note';
export * from './kinds/person';
export * from './kinds/registry';
export * from './kinds/unopened';
export * from './observable';
export type * from './ports';
export { generateId } from './random';
export { createRecord, createRecords, type NewRecord, type ProgressOptions } from './records/create';
export * from './records/edit';
export * from './records/history';
export type { RecordVersion, StoredFile, VaultRecord } from './records/record';
export { compareNewestFirst } from './records/record-index';
export { adoptRecords, canAdoptRecord, listUnsharedMemberIds, shareRecord } from './records/share';
export { EVERYONE_SHARING, getDefaultSharing, PRIVATE_SHARING } from './records/sharing';
export type { Session } from './session';
export * from './sync/status';
export * from './system-clock';
export { createTimeSlicer, type YieldIfDue } from './time-slices';

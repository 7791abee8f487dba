import type { Side, Signed, Wrap } from '@vault/protocol';
import type { ColumnType, Generated } from 'kysely';
import type { ApprovalTables } from '../devices/tables';
import type { LegacyTables } from '../legacy/tables';
import type { NotificationTables } from '../notifications/tables';

interface Numbered {
  /** The family change that wrote the row. */
  changeNumber: number;
}

interface VaultTables {
  families: { id: string; founderId: string; createdAt: Date; changeNumber: Generated<number> };
  /** `isLost` marks a cursor that a device reported after the database was restored. */
  familyChanges: Numbered & { familyId: string; token: string; isLost: Generated<boolean> };
  logEntries: Numbered & Signed & { familyId: string; index: number; hash: string };
  members: {
    id: string;
    familyId: string;
    /** When the member last opened the app. */
    lastActiveAt: Date;
    /** The last change to the member's credentials or devices. */
    accountChangeNumber: number;
    departedChangeNumber: number | null;
  };
  credentials: {
    id: string;
    memberId: string;
    type: 'passkey' | 'recovery';
    /** The WebAuthn credential id, or the id derived from the recovery code. */
    lookupId: string;
    /** The passkey's COSE public key, in base64url. */
    publicKey: string | null;
    signatureCount: Generated<number>;
    trustAnchor: string;
    generation: number;
    vaultEnvelope: string;
    loginsEnvelope: string;
  };
  devices: {
    id: string;
    memberId: string;
    status: 'active' | 'revoked';
    /** The passkey that last signed the device in. */
    credentialId: string;
    createdAt: Date;
    lastActiveAt: Date;
    canRestoreUntil: Date | null;
  };
  invites: { lookupId: string; id: string; familyId: string; box: string };
  challenges: { value: string; purpose: 'registration' | 'assertion'; expiresAt: Date };
  attemptCounters: { key: string; attemptCount: number; resetsAt: Date };
  /** `rootId` is the parent of a child record, else the record itself. */
  records: {
    id: string;
    familyId: string;
    rootId: string;
    side: Side;
    creatorId: string;
    isPurged: boolean;
    updatedAt: Date;
  };
  grants: Numbered &
    Signed & {
      recordId: string;
      index: number;
      hash: string;
      ownerId: string;
      readerIds: string[];
      isEveryone: boolean;
    };
  holds: {
    recordId: string;
    holdId: string;
    memberId: string;
    ownerId: string;
    releaseAt: Date | null;
    isReleased: boolean;
  };
  revisions: Numbered &
    Signed & {
      hash: string;
      recordId: string;
      ciphertext: string | null;
      blobIds: string[];
      isHead: boolean;
      receivedAt: Date;
    };
  wraps: Numbered & Wrap & { revisionHash: string };
  missingWraps: { revisionHash: string; recipientId: string; recordId: string; familyId: string; side: Side };
  /** Each member's change feed. */
  recordAccess: Numbered & {
    recordId: string;
    memberId: string;
    state: 'readable' | 'held' | 'revoked';
    stateChangeNumber: number;
  };
  pairKeys: Numbered & Signed & Omit<Wrap, 'ciphertext'> & { side: Side };
  deferredWrites: {
    id: string;
    memberId: string;
    position: Generated<number>;
    write: ColumnType<unknown, string>;
    blobIds: string[];
  };
  blobs: {
    familyId: string;
    id: string;
    uploaderId: string;
    /** Set by the first revision that names the blob. */
    recordId: string | null;
    chunkCount: number;
    uploadedIndexes: Generated<number[]>;
    byteCount: Generated<number>;
    lastUploadAt: Date;
    isGarbage: Generated<boolean>;
  };
}

export type Tables = VaultTables & NotificationTables & ApprovalTables & LegacyTables;

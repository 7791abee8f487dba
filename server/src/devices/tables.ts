import type { Approval, ApprovalStatus } from '@vault/protocol/devices';
import type { Generated } from 'kysely';

export interface ApprovalTables {
  approvals: {
    id: string;
    type: Approval['type'];
    memberId: string;
    /** Expiry is computed from `expiresAt`, never stored. */
    status: Exclude<ApprovalStatus, 'expired'>;
    createdAt: Date;
    expiresAt: Date;
    deciderId: string | null;
    signature: string | null;
    /** The members who have opened the request from its alert. */
    shownTo: Generated<string[]>;
  };
  /** A link code. When a device uses it, an approval with the same id is created. */
  deviceLinks: {
    id: string;
    lookupId: string;
    memberId: string;
    issuerId: string;
    box: string;
    expiresAt: Date;
    deviceId: string | null;
    requestBox: string | null;
    sealedKeys: string | null;
  };
  /** The immutable part of the approval with the same id. */
  recoveries: { id: string; tokenHash: string; credentialId: string; createdAt: Date; eligibleAt: Date };
  deletedAccounts: { memberId: string };
}

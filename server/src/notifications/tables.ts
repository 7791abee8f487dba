import type { AddressChannel, Channel } from '@vault/protocol/notifications';
import type { Generated, Selectable } from 'kysely';

export interface AddressOwner {
  memberId: string;
  channel: AddressChannel;
}

export interface NotificationTables {
  jobs: {
    id: string;
    memberId: string;
    type: 'reminder' | 'tag' | 'alert';
    /** The id of a record or of a request. */
    reference: string;
    dueAt: Date;
    attemptCount: Generated<number>;
    /** The end of the lease while a process is sending the job, and the end of the backoff after a failure. */
    retryAt: Date | null;
    sentChannels: Generated<Channel[]>;
    /** When delivery ended. `sentChannels` is empty if no channel reached the member. */
    sentAt: Date | null;
  };
  pushTokens: { deviceId: string; token: string };
  /** Confirmed addresses. A member who has chosen none of them gets push. */
  deliveryAddresses: AddressOwner & {
    addressCipher: string;
    isChosen: Generated<boolean>;
    wasRefused: Generated<boolean>;
  };
  addressConfirmations: AddressOwner & {
    addressCipher: string;
    codeDigest: string;
    attemptCount: number;
    expiresAt: Date;
  };
}

export type Job = Selectable<NotificationTables['jobs']>;

import { createVerifier, type Verifier } from '@vault/crypto';
import {
  type FamilyState,
  getCurrentGeneration,
  getMember,
  type Member,
  recordActivityRoute,
  type Side,
} from '@vault/protocol';
import pLimit from 'p-limit';
import type { Keyring, Keyrings } from './account/keyring';
import { LoginsLock } from './account/logins-lock';
import { readAccountRow, type SyncPosition } from './account/stored-account';
import { Api } from './api';
import { getOrCreate } from './collections';
import { VaultError } from './errors';
import { Observable } from './observable';
import type { ClientPorts, Unsubscribe } from './ports';
import { RecordCache } from './records/cache';
import { type OutboxEntry, readOutbox } from './records/outbox';
import { PairKeys } from './records/pair-keys';
import { RecordIndex } from './records/record-index';
import { SyncScheduler } from './sync/scheduler';

export interface SessionAccount {
  memberId: string;
  deviceId: string;
  sessionToken: string;
  family: FamilyState;
  vaultKeyring: Keyring<'vault'>;
}

/** Work that runs for as long as a session is open. It returns the function that stops it. */
export type SessionTask = (session: Session) => Unsubscribe;

const INITIAL_SYNC_POSITION: SyncPosition = {
  since: 0,
  after: null,
  cursor: null,
  completedPullCount: 0,
  settledLogLength: 0,
  rejectedIds: [],
};

/** The in-memory state of one unlocked device. The core's operations are functions that take it. */
export class Session {
  readonly memberId: string;
  readonly deviceId: string;
  readonly api: Api;
  readonly verifier: Verifier;
  readonly family: Observable<FamilyState>;
  /** The keys of the unlocked sides. */
  readonly keys = new Observable<Partial<Keyrings>>({});
  readonly records = new RecordIndex();
  /** Maps a queued revision to its resealed replacement, for an edit that was begun before the reseal. */
  readonly resealedHashes = new Map<string, string>();
  readonly pairKeys = new PairKeys(this);
  readonly cache = new RecordCache(this);
  readonly logins = new LoginsLock(this);
  readonly sync = new SyncScheduler(this);
  private readonly lock = pLimit(1);
  private readonly derivedStates = new Map<unknown, unknown>();
  private stopFunctions: Unsubscribe[] = [];
  private isClosed = false;
  private hasUnreportedActivity = false;

  private constructor(
    readonly ports: ClientPorts,
    account: SessionAccount,
    /** By record id. Only `commitLocalChange` modifies it. */
    readonly outbox: Map<string, OutboxEntry>,
    public syncPosition: SyncPosition,
  ) {
    this.memberId = account.memberId;
    this.deviceId = account.deviceId;
    this.api = new Api(ports, account.sessionToken);
    this.verifier = createVerifier(ports.crypto);
    this.family = new Observable(account.family);
  }

  /** For a large vault, `onPreview` gets the session early: it then lists only its newest records, and has no keys. */
  static async open(
    ports: ClientPorts,
    account: SessionAccount,
    onPreview?: (session: Session) => void,
  ): Promise<Session> {
    const [entries, position] = await Promise.all([
      readOutbox(ports.store),
      readAccountRow(ports.store, 'syncPosition'),
    ]);
    const session = new Session(
      ports,
      account,
      new Map(entries.map((entry) => [entry.id, entry])),
      position ?? INITIAL_SYNC_POSITION,
    );
    await session.cache.openSide(account.vaultKeyring, { onPreview: onPreview && (() => onPreview(session)) });
    return session;
  }

  start(tasks: readonly SessionTask[]): void {
    this.stopFunctions = [
      this.sync.subscribeToSyncs(() => this.reportActivity()),
      ...tasks.map((startTask) => startTask(this)),
    ];
    this.sync.start();
  }

  /** Call it when the member opens the app or returns to it. Only this counts as the member's activity. */
  handleAppOpened(): void {
    this.hasUnreportedActivity = true;
    this.logins.lockIfExpired();
    this.sync.requestSync();
  }

  /** Drops every key from memory, and resolves when no write is in progress. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.sync.stop();
    for (const stop of this.stopFunctions) stop();
    await this.lock(() => undefined);
    this.logins.lock();
    this.cache.closeSide('vault');
  }

  getMember(): Member {
    return getMember(this.family.getValue(), this.memberId);
  }

  isFormerMember(): boolean {
    return this.getMember().departedAt !== undefined;
  }

  /** Whether the member's keys have rotated since this device opened the key of `side`. */
  hasOutdatedKey(side: Side): boolean {
    const keyring = this.keys.getValue()[side];
    return keyring !== undefined && keyring.generation < getCurrentGeneration(this.getMember());
  }

  getKeyring<S extends Side>(side: S): Keyring<S> {
    const keyring = this.keys.getValue()[side];
    if (!keyring) throw new VaultError(side === 'logins' ? 'logins-locked' : 'cancelled', `The ${side} side is locked`);
    return keyring as Keyring<S>;
  }

  /** Returns this session's one instance of what `createState` builds, such as an index. The function is the key. */
  getDerivedState<State extends object>(createState: (session: Session) => State): State {
    return getOrCreate(this.derivedStates, createState, () => createState(this)) as State;
  }

  /** Serializes read-modify-write access to the store. It is not reentrant. */
  runExclusive<Result>(run: () => Promise<Result>): Promise<Result> {
    return this.lock(() => {
      if (this.isClosed) throw new VaultError('cancelled', 'The session is closed');
      return run();
    });
  }

  private reportActivity(): void {
    if (!this.hasUnreportedActivity || this.isFormerMember()) return;
    this.hasUnreportedActivity = false;
    this.api.call(recordActivityRoute, {}).catch(() => (this.hasUnreportedActivity = true));
  }
}

import { hasErrorCode } from '@vault/protocol';
import pLimit from 'p-limit';
import { saveToKeystore } from './account/keystore';
import {
  type NewDeviceAccount,
  type SignInOptions,
  signInToStoredAccount,
  signInWithPasskey,
  unlockStoredAccount,
} from './account/sign-in';
import { beginSignOut, finishSignOut, wipeDevice } from './account/sign-out';
import { createAccountWrite, createSessionTokenWrite, readAccountRow } from './account/stored-account';
import { createLogWrite } from './family/log';
import { Observable } from './observable';
import type { ClientPorts, Unsubscribe } from './ports';
import { Session, type SessionAccount } from './session';
import { SESSION_TASKS } from './session-tasks';

export type ClientState =
  | { status: 'signed-out'; wasRevoked?: boolean }
  | { status: 'locked'; isLaunch?: boolean }
  /** A large vault that shows its preview while the rest loads. */
  | { status: 'opening'; session: Session }
  | { status: 'unlocked'; session: Session };

/** One device's life cycle: signed out, locked, or unlocked with a session. */
export class Client {
  readonly state: Observable<ClientState>;
  /** Serializes the steps that replace or wipe the stored account. */
  private readonly lock = pLimit(1);
  private readonly stopWatchingNetwork: Unsubscribe;

  constructor(
    readonly ports: ClientPorts,
    hasStoredAccount: boolean,
  ) {
    this.state = new Observable<ClientState>(
      hasStoredAccount ? { status: 'locked', isLaunch: true } : { status: 'signed-out' },
    );
    this.stopWatchingNetwork = ports.network.watchConnectivity((isOnline) => {
      if (isOnline) this.finishSignOutInBackground();
    });
  }

  async signIn(options?: SignInOptions): Promise<void> {
    await this.prepareForNewAccount();
    await this.startSession(await signInWithPasskey(this.ports, options));
  }

  unlock(): Promise<void> {
    return this.lock(async () => {
      if (this.state.getValue().status === 'locked')
        await this.openStoredAccount(await unlockStoredAccount(this.ports));
    });
  }

  /** Unlocks through the server, for a device whose stored passkeys were all retired. */
  unlockBySigningIn(): Promise<void> {
    return this.lock(async () => {
      if (this.state.getValue().status !== 'locked') return;
      try {
        await this.openStoredAccount(await signInToStoredAccount(this.ports));
      } catch (error) {
        if (!hasErrorCode(error, 'device-revoked')) throw error;
        await this.wipeRevokedDevice();
      }
    });
  }

  /** Drops the keys from memory. The stored account stays. */
  async lockVault(): Promise<void> {
    if (this.state.getValue().status === 'unlocked') await this.endSession({ status: 'locked' });
  }

  /** Wipes the keys at once. Queued edits are delivered, and the device is revoked, as soon as the server answers. */
  async signOut(): Promise<void> {
    await this.lock(async () => {
      await this.endSession({ status: 'locked' });
      await beginSignOut(this.ports);
      this.state.setValue({ status: 'signed-out' });
    });
    this.finishSignOutInBackground();
  }

  /** Call it before a flow that leads to `startSession`, so that an earlier account's queued edits are not lost. */
  prepareForNewAccount(): Promise<void> {
    return this.lock(() => finishSignOut(this.ports));
  }

  /** Stores a new account and opens it. `initialize` runs before the session is shown. */
  startSession(account: NewDeviceAccount, initialize?: (session: Session) => Promise<void>): Promise<void> {
    const { ports } = this;
    const { memberId, deviceId, tokens, family, envelopes, vaultKeyring } = account;
    return this.lock(async () => {
      if (this.state.getValue().status !== 'signed-out') throw new Error('The device already holds an account');
      await finishSignOut(ports);
      await wipeDevice(ports);
      await ports.store.writeRows([
        createAccountWrite('device', { version: 1, memberId, deviceId, ticket: tokens.ticket }),
        createAccountWrite('envelopes', envelopes),
        createLogWrite(family),
        await createSessionTokenWrite(vaultKeyring, tokens.sessionToken),
      ]);
      const session = await Session.open(ports, { ...account, sessionToken: tokens.sessionToken });
      await initialize?.(session);
      await saveToKeystore(ports, memberId, vaultKeyring);
      this.publishSession(session);
    });
  }

  async close(): Promise<void> {
    this.stopWatchingNetwork();
    await this.lock(() => this.lockVault());
  }

  private async openStoredAccount(account: SessionAccount): Promise<void> {
    try {
      this.publishSession(
        await Session.open(this.ports, account, (session) => this.state.setValue({ status: 'opening', session })),
      );
    } catch (error) {
      if (this.state.getValue().status === 'opening') this.state.setValue({ status: 'locked' });
      throw error;
    }
  }

  private publishSession(session: Session): void {
    const unsubscribe = session.sync.status.subscribe(() => {
      if (session.sync.status.getValue().blocker !== 'device-revoked') return;
      unsubscribe();
      void this.lock(async () => {
        // A sync can end after a sign-out, when the store may already hold another account.
        const device = await readAccountRow(this.ports.store, 'device');
        if (device?.deviceId === session.deviceId) await this.wipeRevokedDevice();
      });
    });
    session.start(SESSION_TASKS);
    session.handleAppOpened();
    this.state.setValue({ status: 'unlocked', session });
  }

  private async wipeRevokedDevice(): Promise<void> {
    await this.endSession({ status: 'signed-out', wasRevoked: true });
    await wipeDevice(this.ports);
  }

  private async endSession(nextState: ClientState): Promise<void> {
    const state = this.state.getValue();
    this.state.setValue(nextState);
    if (state.status === 'unlocked') await state.session.close();
  }

  /** A failure leaves the pending sign-out stored for the next launch or reconnection. */
  private finishSignOutInBackground(): void {
    this.prepareForNewAccount().catch(() => undefined);
  }
}

export async function createClient(ports: ClientPorts): Promise<Client> {
  return new Client(ports, (await readAccountRow(ports.store, 'device')) !== undefined);
}

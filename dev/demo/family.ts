import {
  type Client,
  createInvite,
  createRecord,
  DAY_MS,
  personKind,
  type Session,
  startFamily,
  startJoining,
} from '@vault/core';
import { confirmRecoveryCode } from './recovery-code';

/** Two parents, a teenager, and a grandmother without a phone. */
export interface DemoFamily {
  ada: Session;
  ben: Session;
  zara: Session;
  grandmaId: string;
  /** `YYYY-MM-DD`, counted from today. */
  getDay(offsetDays: number): string;
  /** Brings all three devices up to date with each other. */
  syncAll(): Promise<void>;
}

function getSession(client: Client): Session {
  const state = client.state.getValue();
  if (state.status !== 'unlocked') throw new Error(`The client is ${state.status}`);
  return state.session;
}

async function joinFamily(founder: Session, client: Client, memberName: string): Promise<Session> {
  await confirmRecoveryCode(await startJoining(client, { memberName, inviteCode: (await createInvite(founder)).link }));
  return getSession(client);
}

export async function signUpDemoFamily(clients: readonly [Client, Client, Client]): Promise<DemoFamily> {
  await confirmRecoveryCode(await startFamily(clients[0], { memberName: 'Ada', familyName: 'The Okafors' }));
  const ada = getSession(clients[0]);
  const ben = await joinFamily(ada, clients[1], 'Ben');
  const zara = await joinFamily(ada, clients[2], 'Zara');
  const getDay = (offsetDays: number) =>
    new Date(ada.ports.clock.getTime() + offsetDays * DAY_MS).toISOString().slice(0, 10);
  const grandma = await createRecord(ada, personKind, {
    name: 'Grandma Ruth',
    birthDate: `1948${getDay(12).slice(4)}`,
  });
  async function syncAll(): Promise<void> {
    for (const session of [ada, ben, zara, ada, ben, zara]) await session.sync.syncNow();
  }
  await syncAll();
  return { ada, ben, zara, grandmaId: grandma.id, getDay, syncAll };
}

import type { Client, ClientState, Session } from '@vault/core';
import { atom, useAtomValue } from 'jotai';
import { createContext, use } from 'react';

export const clientAtom = atom<Client>();
export const clientStateAtom = atom<ClientState>();
export const areLoginsUnlockedAtom = atom(false);

/** Screens read the session from context, so that they unmount with it and never render without one. */
export const SessionContext = createContext<Session | undefined>(undefined);

export function useClient(): Client {
  const client = useAtomValue(clientAtom);
  if (!client) throw new Error('The client has not been created');
  return client;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('SessionContext has no provider');
  return session;
}

const isPreviewAtom = atom((get) => get(clientStateAtom)?.status === 'opening');

/** True while a large vault has loaded only its newest records. Only the Vault's list is shown meanwhile. */
export function useIsPreview(): boolean {
  return useAtomValue(isPreviewAtom);
}

import { type Client, createClient, type Session } from '@vault/core';
import { useAtomValue, useStore } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { type LoadedValue, useLoadedValue } from '../shared/async-state';
import { FeaturesContext } from '../shared/feature';
import { usePlatform } from '../shared/platform';
import { clientAtom, clientStateAtom } from '../shared/session';
import { Button, Overlays, Spinner, useAreFontsSettled } from '../ui';
import { GateScreen, LockScreen } from './lock-screen';
import { SignedOutNavigator } from './signed-out-navigator';

type StartStatus = 'starting' | 'started' | 'open-elsewhere' | 'failed';

/** Takes the instance lock, creates the client, and mirrors its state into the atoms. */
function useClientStart(): [StartStatus, (takesOver: boolean) => void] {
  const platform = usePlatform();
  const store = useStore();
  const [status, setStatus] = useState<StartStatus>('starting');

  const startClient = useCallback(
    (takesOver: boolean) => {
      async function onRelease(): Promise<void> {
        setStatus('open-elsewhere');
        await store.get(clientAtom)?.close();
      }
      function publishClient(client: Client): void {
        const publishState = () => store.set(clientStateAtom, client.state.getValue());
        store.set(clientAtom, client);
        client.state.subscribe(publishState);
        publishState();
      }
      async function start(): Promise<StartStatus> {
        if ((await platform.instanceLock?.acquireLock({ takesOver, onRelease })) === false) return 'open-elsewhere';
        publishClient(await createClient(platform));
        return 'started';
      }
      setStatus('starting');
      start().then(setStatus, () => setStatus('failed'));
    },
    [platform, store],
  );
  useEffect(() => startClient(false), [startClient]);
  return [status, startClient];
}

function loadSessionScreens() {
  return import('./lazy-exports');
}

interface SessionScreensProps {
  session: Session;
  loaded: LoadedValue<Awaited<ReturnType<typeof loadSessionScreens>>>;
}

function SessionScreens({ session, loaded: { value, error, reload } }: SessionScreensProps) {
  if (error) {
    return (
      <GateScreen title="The app didn’t finish loading" message="Check your connection.">
        <Button label="Try again" variant="primary" onPress={reload} />
      </GateScreen>
    );
  }
  if (!value) return <Spinner />;
  const { FEATURES, SessionRoot } = value;
  return (
    <FeaturesContext value={FEATURES}>
      <SessionRoot session={session} />
    </FeaturesContext>
  );
}

function ClientScreens() {
  // They load while the member reads the first screen.
  const sessionScreens = useLoadedValue(loadSessionScreens);
  const state = useAtomValue(clientStateAtom);
  return (
    <>
      {state?.status === 'signed-out' && <SignedOutNavigator />}
      {state?.status === 'locked' && <LockScreen isLaunch={state.isLaunch ?? false} />}
      {state && 'session' in state && <SessionScreens session={state.session} loaded={sessionScreens} />}
      <Overlays />
    </>
  );
}

export function ClientRoot() {
  const [status, startClient] = useClientStart();
  if (!useAreFontsSettled() || status === 'starting') return <Spinner />;
  if (status === 'started') return <ClientScreens />;
  return status === 'open-elsewhere' ? (
    <GateScreen title="Open in another tab" message="The vault runs in one tab at a time, so that no edit gets lost.">
      <Button label="Use here" variant="primary" onPress={() => startClient(true)} />
    </GateScreen>
  ) : (
    <GateScreen
      title="The vault couldn’t start"
      message="This device’s storage is full or blocked. Free some space, or leave private browsing."
    >
      <Button label="Try again" variant="primary" onPress={() => startClient(true)} />
    </GateScreen>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import type { PendingRecoveryCode } from '@vault/core';
import {
  discardRecovery,
  fetchRecoveryProgress,
  finishRecovery,
  hasStoredRecovery,
  type RecoveryProgress,
  startRecovery,
} from '@vault/core/recovery';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useCallback, useState } from 'react';
import { useLoadedValue, useShowError } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { usePlatform, useScreenshotBlock } from '../../shared/platform';
import { RecoveryCodeSteps } from '../../shared/recovery-code-steps';
import { usePolledValue } from '../../shared/refreshed-value';
import { Screen } from '../../shared/screen';
import { useClient } from '../../shared/session';
import { Banner, Button, EmptyState, formatDateTime, Spinner, Text } from '../../ui';
import { CodeForm } from './code-form';
import { WaitingStep } from './waiting-step';

const POLL_INTERVAL_MS = 3_000;

const END_MESSAGES: Partial<Record<RecoveryProgress['status'], string>> = {
  denied: 'A family member denied it. Talk to them, then start again.',
  cancelled: 'It was cancelled, most likely because someone signed in with your passkey.',
  expired: 'It wasn’t finished within 7 days.',
  finished: 'It went through. Go back, and sign in with your new passkey.',
};

export function RecoveryButton() {
  const platform = usePlatform();
  const { openScreen } = useNavigation();
  const { value: isStarted, reload } = useLoadedValue(useCallback(() => hasStoredRecovery(platform), [platform]));
  useFocusEffect(reload);
  const label = isStarted ? 'Continue recovery' : 'Recovery';
  return <Button label={label} variant="plain" isCompact onPress={() => openScreen('recovery')} />;
}

interface FinishStepProps {
  progress: RecoveryProgress;
  /** Empty after a restart, since the code is never stored. */
  code: string;
  onPasskeyCreated: (pending: PendingRecoveryCode | undefined) => void;
}

function FinishStep({ progress: { status, expiresAt }, code, onPasskeyCreated }: FinishStepProps) {
  const client = useClient();
  const reason = status === 'approved' ? 'Your recovery was approved by a family member.' : 'The wait is over.';
  return (
    <CodeForm
      title="Recovery"
      submitLabel="Create passkey"
      initialCode={code}
      onSubmit={(typedCode) => finishRecovery(client, typedCode).then(onPasskeyCreated)}
      header={<Banner icon={CircleCheck} message={`${reason} Finish by ${formatDateTime(expiresAt)}.`} />}
    >
      <Text>
        You’ll get a new passkey and a new recovery code. Your old devices and passkeys stop working, and everything in
        your vault stays as it is.
      </Text>
    </CodeForm>
  );
}

function StartedRecovery({ code, onDiscard }: { code: string; onDiscard: () => void }) {
  const platform = usePlatform();
  const fetchProgress = useCallback(() => fetchRecoveryProgress(platform), [platform]);
  const { value: progress } = usePolledValue(fetchProgress, POLL_INTERVAL_MS);
  const [pending, setPending] = useState<PendingRecoveryCode>();
  if (!progress)
    return (
      <Screen title="Recovery">
        <Spinner />
      </Screen>
    );

  const endMessage = END_MESSAGES[progress.status];
  if (pending && (!endMessage || progress.status === 'finished')) return <RecoveryCodeSteps pending={pending} />;
  if (progress.status === 'pending') return <WaitingStep progress={progress} onDiscard={onDiscard} />;
  if (!endMessage) return <FinishStep progress={progress} code={code} onPasskeyCreated={setPending} />;
  return (
    <Screen title="Recovery" footer={<Button label="Start again" onPress={onDiscard} />}>
      <EmptyState icon={CircleX} title="This recovery has ended" message={endMessage} />
    </Screen>
  );
}

export function RecoveryScreen() {
  const client = useClient();
  const showError = useShowError();
  const [code, setCode] = useState('');
  const { value: isStarted, reload } = useLoadedValue(useCallback(() => hasStoredRecovery(client.ports), [client]));
  useScreenshotBlock();

  async function submitCode(typedCode: string): Promise<void> {
    await startRecovery(client, typedCode);
    setCode(typedCode);
    reload();
  }

  if (isStarted === undefined) return <Spinner />;
  if (isStarted)
    return <StartedRecovery code={code} onDiscard={() => void discardRecovery(client.ports).then(reload, showError)} />;
  return (
    <CodeForm
      title="Recovery"
      submitLabel="Start recovery"
      onSubmit={submitCode}
      header={<Text>Lost every device? Enter the code that you saved when you joined.</Text>}
    >
      <Banner message="To keep out anyone who finds your code, your family is told and there’s a 48-hour wait. If a family member approves, it takes a minute." />
    </CodeForm>
  );
}

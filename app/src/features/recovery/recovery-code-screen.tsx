import { InputError, type PendingRecoveryCode } from '@vault/core';
import { getRecoveryCodeCreationTime, isCurrentRecoveryCode, startRecoveryCodeReplacement } from '@vault/core/recovery';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileKey from 'lucide-react-native/icons/file-key';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { useSessionWithPeople } from '../../shared/people';
import { useScreenshotBlock } from '../../shared/platform';
import { RecoveryCodeSteps } from '../../shared/recovery-code-steps';
import { Banner, Button, ErrorBanner, formatDate, ListRow, Section, Text, useShowToast } from '../../ui';
import { CodeForm } from './code-form';

export function RecoveryCodeLink() {
  const { openScreen } = useNavigation();
  return (
    <ListRow
      icon={FileKey}
      title="Recovery code"
      subtitle="Check it or replace it"
      onPress={() => openScreen('recovery-code')}
    />
  );
}

export function RecoveryCodeScreen() {
  const session = useSessionWithPeople();
  const { goBack } = useNavigation();
  const showToast = useShowToast();
  const [isVerified, setIsVerified] = useState(false);
  const [pending, setPending] = useState<PendingRecoveryCode>();
  const replace = useAction(async () => setPending(await startRecoveryCodeReplacement(session)));
  useScreenshotBlock();

  async function checkCode(code: string): Promise<void> {
    setIsVerified(false);
    if (!(await isCurrentRecoveryCode(session, code)))
      throw new InputError('That isn’t your current code. Check what you typed, or replace the code.');
    setIsVerified(true);
  }

  function handleReplaced(): void {
    showToast({ message: 'Your new code is ready. The old one no longer works.' });
    goBack?.();
  }

  if (pending) return <RecoveryCodeSteps pending={pending} onConfirmed={handleReplaced} />;
  return (
    <CodeForm
      title="Recovery code"
      submitLabel="Check my code"
      onSubmit={checkCode}
      header={
        <Text>
          Your code was made on {formatDate(getRecoveryCodeCreationTime(session))}. Type in your copy to see that it’s
          still the right one. Nobody is alerted.
        </Text>
      }
    >
      {isVerified && <Banner icon={CircleCheck} message="That’s the right code. Put it back somewhere safe." />}
      {!session.isFormerMember() && (
        <Section title="Lost it, or has someone seen it?">
          <Text color="textMuted">The old code stops working once you’ve saved the new one.</Text>
          <ErrorBanner message={replace.error} />
          <Button label="Replace the code" icon={RefreshCw} isBusy={replace.isBusy} onPress={replace.run} />
        </Section>
      )}
    </CodeForm>
  );
}

import { RECOVERY_WAIT_MS, type RecoveryProgress } from '@vault/core/recovery';
import { useEffect, useState } from 'react';
import { ERROR_MESSAGES } from '../../shared/error-message';
import { PairingDigits } from '../../shared/pairing-digits';
import { usePlatform } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { Banner, Button, Card, formatDateTime, ProgressBar, Text, useConfirm } from '../../ui';

const SECOND_MS = 1_000;

function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / SECOND_MS);
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function Countdown({ progress: { eligibleAt, clockOffsetMs } }: { progress: RecoveryProgress }) {
  const { clock } = usePlatform();
  const [tickCount, setTickCount] = useState(0);
  useEffect(() => clock.setTimer(() => setTickCount(tickCount + 1), SECOND_MS), [clock, tickCount]);
  const remainingMs = Math.max(0, eligibleAt - clock.getTime() - clockOffsetMs);
  return (
    <Card gap="sm" padding="xl">
      <Text variant="strong" align="center">
        Your vault is available in 48 h
      </Text>
      <Text role="timer" variant="code" color="primary" align="center" style={{ fontSize: 40, lineHeight: 52 }}>
        {formatCountdown(remainingMs)}
      </Text>
      <ProgressBar label="Time waited" fraction={1 - remainingMs / RECOVERY_WAIT_MS} />
      <Text variant="caption" align="center">
        The wait ends on {formatDateTime(eligibleAt)}. You can close the app, and come back on this device with your
        code.
      </Text>
    </Card>
  );
}

export function WaitingStep({ progress, onDiscard }: { progress: RecoveryProgress; onDiscard: () => void }) {
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const message = 'If you start again, the 48 hours start again too.';
    if (await confirm({ title: 'Stop this recovery?', message, confirmLabel: 'Stop', isDestructive: true }))
      onDiscard();
  }

  return (
    <Screen title="Recovery">
      {progress.isStale && <Banner tone="warning" message={ERROR_MESSAGES['server-unreachable']} />}
      <Countdown progress={progress} />
      <Text>To skip the wait, ask a family member to open the app and approve.</Text>
      <PairingDigits digits={progress.digits} caption="Read these digits to them" />
      <Button label="Stop this recovery" variant="plain" onPress={() => void confirmDiscard()} />
    </Screen>
  );
}

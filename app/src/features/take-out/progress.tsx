import { isVaultError, type ProgressOptions } from '@vault/core';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../shared/async-state';
import type { ErrorMessages } from '../../shared/error-message';
import { Screen } from '../../shared/screen';
import { Button, Card, ProgressBar, Text } from '../../ui';

/** An action that reports progress. Leaving the screen cancels it, and a cancellation is not an error. */
export function useCancelableAction<Args extends unknown[]>(
  perform: (options: ProgressOptions, ...args: Args) => Promise<void>,
  messages?: ErrorMessages,
) {
  const [percent, setPercent] = useState(0);
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), []);
  const action = useAction(async (...args: Args) => {
    abortController.current = new AbortController();
    setPercent(0);
    const onProgress = (fraction: number) => setPercent(Math.round(fraction * 100));
    try {
      await perform({ signal: abortController.current.signal, onProgress }, ...args);
    } catch (error) {
      if (!isVaultError(error, 'cancelled')) throw error;
    }
  }, messages);
  return { ...action, percent, cancel: () => abortController.current?.abort() };
}

interface ProgressScreenProps {
  title: string;
  label: string;
  hint: string;
  action: { percent: number; cancel: () => void };
}

export function ProgressScreen({ title, label, hint, action }: ProgressScreenProps) {
  return (
    <Screen title={title} footer={<Button label="Cancel" onPress={action.cancel} />}>
      <Card>
        <Text variant="heading">{label}…</Text>
        <ProgressBar label={label} fraction={action.percent / 100} />
        <Text variant="caption">{hint}</Text>
      </Card>
    </Screen>
  );
}

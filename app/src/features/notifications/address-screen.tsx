import { MINUTE_MS } from '@vault/core';
import {
  type AddressChannel,
  confirmAddress,
  CONFIRMATION_CODE,
  removeAddress,
  sendConfirmationCode,
  TYPED_ADDRESS_SCHEMAS,
  typedCodeSchema,
} from '@vault/core/notifications';
import { useAtom, useSetAtom } from 'jotai';
import { useState } from 'react';
import * as z from 'zod';
import { useAction } from '../../shared/async-state';
import { useAppForm, validateWith } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { useSession } from '../../shared/session';
import { Button, DetailRow, ErrorBanner, RowGroup, Text, useShowToast } from '../../ui';
import { ADDRESS_VIEWS } from './channels';
import { settingsAtom } from './state';

const ERROR_MESSAGES = {
  expired: 'This code has expired or was tried too often. Ask for a new one.',
  unavailable: 'The code couldn’t be sent. Try again in a moment.',
  'rate-limited': 'Too many codes were sent. Try again later.',
};

function ConfirmedAddress({ channel }: { channel: AddressChannel }) {
  const session = useSession();
  const [settings, setSettings] = useAtom(settingsAtom);
  const remove = useAction(async () => setSettings(await removeAddress(session, channel)));
  const address = settings?.addresses[channel];
  if (!address) return null;
  const button = <Button label="Remove" variant="danger" isCompact isBusy={remove.isBusy} onPress={remove.run} />;
  return (
    <>
      <RowGroup>
        <DetailRow label="In use now" value={address} trailing={button} />
      </RowGroup>
      <ErrorBanner message={remove.error} />
    </>
  );
}

interface StepProps {
  channel: AddressChannel;
  address: string;
}

function AddressStep({ channel, address, onSent }: StepProps & { onSent: (address: string) => void }) {
  const session = useSession();
  const { title, inputProps } = ADDRESS_VIEWS[channel];
  const form = useAppForm({
    defaultValues: { address },
    ...validateWith(z.object({ address: TYPED_ADDRESS_SCHEMAS[channel] })),
    async onSubmit({ value }) {
      await sendConfirmationCode(session, channel, value.address);
      onSent(value.address);
    },
  });
  return (
    <form.AppForm>
      <form.Screen title={title} submitLabel="Send code" errorMessages={ERROR_MESSAGES} asksBeforeDiscard={false}>
        <ConfirmedAddress channel={channel} />
        <form.AppField name="address">{(field) => <field.Text {...inputProps} label={title} />}</form.AppField>
        <Text color="textMuted">
          You’ll get a code to check that it’s yours. Your server keeps it to reach you; your family doesn’t see it.
        </Text>
      </form.Screen>
    </form.AppForm>
  );
}

function CodeStep({ channel, address, onRestart }: StepProps & { onRestart: () => void }) {
  const session = useSession();
  const { goBack } = useNavigation();
  const setSettings = useSetAtom(settingsAtom);
  const showToast = useShowToast();
  const { title } = ADDRESS_VIEWS[channel];
  const form = useAppForm({
    defaultValues: { code: '' },
    ...validateWith(z.object({ code: typedCodeSchema })),
    async onSubmit({ value }) {
      setSettings(await confirmAddress(session, channel, value.code));
      showToast({ message: `${title} confirmed` });
      goBack?.();
    },
  });
  return (
    <form.AppForm>
      <form.Screen title={title} submitLabel="Confirm" errorMessages={ERROR_MESSAGES} asksBeforeDiscard={false}>
        <Text>
          A code is on its way to {address}. It works for {CONFIRMATION_CODE.lifetimeMs / MINUTE_MS} minutes.
        </Text>
        <form.AppField name="code">
          {(field) => <field.Text label="6-digit code" inputMode="numeric" autoComplete="one-time-code" autoFocus />}
        </form.AppField>
        <Button label="Ask for a new code" variant="plain" onPress={onRestart} />
      </form.Screen>
    </form.AppForm>
  );
}

export function AddressScreen({ channel }: { channel: AddressChannel }) {
  const [{ address, isCodeSent }, setStep] = useState({ address: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep channel={channel} address={address} onRestart={() => setStep({ address, isCodeSent: false })} />
  ) : (
    <AddressStep channel={channel} address={address} onSent={(sent) => setStep({ address: sent, isCodeSent: true })} />
  );
}

import { DEVICE_LINK_PATH, type DeviceLinkRequest, requestDeviceLink } from '@vault/core/devices';
import { useCallback, useState } from 'react';
import * as z from 'zod';
import { useLoadedValue } from '../../shared/async-state';
import { useAppForm, validateWith } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { useLinkCode } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { useClient } from '../../shared/session';
import { Button, ErrorBanner, Spinner, Text } from '../../ui';
import { LinkProgress } from './link-progress';

const formSchema = z.object({ code: z.string().trim().min(1, 'Enter the code that the other device shows') });

export function AddPhoneButton() {
  const { openScreen } = useNavigation();
  return <Button label="Add this phone" variant="plain" isCompact onPress={() => openScreen('add-phone')} />;
}

function TypedLink({ scanError }: { scanError?: string }) {
  const client = useClient();
  const [request, setRequest] = useState<DeviceLinkRequest>();
  const form = useAppForm({
    defaultValues: { code: '' },
    ...validateWith(formSchema),
    onSubmit: async ({ value }) => setRequest(await requestDeviceLink(client, value.code)),
  });

  function resetForm(): void {
    form.reset();
    setRequest(undefined);
  }

  if (request) return <LinkProgress request={request} onRestart={resetForm} />;
  return (
    <form.AppForm>
      <form.Screen title="Add this phone" submitLabel="Continue" asksBeforeDiscard={false}>
        <ErrorBanner message={scanError} />
        <Text>
          On a device that your family already uses, open Family and choose Add a phone. Scan its QR code with your
          camera app, or type the code here.
        </Text>
        <form.AppField name="code">
          {(field) => <field.Text label="Link code" isMonospace autoCapitalize="characters" autoCorrect={false} />}
        </form.AppField>
        <Text variant="caption">
          With a code from your own device, this phone gets its own passkey. With a code from a relative’s device,
          you’ll need the passkey that you already have.
        </Text>
      </form.Screen>
    </form.AppForm>
  );
}

function ScannedLink({ code }: { code: string }) {
  const client = useClient();
  const [isRestarted, setIsRestarted] = useState(false);
  const { value: request, error } = useLoadedValue(useCallback(() => requestDeviceLink(client, code), [client, code]));
  if (error || isRestarted) return <TypedLink scanError={error} />;
  if (request) return <LinkProgress request={request} onRestart={() => setIsRestarted(true)} />;
  return (
    <Screen title="Add this phone">
      <Spinner />
    </Screen>
  );
}

export function AddPhoneScreen() {
  const code = useLinkCode(DEVICE_LINK_PATH);
  return code ? <ScannedLink key={code} code={code} /> : <TypedLink />;
}

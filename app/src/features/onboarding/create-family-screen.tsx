import { familyNameSchema, type PendingRecoveryCode, personNameSchema, startFamily } from '@vault/core';
import { useState } from 'react';
import * as z from 'zod';
import { useAppForm, validateWith } from '../../shared/form';
import { RecoveryCodeSteps } from '../../shared/recovery-code-steps';
import { useClient } from '../../shared/session';
import { PasskeyExplanation } from './passkey-explanation';

const formSchema = z.object({ memberName: personNameSchema, familyName: familyNameSchema });

export function CreateFamilyScreen() {
  const client = useClient();
  const [pending, setPending] = useState<PendingRecoveryCode>();
  const form = useAppForm({
    defaultValues: { memberName: '', familyName: '' },
    ...validateWith(formSchema),
    onSubmit: async ({ value }) => setPending(await startFamily(client, value)),
  });
  if (pending) return <RecoveryCodeSteps pending={pending} />;
  return (
    <form.AppForm>
      <form.Screen title="Create family" submitLabel="Create passkey" asksBeforeDiscard={false}>
        <form.AppField name="memberName">
          {(field) => (
            <field.Text label="Your name" hint="What your family calls you" autoCapitalize="words" autoFocus />
          )}
        </form.AppField>
        <form.AppField name="familyName">
          {(field) => <field.Text label="Family name" hint="For example, The Okafors" autoCapitalize="words" />}
        </form.AppField>
        <PasskeyExplanation />
      </form.Screen>
    </form.AppForm>
  );
}

import type { ReactNode } from 'react';
import * as z from 'zod';
import type { ErrorMessages } from '../../shared/error-message';
import { useAppForm, validateWith } from '../../shared/form';

const formSchema = z.object({ code: z.string().trim().min(1, 'Enter your recovery code') });

const ERROR_MESSAGES: ErrorMessages = {
  'wrong-code': 'That code isn’t right, or has been replaced by a newer one. Check it and try again.',
  expired: 'This recovery has ended. Start again.',
};

interface CodeFormProps {
  title: string;
  submitLabel: string;
  initialCode?: string;
  onSubmit: (code: string) => Promise<void>;
  /** Shown above the field. */
  header: ReactNode;
  children?: ReactNode;
}

/** A screen that asks for the recovery code. */
export function CodeForm({ title, submitLabel, initialCode = '', onSubmit, header, children }: CodeFormProps) {
  const form = useAppForm({
    defaultValues: { code: initialCode },
    ...validateWith(formSchema),
    onSubmit: ({ value }) => onSubmit(value.code),
  });
  return (
    <form.AppForm>
      <form.Screen title={title} submitLabel={submitLabel} errorMessages={ERROR_MESSAGES} asksBeforeDiscard={false}>
        {header}
        <form.AppField name="code">
          {(field) => (
            <field.Text
              label="Recovery code"
              hint="24 letters and numbers. Capitals, spaces and dashes don’t matter."
              isMonospace
              autoCapitalize="characters"
              autoCorrect={false}
              style={{ fontSize: 16 }}
            />
          )}
        </form.AppField>
        {children}
      </form.Screen>
    </form.AppForm>
  );
}

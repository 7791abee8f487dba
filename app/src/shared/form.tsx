import { useNavigation as useRouteNavigation, usePreventRemove } from '@react-navigation/native';
import { createFormHook, createFormHookContexts, revalidateLogic, useStore } from '@tanstack/react-form';
import type { Sharing } from '@vault/core';
import { type ComponentProps, createContext, type ReactNode, use } from 'react';
import * as z from 'zod';
import {
  Button,
  ChoiceField,
  type ChoiceProps,
  DateField,
  type DateFieldProps,
  ErrorBanner,
  type FieldProps,
  SelectField,
  SwitchRow,
  TextField,
  type TextFieldProps,
  type ToggleProps,
  useConfirm,
} from '../ui';
import { useAction } from './async-state';
import type { ErrorMessages } from './error-message';
import { SharingField } from './records/sharing-field';
import { Screen } from './screen';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();
const SubmitContext = createContext<(() => void) | undefined>(undefined);

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

function useFieldBinding<Value>() {
  const field = useFieldContext<Value>();
  const { value, meta } = useStore(field.store, (state) => state);
  return {
    value,
    onChange: (next: Value) => field.handleChange(() => next),
    error: meta.errors[0] as string | undefined,
  };
}

function BoundText(props: Unbound<TextFieldProps>) {
  const submitForm = use(SubmitContext);
  return (
    <TextField onSubmitEditing={props.multiline ? undefined : submitForm} {...props} {...useFieldBinding<string>()} />
  );
}

function BoundDate(props: Unbound<DateFieldProps>) {
  return <DateField {...props} {...useFieldBinding<string>()} />;
}

function BoundChoice<Value>(props: Unbound<FieldProps & ChoiceProps<Value>>) {
  return <ChoiceField {...props} {...useFieldBinding<Value>()} />;
}

function BoundSelect<Value>(props: Unbound<FieldProps & ChoiceProps<Value>>) {
  return <SelectField {...props} {...useFieldBinding<Value>()} />;
}

function BoundSwitch(props: Unbound<ToggleProps>) {
  return <SwitchRow {...props} {...useFieldBinding<boolean>()} />;
}

function BoundSharing(props: Unbound<ComponentProps<typeof SharingField>>) {
  return <SharingField {...props} {...useFieldBinding<Sharing>()} />;
}

/** Asks before a screen with unsaved input is left. `isSaving` lets the navigation that follows a save through. */
export function useDiscardGuard(hasUnsavedInput: boolean, isSaving: () => boolean): void {
  const navigation = useRouteNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSaving()) return navigation.dispatch(data.action);
    const confirmation = {
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    void confirm(confirmation).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}

interface FormScreenProps {
  title: string;
  submitLabel?: string;
  errorMessages?: ErrorMessages;
  /** False for a form so short that retyping it is easier than answering a question. */
  asksBeforeDiscard?: boolean;
  children: ReactNode;
}

function FormScreen({
  title,
  submitLabel = 'Save',
  errorMessages,
  asksBeforeDiscard = true,
  children,
}: FormScreenProps) {
  const form = useFormContext();
  const submit = useAction(() => form.handleSubmit(), errorMessages);
  const isChanged = useStore(form.store, (state) => !state.isDefaultValue);
  const hasFieldErrors = useStore(form.store, (state) => !state.isValid);
  useDiscardGuard(asksBeforeDiscard && isChanged, () => form.state.isSubmitting);
  const submitForm = () => void (submit.isBusy || submit.run());
  const footer = (
    <>
      <ErrorBanner message={hasFieldErrors ? 'Check the marked fields.' : submit.error} />
      <Button label={submitLabel} variant="primary" isBusy={submit.isBusy} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <SubmitContext value={submitForm}>{children}</SubmitContext>
    </Screen>
  );
}

export const { useAppForm, withFieldGroup, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    Text: BoundText,
    Date: BoundDate,
    Choice: BoundChoice,
    Select: BoundSelect,
    Switch: BoundSwitch,
    Sharing: BoundSharing,
  },
  formComponents: { Screen: FormScreen },
});

/** Form options that check the values with a schema from the core: on submit, then on every change. */
export function validateWith(schema: z.ZodType) {
  function findErrors({ value }: { value: unknown }) {
    const issues = schema.safeParse(value).error?.issues;
    return (
      issues && {
        fields: Object.fromEntries([...issues].reverse().map(({ path, message }) => [z.core.toDotPath(path), message])),
      }
    );
  }
  return { validationLogic: revalidateLogic(), validators: { onDynamic: findErrors } };
}

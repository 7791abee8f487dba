import { getDefaultSharing } from '@vault/core';
import {
  CATEGORY_DETAILS,
  EMPTY_LOGIN,
  listLoginFolders,
  type Login,
  type LoginDraft,
  loginFormSchema,
  loginKind,
} from '@vault/core/logins';
import Folder from 'lucide-react-native/icons/folder';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { useAppForm, validateWith } from '../../shared/form';
import { useRecordQuery } from '../../shared/records/hooks';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { ActionSheet, IconButton, Spinner, TextField, type TextFieldProps } from '../../ui';
import { CATEGORY_VIEWS, type CredentialName } from './categories';
import { CustomFieldList, UrlListField } from './list-fields';
import { useKeepDraftOnLock, useRestoredDraft } from './locked-draft';
import { PasswordField, SecretField, VERBATIM_INPUT } from './secret-field';

/** Without the index signature for unknown fields, which would make the form type every field as `unknown`. */
type LoginValues = { [Name in keyof Login as string extends Name ? never : Name]: Login[Name] };

const formSchema = z.object({ login: loginFormSchema });

interface DetailFieldsProps extends Pick<Login, 'category' | 'details'> {
  onChange: (details: Login['details']) => void;
}

function DetailFields({ category, details, onChange }: DetailFieldsProps) {
  return CATEGORY_DETAILS[category].map(({ name, label, isHidden, isNumeric }) => {
    const ValueField = isHidden ? SecretField : TextField;
    return (
      <ValueField
        key={name}
        label={label}
        autoCorrect={false}
        inputMode={isNumeric ? 'numeric' : 'text'}
        value={details[name] ?? ''}
        onChange={(value) => onChange({ ...details, [name]: value })}
      />
    );
  });
}

function FolderField({ value, onChange }: Pick<TextFieldProps, 'value' | 'onChange'>) {
  const folders = useRecordQuery(listLoginFolders);
  const [isChoosing, setIsChoosing] = useState(false);
  const actions = folders.map((folder) => ({ title: folder, icon: Folder, onPress: () => onChange(folder) }));
  return (
    <>
      <TextField
        label="Folder"
        value={value}
        onChange={onChange}
        trailing={
          folders.length > 0 && <IconButton label="Choose a folder" icon={Folder} onPress={() => setIsChoosing(true)} />
        }
      />
      <ActionSheet title="Folders" actions={actions} isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}

function LoginFields({ record, draft, restored }: FormProps<Login> & { restored?: LoginDraft }) {
  const saveRecord = useSaveRecord(loginKind, record);
  const initialLogin: LoginValues = record?.data ?? { ...EMPTY_LOGIN, ...draft };
  const form = useAppForm({
    defaultValues: { login: initialLogin, sharing: record?.sharing ?? getDefaultSharing(loginKind) },
    ...validateWith(formSchema),
    onSubmit: ({ value: { login, sharing } }) => saveRecord(loginFormSchema.parse(login), { sharing }),
  });
  useKeepDraftOnLock(() => ({ ...form.state.values, record }));
  // Restored values are set as changes, not as defaults, so that leaving still asks before discarding them.
  useEffect(() => {
    if (!restored) return;
    form.setFieldValue('login', restored.login);
    form.setFieldValue('sharing', restored.sharing);
  }, [form, restored]);

  const { category } = initialLogin;
  const { noun, credentials } = CATEGORY_VIEWS[category];
  const isShown = (name: CredentialName) => credentials.includes(name) || initialLogin[name].length > 0;
  return (
    <form.AppForm>
      <form.Screen title={`${record ? 'Edit' : 'New'} ${noun}`}>
        <form.AppField name="login.title">{(field) => <field.Text label="Title" autoFocus={!record} />}</form.AppField>
        <form.AppField name="login.details">
          {(field) => <DetailFields category={category} details={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        {isShown('username') && (
          <form.AppField name="login.username">
            {(field) => <field.Text label="Username" inputMode="email" {...VERBATIM_INPUT} />}
          </form.AppField>
        )}
        {isShown('password') && (
          <form.AppField name="login.password">
            {(field) => <PasswordField value={field.state.value} onChange={field.handleChange} />}
          </form.AppField>
        )}
        {isShown('urls') && (
          <form.AppField name="login.urls">
            {(field) => <UrlListField value={field.state.value} onChange={field.handleChange} />}
          </form.AppField>
        )}
        {isShown('totp') && (
          <form.AppField name="login.totp">
            {(field) => (
              <SecretField
                label="One-time code setup key"
                hint="For two-step sign-in: paste the key or link that the site shows beside its QR code."
                value={field.state.value}
                error={field.state.meta.errors[0]}
                onChange={field.handleChange}
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="login.notes">{(field) => <field.Text label="Notes" multiline />}</form.AppField>
        <form.AppField name="login.fields">
          {(field) => <CustomFieldList value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        <form.AppField name="login.folder">
          {(field) => <FolderField value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        <form.AppField name="sharing">{(field) => <field.Sharing kind={loginKind} record={record} />}</form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}

export function LoginForm(props: FormProps<Login>) {
  const { isLoading, restored } = useRestoredDraft();
  if (isLoading) return <Spinner />;
  if (!restored) return <LoginFields {...props} />;
  return <LoginFields record={restored.record} draft={{ category: restored.login.category }} restored={restored} />;
}

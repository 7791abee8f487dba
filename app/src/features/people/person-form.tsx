import { type DataOf, getDefaultSharing, getPerson, isFullDate, personKind } from '@vault/core';
import { useAppForm, validateWith } from '../../shared/form';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { describeSharing } from '../../shared/records/sharing';
import { useSession } from '../../shared/session';
import { DateField, Text } from '../../ui';

export function PersonForm({ record, draft }: FormProps<DataOf<typeof personKind>>) {
  const session = useSession();
  const saveRecord = useSaveRecord(personKind, record);
  const isMember = record !== undefined && getPerson(session, record.id).member !== undefined;
  const { name = '', birthDate, isInHousehold = true } = record?.data ?? draft ?? {};
  const form = useAppForm({
    defaultValues: { name, birthDate, isInHousehold, sharing: record?.sharing ?? getDefaultSharing(personKind) },
    ...validateWith(personKind.schema),
    onSubmit: ({ value: { sharing, ...data } }) => {
      // A picked date is exact, so the family tree's "about" or "before" no longer applies.
      const birthQualifier = data.birthDate === birthDate ? record?.data.birthQualifier : undefined;
      return saveRecord({ ...draft, ...data, birthQualifier }, { sharing });
    },
  });
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit person' : 'Someone without a phone'}>
        {!record && (
          <Text>A child or a grandparent needs no account to be in events, share bills and have documents.</Text>
        )}
        <form.AppField name="name">
          {(field) => <field.Text label="Name" autoCapitalize="words" autoFocus={!record} />}
        </form.AppField>
        <form.AppField name="birthDate">
          {({ state: { value = '' }, handleChange }) => (
            <DateField
              label="Birthday"
              hint="It shows in the calendar."
              isClearable
              value={isFullDate(value) ? value : ''}
              onChange={(day) => handleChange(day || undefined)}
            />
          )}
        </form.AppField>
        {record && !isMember && (
          <form.AppField name="isInHousehold">
            {(field) => (
              <field.Switch label="Part of the household" hint="Otherwise they appear only in the family tree." />
            )}
          </form.AppField>
        )}
        {isMember ? (
          <Text variant="caption">{describeSharing(session, record.sharing)}</Text>
        ) : (
          <form.AppField name="sharing">{(field) => <field.Sharing kind={personKind} record={record} />}</form.AppField>
        )}
      </form.Screen>
    </form.AppForm>
  );
}

import { getDefaultSharing } from '@vault/core';
import { type Checklist, type ChecklistItem, checklistItemKind, checklistKind } from '@vault/core/checklists';
import { useAppForm, validateWith } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { PeopleField } from '../../shared/people';
import { useDeleteRecord } from '../../shared/records/delete-record';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { Button } from '../../ui';

export function ChecklistForm({ record }: FormProps<Checklist>) {
  const saveRecord = useSaveRecord(checklistKind, record);
  const form = useAppForm({
    defaultValues: { title: record?.data.title ?? '', sharing: record?.sharing ?? getDefaultSharing(checklistKind) },
    ...validateWith(checklistKind.schema),
    onSubmit: ({ value: { title, sharing } }) => saveRecord({ title }, { sharing }),
  });
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit list' : 'New list'}>
        <form.AppField name="title">
          {(field) => (
            <field.Text label="Title" hint="For example Shopping, or Jobs for the weekend." autoFocus={!record} />
          )}
        </form.AppField>
        <form.AppField name="sharing">
          {(field) => <field.Sharing kind={checklistKind} record={record} />}
        </form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}

export function ChecklistItemForm({ record }: FormProps<ChecklistItem>) {
  const saveRecord = useSaveRecord(checklistItemKind, record);
  const deleteRecord = useDeleteRecord();
  const { goBack } = useNavigation();
  const form = useAppForm({
    defaultValues: { text: record?.data.text ?? '', assigneeIds: record?.data.assigneeIds ?? [] },
    ...validateWith(checklistItemKind.schema),
    onSubmit: ({ value }) => saveRecord(value),
  });
  return (
    <form.AppForm>
      <form.Screen title="Edit item">
        <form.AppField name="text">{(field) => <field.Text label="Item" />}</form.AppField>
        <form.AppField name="assigneeIds">
          {(field) => <PeopleField label="Who is doing it" value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        {record && <Button label="Delete item" variant="danger" onPress={() => deleteRecord(record, goBack)} />}
      </form.Screen>
    </form.AppForm>
  );
}

import { type DataOf, documentKind, getDefaultSharing } from '@vault/core';
import { useAppForm, validateWith } from '../../shared/form';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { SharingField } from '../../shared/records/sharing-field';

export function DocumentForm({ record }: FormProps<DataOf<typeof documentKind>>) {
  const saveRecord = useSaveRecord(documentKind, record);
  const { title = '', pages = [] } = record?.data ?? {};
  const form = useAppForm({
    defaultValues: { title, pages, sharing: record?.sharing ?? getDefaultSharing(documentKind) },
    ...validateWith(documentKind.schema),
    onSubmit: ({ value: { sharing, ...data } }) => saveRecord(data, { sharing }),
  });
  return (
    <form.AppForm>
      <form.Screen title="Edit document">
        <form.AppField name="title">{(field) => <field.Text label="Title" />}</form.AppField>
        <form.AppField name="sharing">
          {(field) => (
            <SharingField kind={documentKind} record={record} value={field.state.value} onChange={field.handleChange} />
          )}
        </form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}

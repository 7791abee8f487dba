import { type DataOf, getDefaultSharing, noteKind } from '@vault/core';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { Feature } from '../../shared/feature';
import { useAppForm, validateWith } from '../../shared/form';
import { defineKindView, type DetailProps, type FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { Card, Text } from '../../ui';

type Note = DataOf<typeof noteKind>;

const SUBTITLE_LENGTH = 120;

function NoteDetail({ record }: DetailProps<Note>) {
  const { text } = record.data;
  return (
    <Card>
      <Text selectable color={text ? 'text' : 'textMuted'}>
        {text || 'This note has no text.'}
      </Text>
    </Card>
  );
}

function NoteForm({ record, draft }: FormProps<Note>) {
  const saveRecord = useSaveRecord(noteKind, record);
  const { title = '', text = '' } = record?.data ?? draft ?? {};
  const form = useAppForm({
    defaultValues: { title, text, sharing: record?.sharing ?? getDefaultSharing(noteKind) },
    ...validateWith(noteKind.schema),
    onSubmit: ({ value: { sharing, ...data } }) => saveRecord(data, { sharing }),
  });
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit note' : 'New note'}>
        <form.AppField name="title">{(field) => <field.Text label="Title" autoFocus={!record} />}</form.AppField>
        <form.AppField name="text">
          {(field) => <field.Text label="Note" multiline style={{ minHeight: 220 }} />}
        </form.AppField>
        <form.AppField name="sharing">{(field) => <field.Sharing kind={noteKind} record={record} />}</form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}

export const notesFeature: Feature = {
  kindViews: [
    defineKindView({
      kind: noteKind,
      label: 'Note',
      icon: NotebookText,
      vaultFilter: 'Notes',
      isAddableInVault: true,
      getSubtitle: ({ data }) => data.text.slice(0, SUBTITLE_LENGTH).replace(/\s+/g, ' ').trim() || 'Note',
      Detail: NoteDetail,
      Form: NoteForm,
    }),
  ],
};

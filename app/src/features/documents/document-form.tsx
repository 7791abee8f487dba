import { useStore } from '@tanstack/react-form';
import { DOCUMENT_CATEGORIES, type DocumentData, documentKind, InputError, type VaultRecord } from '@vault/core';
import { createSeparateDocuments, isFieldUnset, selectReferencedFiles } from '@vault/core/documents';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import * as z from 'zod';
import { useDraft } from '../../shared/drafts';
import { useAppForm, validateWith } from '../../shared/form';
import { type ScreenParams, useNavigation } from '../../shared/navigation';
import { PeopleField } from '../../shared/people';
import { NoAccessNotice } from '../../shared/records/no-access-notice';
import { useSaveRecord } from '../../shared/records/save-record';
import { useSession } from '../../shared/session';
import { Column, ErrorBanner, TextField } from '../../ui';
import { DraftReading } from './draft-reading';
import { useFormFileDrops } from './file-drops';
import { createInitialValues, type DocumentValues, isSeveralDocuments, toDocumentData } from './form-values';
import { type FileSelection, type PageDraft, type UpdateContents, usePageDraft } from './page-draft';
import { PagesField } from './pages-field';
import { FIELD_LABELS, formatSuggestion, type SuggestedField, SuggestionButton, useSuggestions } from './suggestions';

const CATEGORY_OPTIONS = [
  { value: '', label: 'None' },
  ...DOCUMENT_CATEGORIES.map((value) => ({ value, label: value })),
];

interface DocumentFormProps {
  record?: VaultRecord<DocumentData>;
  initialSelection?: FileSelection;
  initialPersonId?: string;
  startsWithCamera?: boolean;
}

export function DocumentForm({ record, initialSelection, initialPersonId, startsWithCamera }: DocumentFormProps) {
  const session = useSession();
  const { goBack } = useNavigation();
  const saveRecord = useSaveRecord(documentKind, record);
  const [defaultValues] = useState(() =>
    createInitialValues(record, initialSelection?.files ?? [], session.ports.clock.getTime(), initialPersonId),
  );
  const form = useAppForm({
    defaultValues,
    ...validateWith(z.preprocess(toDocumentData, documentKind.schema)),
    async onSubmit({ formApi }) {
      await draft.waitForTasks();
      await saveValues(formApi.state.values);
    },
  });
  const updateContents = useCallback<UpdateContents>(
    (getChanges) => {
      const { files, pages, ocrText } = { ...form.state.values, ...getChanges(form.state.values) };
      form.setFieldValue('files', files);
      form.setFieldValue('pages', pages);
      form.setFieldValue('ocrText', ocrText);
    },
    [form],
  );
  const values = useStore(form.store, (state) => state.values);
  const { suggestions } = useSuggestions(values.ocrText);
  const draft: PageDraft = usePageDraft(updateContents);
  const addFirstPages = useEffectEvent(() => {
    if (startsWithCamera) draft.scanPage();
    if (initialSelection) draft.importFiles(initialSelection);
  });
  useEffect(() => addFirstPages(), []);
  useFormFileDrops(draft.importFiles);

  async function saveValues(submitted: DocumentValues): Promise<void> {
    if (submitted.pages.length === 0) throw new InputError('Scan or import a page first.');
    const data = { ...toDocumentData(submitted), readingDeviceId: session.deviceId };
    const options = { sharing: submitted.sharing, files: selectReferencedFiles(submitted.files, submitted.pages) };
    if (isSeveralDocuments(submitted)) {
      await createSeparateDocuments(session, data, options);
      goBack?.();
    } else await saveRecord(data, options);
  }

  function renderSuggestion(name: SuggestedField) {
    const suggested = suggestions[name];
    const isOpenToSuggestion = isFieldUnset(values[name]) || (!record && values[name] === defaultValues[name]);
    if (!suggested || !isOpenToSuggestion || suggested === values[name]) return null;
    return (
      <SuggestionButton label={formatSuggestion(name, suggested)} onPress={() => form.setFieldValue(name, suggested)} />
    );
  }

  const isOneDocument = !isSeveralDocuments(values);
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit document' : 'New document'}>
        <PagesField contents={values} draft={draft} />
        <form.AppField name="pages">{(field) => <ErrorBanner message={field.state.meta.errors[0]} />}</form.AppField>
        {isOneDocument && <DraftReading contents={values} updateContents={updateContents} />}
        {!record && values.pages.length > 1 && (
          <form.AppField name="savesSeparately">
            {(field) => <field.Switch label="Save as separate documents" hint="Each is named after its file" />}
          </form.AppField>
        )}
        {isOneDocument && (
          <Column gap="sm">
            <form.AppField name="title">
              {(field) => <field.Text label="Title" selectTextOnFocus={!record} />}
            </form.AppField>
            {renderSuggestion('title')}
          </Column>
        )}
        <form.AppField name="category">
          {(field) => <field.Select label="Category" options={CATEGORY_OPTIONS} />}
        </form.AppField>
        <form.AppField name="taggedPersonIds">
          {(field) => <PeopleField label="Tag people" value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        {isOneDocument &&
          (['date', 'expiryDate'] as const).map((name) => (
            <Column key={name} gap="sm">
              <form.AppField name={name}>
                {(field) => <field.Date label={FIELD_LABELS[name]} isClearable />}
              </form.AppField>
              {renderSuggestion(name)}
            </Column>
          ))}
        <form.AppField name="sharing">{(field) => <field.Sharing kind={documentKind} record={record} />}</form.AppField>
        <NoAccessNotice
          personIds={values.taggedPersonIds}
          sharing={values.sharing}
          ownerId={record?.ownerId}
          consequence="they won’t hear about the tag"
        />
        {isOneDocument && (
          <form.AppField name="ocrText">
            {(field) => (
              <TextField
                label="Text"
                multiline
                style={{ height: 240 }}
                value={field.state.value}
                error={field.state.meta.errors[0]}
                onChange={(text) => {
                  form.setFieldValue('isTextEdited', true);
                  field.handleChange(text);
                }}
              />
            )}
          </form.AppField>
        )}
      </form.Screen>
    </form.AppForm>
  );
}

export function ScanScreen({ params }: { params: ScreenParams['scan'] }) {
  return <DocumentForm initialPersonId={params?.personId} startsWithCamera />;
}

export function ImportFilesScreen({ params }: { params: { draftId: string } | undefined }) {
  return <DocumentForm initialSelection={useDraft(params?.draftId) as FileSelection | undefined} />;
}

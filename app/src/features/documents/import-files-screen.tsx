import { documentKind, getDefaultSharing, importFile, LIMITS, titleSchema } from '@vault/core';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import type { PickedFile } from '../../platform/ports';
import { useDraft } from '../../shared/drafts';
import { ERROR_MESSAGES } from '../../shared/error-message';
import { useAppForm, validateWith } from '../../shared/form';
import { useSaveRecord } from '../../shared/records/save-record';
import { SharingField } from '../../shared/records/sharing-field';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { ErrorBanner, formatByteCount, ProgressBar, Text } from '../../ui';

function ImportForm({ source }: { source: PickedFile }) {
  const session = useSession();
  const saveRecord = useSaveRecord(documentKind, undefined);
  const [progress, setProgress] = useState<number>();
  const form = useAppForm({
    defaultValues: { title: source.name.replace(/\.[^.]+$/, ''), sharing: getDefaultSharing(documentKind) },
    ...validateWith(z.object({ title: titleSchema })),
    async onSubmit({ value: { title, sharing } }) {
      const file = await importFile(session, source, { onProgress: setProgress });
      await saveRecord({ title, pages: [{ fileId: file.id }] }, { sharing, files: [file] });
    },
  });
  return (
    <form.AppForm>
      <form.Screen title="New document">
        <Text variant="caption">
          {source.name} · {formatByteCount(source.size)}
        </Text>
        <form.AppField name="title">{(field) => <field.Text label="Title" />}</form.AppField>
        <form.AppField name="sharing">
          {(field) => <SharingField kind={documentKind} value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        {progress !== undefined && <ProgressBar label="Saving" fraction={progress} />}
      </form.Screen>
    </form.AppForm>
  );
}

export function ImportFilesScreen({ params }: { params: { draftId: string } }) {
  const source = useDraft(params.draftId) as PickedFile | undefined;
  useEffect(() => source?.dispose, [source]);
  if (source && source.size <= LIMITS.fileBytes) return <ImportForm source={source} />;
  return (
    <Screen title="New document">
      <ErrorBanner message={source ? ERROR_MESSAGES['file-too-large'] : 'Choose the file again.'} />
    </Screen>
  );
}

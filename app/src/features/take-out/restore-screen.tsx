import {
  type ArchiveInput,
  type ArchivePreview,
  PASSPHRASE_WORD_COUNT,
  passphraseFormSchema,
  previewArchive,
} from '@vault/core/take-out';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState } from 'react';
import type { PickedFile } from '../../platform/ports';
import { useAction } from '../../shared/async-state';
import { useAppForm, validateWith } from '../../shared/form';
import { usePlatform } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { Button, ErrorBanner, formatByteCount, ListRow, RowGroup, Text } from '../../ui';
import { RESTORE_TITLE, RestoreStep } from './restore-step';

interface PassphraseFormProps {
  file: PickedFile;
  onChangeFile: () => void;
  onSubmit: (passphrase: string) => Promise<void>;
}

function PassphraseForm({ file, onChangeFile, onSubmit }: PassphraseFormProps) {
  const form = useAppForm({
    defaultValues: { passphrase: '' },
    ...validateWith(passphraseFormSchema),
    onSubmit: ({ value }) => onSubmit(value.passphrase),
  });
  return (
    <form.AppForm>
      <form.Screen title={RESTORE_TITLE} submitLabel="Open archive" asksBeforeDiscard={false}>
        <RowGroup>
          <ListRow
            icon={FileLock}
            title={file.name}
            subtitle={formatByteCount(file.size)}
            trailing={<Button label="Change" variant="plain" isCompact onPress={onChangeFile} />}
          />
        </RowGroup>
        <form.AppField name="passphrase">
          {(field) => (
            <field.Text
              label="Passphrase"
              hint={`${PASSPHRASE_WORD_COUNT} words, with spaces or dashes between them.`}
              multiline
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}

export function RestoreScreen() {
  const { filePicker } = usePlatform();
  const [file, setFile] = useState<PickedFile>();
  const [opened, setOpened] = useState<{ input: ArchiveInput; preview: ArchivePreview }>();
  useEffect(() => () => file?.dispose(), [file]);
  const chooseFile = useAction(async () => {
    const [pickedFile] = await filePicker.pickFiles({ source: 'files', allowsMultiple: false });
    setFile(pickedFile);
  });

  async function openArchive(input: ArchiveInput): Promise<void> {
    setOpened({ input, preview: await previewArchive(input) });
  }

  if (opened) return <RestoreStep {...opened} />;
  if (file) {
    return (
      <PassphraseForm
        file={file}
        onChangeFile={() => setFile(undefined)}
        onSubmit={(passphrase) => openArchive({ source: file, passphrase })}
      />
    );
  }
  const footer = (
    <>
      <ErrorBanner message={chooseFile.error} />
      <Button label="Choose file" icon={FileUp} variant="primary" isBusy={chooseFile.isBusy} onPress={chooseFile.run} />
    </>
  );
  return (
    <Screen title={RESTORE_TITLE} footer={footer}>
      <Text>
        Choose an archive made by Take everything out. Its name ends in .zip.age, and you need its passphrase.
      </Text>
      <Text variant="caption">
        You’ll see what it holds before anything is saved. Items that are already in your vault stay as they are.
      </Text>
    </Screen>
  );
}

import { type Bytes, createTimeSlicer, type YieldIfDue } from '@vault/core';
import { readImportFile } from '@vault/core/imports';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { createContext, type ReactNode, use, useState } from 'react';
import { Banner, Button, ErrorBanner } from '../../ui';
import { useAction } from '../async-state';
import { usePlatform } from '../platform';
import { Screen } from '../screen';

interface ImportFlow {
  title: string;
  fileName: string;
  /** Returns to the first step. */
  resetFlow: () => void;
}

const ImportFlowContext = createContext<ImportFlow | undefined>(undefined);

export function useImportFlow(): ImportFlow {
  const flow = use(ImportFlowContext);
  if (!flow) throw new Error('ImportFlowContext has no provider');
  return flow;
}

interface ImportScreenProps<Parsed> {
  title: string;
  /** Throws `InputError` for a file that it cannot read. */
  parseFile: (bytes: Bytes, yieldIfDue: YieldIfDue) => Promise<Parsed>;
  /** Renders an `ImportPreview`, directly or from a component that holds the feature's options. */
  renderPreview: (parsed: Parsed) => ReactNode;
  /** Which files are accepted, and how to get one. */
  children: ReactNode;
}

/** The first step of every import: choosing and parsing a file. */
export function ImportScreen<Parsed>({ title, parseFile, renderPreview, children }: ImportScreenProps<Parsed>) {
  const platform = usePlatform();
  const [selection, setSelection] = useState<{ fileName: string; parsed: Parsed }>();
  const chooseFile = useAction(async () => {
    const [file] = await platform.filePicker.pickFiles({ source: 'files', allowsMultiple: false });
    if (!file) return;
    const bytes = await readImportFile(file).finally(() => file.dispose());
    setSelection({ fileName: file.name, parsed: await parseFile(bytes, createTimeSlicer(platform)) });
  });

  if (selection) {
    const flow = { title, fileName: selection.fileName, resetFlow: () => setSelection(undefined) };
    return <ImportFlowContext value={flow}>{renderPreview(selection.parsed)}</ImportFlowContext>;
  }
  const footer = (
    <>
      <ErrorBanner message={chooseFile.error} />
      <Button label="Choose file" icon={FileUp} variant="primary" isBusy={chooseFile.isBusy} onPress={chooseFile.run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      <Banner
        icon={ShieldCheck}
        message="The file is read on this device. You’ll see what it holds before anything is saved."
      />
    </Screen>
  );
}

import type { Omission } from '@vault/core/imports';
import { type ArchiveSummary, createSnapshot, UnavailableFileError, writeArchive } from '@vault/core/take-out';
import { useState } from 'react';
import { OmissionList } from '../../shared/imports/import-report';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Button, CheckboxRow, ErrorBanner, Section, SwitchRow, Text } from '../../ui';
import { PassphraseCard } from './passphrase-card';
import { ProgressScreen, useCancelableAction } from './progress';
import { describeSummary, KindCounts, OutcomeCard } from './summary';

const TITLE = 'Take everything out';
const ERROR_MESSAGES = {
  'server-unreachable': 'Logins need the server, which can’t be reached. Try again, or switch off Include logins.',
};

interface TakeOutReport {
  fileName: string;
  summary: ArchiveSummary;
  omissions: Omission[];
  skippedFiles: Omission[];
}

function ReportStep({ report, passphrase }: { report: TakeOutReport; passphrase: string }) {
  const { fileName, summary, omissions, skippedFiles } = report;
  const { goBack } = useNavigation();
  const isComplete = skippedFiles.length === 0;
  return (
    <Screen title={TITLE} footer={goBack && <Button label="Done" variant="primary" onPress={goBack} />}>
      <OutcomeCard heading={isComplete ? 'Your archive is made' : 'Made, with files missing'} isComplete={isComplete}>
        <Text>{describeSummary(summary)}</Text>
        <Text variant="caption">Check that {fileName} is where you saved it.</Text>
      </OutcomeCard>
      <OmissionList title="Missing files" omissions={skippedFiles} />
      <OmissionList title="Left out" omissions={omissions} />
      <Section title="Its passphrase">
        <PassphraseCard passphrase={passphrase} />
      </Section>
      <Text variant="caption">
        Without this app, unlock it with the free program age (age-encryption.org), unpack it and open index.html.
      </Text>
      <KindCounts title="What it holds" summary={summary} />
    </Screen>
  );
}

export function SaveStep({ passphrase }: { passphrase: string }) {
  const session = useSession();
  const { exporter } = usePlatform();
  const [includesLogins, setIncludesLogins] = useState(true);
  const [isPassphraseKept, setIsPassphraseKept] = useState(false);
  const [hasUnavailableFile, setHasUnavailableFile] = useState(false);
  const [report, setReport] = useState<TakeOutReport>();

  // The snapshot holds logins, so it never enters component state, where it would outlive their lock.
  const save = useCancelableAction(async (options, skipsUnavailableFiles: boolean) => {
    const snapshot = await createSnapshot(session, { includesLogins });
    const skippedFiles: Omission[] = [];
    const onFileSkipped = skipsUnavailableFiles ? (file: Omission) => skippedFiles.push(file) : undefined;
    const archive = writeArchive(session, snapshot, { ...options, passphrase, onFileSkipped });
    try {
      await exporter.shareFile(archive);
    } catch (error) {
      setHasUnavailableFile(error instanceof UnavailableFileError);
      throw error;
    }
    setReport({ fileName: archive.name, summary: snapshot.summary, omissions: snapshot.omissions, skippedFiles });
  }, ERROR_MESSAGES);

  if (report) return <ReportStep report={report} passphrase={passphrase} />;
  if (save.isBusy)
    return <ProgressScreen title={TITLE} label="Making your archive" hint="Keep this screen open." action={save} />;

  const footer = (
    <>
      <ErrorBanner message={save.error} />
      {hasUnavailableFile && <Button label="Save without missing files" onPress={() => save.run(true)} />}
      <Button
        label="Save the archive"
        variant="primary"
        isDisabled={!isPassphraseKept}
        onPress={() => save.run(false)}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Text>Only this passphrase opens the archive. The app doesn’t keep it, so print it or write it down now.</Text>
      <PassphraseCard passphrase={passphrase} />
      <CheckboxRow label="I’ve kept the passphrase" value={isPassphraseKept} onChange={setIsPassphraseKept} />
      <SwitchRow
        label="Include logins"
        hint="Asks for your passkey"
        value={includesLogins}
        onChange={setIncludesLogins}
      />
    </Screen>
  );
}

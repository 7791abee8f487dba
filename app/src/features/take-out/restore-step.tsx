import { isVaultError } from '@vault/core';
import {
  type ArchiveInput,
  type ArchivePreview,
  getDefaultChoices,
  restoreArchive,
  type RestoreReport,
} from '@vault/core/take-out';
import { useState } from 'react';
import { getErrorMessage } from '../../shared/error-message';
import { describeDuplicates, OmissionList } from '../../shared/imports/import-report';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Button, Card, ChoiceField, ErrorBanner, formatCount, formatDate, SwitchRow, Text } from '../../ui';
import { ProgressScreen, useCancelableAction } from './progress';
import { describeSummary, KindCounts, OutcomeCard } from './summary';

export const RESTORE_TITLE = 'Bring an archive in';

function ReportStep({ report: { restored, duplicateCount, omissions, followUps, error } }: { report: RestoreReport }) {
  const { goBack } = useNavigation();
  const hasStopped = error !== undefined;
  const heading = `${formatCount(restored.recordCount, 'item')} brought in`;
  return (
    <Screen title={RESTORE_TITLE} footer={goBack && <Button label="Done" variant="primary" onPress={goBack} />}>
      <OutcomeCard heading={heading} isComplete={!hasStopped && omissions.length === 0}>
        {restored.fileCount > 0 && <Text>With {formatCount(restored.fileCount, 'file')}.</Text>}
        {duplicateCount > 0 && <Text>{describeDuplicates(duplicateCount, ['item'])}</Text>}
        {hasStopped && <Text>It stopped before the end. Bring the archive in again to add the rest.</Text>}
      </OutcomeCard>
      {hasStopped && !isVaultError(error, 'cancelled') && <ErrorBanner message={getErrorMessage(error)} />}
      <OmissionList title="Left out" omissions={omissions} />
      <OmissionList title="To set up again" omissions={followUps} />
      <KindCounts title="What was added" summary={restored} />
    </Screen>
  );
}

export function RestoreStep({ input, preview: { header, summary } }: { input: ArchiveInput; preview: ArchivePreview }) {
  const session = useSession();
  const [choices, setChoices] = useState(() => getDefaultChoices(session, header));
  const [report, setReport] = useState<RestoreReport>();
  const restore = useCancelableAction((options) =>
    restoreArchive(session, input, { ...choices, ...options }).then(setReport),
  );

  if (report) return <ReportStep report={report} />;
  if (restore.isBusy) {
    const hint = 'If you cancel or leave, what has been brought in so far is kept.';
    return <ProgressScreen title={RESTORE_TITLE} label="Bringing it in" hint={hint} action={restore} />;
  }
  const isFromThisFamily = header.members.some(({ id }) => id === session.memberId);
  const footer = (
    <>
      <ErrorBanner message={restore.error} />
      <Button label="Bring it in" variant="primary" onPress={() => restore.run()} />
    </>
  );
  return (
    <Screen title={RESTORE_TITLE} footer={footer}>
      <Card gap="xs">
        <Text variant="heading">{header.familyName}</Text>
        <Text>{describeSummary(summary)}</Text>
        <Text variant="caption">Taken out on {formatDate(header.exportedAt)}</Text>
      </Card>
      {!isFromThisFamily && (
        <ChoiceField<string | null>
          label="Which of these is you?"
          hint="The others become people without an account."
          options={[
            ...header.members.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: 'None of them' },
          ]}
          value={choices.selfId}
          onChange={(selfId) => setChoices({ ...choices, selfId })}
        />
      )}
      <SwitchRow
        label="Share with everyone here"
        hint="Only what the whole family could see before. The rest stays private to you."
        value={choices.sharesWithEveryone}
        onChange={(sharesWithEveryone) => setChoices({ ...choices, sharesWithEveryone })}
      />
      <KindCounts title="What it holds" summary={summary} />
    </Screen>
  );
}

import { getDefaultSharing, isVaultError, type Kind } from '@vault/core';
import {
  countSavedRecords,
  type ImportPlan,
  type ResolvedImport,
  resolveImport,
  saveImport,
} from '@vault/core/imports';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Button, Card, Column, ErrorBanner, formatCount, ListRow, ProgressBar, Text } from '../../ui';
import { ExpandableRows } from '../../ui/expandable-rows';
import { useLoadedValue } from '../async-state';
import { getErrorMessage } from '../error-message';
import { LoadingScreen } from '../loading-state';
import { useKindView } from '../records/kind-view';
import { SharingField } from '../records/sharing-field';
import { Screen } from '../screen';
import { useSession } from '../session';
import { describeDuplicates, type ImportOutcome, ImportReport, type ItemNoun, OmissionList } from './import-report';
import { useImportFlow } from './import-screen';

interface ImportPreviewProps<Data extends object> {
  /** Must be memoized. */
  plan: ImportPlan;
  /** The kind that the preview lists. It also gives the default sharing. */
  kind: Kind<Data>;
  noun: ItemNoun;
  getSubtitle?: (data: Data) => string;
  /** Disables Import and says why, while the feature's options are incomplete. */
  validationError?: string;
  /** Shown in the report of a completed import. */
  reportContent?: ReactNode;
  /** The feature's own options and summary. */
  children?: ReactNode;
}

/** The steps of an import after parsing: preview, progress and report. Render it from an `ImportScreen`. */
export function ImportPreview<Data extends object>(props: ImportPreviewProps<Data>) {
  const { plan, kind, noun, getSubtitle, validationError, reportContent, children } = props;
  const session = useSession();
  const { title, fileName, resetFlow } = useImportFlow();
  const icon = useKindView(kind.name)?.icon;
  const loaded = useLoadedValue(useCallback(() => resolveImport(session, plan), [session, plan]));
  // The previous preview stays on screen while a changed option is applied.
  const [resolved, setResolved] = useState(loaded.value);
  if (loaded.value && loaded.value !== resolved) setResolved(loaded.value);
  const [sharing, setSharing] = useState(() => getDefaultSharing(kind));
  const [progress, setProgress] = useState<number>();
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), []);

  async function runImport(resolved: ResolvedImport): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(0);
    let errorMessage: string | undefined;
    try {
      await saveImport(session, resolved, { sharing, signal, onProgress: setProgress });
    } catch (error) {
      if (!isVaultError(error, 'cancelled')) errorMessage = getErrorMessage(error);
    }
    setOutcome({ resolved, savedCount: countSavedRecords(session, resolved), errorMessage });
  }

  if (outcome) {
    return (
      <ImportReport outcome={outcome} noun={noun}>
        {reportContent}
      </ImportReport>
    );
  }
  if (progress !== undefined) {
    return (
      <Screen title={title} footer={<Button label="Cancel" onPress={() => abortController.current?.abort()} />}>
        <Card>
          <Text variant="heading">Importing…</Text>
          <ProgressBar label="Importing" fraction={progress} />
          <Text variant="caption">If you cancel or leave, what has been imported so far is kept.</Text>
        </Card>
      </Screen>
    );
  }

  const chooseAgainButton = <Button label="Choose another file" variant="primary" onPress={resetFlow} />;
  if (loaded.error) {
    return (
      <Screen title={title} footer={chooseAgainButton}>
        <ErrorBanner message={loaded.error} />
      </Screen>
    );
  }
  if (!resolved) return <LoadingScreen title={title} loaded={loaded} />;

  const { newRecords, updates, duplicateCount, omissions } = resolved;
  const importCount = newRecords.length + updates.length;
  const countLabel = formatCount(importCount, ...noun);
  const footer =
    importCount > 0 ? (
      <>
        <ErrorBanner message={validationError} />
        <Button
          label={`Import ${countLabel}`}
          variant="primary"
          isDisabled={validationError !== undefined || !loaded.value}
          onPress={() => void runImport(resolved)}
        />
      </>
    ) : (
      chooseAgainButton
    );
  return (
    <Screen title={title} footer={footer}>
      <Card>
        <Column gap="none">
          <Text variant="heading">{importCount > 0 ? `${countLabel} to import` : 'Nothing new to import'}</Text>
          <Text variant="caption">
            {plan.formatName} · {fileName}
          </Text>
        </Column>
        {updates.length > 0 && (
          <Text>{formatCount(updates.length, ...noun)} already in your vault will be updated.</Text>
        )}
        {duplicateCount > 0 && <Text>{describeDuplicates(duplicateCount, noun)}</Text>}
      </Card>
      {children}
      {newRecords.length > 0 && <SharingField kind={kind} value={sharing} onChange={setSharing} />}
      <ExpandableRows
        title="Preview"
        items={newRecords.filter((record) => record.kind === kind).map(({ data }) => data as Data)}
        renderRow={(data) => <ListRow title={kind.getTitle(data)} subtitle={getSubtitle?.(data)} icon={icon} />}
      />
      <OmissionList title="Will be left out" omissions={omissions} />
    </Screen>
  );
}

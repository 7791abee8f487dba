import { canEditRecord, type Session, type VaultRecord } from '@vault/core';
import {
  addChecklistItems,
  type ChecklistEntry,
  deleteDoneItems,
  listChecklistEntries,
  resetChecklist,
} from '@vault/core/checklists';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useAction, useShowError } from '../../shared/async-state';
import { useRecordQuery } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import { useTextSubmission } from '../../shared/text-submission';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  IconButton,
  ProgressBar,
  Row,
  Section,
  Text,
  TextField,
  useShowToast,
} from '../../ui';
import { ChecklistRow } from './checklist-row';

const ROWS_PER_PAGE = 100;

function countDoneEntries(entries: readonly ChecklistEntry[]): number {
  return entries.filter(({ isDone }) => isDone).length;
}

export function describeProgress(entries: readonly ChecklistEntry[]): string {
  return entries.length === 0 ? 'Nothing on it yet' : `${countDoneEntries(entries)} of ${entries.length} done`;
}

function NewItemField({ parentId }: { parentId: string }) {
  const session = useSession();
  const { text, setText, error, submitText } = useTextSubmission((lines) =>
    addChecklistItems(session, parentId, lines),
  );
  return (
    <TextField
      label="New item"
      value={text}
      onChange={setText}
      error={error}
      onSubmitEditing={submitText}
      // React Native Web lacks `submitBehavior`, which replaces this prop.
      blurOnSubmit={false}
      trailing={<IconButton label="Add item" icon={Plus} variant="secondary" onPress={submitText} />}
    />
  );
}

function DoneItemActions({ parentId }: { parentId: string }) {
  const session = useSession();
  const showToast = useShowToast();
  const showError = useShowError();
  const reset = useAction(() => resetChecklist(session, parentId));
  const remove = useAction(async () => {
    const restoreItems = await deleteDoneItems(session, parentId);
    showToast({
      message: 'Ticked items removed',
      action: { label: 'Undo', onPress: () => void restoreItems().catch(showError) },
    });
  });
  return (
    <>
      <Row gap="none" justify="center" wrap>
        <Button label="Untick all" variant="plain" isCompact isBusy={reset.isBusy} onPress={reset.run} />
        <Button label="Remove ticked" variant="plain" isCompact isBusy={remove.isBusy} onPress={remove.run} />
      </Row>
      <ErrorBanner message={reset.error ?? remove.error} />
    </>
  );
}

/** Ticked rows keep their position, so that the list does not shift under a finger when someone else ticks. */
export function ChecklistSection({ parent }: { parent: VaultRecord }) {
  const canEdit = canEditRecord(useSession(), parent);
  const entries = useRecordQuery(
    useCallback((session: Session) => listChecklistEntries(session, parent.id), [parent.id]),
  );
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const doneCount = countDoneEntries(entries);
  return (
    <Section title="Checklist" action={<Text variant="caption">{describeProgress(entries)}</Text>}>
      {(canEdit || entries.length > 0) && (
        <Card>
          {entries.length > 0 && (
            <>
              <ProgressBar label="Items done" fraction={doneCount / entries.length} />
              <Column gap="none">
                {entries.slice(0, rowCount).map((entry) => (
                  <ChecklistRow key={entry.item.id} entry={entry} canEdit={canEdit} />
                ))}
              </Column>
            </>
          )}
          {entries.length > rowCount && (
            <Button label="Show more" variant="plain" isCompact onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)} />
          )}
          {canEdit && <NewItemField parentId={parent.id} />}
          {canEdit && doneCount > 0 && <DoneItemActions parentId={parent.id} />}
        </Card>
      )}
    </Section>
  );
}

import { getPerson } from '@vault/core';
import { type ChecklistEntry, setEntryDone } from '@vault/core/checklists';
import Pencil from 'lucide-react-native/icons/pencil';
import { useShowError } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, useSessionWithPeople } from '../../shared/people';
import { CheckboxRow, Column, formatList, IconButton, Row } from '../../ui';

const MAX_AVATAR_COUNT = 2;

export function ChecklistRow({ entry, canEdit }: { entry: ChecklistEntry; canEdit: boolean }) {
  const session = useSessionWithPeople();
  const { openScreen } = useNavigation();
  const showError = useShowError();
  const { id, kind, data } = entry.item;
  return (
    <Row gap="xs">
      <Column grow>
        <CheckboxRow
          label={data.text}
          hint={formatList(data.assigneeIds.map((personId) => getPerson(session, personId).name))}
          value={entry.isDone}
          onChange={(isDone) => void setEntryDone(session, entry, isDone).catch(showError)}
          isDisabled={!canEdit}
          isStruckWhenChecked
        />
      </Column>
      {data.assigneeIds.slice(0, MAX_AVATAR_COUNT).map((personId) => (
        <PersonAvatar key={personId} personId={personId} size={28} />
      ))}
      {canEdit && (
        <IconButton
          label={`Edit or assign ${data.text}`}
          icon={Pencil}
          onPress={() => openScreen('record-form', { kind, id })}
        />
      )}
    </Row>
  );
}

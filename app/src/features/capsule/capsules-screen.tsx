import { DAY_MS, estimateServerTime } from '@vault/core';
import { capsuleKind, listWaitingCapsules, type WaitingCapsule } from '@vault/core/capsule';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { OtherMemberGate } from '../../shared/other-member-gate';
import { PersonAvatar, usePerson } from '../../shared/people';
import { useRecordQuery, useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Badge, Button, EmptyState, ExpandableRows, formatCount, formatDate, ListRow } from '../../ui';

const DAYS_PER_YEAR = 365;

function describeWait(remainingMs: number): string {
  const dayCount = Math.round(remainingMs / DAY_MS);
  if (dayCount < 1) return 'Soon';
  return dayCount < 2 * DAYS_PER_YEAR
    ? formatCount(dayCount, 'day')
    : formatCount(Math.round(dayCount / DAYS_PER_YEAR), 'year');
}

function WaitingRow({ capsule: { authorId, unlockAt } }: { capsule: WaitingCapsule }) {
  return (
    <ListRow
      leading={<PersonAvatar personId={authorId} />}
      title={`From ${usePerson(authorId).name}`}
      subtitle={`Opens ${formatDate(unlockAt)}`}
      trailing={<Badge label={describeWait(unlockAt - estimateServerTime(useSession()))} />}
    />
  );
}

export function CapsulesScreen() {
  const { memberId } = useSession();
  const openNewRecordForm = useOpenNewRecordForm();
  const waiting = useRecordQuery(listWaitingCapsules);
  const capsules = useRecords(capsuleKind).toSorted((a, b) => b.data.unlockAt - a.data.unlockAt);
  const footer = (
    <OtherMemberGate reason="A capsule needs someone to open it.">
      <Button label="Make a capsule" icon={Plus} variant="primary" onPress={() => openNewRecordForm(capsuleKind)} />
    </OtherMemberGate>
  );
  return (
    <Screen title="Time capsule" footer={footer}>
      <ExpandableRows
        title="Opened for you"
        items={capsules.filter(({ ownerId }) => ownerId !== memberId)}
        renderRow={(record) => <RecordRow record={record} />}
      />
      <ExpandableRows
        title="Waiting for you"
        items={waiting}
        renderRow={(capsule) => <WaitingRow capsule={capsule} />}
      />
      <ExpandableRows
        title="Made by you"
        items={capsules.filter(({ ownerId }) => ownerId === memberId)}
        renderRow={(record) => <RecordRow record={record} />}
      />
      {waiting.length + capsules.length === 0 && (
        <EmptyState
          icon={Hourglass}
          title="Say it now, for later"
          message="Record your voice, write a letter and add photos. They stay sealed until the birthday, wedding or other day that you choose."
        />
      )}
    </Screen>
  );
}

import { getReply, type OccurrenceId, saveReply } from '@vault/core/calendar';
import { useShowError } from '../../shared/async-state';
import { PersonAvatar, usePerson } from '../../shared/people';
import { useRecordIndex } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import { Badge, ChoiceField, ListRow, type Option, RowGroup, Section } from '../../ui';

const REPLY_OPTIONS: Option<boolean | undefined>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function useReply(id: OccurrenceId | undefined, memberId: string): boolean | undefined {
  const session = useSession();
  return useRecordIndex(() => id && getReply(session, id, memberId));
}

function AttendeeRow({ personId, replyTo }: { personId: string; replyTo?: OccurrenceId }) {
  const { name, member } = usePerson(personId);
  const isGoing = useReply(replyTo, personId);
  return (
    <ListRow
      title={name}
      subtitle={replyTo && member && isGoing === undefined ? 'No reply yet' : undefined}
      leading={<PersonAvatar personId={personId} />}
      trailing={
        isGoing !== undefined && (
          <Badge label={isGoing ? 'Going' : 'Not going'} tone={isGoing ? 'primary' : 'warning'} />
        )
      }
    />
  );
}

function ReplyField({ replyTo }: { replyTo: OccurrenceId }) {
  const session = useSession();
  const showError = useShowError();
  return (
    <ChoiceField
      label="Are you going?"
      options={REPLY_OPTIONS}
      value={useReply(replyTo, session.memberId)}
      onChange={(isGoing) => void saveReply(session, replyTo, isGoing === true).catch(showError)}
    />
  );
}

/** Without `replyTo`, it lists the people alone. */
export function AttendeeSection({ attendeeIds, replyTo }: { attendeeIds: readonly string[]; replyTo?: OccurrenceId }) {
  const { memberId } = useSession();
  if (attendeeIds.length === 0) return null;
  return (
    <Section title="Who">
      {replyTo && attendeeIds.includes(memberId) && <ReplyField replyTo={replyTo} />}
      <RowGroup>
        {[...new Set(attendeeIds)].map((personId) => (
          <AttendeeRow key={personId} personId={personId} replyTo={replyTo} />
        ))}
      </RowGroup>
    </Section>
  );
}

import { getPerson, type Session } from '@vault/core';
import { type ActivityEntry, getRecordTitle, isMemberTagged, listActivity } from '@vault/core/conversation';
import Bell from 'lucide-react-native/icons/bell';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, useSessionWithPeople } from '../../shared/people';
import { useRecordQuery } from '../../shared/records/hooks';
import { useKindView } from '../../shared/records/kind-view';
import { Screen } from '../../shared/screen';
import { Badge, EmptyState, formatCount, ListRow } from '../../ui';
import { List } from '../../ui/list';
import { formatPostTime } from './post-time';
import { useMarkFeedRead } from './unread-hooks';

/** `summary` follows the author's name. */
function describeEntry(
  session: Session,
  { action, record, records }: ActivityEntry,
): { summary: string; detail: string } {
  const title = getRecordTitle(session, record.id);
  const parentTitle = getRecordTitle(session, record.parentId);
  if (action === 'joined') return { summary: 'joined the family', detail: '' };
  if (action === 'commented') {
    const verb = isMemberTagged(session, record) ? 'tagged you in' : 'commented on';
    return { summary: `${verb} “${parentTitle}”`, detail: title };
  }
  const subject = records.length > 1 ? formatCount(records.length, 'item') : `“${title}”`;
  return { summary: `${action} ${subject}`, detail: parentTitle };
}

function ActivityRow({ entry, isNew }: { entry: ActivityEntry; isNew: boolean }) {
  const session = useSessionWithPeople();
  const { openScreen } = useNavigation();
  const { id, parentId, authorId, updatedAt } = entry.record;
  const view = useKindView(session.records.get(parentId ?? id)?.kind);
  const { summary, detail } = describeEntry(session, entry);
  const isSingleRecord = entry.records.length === 1 && parentId === null;
  const recordDetail = (isSingleRecord && view?.getSubtitle?.(entry.record, session)) || view?.label;
  const authorName = authorId === session.memberId ? 'You' : getPerson(session, authorId).name;
  return (
    <ListRow
      leading={<PersonAvatar personId={authorId} />}
      title={`${authorName} ${summary}`}
      subtitle={[formatPostTime(session, updatedAt), detail || recordDetail].filter(Boolean).join(' · ')}
      trailing={isNew ? <Badge label="New" tone="warning" /> : null}
      onPress={view && (() => openScreen('record', { id }))}
    />
  );
}

export function ActivityScreen() {
  const entries = useRecordQuery(listActivity);
  const newIds = useMarkFeedRead('activity');
  return (
    <Screen title="Activity" isScrollable={false}>
      <List
        items={entries}
        getKey={({ record }) => record.id}
        renderItem={(entry) => <ActivityRow entry={entry} isNew={entry.records.some(({ id }) => newIds.has(id))} />}
        emptyState={
          <EmptyState icon={Bell} title="Nothing yet" message="Changes to what your family shares will appear here." />
        }
      />
    </Screen>
  );
}

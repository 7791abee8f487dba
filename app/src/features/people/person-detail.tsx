import {
  type DataOf,
  getPerson,
  listTaggedRecords,
  type personKind,
  type Session,
  type VaultRecord,
} from '@vault/core';
import Tag from 'lucide-react-native/icons/tag';
import { useCallback } from 'react';
import { useSessionWithPeople } from '../../shared/people';
import { describeRole } from '../../shared/person-role';
import { useRecordQuery } from '../../shared/records/hooks';
import { type DetailProps, useKindViews } from '../../shared/records/kind-view';
import { RecordRow } from '../../shared/records/record-row';
import { Avatar, Banner, Card, Column, formatDay, Row, Text } from '../../ui';
import { ExpandableRows } from '../../ui/expandable-rows';
import { isFullDate } from './birth-date';

type PersonData = DataOf<typeof personKind>;

export function describePerson({ id, data }: VaultRecord<PersonData>, session: Session): string {
  const { member } = getPerson(session, id);
  return member || data.isInHousehold ? describeRole(member) : 'Relative';
}

function TaggedRecords({ personId, name }: { personId: string; name: string }) {
  const views = useKindViews();
  const listRecords = useCallback(
    (session: Session) =>
      listTaggedRecords(
        session,
        views.map(({ kind }) => kind),
        personId,
      ),
    [views, personId],
  );
  const records = useRecordQuery(listRecords);
  if (records.length === 0)
    return <Banner icon={Tag} message={`Tag ${name} in a document or an event, and it shows here.`} />;
  return <ExpandableRows title="In the vault" items={records} renderRow={(record) => <RecordRow record={record} />} />;
}

export function PersonDetail({ record, isSnapshot }: DetailProps<PersonData>) {
  const session = useSessionWithPeople();
  const { colorIndex } = getPerson(session, record.id);
  const { name, birthDate = '' } = record.data;
  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar name={name} colorIndex={colorIndex} size={72} />
          <Column gap="none" grow>
            <Text variant="strong">{describePerson(record, session)}</Text>
            {isFullDate(birthDate) && (
              <Text color="textMuted">Birthday on {formatDay(birthDate, { day: 'numeric', month: 'long' })}</Text>
            )}
          </Column>
        </Row>
      </Card>
      {!isSnapshot && <TaggedRecords personId={record.id} name={name} />}
    </>
  );
}

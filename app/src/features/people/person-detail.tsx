import {
  type DataOf,
  getPerson,
  listTaggedRecords,
  type personKind,
  type Session,
  type VaultRecord,
} from '@vault/core';
import { useCallback, useState } from 'react';
import { useSessionWithPeople } from '../../shared/people';
import { useRecordQuery } from '../../shared/records/hooks';
import { type DetailProps, useKindViews } from '../../shared/records/kind-view';
import { RecordRow } from '../../shared/records/record-row';
import { Avatar, Button, Card, Column, formatDay, Row, RowGroup, Section, Text } from '../../ui';
import { isFullDate } from './birth-date';

type PersonData = DataOf<typeof personKind>;

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

export function describePerson({ id, data }: VaultRecord<PersonData>, session: Session): string {
  const { member } = getPerson(session, id);
  if (!member) return data.isInHousehold ? 'Without a phone' : 'Relative';
  if (member.departedAt !== undefined) return 'Former member';
  return member.role === 'founder' ? 'Founder' : 'Member';
}

function TaggedRecords({ personId, name }: { personId: string; name: string }) {
  const views = useKindViews();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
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
  return (
    <Section title="In the vault">
      {records.length === 0 ? (
        <Card>
          <Text color="textMuted">Tag {name} in a document, event or bill, and it shows here.</Text>
        </Card>
      ) : (
        <RowGroup>
          {records.slice(0, rowCount).map((record) => (
            <RecordRow key={record.id} record={record} />
          ))}
          {records.length > rowCount && (
            <Button label="Show more" variant="plain" onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)} />
          )}
        </RowGroup>
      )}
    </Section>
  );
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

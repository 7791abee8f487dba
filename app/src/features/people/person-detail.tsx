import { type DataOf, getPerson, isFullDate, type personKind, type Session, type VaultRecord } from '@vault/core';
import { useSessionWithPeople } from '../../shared/people';
import { describeRole } from '../../shared/person-role';
import type { DetailProps } from '../../shared/records/kind-view';
import { Avatar, Card, Column, formatDay, Row, Text } from '../../ui';

type PersonData = DataOf<typeof personKind>;

export function describePerson({ id, data }: VaultRecord<PersonData>, session: Session): string {
  const { member } = getPerson(session, id);
  return member || data.isInHousehold ? describeRole(member) : 'Relative';
}

/** Other features add the person's documents, dates, medical information and bills through `recordSection`. */
export function PersonDetail({ record }: DetailProps<PersonData>) {
  const session = useSessionWithPeople();
  const { colorIndex } = getPerson(session, record.id);
  const { name, birthDate = '' } = record.data;
  return (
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
  );
}

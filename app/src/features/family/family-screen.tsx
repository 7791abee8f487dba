import { familyProfileKind, getFamilyName } from '@vault/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Slot } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, useMembers } from '../../shared/people';
import { useRecords } from '../../shared/records/hooks';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Button, ListRow, RowGroup, Section } from '../../ui';

export function FamilyScreen() {
  const session = useSession();
  const { openScreen } = useNavigation();
  const members = useMembers();
  useRecords(familyProfileKind);
  const isFounder = session.getMember().role === 'founder';
  return (
    <Screen
      title="Family"
      actions={
        isFounder && (
          <Button label="Invite" icon={UserPlus} variant="primary" isCompact onPress={() => openScreen('invite')} />
        )
      }
    >
      <Slot name="familyHeader" />
      <Section title={getFamilyName(session)}>
        <RowGroup>
          {members.map(({ id, name, member }) => (
            <ListRow
              key={id}
              leading={<PersonAvatar personId={id} />}
              title={id === session.memberId ? `${name} (you)` : name}
              subtitle={member?.role === 'founder' ? 'Founder' : 'Member'}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <Slot name="familyLink" />
      </RowGroup>
      <Slot name="familySection" />
    </Screen>
  );
}

import {
  changeRole,
  getPerson,
  hasOtherFounder,
  isActiveFounder,
  type Member,
  removeMember,
  type VaultRecord,
} from '@vault/core';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { useSessionWithPeople } from '../../shared/people';
import { useSession } from '../../shared/session';
import { ErrorBanner, ListRow, RowGroup, useConfirm } from '../../ui';

interface RowProps {
  member: Member;
  name: string;
}

function ChangeRoleRow({ member, name }: RowProps) {
  const session = useSession();
  const confirm = useConfirm();
  const isFounder = member.role === 'founder';
  const label = isFounder ? 'Make an ordinary member' : 'Make a founder';
  const change = useAction(async () => {
    const message = isFounder
      ? `${name} will no longer be able to invite or remove members.`
      : `${name} will be able to invite and remove members, including you. A founder can’t see anyone’s private items.`;
    if (await confirm({ title: `${label}?`, message, confirmLabel: label }))
      await changeRole(session, member.id, isFounder ? 'member' : 'founder');
  });
  return (
    <>
      <ListRow icon={Crown} title={label} trailing={null} onPress={change.run} />
      <ErrorBanner message={change.error} />
    </>
  );
}

function RemoveMemberRow({ member: { id }, name }: RowProps) {
  const session = useSession();
  const { replaceScreen } = useNavigation();
  const confirm = useConfirm();
  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: `${name} keeps their own items as they are now, loses everyone else’s, and sees nothing new. Any legacy plan of theirs stops, so if they have died, wait until it is released. This can’t be undone.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(session, id);
    replaceScreen('departure', { id });
  });
  return (
    <>
      <ListRow icon={UserMinus} tone="danger" title="Remove from the family" trailing={null} onPress={remove.run} />
      <ErrorBanner message={remove.error} />
    </>
  );
}

/** What a founder can do on a member's person page. */
export function MemberActions({ record }: { record: VaultRecord }) {
  const session = useSessionWithPeople();
  const { member, name } = getPerson(session, record.id);
  if (!member || member.departedAt !== undefined || !isActiveFounder(session)) return null;
  const isSelf = member.id === session.memberId;
  if (isSelf && !hasOtherFounder(session)) return null;
  return (
    <RowGroup>
      <ChangeRoleRow member={member} name={name} />
      {!isSelf && <RemoveMemberRow member={member} name={name} />}
    </RowGroup>
  );
}

import { getPerson } from '@vault/core';
import { type CreatedDeviceLink, createDeviceLink } from '@vault/core/devices';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useAction } from '../../shared/async-state';
import { OneTimeCodeCard } from '../../shared/one-time-code-card';
import { toPersonOption, useMembers } from '../../shared/people';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Button, ChoiceField, ErrorBanner, formatTime, Text } from '../../ui';
import { useApprovalRequests } from './approval-requests';
import { ApprovalSheet } from './approval-sheet';

function MemberChoice({ memberId, onChange }: { memberId: string; onChange: (memberId: string) => void }) {
  const session = useSession();
  const { name } = getPerson(session, memberId);
  return (
    <>
      <Text>Add another phone, tablet or computer for someone who is already in the family.</Text>
      <ChoiceField
        label="Whose is it?"
        options={useMembers().map(toPersonOption)}
        value={memberId}
        onChange={onChange}
      />
      <Banner
        icon={KeyRound}
        message={
          memberId === session.memberId
            ? 'The new device gets its own passkey, and opens everything that you can.'
            : `You can let the device in, but only ${name}’s passkey opens ${name}’s vault. If that passkey is gone, ${name} should choose Recovery instead, which you can approve in a minute.`
        }
      />
    </>
  );
}

export function LinkDeviceScreen() {
  const session = useSession();
  const [memberId, setMemberId] = useState(session.memberId);
  const [link, setLink] = useState<CreatedDeviceLink>();
  const create = useAction(async () => setLink(await createDeviceLink(session, memberId)));
  const request = useApprovalRequests().find(({ id }) => id === link?.id);
  if (request) return <ApprovalSheet request={request} />;
  return (
    <Screen
      title="Add a phone"
      footer={
        <Button
          label={link ? 'Show a new code' : 'Show code'}
          variant={link ? 'secondary' : 'primary'}
          isBusy={create.isBusy}
          onPress={create.run}
        />
      }
    >
      <ErrorBanner message={create.error} />
      {link ? (
        <>
          <Text>
            Scan this with the new device’s camera, or choose Add this phone there and type the code. It works once,
            until {formatTime(link.expiresAt)}.
          </Text>
          <OneTimeCodeCard label="Link code" {...link} />
        </>
      ) : (
        <MemberChoice memberId={memberId} onChange={setMemberId} />
      )}
    </Screen>
  );
}

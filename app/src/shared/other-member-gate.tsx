import { isActiveFounder } from '@vault/core';
import type { PropsWithChildren } from 'react';
import { Banner } from '../ui';
import { useNavigation } from './navigation';
import { useMembers } from './people';
import { useSession } from './session';

/** Renders `children` once the family has a second member. Until then it shows `reason` and offers an invite. */
export function OtherMemberGate({ reason, children }: PropsWithChildren<{ reason: string }>) {
  const session = useSession();
  const { openScreen } = useNavigation();
  if (useMembers().length > 1) return children;
  const action = isActiveFounder(session)
    ? { label: 'Invite someone', onPress: () => openScreen('invite') }
    : undefined;
  return <Banner message={reason} action={action} />;
}

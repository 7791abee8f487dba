import { useFocusEffect } from '@react-navigation/native';
import { getPerson, reauthenticateSession } from '@vault/core';
import { type ApprovalRequest, approveRequest, canApproveRequest, denyRequest } from '@vault/core/devices';
import { RECOVERY_WAIT_MS } from '@vault/core/recovery';
import { useSetAtom } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useCallback } from 'react';
import { useAction } from '../../shared/async-state';
import { ERROR_MESSAGES } from '../../shared/error-message';
import { useNavigation } from '../../shared/navigation';
import { PairingDigits } from '../../shared/pairing-digits';
import { PersonAvatar, useSessionWithPeople } from '../../shared/people';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Button, EmptyState, ErrorBanner, formatDateTime, ListRow, Text } from '../../ui';
import { describeOutcome, focusedRequestIdAtom, isAwaitingDecision, isOwnRecovery } from './approval-requests';

type Props<Type = ApprovalRequest['type']> = { request: ApprovalRequest & { type: Type } };

function DeviceDetails({ request: { pairing } }: Props<'device'>) {
  if (pairing.state === 'forged') return <ErrorBanner message={ERROR_MESSAGES['server-untrusted']} />;
  if (pairing.state === 'issued-elsewhere')
    return <Banner message="Only the device that showed the code can approve. If you didn’t expect this, deny it." />;
  return (
    <>
      <PairingDigits digits={pairing.digits} caption={pairing.deviceName} />
      <Text>Approve only if the new device shows the same six digits.</Text>
    </>
  );
}

function RecoveryDetails({ request }: Props<'recovery'>) {
  const session = useSessionWithPeople();
  const { name } = getPerson(session, request.memberId);
  return (
    <>
      <PairingDigits digits={request.digits} caption="Shown on the recovering device" />
      <Text>
        {isOwnRecovery(session, request)
          ? 'Your recovery code was entered on another device. If that wasn’t you, cancel now, then replace the code.'
          : `Speak to ${name} first, in person or on a call, and compare the digits. Whoever you approve can open everything of ${name}’s.`}
      </Text>
      <Text variant="caption">
        {request.approverId
          ? `${getPerson(session, request.approverId).name} has approved it, so it can finish at any moment.`
          : `If nobody decides, it can finish from ${formatDateTime(request.createdAt + RECOVERY_WAIT_MS)}.`}
      </Text>
      {!request.canDeny && !isOwnRecovery(session, request) && (
        <Text variant="caption">
          You’ve denied this code once already. {name} can cancel by signing in with a passkey.
        </Text>
      )}
    </>
  );
}

function DecisionButtons({ request }: Props) {
  const session = useSession();
  // The sync reloads the request, also when someone else has decided it first.
  const requestSync = () => session.sync.requestSync();
  const approve = useAction(() => approveRequest(session, request).finally(requestSync));
  const deny = useAction(() => denyRequest(session, request).finally(requestSync));
  const cancel = useAction(() => reauthenticateSession(session));
  return (
    <>
      <ErrorBanner message={approve.error ?? deny.error ?? cancel.error} />
      {canApproveRequest(session, request) && (
        <Button label="Approve" icon={KeyRound} variant="primary" isBusy={approve.isBusy} onPress={approve.run} />
      )}
      {request.canDeny && <Button label="Deny" variant="danger" isBusy={deny.isBusy} onPress={deny.run} />}
      {isOwnRecovery(session, request) && (
        <Button
          label="Cancel the recovery"
          icon={KeyRound}
          variant="primary"
          isBusy={cancel.isBusy}
          onPress={cancel.run}
        />
      )}
    </>
  );
}

function Outcome({ request }: Props) {
  const session = useSessionWithPeople();
  const { goBack, replaceScreen } = useNavigation();
  const wasCodeExposed = isOwnRecovery(session, request) && request.status !== 'finished';
  return (
    <Screen title="Request" footer={<Button label="Done" onPress={() => goBack?.()} />}>
      <EmptyState
        icon={['approved', 'finished'].includes(request.status) ? CircleCheck : CircleX}
        title={describeOutcome(session, request)}
        message={request.status === 'approved' ? 'The last step is on the new device.' : undefined}
      >
        {wasCodeExposed && (
          <Button label="Replace my recovery code" variant="primary" onPress={() => replaceScreen('recovery-code')} />
        )}
      </EmptyState>
    </Screen>
  );
}

/** A whole screen: the request with its decision buttons, and afterwards its outcome. */
export function ApprovalSheet({ request }: Props) {
  const session = useSessionWithPeople();
  const setFocusedRequestId = useSetAtom(focusedRequestIdAtom);
  const { id, type, memberId, createdAt } = request;
  useFocusEffect(
    useCallback(() => {
      setFocusedRequestId(id);
      return () => setFocusedRequestId(undefined);
    }, [id, setFocusedRequestId]),
  );
  if (!isAwaitingDecision(session, request)) return <Outcome request={request} />;
  return (
    <Screen
      title={type === 'device' ? 'New device' : 'Recovery request'}
      footer={<DecisionButtons request={request} />}
    >
      <ListRow
        leading={<PersonAvatar personId={memberId} />}
        title={`For ${getPerson(session, memberId).name}’s account`}
        subtitle={formatDateTime(createdAt)}
      />
      {request.type === 'device' ? <DeviceDetails request={request} /> : <RecoveryDetails request={request} />}
    </Screen>
  );
}

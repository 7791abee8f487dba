import { listApprovalRequests } from '@vault/core/devices';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { LoadingScreen } from '../../shared/loading-state';
import { type ScreenParams, useNavigation } from '../../shared/navigation';
import { useSyncedValue } from '../../shared/refreshed-value';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Button, EmptyState } from '../../ui';
import { isAwaitingDecision, useApprovalRequests } from './approval-requests';
import { ApprovalSheet } from './approval-sheet';

type Props = { params: ScreenParams['approval'] | undefined };

export function HandledAlertScreen({ params }: Props) {
  const session = useSession();
  const { goBack, openTab } = useNavigation();
  const request = useApprovalRequests().find(({ id }) => id === params?.id);
  const isUndecided = request !== undefined && isAwaitingDecision(session, request);

  function openFamilyTab(): void {
    goBack?.();
    openTab('family');
  }

  return (
    <Screen title="Request">
      <EmptyState
        icon={CircleCheck}
        title="This alert was already handled"
        message={isUndecided ? 'Its request is still open. You’ll find it in Family.' : 'There’s nothing more to do.'}
      >
        {isUndecided && <Button label="Open Family" onPress={openFamilyTab} />}
      </EmptyState>
    </Screen>
  );
}

export function ApprovalScreen({ params }: Props) {
  const requests = useSyncedValue(listApprovalRequests);
  if (!requests.value) return <LoadingScreen title="Request" loaded={requests} />;
  const request = requests.value.find(({ id }) => id === params?.id);
  return request ? <ApprovalSheet request={request} /> : <HandledAlertScreen params={params} />;
}

import { getPerson } from '@vault/core';
import type { ApprovalRequest } from '@vault/core/devices';
import { useAtomValue } from 'jotai';
import FileKey from 'lucide-react-native/icons/file-key';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useNavigation } from '../../shared/navigation';
import { useSessionWithPeople } from '../../shared/people';
import { useSession } from '../../shared/session';
import { Banner, formatDate, formatDateTime, ListRow } from '../../ui';
import { ExpandableRows } from '../../ui/expandable-rows';
import {
  describeOutcome,
  describeRequest,
  focusedRequestIdAtom,
  isAwaitingDecision,
  useApprovalRequests,
  usePublishApprovalRequests,
} from './approval-requests';

const ICONS = { device: Smartphone, recovery: FileKey };

function useUndecidedRequests(): ApprovalRequest[] {
  const session = useSession();
  return useApprovalRequests().filter((request) => isAwaitingDecision(session, request));
}

export function ApprovalBanner() {
  usePublishApprovalRequests();
  const session = useSessionWithPeople();
  const { openScreen } = useNavigation();
  const focusedRequestId = useAtomValue(focusedRequestIdAtom);
  const request = useUndecidedRequests().find(({ id }) => id !== focusedRequestId);
  if (!request) return null;
  return (
    <Banner
      tone="warning"
      icon={ICONS[request.type]}
      message={`${describeRequest(session, request)}.`}
      action={{ label: 'Review', onPress: () => openScreen('approval', { id: request.id }) }}
    />
  );
}

export function PendingRequests() {
  const session = useSessionWithPeople();
  const { openScreen } = useNavigation();
  return (
    <ExpandableRows
      title="Waiting for a decision"
      items={useUndecidedRequests()}
      renderRow={(request) => (
        <ListRow
          icon={ICONS[request.type]}
          tone="warning"
          title={describeRequest(session, request)}
          subtitle={formatDateTime(request.createdAt)}
          onPress={() => openScreen('approval', { id: request.id })}
        />
      )}
    />
  );
}

export function RecoveryHistory() {
  const session = useSessionWithPeople();
  const recoveries = useApprovalRequests().filter(
    (request) => request.type === 'recovery' && !isAwaitingDecision(session, request),
  );
  return (
    <ExpandableRows
      title="Recoveries"
      items={recoveries}
      renderRow={(request) => (
        <ListRow
          icon={FileKey}
          title={`${getPerson(session, request.memberId).name}’s account`}
          subtitle={`${describeOutcome(session, request)} · ${formatDate(request.createdAt)}`}
        />
      )}
    />
  );
}

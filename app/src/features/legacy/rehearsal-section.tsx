import {
  confirmLegacyRelease,
  getRehearsalResult,
  type LegacyPlanStatus,
  type RehearsalResult,
  startRehearsal,
} from '@vault/core/legacy';
import { useAction } from '../../shared/async-state';
import { useSession } from '../../shared/session';
import { Button, Card, ErrorBanner, formatDate, Section, Text } from '../../ui';
import { usePlanReadiness } from './plan-readiness';
import { usePlanRole } from './statuses';

function describeToOwner(result: RehearsalResult, trustedName: string, isReady: boolean): string {
  switch (result.state) {
    case 'none':
      return `Send ${trustedName} a test note by the same steps, without the waits. Nothing else is shown to them.`;
    case 'awaiting-confirmation':
      return `${trustedName} has been asked to confirm the rehearsal.`;
    case 'awaiting-proof':
      return `The test note was released. ${trustedName} hasn’t opened it yet.`;
    case 'failed':
      return `The rehearsal failed: ${trustedName}’s answer didn’t match the test note. Rehearse again.`;
    case 'passed': {
      const opened = `${trustedName} opened the test note on ${formatDate(result.releasedAt)}`;
      return isReady
        ? `Rehearsal passed. ${opened}, and every chosen item is sealed for them.`
        : `${opened}, but the plan isn’t ready.`;
    }
  }
}

function describeToTrustedMember(result: RehearsalResult, ownerName: string): string {
  switch (result.state) {
    case 'none':
      return `${ownerName} hasn’t rehearsed this plan yet.`;
    case 'awaiting-confirmation':
      return `${ownerName} is trying the plan out. Confirm to get a test note, and nothing else.`;
    case 'awaiting-proof':
      return 'Opening the test note…';
    case 'failed':
      return `The rehearsal failed. Ask ${ownerName} to rehearse again.`;
    case 'passed':
      return `Test note of ${formatDate(result.releasedAt)}: “${result.text}”`;
  }
}

export function RehearsalSection({ status }: { status: LegacyPlanStatus }) {
  const session = useSession();
  const { isOwner, otherName } = usePlanRole(status);
  const isReady = usePlanReadiness(status).missingKeyCount === 0;
  const result = getRehearsalResult(session, status);
  const rehearse = useAction(() => startRehearsal(session, status));
  const confirm = useAction((id: string) => confirmLegacyRelease(session, id));
  return (
    <Section title="Rehearsal">
      <Card>
        <Text>
          {isOwner ? describeToOwner(result, otherName, isReady) : describeToTrustedMember(result, otherName)}
        </Text>
        <ErrorBanner message={rehearse.error ?? confirm.error} />
        {isOwner && <Button label="Rehearse" isCompact isBusy={rehearse.isBusy} onPress={rehearse.run} />}
        {!isOwner && result.state === 'awaiting-confirmation' && (
          <Button label="Confirm the rehearsal" isBusy={confirm.isBusy} onPress={() => confirm.run(result.id)} />
        )}
      </Card>
    </Section>
  );
}

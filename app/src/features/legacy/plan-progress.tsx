import {
  cancelLegacyRelease,
  CANCELLATION_DAYS,
  confirmLegacyRelease,
  type LegacyPlanStatus,
} from '@vault/core/legacy';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { type Action, useAction } from '../../shared/async-state';
import { useSession } from '../../shared/session';
import { Button, Column, ErrorBanner, formatDateTime, Icon, Row, Text, useConfirm, useShowToast } from '../../ui';
import { usePlanRole } from './statuses';

const STAGES = ['waiting', 'due', 'confirmed', 'released'] as const;
type StageTexts = Record<(typeof STAGES)[number], string>;

function describeDeadline({ progress }: LegacyPlanStatus): string {
  return 'releaseAt' in progress ? `until ${formatDateTime(progress.releaseAt)}` : `${CANCELLATION_DAYS} days`;
}

function describeStagesToOwner(status: LegacyPlanStatus, trustedName: string): StageTexts {
  return {
    waiting: `Nothing happens unless you leave the app unopened for ${status.inactivityDays} days`,
    due: `${trustedName} is asked to confirm`,
    confirmed: `You have ${describeDeadline(status)} to cancel, and are alerted every day`,
    released: `${trustedName} can open your letter and the items you chose`,
  };
}

function describeStagesToTrustedMember(status: LegacyPlanStatus, ownerName: string): StageTexts {
  return {
    waiting: `Nothing happens unless ${ownerName} leaves the app unopened for ${status.inactivityDays} days`,
    due: 'You are asked to confirm',
    confirmed: `${ownerName} has ${describeDeadline(status)} to cancel`,
    released: `You can open the letter and the items that ${ownerName} chose`,
  };
}

export function useCancelRelease(planId: string): Action<[]> {
  const session = useSession();
  const showToast = useShowToast();
  return useAction(
    async () => {
      await cancelLegacyRelease(session, planId);
      showToast({ message: 'Cancelled. Nothing was shared.' });
    },
    { 'already-handled': 'The plan has already been released. End the plan to take the items back.' },
  );
}

function StageAction({ status }: { status: LegacyPlanStatus }) {
  const session = useSession();
  const askToConfirm = useConfirm();
  const { isOwner, otherName } = usePlanRole(status);
  const cancel = useCancelRelease(status.id);
  const confirm = useAction(
    async () => {
      const isConfirmed = await askToConfirm({
        title: `Start ${otherName}’s plan?`,
        message: `Confirm only if ${otherName} has died or can no longer manage. They’ll be alerted, and can cancel for ${CANCELLATION_DAYS} days.`,
        confirmLabel: 'Confirm',
      });
      if (isConfirmed) await confirmLegacyRelease(session, status.id);
    },
    { 'too-early': `${otherName} has opened the app since, so there is nothing to confirm.` },
  );
  if (status.progress.stage !== (isOwner ? 'confirmed' : 'due')) return null;
  const [label, action] = isOwner ? ['Cancel the release', cancel] : ['Confirm the release', confirm];
  return (
    <>
      <ErrorBanner message={action.error} />
      <Button label={label} variant="primary" isBusy={action.isBusy} onPress={action.run} />
    </>
  );
}

/** The four stages with the current one marked, and the action that it needs from this member. */
export function PlanProgress({ status }: { status: LegacyPlanStatus }) {
  const { isOwner, otherName } = usePlanRole(status);
  const texts = (isOwner ? describeStagesToOwner : describeStagesToTrustedMember)(status, otherName);
  const currentIndex = STAGES.indexOf(status.progress.stage);
  return (
    <>
      <Column role="list">
        {STAGES.map((stage, index) => (
          <Row key={stage} role="listitem" align="flex-start">
            {index === currentIndex ? (
              <>
                <Icon icon={CircleDot} color="primary" />
                <Text variant="label">Now: {texts[stage]}</Text>
              </>
            ) : (
              <>
                <Icon icon={index < currentIndex ? CircleCheck : Circle} color="textMuted" />
                <Text variant="caption">{texts[stage]}</Text>
              </>
            )}
          </Row>
        ))}
      </Column>
      <StageAction status={status} />
    </>
  );
}

import type { LegacyPlanStatus } from '@vault/core/legacy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useNavigation } from '../../shared/navigation';
import { useSession } from '../../shared/session';
import { Banner, formatDate } from '../../ui';
import { useCancelRelease } from './plan-progress';
import { openPlan, useLegacyStatuses, usePlanRole } from './statuses';

function ReviewBanner({ status, message }: { status: LegacyPlanStatus; message: string }) {
  const session = useSession();
  const navigation = useNavigation();
  const action = { label: 'See the plan', onPress: () => openPlan(session, navigation, status) };
  return <Banner tone="warning" icon={ScrollText} message={message} action={action} />;
}

function OwnerBanner({ status }: { status: LegacyPlanStatus }) {
  const { otherName } = usePlanRole(status);
  const cancel = useCancelRelease(status.id);
  const { progress } = status;
  if (progress.stage === 'released')
    return <ReviewBanner status={status} message={`Your legacy plan was released to ${otherName}.`} />;
  if (progress.stage !== 'confirmed') return null;
  return (
    <Banner
      tone="danger"
      message={
        cancel.error ?? `Your legacy plan will be released to ${otherName} on ${formatDate(progress.releaseAt)}.`
      }
      action={{ label: 'I’m here, cancel it', onPress: cancel.run, isBusy: cancel.isBusy }}
    />
  );
}

function TrustedMemberBanner({ status }: { status: LegacyPlanStatus }) {
  const { otherName } = usePlanRole(status);
  const { progress, rehearsal, inactivityDays } = status;
  if (progress.stage === 'due')
    return <ReviewBanner status={status} message={`${otherName} hasn’t opened the app for ${inactivityDays} days.`} />;
  if (progress.stage === 'waiting' && rehearsal?.progress.stage === 'due')
    return <ReviewBanner status={status} message={`${otherName} is rehearsing a legacy plan with you.`} />;
  return null;
}

/** One banner for each plan that waits for this member. */
export function LegacyBanners() {
  const { memberId } = useSession();
  return useLegacyStatuses()?.map((status) =>
    status.ownerId === memberId ? (
      <OwnerBanner key={status.id} status={status} />
    ) : (
      <TrustedMemberBanner key={status.id} status={status} />
    ),
  );
}

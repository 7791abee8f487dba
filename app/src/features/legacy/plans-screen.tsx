import {
  getPlanReadiness,
  hasDepartedParty,
  type LegacyPlan,
  legacyPlanKind,
  type LegacyPlanStatus,
  listOwnPlanRecords,
  toLegacyPlan,
} from '@vault/core/legacy';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { OtherMemberGate } from '../../shared/other-member-gate';
import { PersonAvatar } from '../../shared/people';
import { useRecordQuery } from '../../shared/records/hooks';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Badge, Banner, Button, EmptyState, formatCount, ListRow, RowGroup, Section } from '../../ui';
import { openPlan, useLegacyStatus, useLegacyStatuses, usePlanRole } from './statuses';

const STAGE_LABELS = { due: 'To confirm', confirmed: 'Confirmed', released: 'Released' };

function StageBadge({ status }: { status: LegacyPlanStatus }) {
  const { missingKeyCount } = getPlanReadiness(useSession(), status);
  const { stage } = status.progress;
  if (stage !== 'waiting') return <Badge label={STAGE_LABELS[stage]} tone="warning" />;
  return missingKeyCount === 0 ? <Badge label="Ready" /> : <Badge label="Not ready" tone="warning" />;
}

function PlanRow({ plan }: { plan: LegacyPlan }) {
  const session = useSession();
  const navigation = useNavigation();
  const { isOwner, otherName } = usePlanRole(plan);
  const status = useLegacyStatus(plan.id);
  const unknownStatusText = hasDepartedParty(session, plan) ? 'Stopped' : 'Waiting for the server';
  return (
    <ListRow
      leading={<PersonAvatar personId={isOwner ? plan.trustedMemberId : plan.ownerId} />}
      title={`${isOwner ? 'For' : 'From'} ${otherName}`}
      subtitle={
        status
          ? `${formatCount(getPlanReadiness(session, status).chosenCount, 'item')}, after ${status.inactivityDays} days`
          : unknownStatusText
      }
      trailing={status && <StageBadge status={status} />}
      onPress={() => openPlan(session, navigation, plan)}
    />
  );
}

function PlanSection({ title, plans }: { title: string; plans: readonly LegacyPlan[] }) {
  if (plans.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PlansScreen() {
  const { memberId } = useSession();
  const openNewRecordForm = useOpenNewRecordForm();
  const statuses = useLegacyStatuses();
  const ownPlans = useRecordQuery(listOwnPlanRecords).flatMap((record) => toLegacyPlan(record) ?? []);
  const trustedPlans = statuses?.filter(({ trustedMemberId }) => trustedMemberId === memberId) ?? [];
  const footer = (
    <OtherMemberGate reason="A plan needs someone to trust.">
      <Button label="Make a plan" icon={Plus} variant="primary" onPress={() => openNewRecordForm(legacyPlanKind)} />
    </OtherMemberGate>
  );
  return (
    <Screen title="Legacy plan" footer={footer}>
      {!statuses && <Banner tone="warning" message="Go online to see where each plan stands." />}
      <PlanSection title="Your plans" plans={ownPlans} />
      <PlanSection title="You’re trusted with" plans={trustedPlans} />
      {ownPlans.length + trustedPlans.length === 0 && (
        <EmptyState
          icon={ScrollText}
          title="If something happens to you"
          message="Choose someone you trust, and the documents, notes and logins they would need. They get nothing unless you’ve been away a long time and don’t answer."
        />
      )}
    </Screen>
  );
}

import type { DataOf } from '@vault/core';
import { endLegacyPlan, hasDepartedParty, type LegacyPlan, legacyPlanKind, toLegacyPlan } from '@vault/core/legacy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar } from '../../shared/people';
import { useRecord, useRecordIndex } from '../../shared/records/hooks';
import type { DetailProps } from '../../shared/records/kind-view';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Button, Card, ErrorBanner, Row, Section, Text, useConfirm } from '../../ui';
import { ChosenRecords } from './chosen-records';
import { PlanProgress } from './plan-progress';
import { ReadinessBanner } from './plan-readiness';
import { RehearsalSection } from './rehearsal-section';
import { useLegacyStatus, usePlanRole } from './statuses';

function Letter({ text }: { text: string }) {
  return (
    <Section title="Letter">
      <Card>
        <Text selectable color={text ? 'text' : 'textMuted'}>
          {text || 'No letter was written.'}
        </Text>
      </Card>
    </Section>
  );
}

function PlanSummary({ plan }: { plan: LegacyPlan }) {
  const { isOwner, otherName } = usePlanRole(plan);
  const status = useLegacyStatus(plan.id);
  const unknownStatusText = hasDepartedParty(useSession(), plan)
    ? 'This plan has stopped, because one of you has left the family.'
    : 'Waiting for the server. A new plan starts once this device is online.';
  return (
    <>
      <Card>
        <Row>
          <PersonAvatar personId={isOwner ? plan.trustedMemberId : plan.ownerId} />
          <Text variant="heading">{`${isOwner ? 'For' : 'From'} ${otherName}`}</Text>
        </Row>
        {status ? <PlanProgress status={status} /> : <Banner tone="warning" message={unknownStatusText} />}
      </Card>
      {status && <ReadinessBanner status={status} />}
    </>
  );
}

function EndPlanButton({ plan }: { plan: LegacyPlan }) {
  const session = useSession();
  const { goBack } = useNavigation();
  const confirm = useConfirm();
  const { otherName } = usePlanRole(plan);
  const endPlan = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'End this plan?',
      message: `The letter is deleted for good, and ${otherName} gets nothing more from the plan. Your items stay in your vault.`,
      confirmLabel: 'End the plan',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await endLegacyPlan(session, plan);
    goBack?.();
  });
  return (
    <>
      <ErrorBanner message={endPlan.error} />
      <Button label="End this plan" variant="danger" isBusy={endPlan.isBusy} onPress={endPlan.run} />
    </>
  );
}

/** The page of both roles. The trusted member has the plan's record, and so its contents, only after the release. */
function PlanPage({ plan }: { plan: LegacyPlan }) {
  const { openScreen } = useNavigation();
  const { isOwner, otherName } = usePlanRole(plan);
  const record = useRecord(legacyPlanKind, plan.id);
  const status = useLegacyStatus(plan.id);
  const isReleased = status?.progress.stage === 'released';
  return (
    <>
      <PlanSummary plan={plan} />
      {record && isReleased && <Letter text={record.data.letter} />}
      {record && <ChosenRecords plan={plan} />}
      {isOwner && !isReleased && (
        <Button label="Choose items" icon={ListChecks} onPress={() => openScreen('legacy-items', { id: plan.id })} />
      )}
      {record && !isReleased && <Letter text={record.data.letter} />}
      {status && !isReleased && <RehearsalSection status={status} />}
      {status && !isReleased && !isOwner && (
        <Text variant="caption">Removing {otherName} from the family would stop this plan for good.</Text>
      )}
      {isOwner && <EndPlanButton plan={plan} />}
    </>
  );
}

export function PlanDetail({ record, isSnapshot }: DetailProps<DataOf<typeof legacyPlanKind>>) {
  const plan = toLegacyPlan(record);
  return plan && !isSnapshot ? <PlanPage plan={plan} /> : <Letter text={record.data.letter} />;
}

export function TrustedPlanScreen({ params }: { params: { id: string } | undefined }) {
  const record = useRecordIndex((records) => records.get(params?.id ?? ''));
  const plan = record && toLegacyPlan(record);
  return (
    <Screen title="Legacy plan">{plan ? <PlanPage plan={plan} /> : <Banner message="This plan has ended." />}</Screen>
  );
}

import { getPerson, type Session, type VaultRecord } from '@vault/core';
import { isRecordChosen, type LegacyPlan, legacyPlanKind, listChosenRecords, toLegacyPlan } from '@vault/core/legacy';
import { useAtomValue } from 'jotai';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCallback } from 'react';
import { useSessionWithPeople } from '../../shared/people';
import { useRecordQuery, useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { areLoginsUnlockedAtom } from '../../shared/session';
import { Banner, ExpandableRows, formatCount, formatList } from '../../ui';
import { UnlockLoginsBanner } from './plan-readiness';
import { useLegacyStatus } from './statuses';

export function ChosenRecords({ plan }: { plan: LegacyPlan }) {
  const records = useRecordQuery(useCallback((session: Session) => listChosenRecords(session, plan), [plan]));
  const loginCount = useLegacyStatus(plan.id)?.records.filter(({ side }) => side === 'logins').length ?? 0;
  const areLoginsUnlocked = useAtomValue(areLoginsUnlockedAtom);
  return (
    <>
      <ExpandableRows
        title="Chosen items"
        items={records}
        renderRow={(record) => <RecordRow record={record} subtitle={record.deletedAt ? 'In the trash' : undefined} />}
      />
      {loginCount > 0 && !areLoginsUnlocked && (
        <UnlockLoginsBanner message={`The plan includes ${formatCount(loginCount, 'login')}.`} />
      )}
    </>
  );
}

/** Says on a record's own page that it is in a legacy plan. */
export function ChosenRecordNotice({ record }: { record: VaultRecord }) {
  const session = useSessionWithPeople();
  const trustedNames = useRecords(legacyPlanKind)
    .flatMap((planRecord) => toLegacyPlan(planRecord) ?? [])
    .filter((plan) => plan.ownerId === record.ownerId && isRecordChosen(record, plan))
    .map(({ trustedMemberId }) => getPerson(session, trustedMemberId).name);
  if (trustedNames.length === 0) return null;
  const message =
    record.ownerId === session.memberId
      ? `In your legacy plan for ${formatList(trustedNames)}.`
      : `From ${getPerson(session, record.ownerId).name}’s legacy plan.`;
  return <Banner icon={ScrollText} message={message} />;
}

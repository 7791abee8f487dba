import type { Session } from '@vault/core';
import { getPlanReadiness, type LegacyPlanStatus, type PlanReadiness } from '@vault/core/legacy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { useAction } from '../../shared/async-state';
import { useRecordQuery } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import { Banner, formatCount, type Tone } from '../../ui';

export function usePlanReadiness(status: LegacyPlanStatus): PlanReadiness {
  return useRecordQuery(useCallback((session: Session) => getPlanReadiness(session, status), [status]));
}

export function UnlockLoginsBanner({ message, tone }: { message: string; tone?: Tone }) {
  const { logins } = useSession();
  const unlock = useAction(() => logins.unlock());
  return (
    <Banner
      tone={unlock.error ? 'danger' : tone}
      message={unlock.error ?? message}
      action={{ label: 'Unlock logins', onPress: unlock.run, isBusy: unlock.isBusy }}
    />
  );
}

export function ReadinessBanner({ status }: { status: LegacyPlanStatus }) {
  const { memberId } = useSession();
  const { chosenCount, missingKeyCount, needsLoginsUnlock } = usePlanReadiness(status);
  if (missingKeyCount === 0) {
    if (status.progress.stage === 'released') return null;
    const contents = chosenCount === 0 ? 'the letter is' : `the letter and ${formatCount(chosenCount, 'item')} are`;
    return <Banner icon={CircleCheck} message={`Ready: ${contents} sealed and waiting.`} />;
  }
  const problem = `Not ready: ${formatCount(missingKeyCount, 'item')} still to be sealed.`;
  if (status.ownerId !== memberId)
    return <Banner tone="warning" message={`${problem} Only the owner can finish this.`} />;
  if (needsLoginsUnlock) return <UnlockLoginsBanner tone="warning" message={problem} />;
  return <Banner tone="warning" message={`${problem} Stay online for a moment.`} />;
}

import { eventKind } from '@vault/core/calendar';
import { listRemainingSetupSteps, SETUP_STEPS, type SetupStep } from '@vault/core/setup';
import type { Navigation } from '../../shared/navigation';
import { useSessionWithPeople } from '../../shared/people';
import { useRecordIndex } from '../../shared/records/hooks';

interface StepView {
  title: string;
  subtitle: string;
  openStep(navigation: Navigation): void;
}

export const STEP_VIEWS: Record<SetupStep, StepView> = {
  invite: {
    title: 'Invite your family',
    subtitle: 'They can help if you lose a phone',
    openStep: (navigation) => navigation.openScreen('invite'),
  },
  document: {
    title: 'Scan a document',
    subtitle: 'Start with a passport or a policy',
    openStep: (navigation) => navigation.openScreen('scan'),
  },
  event: {
    title: 'Start the calendar',
    subtitle: 'An appointment, or a reminder',
    openStep: (navigation) => navigation.openScreen('record-form', { kind: eventKind.name }),
  },
  emergency: {
    title: 'Prepare for an emergency',
    subtitle: 'Allergies, and who to call',
    openStep: (navigation) => navigation.openScreen('emergency'),
  },
  legacy: {
    title: 'Make a legacy plan',
    subtitle: 'What to pass on, and to whom',
    openStep: (navigation) => navigation.openScreen('legacy'),
  },
};

export function useSetupProgress() {
  const session = useSessionWithPeople();
  // The count is a primitive, so the caller renders again only when a step changes.
  const doneCount = useRecordIndex(() => SETUP_STEPS.length - listRemainingSetupSteps(session).length);
  return {
    remainingSteps: listRemainingSetupSteps(session),
    fraction: doneCount / SETUP_STEPS.length,
    summary: `${doneCount} of ${SETUP_STEPS.length} steps done`,
  };
}

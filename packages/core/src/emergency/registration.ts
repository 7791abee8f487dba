import { capsuleKind } from '../kinds/capsule';
import { emergencyContactKind } from '../kinds/emergency-contact';
import type { Kind } from '../kinds/kind';
import { legacyPlanKind } from '../kinds/legacy-plan';
import { medicalKind } from '../kinds/medical';
import { rehearsalNoteKind } from '../kinds/rehearsal-note';

export const EMERGENCY_KINDS: readonly Kind[] = [
  capsuleKind,
  emergencyContactKind,
  legacyPlanKind,
  medicalKind,
  rehearsalNoteKind,
];

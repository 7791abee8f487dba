import { cancelLegacyReleaseRoute, confirmLegacyReleaseRoute } from '@vault/protocol/legacy';
import type { Session } from '../session';
import { refreshLegacyStatuses } from './status';

/** The trusted member confirms the plan or rehearsal `id`. */
export async function confirmLegacyRelease(session: Session, id: string): Promise<void> {
  await session.api.call(confirmLegacyReleaseRoute, { id });
  await refreshLegacyStatuses(session);
}

/** The owner stops a confirmed release. The plan stays, and its period starts again. */
export async function cancelLegacyRelease(session: Session, planId: string): Promise<void> {
  await session.api.call(cancelLegacyReleaseRoute, { id: planId });
  await refreshLegacyStatuses(session);
}

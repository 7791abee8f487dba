import { type LegacyStatus, listLegacyStatusesRoute } from '@vault/protocol/legacy';
import pLimit from 'p-limit';
import { Observable } from '../observable';
import type { Session } from '../session';
import { listChosenRecords } from './chosen-records';
import { isInAnyLegacyPlan, type LegacyPlan, toLegacyPlan } from './plans';

export type LegacyPlanStatus = LegacyPlan & LegacyStatus;

export interface PlanReadiness {
  /** The chosen records, locked logins included. */
  chosenCount: number;
  /** Records, the letter included, whose latest version the server could not release now. */
  missingKeyCount: number;
  /** A key of a login is missing, and only unlocked logins can supply it. */
  needsLoginsUnlock: boolean;
}

/** Drops any plan that no verified grant supports, so the server cannot invent one or change its parties. */
async function fetchStatuses(session: Session): Promise<LegacyPlanStatus[]> {
  if (session.isFormerMember() || !isInAnyLegacyPlan(session)) return [];
  const { statuses } = await session.api.call(listLegacyStatusesRoute, {});
  return statuses.flatMap((status) => {
    const record = session.records.get(status.id);
    const plan = record && toLegacyPlan(record);
    return plan ? { ...status, ...plan } : [];
  });
}

function createStatusCache() {
  return { statuses: new Observable<LegacyPlanStatus[] | undefined>(undefined), runInOrder: pLimit(1) };
}

/** The result of the last refresh, which follows every sync. It is undefined before the first. */
export function getLegacyStatuses(session: Session): Observable<LegacyPlanStatus[] | undefined> {
  return session.getDerivedState(createStatusCache).statuses;
}

export function refreshLegacyStatuses(session: Session): Promise<LegacyPlanStatus[]> {
  const cache = session.getDerivedState(createStatusCache);
  return cache.runInOrder(async () => {
    const statuses = await fetchStatuses(session);
    cache.statuses.setValue(statuses);
    return statuses;
  });
}

/** Compares the server's held keys with this device's own list of chosen records. */
export function getPlanReadiness(session: Session, status: LegacyPlanStatus): PlanReadiness {
  const chosenIds = new Set([...status.records, ...listChosenRecords(session, status)].map(({ id }) => id));
  chosenIds.delete(status.id);
  const heldIds = new Set(status.records.filter(({ hasHeldKey }) => hasHeldKey).map(({ id }) => id));
  const logins = status.records.filter(({ side }) => side === 'logins');
  return {
    chosenCount: chosenIds.size,
    missingKeyCount: [status.id, ...chosenIds].filter((id) => !heldIds.has(id) || session.outbox.has(id)).length,
    needsLoginsUnlock: !session.keys.getValue().logins && logins.some(({ hasHeldKey }) => !hasHeldKey),
  };
}

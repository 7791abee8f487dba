import { countDaysBetween, getToday } from '../days';
import { type DocumentData, documentKind } from '../kinds/document';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';

/** Long enough to renew a passport. */
const NOTICE_DAYS = 90;
const OVERDUE_DAYS = 30;

export interface ExpiringDocument {
  record: VaultRecord<DocumentData>;
  /** Negative once the document has expired. */
  daysLeft: number;
}

/** The documents that expire soon or have just expired, earliest first. */
export function listExpiringDocuments(session: Session): ExpiringDocument[] {
  const today = getToday(session.ports.clock);
  return session.records
    .list(documentKind)
    .flatMap((record) => {
      const { expiryDate } = record.data;
      return expiryDate ? [{ record, daysLeft: countDaysBetween(today, expiryDate) }] : [];
    })
    .filter(({ daysLeft }) => daysLeft >= -OVERDUE_DAYS && daysLeft <= NOTICE_DAYS)
    .sort((a, b) => a.daysLeft - b.daysLeft);
}

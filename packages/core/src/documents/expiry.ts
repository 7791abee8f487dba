import { addDays, countDaysBetween, getToday } from '../days';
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
  const [firstDay, lastDay] = [addDays(today, -OVERDUE_DAYS), addDays(today, NOTICE_DAYS)];
  const documents: ExpiringDocument[] = [];
  for (const record of session.records.list(documentKind)) {
    const { expiryDate } = record.data;
    if (expiryDate && expiryDate >= firstDay && expiryDate <= lastDay)
      documents.push({ record, daysLeft: countDaysBetween(today, expiryDate) });
  }
  return documents.sort((a, b) => a.daysLeft - b.daysLeft);
}

import { getToday } from '../days';
import type { DocumentData } from '../kinds/document';
import { getDefaultCurrency } from '../money/default-currency';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import type { Suggestions } from './suggestions';

export const DEFAULT_TITLE_PREFIX = 'Scan of ';

/** What was read from a document, for making a record of another kind from it. Dates are `YYYY-MM-DD`. */
export interface DocumentFacts {
  documentId: string;
  title: string;
  date?: string;
  /** An expiry, renewal or due date. */
  expiryDate?: string;
  /** The first of `expiryDate` and `date` that has not passed. */
  upcomingDate?: string;
  /** A decimal with a point and no grouping, such as "1234.50". */
  total?: string;
  /** ISO 4217. */
  currency?: string;
}

export function isFieldUnset(value: string | undefined): boolean {
  return !value || value.startsWith(DEFAULT_TITLE_PREFIX);
}

/** A saved field takes precedence over its suggestion. */
export function getDocumentFacts(
  session: Session,
  record: VaultRecord<DocumentData>,
  suggestions: Suggestions,
): DocumentFacts {
  const today = getToday(session.ports.clock);
  const { total, currency = getDefaultCurrency(session) } = suggestions;
  const { date = suggestions.date, expiryDate = suggestions.expiryDate } = record.data;
  const title = (isFieldUnset(record.data.title) && suggestions.title) || record.data.title;
  const upcomingDate = [expiryDate, date].find((day) => day !== undefined && day >= today);
  return { documentId: record.id, title, date, expiryDate, upcomingDate, total, currency };
}
